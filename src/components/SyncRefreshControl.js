import { RefreshControl } from 'react-native';

import { useActions } from '../hooks/useActions';
import { useAsyncTask } from '../hooks/useAsyncTask';
import { showToast } from '../stores/toastStore';
import { useTheme } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Pull to refresh. On Android the scroll view passes itself to this element as `children`.
 * @param {Partial<import('react-native').RefreshControlProps>} props
 */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const { refresh } = useActions();
  const { runTask, isRunning } = useAsyncTask(() =>
    refresh().catch((error) => showToast(getErrorMessage(error), 'error')),
  );
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={runTask}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
