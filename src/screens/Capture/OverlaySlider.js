import Slider from '@react-native-community/slider';
import Blend from 'lucide-react-native/icons/blend';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layout, spacing, useTheme } from '../../theme';

export const DEFAULT_OVERLAY_PCT = 40;

/** @param {{opacity: import('react-native-reanimated').SharedValue<number>}} props */
export function OverlaySlider({ opacity }) {
  const { colors } = useTheme();
  const [opacityPct, setOpacityPct] = useState(DEFAULT_OVERLAY_PCT);
  return (
    <View style={styles.row}>
      <Blend size={20} color={colors.textSecondary} />
      <Slider
        accessibilityLabel="First photo overlay"
        value={DEFAULT_OVERLAY_PCT}
        minimumValue={0}
        maximumValue={100}
        step={5}
        tapToSeek
        onValueChange={(value) => {
          setOpacityPct(value);
          opacity.set(value / 100);
        }}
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
