import Trash from 'lucide-react-native/icons/trash';

import { Dialog } from '../../components/Dialog';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { getRemovalAdjustment } from '../../utils/treatmentCounts';

const MESSAGE = 'Its photo will be deleted, and the ledger will show that it was removed.';

function describeAdjustment({ session: nextSession, treatmentCount }, removedSession) {
  const treatments = formatCount(removedSession.treatmentCount, 'treatment');
  const nextDate = formatDate(nextSession.visitDate);
  return `If you did have its ${treatments}, your photo from ${nextDate} should count ${treatmentCount} instead of ${nextSession.treatmentCount}.`;
}

/**
 * @param {{session: import('../../stores/tattooView').SessionView,
 *   sessions: import('../../stores/tattooView').SessionView[], onClose: () => void,
 *   onConfirm: (adjustment?: import('../../utils/treatmentCounts').CountAdjustment) => void}} props
 */
export function RemoveSessionDialog({ session, sessions, onConfirm, onClose }) {
  const adjustment = getRemovalAdjustment(sessions, session);
  const createAction = (label, chosenAdjustment) => ({
    label,
    variant: 'danger',
    onPress: () => onConfirm(chosenAdjustment),
  });
  const actions = adjustment
    ? [
        createAction(`Remove and count ${adjustment.treatmentCount}`, adjustment),
        createAction(`Remove and keep ${adjustment.session.treatmentCount}`),
      ]
    : [createAction('Remove')];
  return (
    <Dialog
      icon={Trash}
      tone="error"
      title="Remove this session?"
      message={adjustment ? `${MESSAGE}\n\n${describeAdjustment(adjustment, session)}` : MESSAGE}
      actions={actions}
      onClose={onClose}
    />
  );
}
