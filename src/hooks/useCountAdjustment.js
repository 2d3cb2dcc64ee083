import { showToast } from '../stores/toastStore';
import { useActions } from './useActions';

/**
 * For the correction that follows a saved insertion or removal. A failure is reported and not
 * thrown, so that the caller never repeats the change that was saved.
 * @param {string} tattooId
 * @returns {(adjustment?: import('../utils/treatmentCounts').CountAdjustment | null) => Promise<void>}
 */
export function useCountAdjustment(tattooId) {
  const { correctSession } = useActions();
  return async (adjustment) => {
    if (!adjustment) return;
    const { session, treatmentCount } = adjustment;
    try {
      await correctSession({ tattooId, sessionId: session.id, changes: { treatmentCount } });
    } catch {
      showToast('Done, but the next session’s count didn’t change. You can edit it.', 'warning');
    }
  };
}
