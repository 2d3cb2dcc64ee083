import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { isNameConfirmed } from '../../utils/nameConfirmation';
import { describeUnsentPhotos } from '../../utils/sessionLabels';
import { quoteName } from '../../utils/text';

function getUnsentPhotoWarning({ sessions, rejectedSessions }) {
  const unsentCount = [...sessions, ...rejectedSessions].filter(
    ({ status, canRetryUpload }) => status === 'pending_upload' || canRetryUpload,
  ).length;
  if (unsentCount === 0) return null;
  return `${describeUnsentPhotos(unsentCount)} and will be deleted too.`;
}

/** @param {{tattoo: import('../../stores/tattooView').TattooView, onClose: () => void}} props */
export function DeleteTattooDialog({ tattoo, onClose }) {
  const { deleteTattoo } = useActions();
  const [typedName, setTypedName] = useState('');
  const { runTask, isRunning, errorMessage } = useAsyncTask(() => deleteTattoo(tattoo.id));
  const deleteAction = {
    label: 'Delete forever',
    variant: 'danger',
    isDisabled: !isNameConfirmed(typedName, tattoo.name),
    isLoading: isRunning,
    onPress: runTask,
  };
  return (
    <Dialog
      icon={Trash}
      tone="error"
      title={`Delete ${quoteName(tattoo.name)}?`}
      message="Its photos, sessions and ledger go with it. This can’t be undone."
      actions={[deleteAction]}
      onClose={onClose}
    >
      <Banner tone="warning" message={getUnsentPhotoWarning(tattoo)} />
      <TextField
        label="Type its name to confirm"
        icon={Tag}
        value={typedName}
        onChangeText={setTypedName}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Banner tone="error" message={errorMessage} />
    </Dialog>
  );
}
