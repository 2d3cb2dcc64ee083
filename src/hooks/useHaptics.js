import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';

import { useServices } from './useServices';

/**
 * Each function does nothing while the haptics preference is off.
 * @returns {Record<'playSelection' | 'playSuccess' | 'playError', () => void>}
 */
export function useHaptics() {
  const { preferencesStore } = useServices();
  return useMemo(() => {
    const createPlayer = (playFeedback) => () => {
      if (preferencesStore.getState().isHapticsEnabled) playFeedback();
    };
    const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
    return {
      playSelection: createPlayer(() => Haptics.selectionAsync()),
      playSuccess: createPlayer(() => Haptics.notificationAsync(Success)),
      playError: createPlayer(() => Haptics.notificationAsync(Failure)),
    };
  }, [preferencesStore]);
}
