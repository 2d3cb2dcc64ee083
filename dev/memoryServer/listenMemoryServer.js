import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createMemoryServer } from './createMemoryServer.js';

async function readRequest(incoming) {
  const url = new URL(incoming.url, 'http://localhost');
  const bytes = await buffer(incoming);
  const isJson = bytes.length > 0 && incoming.headers['content-type']?.includes('json');
  return {
    method: incoming.method,
    path: url.pathname,
    size: url.searchParams.get('size') ?? undefined,
    token: incoming.headers.authorization?.replace('Bearer ', ''),
    body: isJson ? JSON.parse(bytes) : bytes,
  };
}

/**
 * Serves a memory server over HTTP, on loopback.
 * @param {{port?: number}} [options] Port 0 picks a free one.
 * @returns {Promise<{url: string, close: () => Promise<void>,
 *   server: import('./createMemoryServer.js').MemoryServer}>}
 */
export async function listenMemoryServer({ port = 0 } = {}) {
  const server = createMemoryServer();

  const httpServer = createServer(async (incoming, outgoing) => {
    const response = await readRequest(incoming)
      .then(server.handleRequest)
      .catch(({ message }) => ({ status: 400, body: { code: 'invalid_request', message } }));
    if (!response) {
      outgoing.destroy();
      return;
    }
    const { status, body, contentType } = response;
    outgoing.writeHead(status, body ? { 'Content-Type': contentType ?? 'application/json' } : {});
    outgoing.end(contentType ? body : JSON.stringify(body));
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  async function close() {
    httpServer.closeAllConnections();
    await once(httpServer.close(), 'close');
  }

  return { url: `http://127.0.0.1:${httpServer.address().port}`, close, server };
}
