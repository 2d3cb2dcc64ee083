import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../hooks/useHaptics';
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
  function changeValue(difference) {
    playSelection();
    onChange(Math.min(max, Math.max(min, value + difference)));
  }
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <TitleBlock title={label} description={description} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`${label}: decrease`}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <AppText aria-live="polite" variant="stat" isCentered style={styles.value}>
          {`${value}${unit}`}
        </AppText>
        <IconButton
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
  titles: { flexDirection: 'row', flexGrow: 1, flexBasis: 150 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: spacing.huge },
});
