import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/adapters/fakeBilling';
import { unavailableBilling } from '../../src/adapters/billing';
import { openScreen, renderApp } from '../support/renderApp';
import { expectText, pressControl } from '../support/userActions';

async function renderPaywall({ feature, ...options } = {}) {
  const app = await renderApp({ ...options, route: () => ['Tabs', { screen: 'Settings' }] });
  await openScreen(app.navigation, 'Paywall', { feature });
  return app;
}

async function expectSubscribedInSettings(navigation) {
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Settings'));
  await expectText(/^Subscribed until/);
}

test('leads with the feature that the user asked for, over an example forecast', async () => {
  await renderPaywall({ feature: 'tattoos' });
  await expectText('Track every tattoo');
  await expectText('Example');
});

test('shows the price that the store gives', async () => {
  const billing = createFakeBilling();
  billing.setPriceText('19,99 € a year');
  await renderPaywall({ adapters: { billing } });
  await expectText('Subscribe for 19,99 € a year');
});

test('returns to the previous screen after a purchase', async () => {
  const { navigation } = await renderPaywall();
  await pressControl('Subscribe');
  await expectSubscribedInSettings(navigation);
});

test('returns to the previous screen after restoring a purchase', async () => {
  const { navigation, adapters } = await renderPaywall();
  adapters.billing.grantSubscription();
  await pressControl('Restore purchases');
  await expectSubscribedInSettings(navigation);
});

test('closes by itself once a pending purchase is approved', async () => {
  const { navigation, adapters } = await renderPaywall();
  adapters.billing.setOutcome('pend');
  await pressControl('Subscribe');
  adapters.billing.grantSubscription();
  await act(async () => adapters.connectivity.enterForeground());
  await expectSubscribedInSettings(navigation);
});

test.each([
  ['pend', 'status', /waiting for approval/],
  ['cancel', 'status', /You haven’t been charged/],
  ['fail', 'alert', /didn’t go through/],
])('leaves the tier unchanged when the store’s outcome is "%s"', async (outcome, role, name) => {
  const { server, adapters } = await renderPaywall();
  adapters.billing.setOutcome(outcome);
  await pressControl('Subscribe');
  expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
  expect(server.rows.users[0].proExpiresAt).toBeNull();
});

test('says when there is nothing to restore', async () => {
  await renderPaywall();
  await pressControl('Restore purchases');
  await expectText('There’s no active subscription on this store account.');
});

test('reports a build without a store adapter as unavailable', async () => {
  const { server } = await renderPaywall({ adapters: { billing: unavailableBilling } });
  await pressControl('Subscribe');
  await expectText(/Your plan hasn’t changed/);
  expect(server.rows.users[0].proExpiresAt).toBeNull();
});

test('tells a user who has paid what to do when the server cannot confirm it', async () => {
  const { server } = await renderPaywall();
  server.setServerError(true);
  await pressControl('Subscribe');
  await expectText(/If the store charged you/);
});

test('disables buying while offline', async () => {
  const { adapters } = await renderPaywall();
  await act(async () => adapters.connectivity.setOnline(false));
  await expectText('You’re offline. Connect to subscribe.');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('offers no purchase to a subscriber', async () => {
  await renderPaywall({ account: { isPro: true } });
  await expectText(/^Subscribed until Jan \d, 2099\.$/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
