import { useNavigation, usePreventRemove } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Dialog } from './Dialog';

/**
 * While `isActive`, asks before a back button or a back gesture leaves the screen. A screen that
 * has saved sets `isSavedRef.current` to true and then navigates.
 * @param {{isActive: boolean, isSavedRef: import('react').RefObject<boolean>, title?: string,
 *   message?: string, discardLabel?: string, cancelLabel?: string, onDiscard?: () => void}} props
 */
export function DiscardGuard(props) {
  const { isActive, isSavedRef, discardLabel = 'Discard', cancelLabel = 'Keep editing' } = props;
  const { title = 'Discard your changes?', message = 'They haven’t been saved yet.' } = props;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    props.onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <Dialog
      icon={TriangleAlert}
      tone="warning"
      title={title}
      message={message}
      actions={[{ label: discardLabel, variant: 'danger', onPress: discardChanges }]}
      cancelLabel={cancelLabel}
      onClose={() => setBlockedAction(null)}
    />
  );
}
