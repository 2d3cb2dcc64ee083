import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { replaceDatabaseName } from '../../dev/devDatabase.js';
import { SERVER_DIRECTORY, spawnServer } from '../support/childProcess.js';
import { assertRefusal, FUTURE_TIME, registerClient, submitReceipt } from '../support/client.js';
import { createFakeAnalyzer } from '../support/fakeAnalyzer.js';
import { startInstance, setUpDatabase } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';
import { startDatabaseProxy } from '../support/tcpProxy.js';
import { waitUntil } from '../support/waitUntil.js';

async function assertStartupFailure(scriptPath, environment, messagePattern) {
  const { exitCode, stderr } = await spawnServer(scriptPath, environment).exit;
  assert.equal(exitCode, 1);
  assert.match(stderr, messagePattern);
  assert.equal(stderr.trim().split('\n').length, 1);
}

describe('start-up failures', () => {
  const database = setUpDatabase();
  let copyDirectory;

  before(async () => {
    copyDirectory = await mkdtemp(path.join(tmpdir(), 'fadeline-'));
    await cp(SERVER_DIRECTORY, path.join(copyDirectory, 'server'), {
      recursive: true,
      filter: (source) => !['node_modules', '.env'].includes(path.basename(source)),
    });
    await cp(path.join(SERVER_DIRECTORY, '../domain'), path.join(copyDirectory, 'domain'), {
      recursive: true,
    });
  });
  after(() => rm(copyDirectory, { recursive: true }));

  for (const entry of ['index.js', 'dev/index.js']) {
    it(`${entry} explains missing packages in one line`, async () => {
      const scriptPath = path.join(copyDirectory, 'server', entry);

      await assertStartupFailure(scriptPath, {}, /Run "npm ci --prefix server"/);
    });

    it(`${entry} explains an unreachable database in one line`, async () => {
      const proxy = database.addResource(await startDatabaseProxy(database.databaseUrl));
      proxy.disconnect();

      const environment = { DATABASE_URL: proxy.databaseUrl };
      await assertStartupFailure(entry, environment, /^Cannot connect to PostgreSQL at 127.0.0.1:/);
    });
  }

  it('asks to correct a DATABASE_URL that PostgreSQL refuses', async () => {
    const environment = { DATABASE_URL: replaceDatabaseName(database.databaseUrl, 'missing_name') };

    await assertStartupFailure('index.js', environment, /missing_name.*Correct DATABASE_URL/);
  });

  it('explains a failed migration in one line', async () => {
    const url = new URL(database.databaseUrl);
    url.searchParams.set('options', '-c default_transaction_read_only=on');

    await assertStartupFailure('index.js', { DATABASE_URL: url.href }, /^Cannot migrate/);
  });

  it('requires DATABASE_URL in production', async () => {
    await assertStartupFailure('index.js', { DATABASE_URL: '' }, /^Set DATABASE_URL/);
  });

  it('names an invalid setting', async () => {
    const environment = { DATABASE_URL: database.databaseUrl, PORT: 'http' };

    await assertStartupFailure('index.js', environment, /^PORT must be an integer/);
  });

  it('names a port that is in use', async () => {
    const { port } = database.addResource(await startInstance(database.databaseUrl));

    await assert.rejects(startInstance(database.databaseUrl, { port }), /EADDRINUSE.*set PORT/);
  });
});

describe('the production entry', () => {
  const database = setUpDatabase();
  let child;
  let client;

  before(async () => {
    const environment = { DATABASE_URL: database.databaseUrl, APPLE_CLIENT_IDS: '' };
    child = database.addResource(spawnServer('index.js', environment));
    client = await registerClient(await child.waitForServer());
  });

  it('accepts no fake receipt', async () => {
    const request = submitReceipt(client, { expiresAt: FUTURE_TIME });

    await assertRefusal(request, 503, 'billing_unavailable');
  });

  it('issues no ID tokens', async () => {
    await assertRefusal(client.post('/dev/id-token', {}), 404, 'not_found');
  });

  it('refuses a provider that has no client id', async () => {
    const request = client.post('/auth/platform', { provider: 'apple', idToken: 'text' });

    await assertRefusal(request, 503, 'provider_unavailable');
  });

  it('exits with status 0 on SIGTERM', async () => {
    const { exitCode, stdout } = await child.sendSignal('SIGTERM');

    assert.equal(exitCode, 0);
    assert.match(stdout, /server stopped/);
  });
});

describe('a graceful shutdown', () => {
  const database = setUpDatabase();

  it('stores the result of the running analysis', async () => {
    const photoAnalyzer = createFakeAnalyzer();
    const finishAnalysis = photoAnalyzer.blockAnalyses();
    const instance = await startInstance(database.databaseUrl, { photoAnalyzer });
    await (await TattooDriver.create(await registerClient(instance))).uploadSessions({});
    await waitUntil(() => photoAnalyzer.inputs.length === 1);

    const shutdown = instance.close();
    finishAnalysis();
    await shutdown;

    assert.deepEqual(await database.queryRows('SELECT status FROM sessions'), [{ status: 'done' }]);
  });
});
