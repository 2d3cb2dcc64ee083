import { useNavigation } from '@react-navigation/native';

import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errorMessages';
import { useAccount } from './useAccount';
import { useAsyncTask } from './useAsyncTask';

/**
 * A subscriber's task: a free user is led to the Paywall, and a failure is shown as a toast.
 * @param {'export' | 'report'} feature The Paywall's `feature` parameter.
 * @param {() => Promise<void>} task
 * @returns {{runTask: () => Promise<void>, isRunning: boolean}}
 */
export function useProTask(feature, task) {
  const navigation = useNavigation();
  const { isPro } = useAccount();
  return useAsyncTask(async () => {
    if (!isPro) navigation.navigate('Paywall', { feature });
    else await task().catch((error) => showToast(getErrorMessage(error), 'error'));
  });
}
