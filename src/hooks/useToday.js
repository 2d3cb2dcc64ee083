import { useCallback, useState } from 'react';

import { getToday } from '../utils/dates';
import { useForegroundEffect } from './useForegroundEffect';

/** @returns {string} Today as `YYYY-MM-DD`, read again whenever the app returns to the foreground. */
export function useToday() {
  const [today, setToday] = useState(getToday);
  useForegroundEffect(useCallback(() => setToday(getToday()), []));
  return today;
}
