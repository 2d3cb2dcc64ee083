import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { darkColors, fontFamilies, photoColors } from '../../theme';
import { computeComparisonLayout } from '../../utils/comparisonLayout';
import { formatDate } from '../../utils/dates';
import { AlignedImage } from './AlignedImage';

/**
 * Lengths here are pixels of the exported image. The card is laid out at that size instead of being
 * resized on capture, since view-shot reads `width` as points on iOS and as pixels on Android.
 */
const toPoints = (pixels) => pixels / PixelRatio.get();

const IMAGE_SIDE_PX = 1080;
const FRAME = { width: toPoints(537), height: toPoints(780) };
const SIDES = ['before', 'after'];
/** iOS's default capture method can return a blank image of a view that is covered or oversized. */
const CAPTURE_OPTIONS = { format: 'jpg', quality: 0.92, useRenderInContext: true };

const FixedText = (props) => <Text allowFontScaling={false} numberOfLines={1} {...props} />;

/**
 * The combined image. Mount it behind the screen: it captures itself once both photos are drawn.
 * It leaves out the tattoo's name, since it is made to be posted.
 * @param {{pair: import('./usePhotoPair').PhotoPair, uris: {before: string, after: string},
 *   fadeText: string | null, spanText: string, onCapture: (uri: string) => void,
 *   onError: (error: Error) => void}} props
 */
export function ExportCard({ pair, uris, fadeText, spanText, onCapture, onError }) {
  const cardRef = useRef(null);
  const [displayedSides, setDisplayedSides] = useState({});
  const isReady = SIDES.every((side) => displayedSides[side]);
  const layouts = computeComparisonLayout(pair.before, pair.after, FRAME);
  const unmeasuredText = pair.after.isHealing ? 'Still healing' : 'My progress';

  const captureCard = useEffectEvent(() =>
    captureRef(cardRef, CAPTURE_OPTIONS).then(onCapture, onError),
  );
  useEffect(() => {
    if (!isReady) return undefined;
    // The next frame has the layout that a photo's loaded aspect ratio may have changed.
    const frameId = requestAnimationFrame(() => captureCard());
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);

  const renderSide = (side) => (
    <View key={side} style={styles.pane}>
      <AlignedImage
        testID={`export-${side}`}
        source={uris[side]}
        photoLayout={layouts[side]}
        onLoad={pair[side].onLoad}
        onDisplay={() => setDisplayedSides((sides) => ({ ...sides, [side]: true }))}
        onError={({ error }) => onError(new Error(`The ${side} photo failed to decode: ${error}`))}
      />
      <View style={styles.caption}>
        <FixedText style={styles.captionTitle}>{side.toUpperCase()}</FixedText>
        <FixedText style={styles.captionDate}>{formatDate(pair[side].visitDate)}</FixedText>
      </View>
    </View>
  );

  return (
    <View aria-hidden style={styles.host}>
      <View ref={cardRef} collapsable={false} testID="export-card" style={styles.card}>
        <View style={styles.panes}>{SIDES.map(renderSide)}</View>
        <View style={styles.footer}>
          <FixedText style={styles.headline}>
            {fadeText && <Text style={styles.figure}>{`${fadeText} `}</Text>}
            {fadeText ? 'faded' : unmeasuredText}
          </FixedText>
          <View style={styles.details}>
            <FixedText style={styles.span}>{spanText}</FixedText>
            <FixedText style={styles.wordmark}>FADELINE</FixedText>
          </View>
        </View>
      </View>
    </View>
  );
}

const createTextStyle = (fontFamily, sizePx, color, letterSpacingPx = 0) => ({
  fontFamily,
  color,
  fontSize: toPoints(sizePx),
  lineHeight: toPoints(sizePx * 1.25),
  letterSpacing: toPoints(letterSpacingPx),
});

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  card: {
    width: toPoints(IMAGE_SIDE_PX),
    height: toPoints(IMAGE_SIDE_PX),
    backgroundColor: darkColors.page,
  },
  panes: { flexDirection: 'row', justifyContent: 'space-between' },
  pane: { ...FRAME, overflow: 'hidden', backgroundColor: photoColors.backdrop },
  caption: {
    position: 'absolute',
    left: toPoints(28),
    bottom: toPoints(28),
    paddingHorizontal: toPoints(22),
    paddingVertical: toPoints(14),
    borderRadius: toPoints(20),
    backgroundColor: photoColors.scrim,
  },
  captionTitle: createTextStyle(fontFamilies.semiBold, 22, photoColors.textSecondary, 2),
  captionDate: createTextStyle(fontFamilies.semiBold, 30, photoColors.text),
  footer: { flex: 1, justifyContent: 'center', gap: toPoints(4), paddingHorizontal: toPoints(56) },
  headline: createTextStyle(fontFamilies.extraBold, 104, darkColors.text, -3),
  figure: { color: darkColors.accentText },
  details: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  span: createTextStyle(fontFamilies.regular, 38, photoColors.textSecondary),
  wordmark: createTextStyle(fontFamilies.wordmark, 32, darkColors.accentText, 8),
});
