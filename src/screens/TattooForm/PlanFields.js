import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_PRIOR_TREATMENT_COUNT, MIN_GOAL_FADE_PCT } from '../../../domain/limits';
import { isCoverUpGoal } from '../../../domain/progress';
import { COVER_UP_FADE_PCT, FULL_REMOVAL_FADE_PCT } from '../../../domain/tattoo';
import { DateField } from '../../components/DateField';
import { OptionCard } from '../../components/OptionCard';
import { Section } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { spacing } from '../../theme';

const GOAL_STEP_PCT = 5;

/**
 * The goal, the start date and the earlier treatments. Each has a usable default.
 * @param {{control: import('react-hook-form').Control}} props
 */
export function PlanFields({ control }) {
  const { field: goal } = useController({ control, name: 'goalFadePct' });
  const { field: startDate, fieldState } = useController({ control, name: 'startDate' });
  const { field: priorCount } = useController({ control, name: 'priorTreatmentCount' });
  const isCoverUp = isCoverUpGoal(goal.value);
  return (
    <>
      <Section title="What’s your goal?">
        <View role="radiogroup" aria-label="Goal" style={styles.options}>
          <OptionCard
            title="Full removal"
            description={`Done at ${isCoverUp ? FULL_REMOVAL_FADE_PCT : goal.value}% faded`}
            isSelected={!isCoverUp}
            onPress={() => isCoverUp && goal.onChange(FULL_REMOVAL_FADE_PCT)}
          />
          <OptionCard
            title="Fade for a cover-up"
            description="Light enough for a new tattoo on top"
            isSelected={isCoverUp}
            onPress={() => !isCoverUp && goal.onChange(COVER_UP_FADE_PCT)}
          />
        </View>
        {isCoverUp && (
          <Stepper
            label="Fade goal"
            description="Your tattoo artist can tell you how light it needs to be."
            value={goal.value}
            onChange={goal.onChange}
            min={MIN_GOAL_FADE_PCT}
            max={FULL_REMOVAL_FADE_PCT - GOAL_STEP_PCT}
            step={GOAL_STEP_PCT}
            unit="%"
          />
        )}
      </Section>
      <Section title="Already started?" description="If not, leave these as they are.">
        <Stepper
          label="Earlier treatments"
          description="Before your first photo"
          value={priorCount.value}
          onChange={priorCount.onChange}
          min={0}
          max={MAX_PRIOR_TREATMENT_COUNT}
        />
        <DateField
          label="Start date"
          value={startDate.value}
          onChange={startDate.onChange}
          errorMessage={fieldState.error?.message}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
