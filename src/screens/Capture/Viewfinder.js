import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layout, photoColors, radius, spacing } from '../../theme';
import { FittedFrame } from './FittedFrame';

const GUIDE_WIDTH = 2;
const GUIDE_STYLES = [
  ['Top', 'Left'],
  ['Top', 'Right'],
  ['Bottom', 'Left'],
  ['Bottom', 'Right'],
].map(([vertical, horizontal]) => ({
  [vertical.toLowerCase()]: '17%',
  [horizontal.toLowerCase()]: '15%',
  [`border${vertical}Width`]: GUIDE_WIDTH,
  [`border${horizontal}Width`]: GUIDE_WIDTH,
  [`border${vertical}${horizontal}Radius`]: radius.control,
}));

/**
 * The 3:4 frame with the camera preview, `children`, under the baseline or a framing guide.
 * @param {{overlayUri: string | null, isMirrored: boolean, remainingSeconds: number | null,
 *   overlayOpacity: number,
 *   children: import('react').ReactNode}} props
 */
export function Viewfinder({ overlayUri, overlayOpacity, isMirrored, remainingSeconds, children }) {
  const renderContent = () => (
    <View style={styles.frame}>
      {children}
      {overlayUri ? (
        <View
          testID="baseline-overlay"
          style={[styles.layer, isMirrored && styles.mirrored, { opacity: overlayOpacity }]}
        >
          <Image
            source={overlayUri}
            contentFit="contain"
            cachePolicy="memory"
            style={styles.layer}
          />
        </View>
      ) : (
        GUIDE_STYLES.map((style, index) => <View key={index} style={[styles.guide, style]} />)
      )}
      {remainingSeconds !== null && (
        <View role="timer" style={styles.countdown}>
          <AppText variant="figure" allowFontScaling={false} style={styles.countdownText}>
            {remainingSeconds}
          </AppText>
        </View>
      )}
    </View>
  );
  return (
    <FittedFrame
      aspectRatio={layout.photoAspectRatio}
      style={styles.bounds}
      renderContent={renderContent}
    />
  );
}

const styles = StyleSheet.create({
  bounds: { marginHorizontal: spacing.sm },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: photoColors.backdrop,
  },
  layer: { position: 'absolute', inset: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
  guide: { position: 'absolute', width: 32, height: 32, borderColor: photoColors.text },
  countdown: {
    width: 136,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: photoColors.scrim,
  },
  countdownText: { fontSize: 72, lineHeight: 86 },
});
