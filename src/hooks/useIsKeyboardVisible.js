import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

/** Android emits only the "did" events, which are also the ones that update `isVisible`. */
function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** @returns {boolean} Whether the on-screen keyboard is open. */
export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
