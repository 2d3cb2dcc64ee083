import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Runs `effect` on mount, when its identity changes, and whenever the app becomes active again.
 * @param {() => void} effect A memoized function.
 * @returns {void}
 */
export function useForegroundEffect(effect) {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') effect();
    });
    return () => subscription.remove();
  }, [effect]);
}
