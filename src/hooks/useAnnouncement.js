import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes. `aria-live` is no substitute:
 * iOS has no live regions, and `Text` does not pass the prop to Android.
 * @param {string | null | undefined} message
 * @returns {void}
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
