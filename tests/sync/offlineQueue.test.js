import {
  advanceTime,
  countRequests,
  createScenario,
  installFakeTimers,
  interceptRequests,
  listEntryKinds,
} from '../support/createTestDevice';
import { TATTOO_INPUT } from '../support/seedAccount';

installFakeTimers();

test('acceptance check 9: an offline capture is pending_upload, and done after reconnecting', async () => {
  const { device, tattooId } = await createScenario();
  await device.setOnline(false);

  await device.saveCapture(tattooId, { photo: { skinL: 72, inkL: 52 } });
  expect(device.getTattoo(tattooId).sessions[2].status).toBe('pending_upload');

  await device.setOnline(true);
  expect(device.getTattoo(tattooId).sessions[2].status).toBe('done');
  expect(device.getTattoo(tattooId).sessions[2].fadePct).toBeCloseTo(50, 0);
});

test('a tattoo, captures, an edit and a removal made offline sync after a restart', async () => {
  const { server, device } = await createScenario({ tattoos: [] });
  await device.setOnline(false);
  const tattooId = await device.runAction('createTattoo', TATTOO_INPUT);
  await device.saveCapture(tattooId);
  const keptId = await device.saveCapture(tattooId);
  const removedId = await device.saveCapture(tattooId);
  await device.runAction('correctSession', {
    tattooId,
    sessionId: keptId,
    changes: { note: 'Sore 🔥' },
  });
  await device.runAction('removeSession', { tattooId, sessionId: removedId });
  await device.runAction('updateTattoo', tattooId, { name: ' Swallow ' });

  await device.restart();
  await device.setOnline(true);

  expect(listEntryKinds(server)).toEqual(['baseline', 'session', 'session', 'correction', 'void']);
  expect(device.getTattoo(tattooId)).toMatchObject({
    name: 'Swallow',
    syncState: 'synced',
    sessions: [{ status: 'done' }, { status: 'done', note: 'Sore 🔥' }],
  });
});

test('the app opens on the cached tattoos while the server does not answer', async () => {
  const { server, device, tattooId } = await createScenario();
  server.setDelayMs(3_600_000);

  await device.restart();

  expect(device.getState()).toMatchObject({ status: 'signedIn', loadStatus: 'ready' });
  expect(device.getTattoo(tattooId).sessions[1].fadePct).toBe(40);
});

test('saving returns while the server does not answer', async () => {
  const { server, device, tattooId } = await createScenario();
  server.setDelayMs(3_600_000);

  await device.saveCapture(tattooId);

  expect(device.getState()).toMatchObject({ pendingCount: 1, unsentPhotoCount: 1, failedCount: 0 });
});

test('the unsent entry that the ledger shows is the one that the server later stores', async () => {
  const { server, device, tattooId } = await createScenario();
  await device.setOnline(false);
  await device.saveCapture(tattooId);
  const unsentEntry = device.getState().ledgers[tattooId].entries[2];

  await device.setOnline(true);

  expect(unsentEntry).toMatchObject({ seq: 3, isUnsent: true, hash: server.rows.entries[2].hash });
});

test('the photo of a session that was removed offline is never uploaded', async () => {
  const { server, device, tattooId } = await createScenario();
  await device.setOnline(false);
  const sessionId = await device.saveCapture(tattooId);
  await device.runAction('removeSession', { tattooId, sessionId });
  server.requests.length = 0;

  await device.setOnline(true);

  expect(countRequests(server, /^PUT /)).toBe(0);
  expect(device.adapters.photoFiles.listStoredUris()).toEqual([]);
});

test('a tattoo whose requests hang does not hold up another', async () => {
  const { server, account, device, tattooId } = await createScenario({
    isPro: true,
    tattoos: [{}, {}],
  });
  interceptRequests(server, new RegExp(tattooId), () => new Promise(() => {}));

  await device.saveCapture(tattooId);
  await device.saveCapture(account.tattoos[1].id);

  expect(device.getState().tattoos.map(({ syncState }) => syncState)).toEqual([
    'pending',
    'synced',
  ]);
});

test('a free user’s new tattoo waits for the deletion of the old one', async () => {
  const { server, device, tattooId } = await createScenario();
  interceptRequests(server, /^DELETE /, () => null);
  await device.runAction('deleteTattoo', tattooId);
  await device.runAction('createTattoo', { ...TATTOO_INPUT, name: 'Swallow' });
  expect(device.getState().tattoos).toMatchObject([{ name: 'Swallow', syncState: 'pending' }]);

  server.setInterceptor(null);
  await advanceTime(1000);

  expect(server.rows.tattoos).toMatchObject([{ name: 'Swallow' }]);
});

test('tattoos created offline reach the server in the order of their creation', async () => {
  const { server, device } = await createScenario({ isPro: true, tattoos: [] });
  await device.setOnline(false);
  for (const name of ['First', 'Second', 'Third']) {
    await device.runAction('createTattoo', { ...TATTOO_INPUT, name });
  }

  await device.restart();
  await device.setOnline(true);

  expect(server.rows.tattoos.map(({ name }) => name)).toEqual(['First', 'Second', 'Third']);
});

test('a 404 for a deletion counts as success', async () => {
  const { device, addDevice, tattooId } = await createScenario();
  await (await addDevice()).runAction('deleteTattoo', tattooId);

  await device.runAction('deleteTattoo', tattooId);

  expect(device.getState()).toMatchObject({ tattoos: [], pendingCount: 0, notices: [] });
});

test('the forecast follows a goal that was changed offline', async () => {
  const { device, tattooId } = await createScenario();
  await device.setOnline(false);

  await device.runAction('updateTattoo', tattooId, { goalFadePct: 70 });

  expect(device.getTattoo(tattooId).forecast).toMatchObject({ remaining: 2, k: null });
});

test('the forecast is withdrawn when its only session is removed offline', async () => {
  const { device, tattooId, session } = await createScenario();
  await device.setOnline(false);

  await device.runAction('removeSession', { tattooId, sessionId: session.id });

  expect(device.getTattoo(tattooId).forecast.remaining).toBeNull();
});
