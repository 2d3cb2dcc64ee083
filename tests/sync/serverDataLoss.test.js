import { createScenario, installFakeTimers, interceptRequests } from '../support/createTestDevice';

installFakeTimers();

/** Returns a function that puts the server's rows back, as a restore from a backup would. */
function backUpRows({ rows }) {
  const copyRows = (tableRows) => tableRows.map((row) => ({ ...row }));
  const backup = Object.entries(rows).map(([table, tableRows]) => [table, copyRows(tableRows)]);
  return () => Object.assign(rows, Object.fromEntries(backup));
}

describe('a session that a restore removed from the server', () => {
  async function createLostSession() {
    const scenario = await createScenario();
    const { server, device, tattooId } = scenario;
    const restoreRows = backUpRows(server);
    await device.saveCapture(tattooId, { note: 'Only copy' });
    restoreRows();
    await device.runAction('refresh');
    return scenario;
  }

  test('is listed as failed, and keeps its photo over a restart', async () => {
    const { device, tattooId } = await createLostSession();

    await device.restart();

    expect(device.getTattoo(tattooId).rejectedSessions).toMatchObject([
      { note: 'Only copy', canRetryUpload: true },
    ]);
    expect(device.adapters.photoFiles.listStoredUris()).toHaveLength(1);
  });

  test('is added again by a retry', async () => {
    const { server, device, tattooId } = await createLostSession();
    const [{ id: sessionId }] = device.getTattoo(tattooId).rejectedSessions;

    await device.runAction('retryUpload', { tattooId, sessionId });

    expect(server.rows.sessions[2]).toMatchObject({ note: 'Only copy', status: 'done' });
  });
});

test('a photo that a restore removed from its session is uploaded again', async () => {
  const { server, device, tattooId } = await createScenario();
  interceptRequests(server, /^PUT /, () => null);
  await device.saveCapture(tattooId);
  const restoreRows = backUpRows(server);
  server.setInterceptor(null);
  await device.runAction('refresh');
  restoreRows();

  await device.runAction('refresh');

  expect(server.rows.sessions[2].status).toBe('done');
});

test('a session that another device removed frees its photo', async () => {
  const { device, addDevice, tattooId } = await createScenario();
  const sessionId = await device.saveCapture(tattooId);
  await (await addDevice()).runAction('removeSession', { tattooId, sessionId });

  await device.runAction('refresh');

  expect(device.adapters.photoFiles.listStoredUris()).toEqual([]);
});

test('a gateway’s 404 is not taken for a deleted tattoo', async () => {
  const { server, device, tattooId } = await createScenario();
  interceptRequests(server, /./, () => ({ status: 404, body: { message: 'no Route matched' } }));

  await device.saveCapture(tattooId);

  expect(device.getTattoo(tattooId)).toMatchObject({
    syncState: 'pending',
    sessions: [{}, {}, {}],
  });
});
