import Bandage from 'lucide-react-native/icons/bandage';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Zap from 'lucide-react-native/icons/zap';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  MAX_LASER_NOTE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TREATMENT_COUNT,
} from '../../../domain/limits';
import { spacing } from '../../theme';
import { getSessionRole } from '../../utils/sessionDetails';
import { getDefaultTreatmentCount } from '../../utils/treatmentCounts';
import { Banner } from '../Banner';
import { DateField } from '../DateField';
import { RowGroup, SwitchRow } from '../RowGroup';
import { Stepper } from '../Stepper';
import { FormTextField } from '../TextField';
import { PriceField } from './PriceField';

/**
 * The details of a new or an existing session.
 * @param {{detailsForm: import('../../hooks/useSessionDetailsForm').SessionDetailsForm,
 *   dateHelperText?: string}} props
 */
export function SessionDetailsFields({ detailsForm: { form, context }, dateHelperText }) {
  const { control } = form;
  const { field, fieldState } = useController({
    control,
    name: 'visitDate',
    rules: { deps: 'isHealing' },
  });
  const role = getSessionRole(field.value, context);
  return (
    <View style={styles.fields}>
      <DateField
        label="Visit date"
        value={field.value}
        onChange={field.onChange}
        maxDate={context.today}
        helperText={dateHelperText}
        errorMessage={fieldState.error?.message}
      />
      {role === 'replacementBaseline' && (
        <Banner
          tone="info"
          title="Older than your first photo"
          message="When you save, you can make it the one that fading is measured from."
        />
      )}
      {role !== 'baseline' && (
        <View style={styles.treatmentFields}>
          {role === 'session' && (
            <TreatmentCountField
              control={control}
              defaultCount={getDefaultTreatmentCount(context.sessions, field.value)}
            />
          )}
          <HealingField control={control} />
        </View>
      )}
      <FormTextField
        control={control}
        name="note"
        label="Clinic note"
        icon={NotebookPen}
        multiline
        placeholder="What your provider said, or how it felt"
        characterLimit={MAX_NOTE_LENGTH}
      />
      <FormTextField
        control={control}
        name="laserNote"
        label="Laser settings (optional)"
        icon={Zap}
        autoCorrect={false}
        placeholder="1064 nm, 4 mm spot"
        characterLimit={MAX_LASER_NOTE_LENGTH}
      />
      <PriceField control={control} localeCurrency={context.localeCurrency} />
    </View>
  );
}

function TreatmentCountField({ control, defaultCount }) {
  const { field } = useController({ control, name: 'treatmentCount' });
  const count = field.value ?? defaultCount;
  return (
    <Stepper
      label="Treatments"
      description={count === 0 ? 'None since the last photo' : 'Since the last photo'}
      value={count}
      onChange={field.onChange}
      min={0}
      max={MAX_TREATMENT_COUNT}
    />
  );
}

function HealingField({ control }) {
  const { field, fieldState } = useController({ control, name: 'isHealing' });
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bandage}
          title="Still healing"
          description={field.value ? 'Kept, but not measured' : 'Frosting, blisters or scabs'}
          value={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      <Banner tone="error" message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
  treatmentFields: { gap: spacing.md },
});
