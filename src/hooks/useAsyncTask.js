import { useRef, useState } from 'react';

import { getErrorMessage } from '../utils/errorMessages';

/**
 * Tracks a task that a button starts. A call made while the task runs is ignored.
 * @param {(...taskArguments: any[]) => Promise<void>} task
 * @returns {{runTask: (...taskArguments: any[]) => Promise<void>, isRunning: boolean,
 *   errorMessage: string | null, clearError: () => void}} `runTask` never rejects.
 */
export function useAsyncTask(task) {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isRunningRef = useRef(false);

  async function runTask(...taskArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await task(...taskArguments);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning, errorMessage, clearError: () => setErrorMessage(null) };
}
