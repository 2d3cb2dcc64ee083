import { getRetryDelayMs } from './backoff';

/**
 * Repeats a step until it has nothing left to do, with backoff after each failure.
 * @param {() => Promise<boolean>} runStep Resolves to whether another step should follow.
 * @param {(error: unknown) => void} onError
 * @returns {{wake: () => void, stop: () => void}} `wake` runs a step at once, or straight after the
 *   one in progress.
 */
export function createRetryLoop(runStep, onError) {
  let failureCount = 0;
  let retryTimer;
  let isRunning = false;
  let isStepDue = false;
  let isStopped = false;

  async function runSteps() {
    isRunning = true;
    while (isStepDue && !isStopped) {
      isStepDue = false;
      clearTimeout(retryTimer);
      try {
        if (await runStep()) isStepDue = true;
        failureCount = 0;
      } catch (error) {
        if (isStopped) break;
        onError(error);
        failureCount += 1;
        retryTimer = setTimeout(wake, getRetryDelayMs(failureCount));
      }
    }
    isRunning = false;
  }

  function wake() {
    isStepDue = true;
    if (!isRunning) runSteps();
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { wake, stop };
}
