import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { FadeRing } from '../../components/FadeRing';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getSessionStatusLabel } from '../../utils/sessionLabels';
import { describeResult } from './describeResult';

const RING_SIZE = 96;

/**
 * @param {{session: import('../../stores/tattooView').SessionView,
 *   sessions: import('../../stores/tattooView').SessionView[]}} props
 */
export function SessionResult({ session, sessions }) {
  const isLargeText = useIsLargeText();
  const description = describeResult(session, sessions);
  const hasFade = session.status === 'done' && !session.isBaseline && session.fadePct !== null;
  return (
    <View style={[styles.result, !isLargeText && styles.row]}>
      <View style={[styles.texts, !isLargeText && styles.flexible]}>
        <Chip {...getSessionStatusLabel(session)} />
        <AppText role="heading" variant="h2">
          {formatDate(session.visitDate)}
        </AppText>
        {description && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {hasFade && <FadeRing fadePct={session.fadePct} size={RING_SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 6 },
  flexible: { flex: 1 },
});
