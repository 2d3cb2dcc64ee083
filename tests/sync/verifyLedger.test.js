import { computeSha256 } from '../../dev/memoryServer/rows';
import { createScenario, installFakeTimers, interceptRequests } from '../support/createTestDevice';
import { createTestPhoto } from '../support/createTestPhoto';
import { TATTOO_INPUT } from '../support/seedAccount';

installFakeTimers();

async function createThreeEntryScenario() {
  const scenario = await createScenario({
    tattoos: [{ sessions: [{}, { fadePct: 40 }, { fadePct: 60 }] }],
  });
  const verifyLedger = () => scenario.device.runAction('verifyLedger', scenario.tattooId);
  return { ...scenario, rows: scenario.server.rows, verifyLedger };
}

/** Changes the second session's note and makes the chain and the session row agree with it. */
function rewriteChain(rows) {
  rows.entries[1].payload = rows.entries[1].payload.replace('"note":""', '"note":"Forged"');
  rows.sessions[1].note = 'Forged';
  for (const index of [1, 2]) {
    const entry = rows.entries[index];
    entry.prevHash = rows.entries[index - 1].hash;
    entry.hash = computeSha256(entry.prevHash + entry.payload);
  }
  rows.tattoos[0].revision += 1;
}

test('acceptance check 7: a changed payload in entry 2 of 3 is broken at entry 2', async () => {
  const { rows, verifyLedger } = await createThreeEntryScenario();

  rows.entries[1].payload = rows.entries[1].payload.replace('"note":""', '"note":"Forged"');

  expect(await verifyLedger()).toEqual({
    status: 'broken',
    seq: 2,
    reason: 'This entry was changed after it was recorded.',
  });
});

test('acceptance check 8: editing a note appends a correction and leaves the chain intact', async () => {
  const { device, tattooId, session, verifyLedger } = await createThreeEntryScenario();
  const earlierEntries = device.getState().ledgers[tattooId].entries;

  await device.runAction('correctSession', {
    tattooId,
    sessionId: session.id,
    changes: { note: 'Itchy' },
  });

  expect(device.getState().ledgers[tattooId].entries).toMatchObject([
    ...earlierEntries,
    { seq: 4, kind: 'correction', isUnsent: false },
  ]);
  expect(await verifyLedger()).toMatchObject({ status: 'intact', entryCount: 4, photoCount: 3 });
});

test('an unparsable payload is broken, and is still listed after a restart', async () => {
  const { device, tattooId, rows, verifyLedger } = await createThreeEntryScenario();
  rows.entries[1].payload = 'not JSON';
  expect(await verifyLedger()).toMatchObject({ status: 'broken', seq: 2 });

  await device.restart();

  expect(device.getState().ledgers[tattooId].entries[1].payload).toBe('not JSON');
  expect(device.getTattoo(tattooId).sessions).toHaveLength(3);
});

test('a removed tail is broken at the first missing entry', async () => {
  const { rows, verifyLedger } = await createThreeEntryScenario();

  rows.entries.pop();
  rows.sessions.pop();

  expect(await verifyLedger()).toMatchObject({ status: 'broken', seq: 3 });
});

test('a rewritten chain is still broken after a refresh, a new capture and a restart', async () => {
  const { device, tattooId, rows, verifyLedger } = await createThreeEntryScenario();
  rewriteChain(rows);

  await device.runAction('refresh');
  await device.saveCapture(tattooId);
  await device.restart();

  expect(rows.entries).toHaveLength(4);
  expect(await verifyLedger()).toEqual({
    status: 'broken',
    seq: 2,
    reason: 'The record has been rewritten from here since this phone last saw it.',
  });
});

test('an edited session row is broken at its latest entry', async () => {
  const { rows, verifyLedger } = await createThreeEntryScenario();

  rows.sessions[2].visitDate = '2026-01-01';

  expect(await verifyLedger()).toMatchObject({ status: 'broken', seq: 3 });
});

test('a swapped photo is broken even though the device holds the original', async () => {
  const { device, session, rows, verifyLedger } = await createThreeEntryScenario();
  await device.runAction('getPhotoUri', session.photoKey);

  rows.photos[1].bytes = createTestPhoto({ inkL: 65 }).bytes;

  expect(await verifyLedger()).toEqual({
    status: 'broken',
    seq: 2,
    reason: 'The stored photo isn’t the one this entry recorded.',
  });
});

test('a swapped photo is broken even though its status says that it awaits upload', async () => {
  const { rows, verifyLedger } = await createThreeEntryScenario();

  rows.photos[1].bytes = createTestPhoto({ inkL: 65 }).bytes;
  rows.sessions[1].status = 'pending_upload';

  expect(await verifyLedger()).toMatchObject({ status: 'broken', seq: 2 });
});

test('a deleted photo is broken', async () => {
  const { rows, verifyLedger } = await createThreeEntryScenario();

  rows.photos[0].bytes = null;

  expect(await verifyLedger()).toMatchObject({ status: 'broken', seq: 1 });
});

test('a void, a retake, an unfinished upload and an unsent entry are all intact', async () => {
  const { server, device, tattooId, baseline, session, verifyLedger } =
    await createThreeEntryScenario();
  await device.runAction('removeSession', { tattooId, sessionId: session.id });
  await device.runAction('correctSession', {
    tattooId,
    sessionId: baseline.id,
    photoUri: device.takePhoto().photoUri,
  });
  interceptRequests(server, /^PUT /, () => null);
  await device.saveCapture(tattooId);
  await device.saveCapture(tattooId);

  expect(await verifyLedger()).toMatchObject({ status: 'intact', entryCount: 6, photoCount: 2 });
});

test('verification starts again when another device voids a session meanwhile', async () => {
  const { server, addDevice, tattooId, session, verifyLedger } = await createThreeEntryScenario();
  const otherDevice = await addDevice();
  interceptRequests(server, /^GET \/media/, async (respond) => {
    server.setInterceptor(null);
    await otherDevice.runAction('removeSession', { tattooId, sessionId: session.id });
    return respond();
  });

  expect(await verifyLedger()).toMatchObject({ status: 'intact', entryCount: 4 });
});

test('a failed fetch is unverified, not broken', async () => {
  const { server, verifyLedger } = await createThreeEntryScenario();

  interceptRequests(server, /^GET \/media/, () => null);

  expect(await verifyLedger()).toEqual({
    status: 'unverified',
    reason: 'Can’t reach Fadeline. Check your connection and try again.',
  });
});

test('a tattoo that has not been uploaded is unverified', async () => {
  const { device } = await createScenario({ tattoos: [] });
  await device.setOnline(false);
  const tattooId = await device.runAction('createTattoo', TATTOO_INPUT);

  expect(await device.runAction('verifyLedger', tattooId)).toMatchObject({ status: 'unverified' });
});
