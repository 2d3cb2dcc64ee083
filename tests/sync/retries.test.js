import {
  advanceTime,
  countRequests,
  createErrorResponse,
  createScenario,
  installFakeTimers,
  interceptRequests,
  listEntryKinds,
} from '../support/createTestDevice';

installFakeTimers();

const ENTRY_POST = /^POST .*sessions$/;

test.each([
  ['408', () => createErrorResponse(408, 'request_timeout', 'Timeout')],
  ['429', () => createErrorResponse(429, 'rate_limited', 'Slow down')],
  ['500', () => createErrorResponse(500, 'internal_error', 'Failed')],
  ['dropped connection', () => null],
  ['captive portal’s 200 page', () => ({ status: 200, body: '<html>', contentType: 'text/html' })],
  ['proxy’s 404 page', () => ({ status: 404, body: '<html>', contentType: 'text/html' })],
  ['proxy’s 401 page', () => ({ status: 401, body: '<html>', contentType: 'text/html' })],
])('a capture stays pending through a %s, and is sent afterwards', async (_, respond) => {
  const { server, device, tattooId } = await createScenario();
  interceptRequests(server, /^(POST|PUT) /, respond);
  await device.saveCapture(tattooId);
  await advanceTime(600_000);
  expect(device.getTattoo(tattooId).sessions[2].status).toBe('pending_upload');

  server.setInterceptor(null);
  await advanceTime(60_000);

  expect(device.getTattoo(tattooId).sessions[2].status).toBe('done');
});

test('a captive portal’s 200 page does not acknowledge an upload', async () => {
  const { server, device, tattooId } = await createScenario();
  interceptRequests(server, /^PUT /, () => ({
    status: 200,
    body: '<html>',
    contentType: 'text/html',
  }));

  await device.saveCapture(tattooId);

  expect(device.getState().unsentPhotoCount).toBe(1);
});

test('a lost response adds no second entry', async () => {
  const { server, device, tattooId } = await createScenario();
  server.loseResponses(3);

  await device.saveCapture(tattooId);
  await advanceTime(60_000);

  expect(listEntryKinds(server)).toEqual(['baseline', 'session', 'session']);
  expect(device.getState()).toMatchObject({ pendingCount: 0, notices: [] });
});

test.each([
  ['reconnecting', ({ setOnline }) => [false, true].forEach(setOnline)],
  ['returning to the foreground', ({ enterForeground }) => enterForeground()],
])('%s retries without waiting for the backoff', async (_, trigger) => {
  const { server, device, tattooId } = await createScenario();
  server.setServerError(true);
  await device.saveCapture(tattooId);
  server.setServerError(false);

  trigger(device.adapters.connectivity);
  await advanceTime();

  expect(device.getState().pendingCount).toBe(0);
});

test('retries of a failing request get further apart', async () => {
  const { server, device, tattooId } = await createScenario();
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
  server.setServerError(true);
  server.requests.length = 0;

  await device.saveCapture(tattooId);
  await advanceTime(1000 + 2000 + 4000 + 7999);
  randomSpy.mockRestore();

  expect(countRequests(server, ENTRY_POST)).toBe(4);
});

test('a slow refresh does not overwrite an edit that was saved meanwhile', async () => {
  const { server, device, addDevice, tattooId, session } = await createScenario();
  await (await addDevice()).runAction('updateTattoo', tattooId, { name: 'Swallow' });
  interceptRequests(server, /^GET .*sessions$/, async (respond) => {
    server.setInterceptor(null);
    const response = await respond();
    await new Promise((resolve) => setTimeout(resolve, 10_000));
    return response;
  });
  const refresh = device.actions.refresh();
  await advanceTime();

  await device.runAction('correctSession', {
    tattooId,
    sessionId: session.id,
    changes: { note: 'New' },
  });
  await advanceTime(10_000);
  await refresh;

  expect(device.getTattoo(tattooId).sessions[1].note).toBe('New');
});

test('a slow list does not remove a tattoo that was created meanwhile, or restore a deleted one', async () => {
  const { server, device, tattooId } = await createScenario();
  interceptRequests(server, /^GET \/tattoos$/, async (respond) => {
    const response = await respond();
    await new Promise((resolve) => setTimeout(resolve, 10_000));
    return response;
  });
  const refresh = device.actions.refresh();
  await advanceTime();
  const fields = { ...device.getTattoo(tattooId), name: 'Swallow' };

  await device.runAction('deleteTattoo', tattooId);
  await device.runAction('createTattoo', fields);
  await advanceTime(10_000);
  await refresh;

  expect(device.getState().tattoos).toMatchObject([{ name: 'Swallow', syncState: 'synced' }]);
});

test('a refresh fetches only the tattoos whose revision changed', async () => {
  const { server, device, addDevice, tattooId } = await createScenario({
    isPro: true,
    tattoos: [{}, {}, {}],
  });
  await (await addDevice()).runAction('updateTattoo', tattooId, { name: 'Swallow' });
  server.requests.length = 0;

  await device.runAction('refresh');

  expect(countRequests(server, /ledger$/)).toBe(1);
});

describe('polling', () => {
  const SESSION_POLL = /^GET \/sessions\//;

  test('starts at 3 s and backs off to 30 s', async () => {
    const { server, device, tattooId } = await createScenario();
    server.setAnalysisPaused(true);
    await device.saveCapture(tattooId);
    const pollSeconds = [];

    for (let second = 1; second <= 105; second++) {
      await advanceTime(1000);
      if (countRequests(server, SESSION_POLL) > pollSeconds.length) pollSeconds.push(second);
    }

    expect(pollSeconds).toEqual([3, 9, 21, 45, 75, 105]);
  });

  test('brings the result and the forecast, and then stops', async () => {
    const { server, device, tattooId } = await createScenario({ tattoos: [{ sessions: [{}] }] });
    server.setAnalysisPaused(true);
    await device.saveCapture(tattooId, { photo: { inkL: 46 } });

    server.setAnalysisPaused(false);
    await advanceTime(300_000);

    expect(device.getTattoo(tattooId)).toMatchObject({
      sessions: [{}, { status: 'done' }],
      forecast: { remaining: 5 },
    });
    expect(countRequests(server, SESSION_POLL)).toBe(1);
  });
});
