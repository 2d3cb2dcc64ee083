import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Skeleton } from '../../components/Skeleton';
import { photoColors, radius, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { AlignedImage } from './AlignedImage';

const MAX_CAPTION_FONT_SCALE = 1.3;
const SIDE_TITLES = { before: 'Before', after: 'After' };

/**
 * One side of the comparison, with its caption.
 * @param {{side: 'before' | 'after', photo: import('./usePhotoPair').PairedPhoto,
 *   uri: string | null, photoLayout: import('../../utils/comparisonLayout').PhotoLayout,
 *   frame: {width: number, height: number}}} props
 */
export function PhotoPane({ side, photo, uri, photoLayout, frame }) {
  const title = SIDE_TITLES[side];
  const dateText = formatDate(photo.visitDate);
  const textProps = { maxFontSizeMultiplier: MAX_CAPTION_FONT_SCALE, numberOfLines: 1 };
  return (
    <View accessible role="img" aria-label={`${title}, ${dateText}`} style={[styles.pane, frame]}>
      {uri ? (
        <AlignedImage
          key={photo.photoKey}
          source={uri}
          photoLayout={photoLayout}
          onLoad={photo.onLoad}
        />
      ) : (
        <Skeleton style={styles.skeleton} />
      )}
      <View style={[styles.caption, styles[side]]}>
        <AppText variant="label" style={styles.title} {...textProps}>
          {title}
        </AppText>
        <AppText variant="chip" style={styles.date} {...textProps}>
          {dateText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden', backgroundColor: photoColors.backdrop },
  skeleton: { position: 'absolute', inset: 0, borderRadius: 0 },
  caption: {
    position: 'absolute',
    bottom: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: photoColors.scrim,
  },
  before: { left: spacing.md },
  after: { right: spacing.md, alignItems: 'flex-end' },
  title: { color: photoColors.textSecondary },
  date: { color: photoColors.text },
});
