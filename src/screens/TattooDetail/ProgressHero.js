import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { countTreatmentsThrough, findLatestMeasuredSession } from '../../../domain/progress';
import { AppText } from '../../components/AppText';
import { FadeRing } from '../../components/FadeRing';
import { InkPhoto } from '../../components/InkPhoto';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { photoColors, radius, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

const PHOTO_ASPECT_RATIO = 0.9;
const MAX_NARROW_WIDTH = 360;
const RING_SIZE = { narrow: 88, regular: 112 };
const SCRIM_COLORS = [photoColors.scrimClear, photoColors.scrim, photoColors.scrimStrong];
const SCRIM_LOCATIONS = [0, 0.42, 1];
const UNFINISHED_PHOTO_TAGS = {
  pending_upload: 'New photo not uploaded yet',
  analyzing: 'Checking your new photo…',
};

function getHeadline({ sessions, priorTreatmentCount }, session) {
  if (session.isBaseline) return 'Your starting point';
  const treatmentCount = countTreatmentsThrough(sessions, session.index);
  if (priorTreatmentCount > 0 || treatmentCount === 0) return 'Since your first photo';
  return `After ${formatCount(treatmentCount, 'session')}`;
}

/**
 * The latest measured photo, or the baseline until one is measured, with its fade ring.
 * @param {{tattoo: import('../../stores/tattooView').TattooView}} props With a baseline.
 */
export function ProgressHero({ tattoo }) {
  const { sessions, goalFadePct } = tattoo;
  const measuredSession = findLatestMeasuredSession(sessions);
  const session = measuredSession ?? sessions[0];
  const isFullPhotoReady = usePhotoUri(session.photoKey, 'full').status === 'ready';
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width <= MAX_NARROW_WIDTH;
  const unfinishedSession = sessions.find(({ status }) => status in UNFINISHED_PHOTO_TAGS);
  return (
    <View style={styles.hero}>
      <InkPhoto
        session={session}
        aspectRatio={PHOTO_ASPECT_RATIO}
        size={isFullPhotoReady ? 'full' : 'thumbnail'}
        tag={UNFINISHED_PHOTO_TAGS[unfinishedSession?.status]}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={[styles.caption, isLargeText ? styles.stackedCaption : styles.overlaidCaption]}
      >
        <View style={[styles.texts, !isLargeText && styles.textsBesideRing]}>
          <AppText variant="label" style={styles.secondaryText}>
            {formatDate(session.visitDate)}
          </AppText>
          <AppText variant={isNarrow ? 'h4' : 'h2'} style={styles.text}>
            {getHeadline(tattoo, session)}
          </AppText>
          <AppText variant="small" style={styles.secondaryText}>
            {`Goal: ${goalFadePct}% faded`}
          </AppText>
        </View>
        <View style={styles.ring}>
          <FadeRing
            fadePct={measuredSession?.fadePct ?? null}
            size={isNarrow ? RING_SIZE.narrow : RING_SIZE.regular}
            isOnPhoto
          />
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', borderRadius: radius.sheet, backgroundColor: photoColors.backdrop },
  caption: { gap: spacing.md, padding: spacing.lg },
  overlaidCaption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  stackedCaption: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  texts: { gap: 2 },
  textsBesideRing: { flex: 1 },
  text: { color: photoColors.text },
  secondaryText: { color: photoColors.textSecondary },
  ring: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: photoColors.scrim },
});
