import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { createClient } from '../../src/stores/createClient';
import { hideToast } from '../../src/stores/toastStore';
import { createTestAdapters } from './createTestAdapters';
import { seedAccount } from './seedAccount';

/** The tab bar and lists update on timers of up to 50 ms after a navigation. */
const NAVIGATION_TIMER_MS = 60;

const waitForNavigationTimers = () =>
  act(() => new Promise((resolve) => setTimeout(resolve, NAVIGATION_TIMER_MS)));

export async function openScreen(navigation, name, params) {
  await act(async () => navigation.navigate(name, params));
  await waitForNavigationTimers();
}

/** Leaves the token and the cached lists on the device, as an earlier launch would have. */
async function signInOnDevice(adapters, { email, password }) {
  const client = createClient(adapters);
  await client.start();
  await client.actions.signIn({ email, password });
  await client.actions.refresh();
  await client.stop();
}

/**
 * Renders the whole app against the in-memory server.
 * `account` takes the options of `seedAccount`, or null for a signed-out app.
 * `route` maps the seeded account to the `[name, params]` of the screen to open.
 */
export async function renderApp({ account: accountOptions = {}, adapters: overrides, route } = {}) {
  hideToast();
  const server = createMemoryServer();
  const adapters = createTestAdapters({
    server,
    DatePicker: 'DatePicker',
    getFontScale: () => 1,
    ...overrides,
  });
  const account = accountOptions && (await seedAccount({ server, ...accountOptions }));
  if (account) await signInOnDevice(adapters, account);

  const navigation = createNavigationContainerRef();
  render(<App adapters={adapters} navigationRef={navigation} />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  if (route) await openScreen(navigation, ...route(account));
  else await waitForNavigationTimers();
  return { server, adapters, account, navigation };
}
