import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * @param {string} apiUrl
 * @returns {{subscribe: (listeners: {onOnlineChange: (isOnline: boolean) => void,
 *   onForeground: () => void}) => () => void}} `subscribe` returns a function that unsubscribes.
 */
export function createConnectivity(apiUrl) {
  // netinfo's default is a Google host, and a captive portal answers 200 to any URL.
  configure({
    // Otherwise Android reports the system's own check and never asks this URL.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok && (await response.json()).status === 'ok',
  });

  function subscribe({ onOnlineChange, onForeground }) {
    // Both fields are null while unknown, which counts as online.
    const removeNetworkListener = addEventListener(({ isConnected, isInternetReachable }) =>
      onOnlineChange(isConnected !== false && isInternetReachable !== false),
    );
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }

  return { subscribe };
}
