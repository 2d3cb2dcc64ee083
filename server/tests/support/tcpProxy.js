import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of the test database, for simulating a PostgreSQL restart. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((client) => {
    if (!isAvailable) {
      client.destroy();
      return;
    }
    const upstream = connect(target.port || 5432, target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  const proxy = {
    databaseUrl: proxyUrl.href,
    disconnect() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    reconnect() {
      isAvailable = true;
    },
    async close() {
      proxy.disconnect();
      await once(server.close(), 'close');
    },
  };
  return proxy;
}
