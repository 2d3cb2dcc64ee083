import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { OptionCard } from '../../components/OptionCard';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { getRemovalAdjustment } from '../../utils/treatmentCounts';

/**
 * @param {{session: import('../../stores/tattooView').SessionView,
 *   sessions: import('../../stores/tattooView').SessionView[], onClose: () => void,
 *   onConfirm: (adjustment: import('../../utils/treatmentCounts').CountAdjustment | null) => void}} props
 */
export function RemoveSessionDialog({ session, sessions, onConfirm, onClose }) {
  const adjustment = getRemovalAdjustment(sessions, session);
  const [isAdjusted, setIsAdjusted] = useState(true);
  return (
    <Dialog
      icon={Trash}
      tone="error"
      title="Remove this session?"
      message="Its photo will be deleted, and the ledger will show that it was removed."
      actions={[
        {
          label: 'Remove',
          variant: 'danger',
          onPress: () => onConfirm(isAdjusted ? adjustment : null),
        },
      ]}
      onClose={onClose}
    >
      {adjustment && (
        <OptionCard
          role="checkbox"
          title={`Still count ${formatCount(session.treatmentCount, 'treatment')}`}
          description={`Added to your next session, on ${formatDate(adjustment.session.visitDate)}`}
          isSelected={isAdjusted}
          onPress={() => setIsAdjusted(!isAdjusted)}
        />
      )}
    </Dialog>
  );
}
