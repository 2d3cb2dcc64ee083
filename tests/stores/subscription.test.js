import { advanceTime, createScenario, installFakeTimers } from '../support/createTestDevice';

installFakeTimers();

test('a purchase makes the user pro and unlocks the forecast', async () => {
  const { device, tattooId } = await createScenario();

  expect(await device.actions.purchaseSubscription()).toEqual({ isPro: true });

  expect(device.getTattoo(tattooId).forecast.k).toBeCloseTo(0.511, 3);
});

test('restoring without a purchase leaves the user free', async () => {
  const { device } = await createScenario();

  expect(await device.actions.restorePurchases()).toEqual({ isPro: false });
});

test('a renewal reaches the server on foreground', async () => {
  const { device } = await createScenario();
  device.adapters.billing.grantSubscription();

  device.adapters.connectivity.enterForeground();
  await advanceTime();

  expect(device.getState()).toMatchObject({ isPro: true, canAddTattoo: true });
});

test('unavailable billing is silent on foreground', async () => {
  const { device } = await createScenario();
  device.adapters.billing.setOutcome('unavailable');

  device.adapters.connectivity.enterForeground();
  await advanceTime();

  expect(device.listNotices()).toEqual([]);
  expect(device.adapters.crashReports.captureError).not.toHaveBeenCalled();
});

test('after a lapse only the oldest tattoo takes sessions', async () => {
  const { device } = await createScenario({ tattoos: [{}, {}] });

  expect(device.getState().tattoos.map(({ canAddSession }) => canAddSession)).toEqual([
    true,
    false,
  ]);
});

test('a capture is not refused for a lapse when the store has already renewed', async () => {
  const { account, device } = await createScenario({ tattoos: [{}, {}] });
  await device.setOnline(false);
  await device.saveCapture(account.tattoos[1].id);
  device.adapters.billing.grantSubscription();

  await device.setOnline(true);

  expect(device.getState().tattoos[1].sessions).toMatchObject([{ status: 'done' }]);
});

test('a capture that is refused for a lapse keeps its photo', async () => {
  const { account, device } = await createScenario({ tattoos: [{}, {}] });

  await device.saveCapture(account.tattoos[1].id);

  expect(device.getState()).toMatchObject({ unsentPhotoCount: 1, failedCount: 1 });
});
