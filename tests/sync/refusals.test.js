import {
  createErrorResponse,
  createScenario,
  installFakeTimers,
  interceptRequests,
  listEntryKinds,
} from '../support/createTestDevice';

installFakeTimers();

function refuseNextRequest(server, pattern) {
  interceptRequests(server, pattern, () => {
    server.setInterceptor(null);
    return createErrorResponse(400, 'invalid_field', 'The server says no.');
  });
}

describe('a refused entry', () => {
  async function createRefusedCapture() {
    const scenario = await createScenario();
    const { server, device, tattooId } = scenario;
    refuseNextRequest(server, /^POST /);
    return { ...scenario, target: { tattooId, sessionId: await device.saveCapture(tattooId) } };
  }

  test('fails with the server’s message and keeps its photo over a restart', async () => {
    const { device, tattooId } = await createRefusedCapture();

    await device.restart();

    expect(device.getTattoo(tattooId)).toMatchObject({
      syncState: 'failed',
      rejectedSessions: [{ status: 'failed', failureMessage: 'The server says no.' }],
    });
    expect(device.adapters.photoFiles.listStoredUris()).toHaveLength(1);
  });

  test('is sent again by a retry', async () => {
    const { device, tattooId, target } = await createRefusedCapture();

    await device.runAction('retryUpload', target);

    expect(device.getTattoo(tattooId).sessions[2]).toMatchObject({
      id: target.sessionId,
      status: 'done',
    });
  });

  test('frees its photo when discarded, and adds no entry', async () => {
    const { server, device, target } = await createRefusedCapture();

    await device.runAction('discardUpload', target);

    expect(device.adapters.photoFiles.listStoredUris()).toEqual([]);
    expect(listEntryKinds(server)).toEqual(['baseline', 'session']);
  });

  test('takes in the edits queued behind it, while later captures go ahead', async () => {
    const { server, device, tattooId } = await createScenario();
    await device.setOnline(false);
    const sessionId = await device.saveCapture(tattooId);
    await device.runAction('correctSession', { tattooId, sessionId, changes: { note: 'Edited' } });
    await device.saveCapture(tattooId, { note: 'Later' });
    refuseNextRequest(server, /^POST /);

    await device.setOnline(true);

    expect(device.getTattoo(tattooId)).toMatchObject({
      sessions: [{}, {}, { note: 'Later', status: 'done' }],
      rejectedSessions: [{ note: 'Edited' }],
    });
  });

  test('without a photo is undone with a notice', async () => {
    const { server, device, tattooId, session } = await createScenario();
    refuseNextRequest(server, /^POST /);

    await device.runAction('correctSession', {
      tattooId,
      sessionId: session.id,
      changes: { note: 'A' },
    });

    expect(device.getTattoo(tattooId).sessions[1].note).toBe('');
    expect(device.listNotices()).toEqual(['Your change wasn’t saved. The server says no.']);
  });
});

test('a capture dated by a fast clock is sent once its date is corrected', async () => {
  const { server, device, tattooId } = await createScenario();
  await device.setOnline(false);
  jest.setSystemTime(new Date('2031-06-01T12:00:00Z'));
  const sessionId = await device.saveCapture(tattooId, { visitDate: '2031-06-01' });
  jest.setSystemTime(new Date('2026-06-01T12:00:00Z'));
  await device.setOnline(true);
  const changes = { visitDate: '2026-06-01' };

  await device.runAction('correctSession', { tattooId, sessionId, changes });
  await device.runAction('retryUpload', { tattooId, sessionId });

  expect(server.rows.sessions[2]).toMatchObject({ visitDate: '2026-06-01', status: 'done' });
});

test('a refused retake is sent with the details that were corrected afterwards', async () => {
  const { server, device, tattooId, session } = await createScenario();
  const { photoUri } = device.takePhoto();
  refuseNextRequest(server, /^POST /);
  await device.runAction('correctSession', { tattooId, sessionId: session.id, photoUri });
  const [{ id: sessionId, photoKey }] = device.getTattoo(tattooId).rejectedSessions;

  await device.runAction('correctSession', { tattooId, sessionId, changes: { note: 'Edited' } });
  await device.runAction('retryUpload', { tattooId, sessionId });

  expect(server.rows.sessions[1]).toMatchObject({ photoKey, note: 'Edited', status: 'done' });
});

describe('a refused upload', () => {
  async function createRefusedUpload(options) {
    const scenario = await createScenario(options);
    const { server, device, tattooId } = scenario;
    refuseNextRequest(server, /^PUT /);
    return { ...scenario, target: { tattooId, sessionId: await device.saveCapture(tattooId) } };
  }

  test('marks its session as failed with the server’s message', async () => {
    const { device, tattooId } = await createRefusedUpload();

    expect(device.getTattoo(tattooId).sessions[2]).toMatchObject({
      status: 'failed',
      failureMessage: 'The server says no.',
      canRetryUpload: true,
    });
  });

  test('is sent again by a retry, with no second entry', async () => {
    const { server, device, target } = await createRefusedUpload();

    await device.runAction('retryUpload', target);

    expect(server.rows.sessions.map(({ status }) => status)).toEqual(['done', 'done', 'done']);
  });

  test('appends a void when discarded', async () => {
    const { server, device, target } = await createRefusedUpload();

    await device.runAction('discardUpload', target);

    expect(listEntryKinds(server)).toEqual(['baseline', 'session', 'session', 'void']);
    expect(device.getState().unsentPhotoCount).toBe(0);
  });

  test('of a baseline asks for a retake when discarded, and the retake clears it', async () => {
    const { device, tattooId, target } = await createRefusedUpload({ tattoos: [{}] });
    await device.runAction('discardUpload', target);
    expect(device.getTattoo(tattooId).sessions).toMatchObject([
      { status: 'failed', canRetryUpload: false },
    ]);

    await device.runAction('correctSession', { ...target, photoUri: device.takePhoto().photoUri });

    expect(device.getTattoo(tattooId)).toMatchObject({
      syncState: 'synced',
      sessions: [{ status: 'done' }],
    });
  });

  test('of a retake returns to the earlier photo when discarded', async () => {
    const { server, device, tattooId, session } = await createScenario();
    const target = { tattooId, sessionId: session.id };
    refuseNextRequest(server, /^PUT /);
    await device.runAction('correctSession', { ...target, photoUri: device.takePhoto().photoUri });

    await device.runAction('discardUpload', target);

    expect(device.getTattoo(tattooId).sessions[1]).toMatchObject({
      photoKey: session.photoKey,
      status: 'done',
    });
  });
});
