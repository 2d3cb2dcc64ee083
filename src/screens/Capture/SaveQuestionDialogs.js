import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';

import { MAX_TREATMENT_COUNT } from '../../../domain/limits';
import { Dialog } from '../../components/Dialog';
import { Stepper } from '../../components/Stepper';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

/**
 * Offers to make a photo that is older than the baseline the new baseline.
 * @param {{tattoo: import('../../stores/tattooView').TattooView,
 *   onConfirm: (treatmentCount: number) => void, onClose: () => void}} props
 */
export function ReplaceBaselineDialog({ tattoo, onConfirm, onClose }) {
  const likelyCount = Math.min(MAX_TREATMENT_COUNT, tattoo.priorTreatmentCount || 1);
  const [treatmentCount, setTreatmentCount] = useState(likelyCount);
  const baselineDate = formatDate(tattoo.sessions[0].visitDate);
  return (
    <Dialog
      icon={ArrowLeftToLine}
      title="Make this your first photo?"
      message={`Fading will be measured from it. Your photo from ${baselineDate} stays as a session.`}
      actions={[{ label: 'Make it the first photo', onPress: () => onConfirm(treatmentCount) }]}
      cancelLabel="Change the date"
      onClose={onClose}
    >
      <Stepper
        label="Treatments between"
        description="From this photo to that one"
        value={treatmentCount}
        onChange={setTreatmentCount}
        min={0}
        max={MAX_TREATMENT_COUNT}
      />
    </Dialog>
  );
}

/**
 * Asks whether the session after an inserted one has already counted its treatments.
 * @param {{adjustment: import('../../utils/treatmentCounts').CountAdjustment,
 *   onConfirm: (adjustment?: object) => void, onClose: () => void}} props
 */
export function InsertSessionDialog({ adjustment, onConfirm, onClose }) {
  const { visitDate, treatmentCount } = adjustment.session;
  const countText = formatCount(treatmentCount, 'treatment');
  return (
    <Dialog
      icon={ListOrdered}
      title="Adjust the next session?"
      message={`Your photo from ${formatDate(visitDate)} counts ${countText} since the one before it. How many came after the photo you’re adding?`}
      actions={[
        {
          label: `Change it to ${adjustment.treatmentCount}`,
          variant: 'tinted',
          onPress: () => onConfirm(adjustment),
        },
        { label: `Keep it at ${treatmentCount}`, variant: 'tinted', onPress: () => onConfirm() },
      ]}
      onClose={onClose}
    />
  );
}
