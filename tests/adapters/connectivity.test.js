import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from '../../src/adapters/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function subscribeListeners() {
  const listeners = { onOnlineChange: jest.fn(), onForeground: jest.fn() };
  createConnectivity('https://api.example.com').subscribe(listeners);
  return listeners;
}

test('reachability is checked against our own health route', () => {
  subscribeListeners();

  expect(configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ status: 'ok' }, true],
  [{ login: 'required' }, false],
])('a 200 with the body %j has reachability %s', async (body, isReachable) => {
  subscribeListeners();
  const [{ reachabilityTest }] = configure.mock.lastCall;

  expect(await reachabilityTest({ ok: true, json: async () => body })).toBe(isReachable);
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the network state %j has isOnline %s', (networkState, isOnline) => {
  const { onOnlineChange } = subscribeListeners();

  addEventListener.mock.lastCall[0](networkState);

  expect(onOnlineChange).toHaveBeenCalledWith(isOnline);
});

test('only a change to the active state is a foreground event', () => {
  const { onForeground } = subscribeListeners();

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(onForeground).toHaveBeenCalledTimes(1);
});
