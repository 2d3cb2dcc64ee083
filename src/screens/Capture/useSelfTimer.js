import { useEffect, useEffectEvent, useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';

const DELAYS_SECONDS = [0, 3, 10];
const SECOND_MS = 1000;

/**
 * @typedef {object} SelfTimer
 * @property {number} delaySeconds 0 while the timer is off.
 * @property {number | null} remainingSeconds Null unless it is counting down.
 * @property {() => void} selectNextDelay
 * @property {() => void} startTimer Calls `onElapsed` at once while the timer is off.
 * @property {() => void} cancelTimer
 */

/**
 * @param {() => void} onElapsed
 * @returns {SelfTimer}
 */
export function useSelfTimer(onElapsed) {
  const { playSelection } = useHaptics();
  const [delayIndex, setDelayIndex] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(null);
  const delaySeconds = DELAYS_SECONDS[delayIndex];

  useAnnouncement(remainingSeconds?.toString());
  const countDown = useEffectEvent(() => {
    setRemainingSeconds(remainingSeconds > 1 ? remainingSeconds - 1 : null);
    if (remainingSeconds === 1) onElapsed();
  });
  useEffect(() => {
    if (remainingSeconds === null) return undefined;
    // The screen may be out of sight, as when the tattoo is on the back.
    playSelection();
    const timeoutId = setTimeout(() => countDown(), SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds, playSelection]);

  return {
    delaySeconds,
    remainingSeconds,
    selectNextDelay: () => setDelayIndex((delayIndex + 1) % DELAYS_SECONDS.length),
    startTimer: () => (delaySeconds === 0 ? onElapsed() : setRemainingSeconds(delaySeconds)),
    cancelTimer: () => setRemainingSeconds(null),
  };
}
