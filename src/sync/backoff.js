const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const FIRST_POLL_DELAY_MS = 3000;
const MAX_POLL_DELAY_MS = 30_000;

/**
 * @param {number} failureCount Consecutive failures, at least 1.
 * @param {number} [jitter] From 0 to 1. It spreads out devices that failed together.
 * @returns {number} Between half and all of an interval that doubles from 1 s to 60 s.
 */
export function getRetryDelayMs(failureCount, jitter = Math.random()) {
  const intervalMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return (intervalMs * (1 + jitter)) / 2;
}

/**
 * @param {number} pollCount Polls so far.
 * @returns {number} An interval that doubles from 3 s to 30 s.
 */
export function getPollDelayMs(pollCount) {
  return Math.min(MAX_POLL_DELAY_MS, FIRST_POLL_DELAY_MS * 2 ** pollCount);
}
