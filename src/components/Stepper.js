import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useHaptics } from '../hooks/useHaptics';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

/**
 * A labelled whole number with minus and plus buttons.
 * @param {{label: string, description?: string, value: number, onChange: (value: number) => void,
 *   min: number, max: number, step?: number, unit?: string}} props
 */
export function Stepper({ label, description, value, onChange, min, max, step = 1, unit = '' }) {
  const { playSelection } = useHaptics();
  const isLargeText = useIsLargeText();
  function changeValue(difference) {
    const nextValue = Math.min(max, Math.max(min, value + difference));
    playSelection();
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue}${unit}`);
  }
  return (
    <Card style={styles.card}>
      <View style={[styles.titles, isLargeText && styles.fullWidth]}>
        <TitleBlock title={label} description={description} />
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="outlined"
          icon={Minus}
          label={`${label}: decrease`}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <AppText variant="stat" isCentered style={styles.value}>
          {`${value}${unit}`}
        </AppText>
        <IconButton
          variant="outlined"
          icon={Plus}
          label={`${label}: increase`}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The titles take nearly all the free width of a shared row; on their own row the controls spread.
  titles: { flexDirection: 'row', flexGrow: 100, flexBasis: 88 },
  fullWidth: { flexBasis: '100%' },
  controls: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  value: { minWidth: spacing.huge },
});
