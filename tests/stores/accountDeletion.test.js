import {
  advanceTime,
  createScenario,
  installFakeTimers,
  interceptRequests,
  interruptWrites,
} from '../support/createTestDevice';

installFakeTimers();

describe('deleting the account', () => {
  const listDeviceContents = ({ adapters }) => [
    ...adapters.keyValueStorage.rows.keys(),
    ...adapters.photoFiles.listStoredUris(),
  ];

  test('leaves nothing on the device', async () => {
    const { server, device, tattooId, baseline } = await createScenario();
    await device.runAction('getPhotoUri', baseline.photoKey);
    await device.runAction('saveDraftPhoto', { tattooId, ...device.takePhoto() });
    interceptRequests(server, /^PUT /, () => null);
    await device.saveCapture(tattooId);

    await device.runAction('deleteAccount');
    await advanceTime(120_000);

    expect(device.getState()).toMatchObject({ status: 'signedOut', signOutReason: 'deleted' });
    expect(listDeviceContents(device)).toEqual([]);
    expect(await device.adapters.tokenStorage.getToken()).toBeNull();
    expect(device.adapters.sharing.clearFiles).toHaveBeenCalled();
  });

  test('rejects and changes nothing while offline', async () => {
    const { server, device } = await createScenario();
    await device.setOnline(false);

    await expect(device.actions.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
    await device.setOnline(true);

    expect(device.getState().status).toBe('signedIn');
    expect(server.rows.users).toHaveLength(1);
  });

  test('wipes the device when only the response was lost', async () => {
    const { server, device } = await createScenario();
    server.loseResponses(1);

    await device.runAction('deleteAccount');

    expect(listDeviceContents(device)).toEqual([]);
  });

  test('wipes the device when a proxy answers 504 after the deletion', async () => {
    const { server, device } = await createScenario();
    interceptRequests(server, /^DELETE /, async (respond) => {
      await respond();
      return { status: 504, body: '<html>', contentType: 'text/html' };
    });

    await device.runAction('deleteAccount');

    expect(listDeviceContents(device)).toEqual([]);
  });

  test.each([1, 2, 3, 4])(
    'finishes at the next launch after a kill at write %i',
    async (writeCount) => {
      const { device, baseline } = await createScenario();
      await device.runAction('getPhotoUri', baseline.photoKey);
      const restoreWrites = interruptWrites(device, writeCount);
      await device.runAction('deleteAccount');
      restoreWrites();

      await device.restart();

      expect(listDeviceContents(device)).toEqual([]);
    },
  );
});
