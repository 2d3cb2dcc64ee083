import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet, View } from 'react-native';

import { countTreatments } from '../../../domain/forecast';
import { findLatestMeasuredSession } from '../../../domain/progress';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FadeRing } from '../../components/FadeRing';
import { IconBadge } from '../../components/IconBadge';
import { InkPhoto, InkPhotoPair } from '../../components/InkPhoto';
import { Skeleton } from '../../components/Skeleton';
import { radius, spacing, useTheme } from '../../theme';
import { getSessionTitle } from '../../utils/sessionLabels';
import { getGoalLabel } from '../../utils/tattooLabels';
import { formatCount, formatFadePct } from '../../utils/text';
import { getTattooStatusLabel } from './tattooStatus';

const COVER_ASPECT_RATIO = 1.6;
const RING_SIZE = 64;

/** @param {{tattoo: import('../../stores/tattooView').TattooView, onPress: () => void}} props */
export function TattooCard({ tattoo, onPress }) {
  const { name, sessions } = tattoo;
  const latestSession = findLatestMeasuredSession(sessions);
  const statusLabel = getTattooStatusLabel(tattoo);
  const sessionCountText = formatCount(countTreatments(sessions), 'session');
  const fadeText = latestSession && `${formatFadePct(latestSession.fadePct)} faded`;
  return (
    <Card
      aria-label={[name, fadeText, sessionCountText, statusLabel?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Cover
        firstSession={sessions[0] ?? tattoo.rejectedSessions[0]}
        latestSession={latestSession}
      />
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="h3">{name}</AppText>
          <AppText variant="small" color="textSecondary">
            {`${sessionCountText} · ${getGoalLabel(tattoo.goalFadePct)}`}
          </AppText>
          {statusLabel && <Chip {...statusLabel} style={styles.chip} />}
        </View>
        <FadeRing key={tattoo.id} fadePct={latestSession?.fadePct ?? null} size={RING_SIZE} />
      </View>
    </Card>
  );
}

function Cover({ firstSession, latestSession }) {
  const { colors } = useTheme();
  if (!firstSession) {
    return (
      <View style={[styles.cover, styles.emptyCover, { backgroundColor: colors.input }]}>
        <IconBadge icon={Camera} size={52} isRound />
        <AppText variant="smallStrong" color="accentText" isCentered>
          Take your first photo
        </AppText>
      </View>
    );
  }
  if (latestSession && !latestSession.isBaseline) {
    return <InkPhotoPair sessions={[firstSession, latestSession]} style={styles.cover} />;
  }
  return (
    <InkPhoto
      session={firstSession}
      aspectRatio={COVER_ASPECT_RATIO}
      tag={getSessionTitle(firstSession, [])}
      style={styles.cover}
    />
  );
}

/** The shape of a `TattooCard` while the list loads. */
export function TattooCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton style={[styles.cover, styles.coverSkeleton]} />
      <View style={styles.summary}>
        <View style={[styles.texts, styles.textSkeletons]}>
          <Skeleton style={styles.nameSkeleton} />
          <Skeleton style={styles.countSkeleton} />
        </View>
        <Skeleton style={styles.ringSkeleton} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: { borderTopLeftRadius: radius.card - 1, borderTopRightRadius: radius.card - 1 },
  emptyCover: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxxl },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  chip: { marginTop: spacing.xs },
  coverSkeleton: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: 0 },
  textSkeletons: { gap: spacing.sm },
  nameSkeleton: { width: '70%', height: 18 },
  countSkeleton: { width: '45%', height: 12 },
  ringSkeleton: { width: RING_SIZE, height: RING_SIZE, borderRadius: radius.pill },
});
