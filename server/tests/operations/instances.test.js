import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { createClient, listSortedStatuses, registerClient } from '../support/client.js';
import { startInstance, setUpDatabase } from '../support/servers.js';
import { createCapture, createTattooFields, TattooDriver } from '../support/TattooDriver.js';

describe('two instances on one database', () => {
  const database = setUpDatabase();
  let instances;

  before(async () => {
    const startNextInstance = async () =>
      database.addResource(await startInstance(database.databaseUrl));
    instances = await Promise.all([startNextInstance(), startNextInstance()]);
  });

  /** Six clients of one account, alternating between the instances. */
  async function registerDevices() {
    const { token } = await registerClient(instances[0]);
    return Array.from({ length: 6 }, (_, index) => createClient(instances[index % 2], token));
  }

  it('migrates once when both start together on an empty database', async () => {
    const rows = await database.queryRows(`SELECT name FROM migrations WHERE name LIKE '0001%'`);

    assert.deepEqual(rows, [{ name: '0001_create-schema' }]);
  });

  it('gives concurrent appends one winner and 409s', async () => {
    const devices = await registerDevices();
    const tattoo = await TattooDriver.create(devices[0]);
    await tattoo.addSession();
    const entries = await Promise.all(
      devices.map(async () => tattoo.buildEntry('session', await createCapture())),
    );

    const responses = await Promise.all(
      devices.map((device, index) => tattoo.postEntry(entries[index], device)),
    );

    assert.deepEqual(listSortedStatuses(responses), [201, 409, 409, 409, 409, 409]);
    assert.equal((await tattoo.listSessions()).length, 2);
  });

  it('stores one entry for concurrent repeats', async () => {
    const devices = await registerDevices();
    const tattoo = await TattooDriver.create(devices[0]);
    const entry = await tattoo.buildEntry('baseline', await createCapture());

    await Promise.all(devices.map((device) => tattoo.postEntry(entry, device).expect(201)));

    assert.equal((await tattoo.listEntries()).length, 1);
  });

  it('keeps concurrent creates within the free limit', async () => {
    const devices = await registerDevices();

    const responses = await Promise.all(
      devices.map((device) => device.post('/tattoos', createTattooFields())),
    );

    assert.deepEqual(listSortedStatuses(responses), [201, 403, 403, 403, 403, 403]);
  });

  it('measures photos that arrive at both instances at once', async () => {
    const devices = await registerDevices();
    const tattoo = await TattooDriver.create(devices[0]);
    const captures = [];
    for (const inkL of [30, 50, 60]) captures.push(await tattoo.addSession({ inkL }));

    await Promise.all(
      devices.map((device, index) => {
        const { state, bytes } = captures[index % 3];
        return device.put(`/media/${state.photoKey}`, bytes).expect(204);
      }),
    );

    assert.deepEqual(await tattoo.waitForFades(), [0, 50, 75]);
  });
});
