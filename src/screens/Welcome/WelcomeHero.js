import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Wordmark } from '../../components/Wordmark';
import { spacing, useTheme } from '../../theme';
import { buildMandalaPaths, MANDALA_RADIUS } from './mandalaPaths';

const MANDALA_HEIGHT_RATIO = 0.18;
const VIEW_BOX = [-MANDALA_RADIUS, 2 - MANDALA_RADIUS, 2 * MANDALA_RADIUS, MANDALA_RADIUS];

/** A fading tattoo, the wordmark and one line on what the app does. */
export function WelcomeHero() {
  const { colors } = useTheme();
  const mandalaHeight = useWindowDimensions().height * MANDALA_HEIGHT_RATIO;
  const { linePath, dotPath } = useMemo(() => buildMandalaPaths(), []);
  const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

  return (
    <View style={styles.hero}>
      <Svg
        aria-hidden
        width={2 * mandalaHeight}
        height={mandalaHeight}
        viewBox={VIEW_BOX.join(' ')}
      >
        <Defs>
          <LinearGradient id="dissolve">
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.35} />
          </LinearGradient>
        </Defs>
        <Path d={linePath} stroke={colors.accent} strokeWidth={1.4} {...strokeProps} />
        <Path d={dotPath} stroke="url(#dissolve)" strokeWidth={1.5} {...strokeProps} />
      </Svg>
      <Wordmark />
      <AppText role="heading" color="textSecondary" isCentered>
        See how far your tattoo has faded.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: spacing.sm } });
