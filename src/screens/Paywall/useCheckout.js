import { useEffect, useState } from 'react';

import { useActions } from '../../hooks/useActions';
import { useAdapters } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getErrorMessage } from '../../utils/errorMessages';

/** @typedef {{tone: import('../../theme/colors').Tone, message: string}} Notice */

const OFFLINE_NOTICE = { tone: 'warning', message: 'You’re offline. Connect to subscribe.' };
/** The server is asked only after the store has answered, so the user may already have paid. */
const UNCONFIRMED_MESSAGE =
  'Fadeline couldn’t confirm your purchase yet. If the store charged you, use Restore purchases in a moment.';
const NO_SUBSCRIPTION_NOTICE = {
  tone: 'info',
  message: 'There’s no active subscription on this store account.',
};

/** A cancelled or pending purchase is not a failure. */
function getErrorNotice(error) {
  const isFailure = !['purchase_cancelled', 'purchase_pending'].includes(error.code);
  const isServerUnavailable = error.name === 'ApiError' && (error.status ?? 500) >= 500;
  const message = isServerUnavailable ? UNCONFIRMED_MESSAGE : getErrorMessage(error);
  return { tone: isFailure ? 'error' : 'info', message };
}

/**
 * @returns {{priceText: string | null, notice: Notice | null, isDisabled: boolean,
 *   runningAction: 'purchaseSubscription' | 'restorePurchases' | null,
 *   runAction: (actionName: 'purchaseSubscription' | 'restorePurchases') => Promise<void>}}
 */
export function useCheckout() {
  const { billing } = useAdapters();
  const actions = useActions();
  const { isOnline } = useSyncStatus();
  const [priceText, setPriceText] = useState(null);
  const [notice, setNotice] = useState(null);
  const [runningAction, setRunningAction] = useState(null);

  useEffect(() => {
    if (!isOnline) return;
    billing.getPriceText().then(setPriceText, (error) => setNotice(getErrorNotice(error)));
  }, [billing, isOnline]);

  async function runAction(actionName) {
    if (runningAction) return;
    setRunningAction(actionName);
    setNotice(null);
    try {
      const { isPro } = await actions[actionName]();
      if (!isPro) setNotice(NO_SUBSCRIPTION_NOTICE);
    } catch (error) {
      setNotice(getErrorNotice(error));
    } finally {
      setRunningAction(null);
    }
  }

  return {
    priceText,
    notice: isOnline ? notice : OFFLINE_NOTICE,
    isDisabled: !isOnline,
    runningAction,
    runAction,
  };
}
