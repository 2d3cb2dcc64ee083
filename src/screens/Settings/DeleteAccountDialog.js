import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { OptionCard } from '../../components/OptionCard';

/** @param {{isPro: boolean, onConfirm: () => void, onClose: () => void}} props */
export function DeleteAccountDialog({ isPro, onConfirm, onClose }) {
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deleteAction = {
    label: 'Delete everything',
    variant: 'danger',
    isDisabled: !isAcknowledged,
    onPress: onConfirm,
  };
  return (
    <Dialog
      icon={Trash}
      tone="error"
      title="Delete all your data?"
      message="Your account, photos and records go right away. Download a copy first if you want one."
      actions={[deleteAction]}
      onClose={onClose}
    >
      {isPro && (
        <Banner
          tone="warning"
          message="Your subscription keeps renewing until you cancel it in your app store."
        />
      )}
      <OptionCard
        role="checkbox"
        title="I know this can’t be undone"
        isSelected={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </Dialog>
  );
}
