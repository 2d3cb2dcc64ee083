import {
  advanceTime,
  createScenario,
  installFakeTimers,
  listEntryKinds,
} from '../support/createTestDevice';

installFakeTimers();

const REBASE_NOTICE =
  'This tattoo was also changed on another device. Your changes were added after those.';
const NEW_SKIN_RECT = { x: 0, y: 0, w: 0.2, h: 0.2 };

/** Neither device refreshes, so the second to write gets a 409. */
async function createTwoDeviceScenario(options) {
  const scenario = await createScenario(options);
  const target = { tattooId: scenario.tattooId, sessionId: scenario.session?.id };
  const correctSession = (device, changes, photoUri) =>
    device.runAction('correctSession', { ...target, changes, photoUri });
  return { ...scenario, otherDevice: await scenario.addDevice(), target, correctSession };
}

test('a seq conflict rebuilds the entry on the new head and warns the user', async () => {
  const { server, device, otherDevice, tattooId } = await createTwoDeviceScenario();
  await otherDevice.saveCapture(tattooId, { note: 'Other' });

  await device.saveCapture(tattooId, { note: 'Mine' });

  expect(server.rows.sessions.map(({ note }) => note)).toEqual(['', '', 'Other', 'Mine']);
  expect(device.listNotices()).toEqual([REBASE_NOTICE]);
});

test('a conflict that the chain does not explain is retried after a backoff', async () => {
  const { server, device, tattooId } = await createScenario();
  server.forceConflicts(1);
  await device.saveCapture(tattooId);
  expect(device.getState().pendingCount).toBe(1);

  await advanceTime(1000);

  expect(device.getState().pendingCount).toBe(0);
});

test('a correction reapplies only the fields that it changed', async () => {
  const { server, device, otherDevice, correctSession } = await createTwoDeviceScenario();
  await correctSession(otherDevice, { note: 'Other', laserNote: '' });

  await correctSession(device, { note: '', laserNote: '1064 nm' });

  expect(server.rows.sessions[1]).toMatchObject({ note: 'Other', laserNote: '1064 nm' });
});

test('a retake keeps its own boxes over those redrawn on another device', async () => {
  const { server, device, otherDevice, correctSession, session } = await createTwoDeviceScenario();
  await correctSession(otherDevice, { skinRect: NEW_SKIN_RECT });

  await correctSession(device, {}, device.takePhoto().photoUri);

  expect(server.rows.sessions[1].skinRect).toEqual(session.skinRect);
  expect(server.rows.sessions[1].photoKey).not.toBe(session.photoKey);
});

test('boxes drawn on a photo that was since retaken are dropped, and the rest of the edit stays', async () => {
  const { server, device, otherDevice, correctSession, session } = await createTwoDeviceScenario();
  await correctSession(otherDevice, {}, otherDevice.takePhoto().photoUri);
  const { photoKey } = server.rows.sessions[1];

  await correctSession(device, { skinRect: NEW_SKIN_RECT, note: 'Mine' });

  expect(server.rows.sessions[1]).toMatchObject({
    photoKey,
    skinRect: session.skinRect,
    note: 'Mine',
  });
});

test('an edit to a session that was voided elsewhere is dropped with a warning', async () => {
  const { server, device, otherDevice, correctSession, target } = await createTwoDeviceScenario();
  await otherDevice.runAction('removeSession', target);

  await correctSession(device, { note: 'Mine' });

  expect(listEntryKinds(server)).toEqual(['baseline', 'session', 'void']);
  expect(device.listNotices()).toEqual([
    'One of your edits no longer applies, because its session or photo was changed.',
  ]);
});

test('a retake of a session that was voided elsewhere stays as failed, and a retry adds it', async () => {
  const { device, otherDevice, correctSession, target, tattooId } = await createTwoDeviceScenario();
  await otherDevice.runAction('removeSession', target);
  await correctSession(device, {}, device.takePhoto().photoUri);
  const [rejected] = device.getTattoo(tattooId).rejectedSessions;
  expect(rejected).toMatchObject({ status: 'failed', canRetryUpload: true });

  await device.runAction('retryUpload', { tattooId, sessionId: rejected.id });

  expect(device.getTattoo(tattooId)).toMatchObject({
    sessions: [{}, { status: 'done', photoSha256: rejected.photoSha256 }],
    rejectedSessions: [],
  });
});

test('a retake is kept when its session disappears before it is saved', async () => {
  const { device, otherDevice, correctSession, target, tattooId } = await createTwoDeviceScenario();
  await otherDevice.runAction('removeSession', target);
  await device.runAction('refresh');

  await correctSession(device, {}, device.takePhoto().photoUri);

  expect(device.getTattoo(tattooId).rejectedSessions).toHaveLength(1);
});

test('a second baseline becomes a session', async () => {
  const { server, device, otherDevice, tattooId } = await createTwoDeviceScenario({
    tattoos: [{}],
  });
  await otherDevice.saveCapture(tattooId);

  await device.saveCapture(tattooId);

  expect(listEntryKinds(server)).toEqual(['baseline', 'session']);
});
