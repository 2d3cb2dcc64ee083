import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TimelineItem } from '../../components/TimelineItem';
import { spacing, useStyles } from '../../theme';
import { formatDate } from '../../utils/dates';

const SHORT_HASH_LENGTH = 8;
const KIND_ICONS = { baseline: Flag, session: Camera, correction: Pencil, void: Trash2 };
const BROKEN_STATUS = { label: 'Broken here', tone: 'error' };

/**
 * @param {{item: import('../../utils/ledgerTimeline').TimelineEntry, isBroken: boolean,
 *   isFirst: boolean, isLast: boolean, onPress: () => void}} props
 */
export function LedgerRow({ item, isBroken, isFirst, isLast, onPress }) {
  const styles = useStyles(createStyles);
  const { entry, recordedAt, kindLabel, title, isCurrent } = item;
  const status = isBroken ? BROKEN_STATUS : item.status;
  const intactTone = isCurrent ? 'accent' : 'neutral';
  const recordedDate = formatDate(recordedAt);
  return (
    <TimelineItem
      icon={isBroken ? Unlink : (KIND_ICONS[entry.kind] ?? Unlink)}
      tone={isBroken ? 'error' : intactTone}
      {...{ isFirst, isLast }}
    >
      <Card
        aria-label={`Entry ${entry.seq}, ${recordedDate}. ${kindLabel}. ${title}. ${status.label}`}
        onPress={onPress}
        style={[styles.card, !isCurrent && styles.pastCard, isBroken && styles.brokenCard]}
      >
        <AppText
          variant="label"
          color="textSecondary"
        >{`Entry ${entry.seq} · ${kindLabel}`}</AppText>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {`Recorded ${recordedDate}`}
          </AppText>
        </View>
        <View style={styles.row}>
          <Chip {...status} />
          <AppText variant="monospace" color="textSecondary">
            {entry.hash.slice(0, SHORT_HASH_LENGTH)}
          </AppText>
        </View>
      </Card>
    </TimelineItem>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: 14 },
    pastCard: { backgroundColor: colors.page },
    brokenCard: { borderColor: colors.error },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
  });
