import { after, before, describe } from 'node:test';

import { listenMemoryServer } from '../../../dev/memoryServer/listenMemoryServer.js';
import { createLogger } from '../../config/logger.js';
import { runWithClient } from '../../config/databaseSetup.js';
import { startDevServer } from '../../dev/startDevServer.js';
import { createThrowawayDatabase } from '../../dev/throwawayDatabase.js';

/** Starts an instance on loopback that validates every response against openapi.yaml. */
export function startInstance(databaseUrl, overrides) {
  return startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    logger: createLogger('silent'),
    validateResponses: true,
    ...overrides,
  });
}

/** Gives the enclosing suite an empty database. The result is filled in before its first test. */
export function setUpDatabase() {
  const resources = [];
  const database = {
    queryRows: async (text, values) =>
      (await runWithClient(database.databaseUrl, (client) => client.query(text, values))).rows,
    /** Closes `resource` before the database is dropped. */
    addResource(resource) {
      resources.unshift(resource);
      return resource;
    },
  };
  before(async () => Object.assign(database, await createThrowawayDatabase()));
  after(async () => {
    for (const resource of resources) await resource.close();
    await database.drop?.();
  });
  return database;
}

/** Gives the enclosing suite a server on its own database: `{url, databaseUrl, queryRows}`. */
export function setUpServer(overrides) {
  const server = setUpDatabase();
  before(async () => {
    server.url = server.addResource(await startInstance(server.databaseUrl, overrides)).url;
  });
  return server;
}

function setUpMemoryServer() {
  const server = {};
  before(async () => Object.assign(server, await listenMemoryServer({ port: 0 })));
  after(() => server.close());
  return server;
}

/** Defines the same tests for the real server and for the in-memory stand-in. */
export function describeContract(name, defineTests) {
  describe(`${name} (real server)`, () => defineTests(setUpServer()));
  describe(`${name} (memory server)`, () => defineTests(setUpMemoryServer()));
}
