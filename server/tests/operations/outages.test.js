import assert from 'node:assert/strict';
import { afterEach, before, beforeEach, describe, it } from 'node:test';

import { spawnServer } from '../support/childProcess.js';
import { assertRefusal, createClient, registerClient } from '../support/client.js';
import { createFakeAnalyzer } from '../support/fakeAnalyzer.js';
import { startInstance, setUpDatabase } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';
import { startDatabaseProxy } from '../support/tcpProxy.js';
import { waitUntil } from '../support/waitUntil.js';

const analysis = { jobTimeoutSeconds: 1, maintenanceIntervalSeconds: 1, retryDelaySeconds: 0 };

describe('an instance that is killed during an analysis', () => {
  const database = setUpDatabase();

  it('has its sessions measured by the next instance', async () => {
    const { databaseUrl, addResource } = database;
    const child = addResource(
      spawnServer('tests/support/stalledInstance.js', { DATABASE_URL: databaseUrl }),
    );
    const tattoo = await TattooDriver.create(await registerClient(await child.waitForServer()));
    await tattoo.uploadSessions({ inkL: 30 }, { inkL: 50 });
    await child.waitForOutput(/analysis started/);

    await child.sendSignal('SIGKILL');

    const nextInstance = addResource(await startInstance(databaseUrl, { analysis }));
    tattoo.client = createClient(nextInstance, tattoo.client.token);
    assert.deepEqual(await tattoo.waitForFades(), [0, 50]);
  });
});

describe('a PostgreSQL restart', () => {
  const database = setUpDatabase();
  const photoAnalyzer = createFakeAnalyzer();
  let proxy;
  let instance;
  let tattoo;

  before(async () => {
    proxy = database.addResource(await startDatabaseProxy(database.databaseUrl));
    instance = await startInstance(proxy.databaseUrl, { analysis, photoAnalyzer });
    database.addResource(instance);
  });
  beforeEach(async () => {
    photoAnalyzer.reset();
    tattoo = await TattooDriver.create(await registerClient(instance));
  });
  afterEach(() => proxy.reconnect());

  async function restoreDatabase() {
    proxy.reconnect();
    await waitUntil(async () => (await tattoo.client.get('/health')).status === 200);
  }

  it('makes the health check return 503', async () => {
    proxy.disconnect();

    await assertRefusal(tattoo.client.get('/health'), 503, 'database_unavailable');
  });

  it('gives a retryable status, not a sign-out', async () => {
    proxy.disconnect();

    await assertRefusal(tattoo.client.get('/tattoos'), 500, 'internal_error');
  });

  it('lets an upload that failed meanwhile be repeated', async () => {
    const baseline = await tattoo.addSession();
    proxy.disconnect();
    await tattoo.putPhoto(baseline).expect(500);
    await restoreDatabase();

    await tattoo.putPhoto(baseline).expect(204);

    assert.deepEqual(await tattoo.waitForFades(), [0]);
  });

  it('repeats an analysis whose result could not be stored', async () => {
    const finishAnalysis = photoAnalyzer.blockAnalyses();
    await tattoo.uploadSessions({}, {});
    await waitUntil(() => photoAnalyzer.inputs.length > 0);

    proxy.disconnect();
    finishAnalysis();
    await tattoo.client.get('/health').expect(503);
    await restoreDatabase();

    assert.deepEqual(await tattoo.waitForFades(), [0, 0]);
  });
});
