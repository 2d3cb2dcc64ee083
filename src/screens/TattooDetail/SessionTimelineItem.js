import Bandage from 'lucide-react-native/icons/bandage';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import { isMeasuredSession } from '../../../domain/forecast';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { InkPhoto } from '../../components/InkPhoto';
import { TimelineItem } from '../../components/TimelineItem';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getSessionStatusLabel, getSessionTitle } from '../../utils/sessionLabels';
import { formatFadePct } from '../../utils/text';

function getMarker({ status, isHealing, treatmentCount }) {
  if (status === 'failed') return { icon: CircleAlert, tone: 'error' };
  if (isHealing) return { icon: Bandage };
  return { icon: treatmentCount > 0 ? Zap : Camera };
}

/**
 * @param {{session: import('../../stores/tattooView').SessionView,
 *   sessions: import('../../stores/tattooView').SessionView[], isFirst: boolean, isLast: boolean,
 *   onPress: () => void}} props
 */
export function SessionTimelineItem({ session, sessions, isFirst, isLast, onPress }) {
  const isLargeText = useIsLargeText();
  const title = getSessionTitle(session, sessions);
  const dateText = formatDate(session.visitDate);
  const statusLabel = getSessionStatusLabel(session);
  const hasFade = isMeasuredSession(session) && !session.isBaseline;
  const fadeText = hasFade ? formatFadePct(session.fadePct) : null;
  const labelParts = [title, dateText, fadeText && `${fadeText} faded`, statusLabel.label];
  return (
    <TimelineItem {...getMarker(session)} isFirst={isFirst} isLast={isLast}>
      <Card
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.card}
      >
        <View style={[styles.summary, !isLargeText && styles.row]}>
          <InkPhoto session={session} aspectRatio={0.85} style={styles.photo} />
          <View style={[styles.texts, !isLargeText && styles.textsBesidePhoto]}>
            <View style={styles.titleRow}>
              <AppText variant="bodyStrong">{title}</AppText>
              {fadeText && (
                <AppText variant="bodyStrong" color="accentText">
                  {fadeText}
                </AppText>
              )}
            </View>
            <AppText variant="small" color="textSecondary">
              {dateText}
            </AppText>
            <Chip {...statusLabel} style={styles.chip} />
          </View>
        </View>
        {session.note !== '' && (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {session.note}
          </AppText>
        )}
      </Card>
    </TimelineItem>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: 64, borderRadius: 10 },
  texts: { gap: 2 },
  textsBesidePhoto: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  chip: { marginTop: spacing.xs },
});
