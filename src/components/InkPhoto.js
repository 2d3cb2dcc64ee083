import { StyleSheet, View } from 'react-native';

import { photoColors, radius, spacing } from '../theme';
import { formatMonth } from '../utils/dates';
import { computeInkCrop } from '../utils/inkCrop';
import { AppText } from './AppText';
import { Photo } from './Photo';

const formatPercent = (fraction) => `${(fraction * 100).toFixed(2)}%`;

/**
 * A session's photo, cropped around its ink box. `tag` is a caption in the top left corner.
 * @param {{session: import('../stores/tattooView').SessionView, aspectRatio: number,
 *   size?: 'full' | 'thumbnail', tag?: string | null, style?: object}} props
 */
export function InkPhoto({ session, aspectRatio, size, tag, style }) {
  const { zoom, alignX, alignY } = computeInkCrop(session, aspectRatio);
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      <Photo
        photoKey={session.photoKey}
        size={size}
        contentPosition={{ left: formatPercent(alignX), top: formatPercent(alignY) }}
        style={{
          position: 'absolute',
          width: formatPercent(zoom),
          height: formatPercent(zoom),
          left: formatPercent((1 - zoom) * alignX),
          top: formatPercent((1 - zoom) * alignY),
        }}
      />
      {tag && (
        <AppText variant="chip" maxFontSizeMultiplier={1.4} style={styles.tag}>
          {tag}
        </AppText>
      )}
    </View>
  );
}

/**
 * Two dated photos side by side.
 * @param {{sessions: import('../stores/tattooView').SessionView[], style?: object}} props
 */
export function InkPhotoPair({ sessions, style }) {
  return (
    <View style={[styles.pair, style]}>
      {sessions.map((session) => (
        <InkPhoto
          key={session.id}
          session={session}
          aspectRatio={0.8}
          tag={formatMonth(session.visitDate)}
          style={styles.half}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  tag: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    margin: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    color: photoColors.text,
    backgroundColor: photoColors.scrim,
  },
  pair: { flexDirection: 'row', gap: 2, overflow: 'hidden' },
  half: { flex: 1 },
});
