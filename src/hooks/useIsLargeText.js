import { useWindowDimensions } from 'react-native';

import { useAdapters } from './useServices';

const LARGE_FONT_SCALE = 1.3;

/** @returns {boolean} Whether the system text size calls for stacking side-by-side content. */
export function useIsLargeText() {
  // A font scale change is a dimensions change, so this subscription renders the caller again.
  useWindowDimensions();
  return useAdapters().getFontScale() > LARGE_FONT_SCALE;
}
