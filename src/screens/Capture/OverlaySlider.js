import Slider from '@react-native-community/slider';
import Blend from 'lucide-react-native/icons/blend';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layout, spacing, useTheme } from '../../theme';

/** @param {{opacityPct: number, onChange: (opacityPct: number) => void}} props */
export function OverlaySlider({ opacityPct, onChange }) {
  const { colors } = useTheme();
  // The native slider owns its position; writing it back during a drag makes the thumb jump.
  const [initialPct] = useState(opacityPct);
  return (
    <View style={styles.row}>
      <Blend size={20} color={colors.textSecondary} />
      <Slider
        accessibilityLabel="First photo overlay"
        value={initialPct}
        minimumValue={0}
        maximumValue={100}
        step={5}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.switchThumb}
        style={styles.slider}
      />
      <AppText variant="smallStrong" style={styles.value}>
        {`${opacityPct}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
  },
  slider: { flex: 1, height: layout.minTouchTarget },
  value: { minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
