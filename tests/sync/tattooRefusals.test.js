import { createScenario, installFakeTimers } from '../support/createTestDevice';
import { TATTOO_INPUT } from '../support/seedAccount';

installFakeTimers();

describe('a tattoo that the server refuses', () => {
  test('stays listed with its photo, and a retry after subscribing sends both', async () => {
    const { server, device } = await createScenario();
    await device.setOnline(false);
    const tattooId = await device.runAction('createTattoo', TATTOO_INPUT);
    await device.saveCapture(tattooId);
    await device.setOnline(true);
    expect(device.getTattoo(tattooId)).toMatchObject({
      failureMessage: 'Subscribe to track more than one tattoo.',
      rejectedSessions: [{ status: 'failed' }],
    });

    await device.runAction('purchaseSubscription');
    await device.runAction('retryTattoo', tattooId);

    expect(server.rows.sessions[2]).toMatchObject({ tattooId, status: 'done' });
  });

  test('leaves the list with a notice when it has no photo', async () => {
    const { device } = await createScenario();

    await device.runAction('createTattoo', { ...TATTOO_INPUT, name: 'Swallow' });

    expect(device.getState().tattoos).toHaveLength(1);
    expect(device.listNotices()).toEqual([
      '“Swallow” wasn’t saved. Subscribe to track more than one tattoo.',
    ]);
  });
});

describe('a tattoo that was deleted elsewhere', () => {
  async function createDeletedTattoo() {
    const scenario = await createScenario();
    await (await scenario.addDevice()).runAction('deleteTattoo', scenario.tattooId);
    return scenario;
  }

  test('leaves the list and frees its downloaded photos', async () => {
    const { device, addDevice, tattooId, baseline } = await createScenario();
    await device.runAction('getPhotoUri', baseline.photoKey);
    await (await addDevice()).runAction('deleteTattoo', tattooId);

    await device.runAction('refresh');

    expect(device.getState().tattoos).toEqual([]);
    expect(device.adapters.photoFiles.listStoredUris()).toEqual([]);
  });

  test('returns to hold a capture that was in progress', async () => {
    const { device, tattooId } = await createDeletedTattoo();
    await device.runAction('refresh');

    await device.saveCapture(tattooId);

    expect(device.getTattoo(tattooId)).toMatchObject({
      name: 'Forearm rose',
      failureMessage: 'This tattoo was deleted on another device.',
      rejectedSessions: [{ canRetryUpload: true }],
    });
  });

  test('is created again by a retry, with the unsent photo as its baseline', async () => {
    const { device, tattooId } = await createDeletedTattoo();
    await device.saveCapture(tattooId, { note: 'Unsent' });

    const newId = await device.runAction('retryTattoo', tattooId);

    expect(device.getState().tattoos).toMatchObject([
      { id: newId, sessions: [{ isBaseline: true, note: 'Unsent', status: 'done' }] },
    ]);
  });

  test('leaves the list when its last unsent photo is discarded', async () => {
    const { device, tattooId } = await createDeletedTattoo();
    const sessionId = await device.saveCapture(tattooId);

    await device.runAction('discardUpload', { tattooId, sessionId });

    expect(device.getState().tattoos).toEqual([]);
  });
});
