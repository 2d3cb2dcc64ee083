import { create } from 'zustand';

/** @typedef {{message: string, tone: 'success' | 'warning' | 'error' | 'info'}} Toast */

/** @type {import('zustand').UseBoundStore<import('zustand').StoreApi<{toast: Toast | null}>>} */
export const useToastStore = create(() => ({ toast: null }));

/**
 * @param {string} message
 * @param {Toast['tone']} [tone]
 * @returns {void}
 */
export function showToast(message, tone = 'success') {
  useToastStore.setState({ toast: { message, tone } });
}

/** @returns {void} */
export function hideToast() {
  useToastStore.setState({ toast: null });
}
