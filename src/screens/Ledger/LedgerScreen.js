import { FlashList } from '@shopify/flash-list';
import Link from 'lucide-react-native/icons/link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RemovedItemScreen } from '../../components/RemovedItemScreen';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { SyncStatusChip } from '../../components/SyncStatusChip';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useHaptics } from '../../hooks/useHaptics';
import { useLedger } from '../../hooks/useLedger';
import { useTattoo } from '../../hooks/useTattoo';
import { layout, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { buildLedgerTimeline } from '../../utils/ledgerTimeline';
import { describeVerdict } from './describeVerdict';
import { EntrySheet } from './EntrySheet';
import { LedgerRow } from './LedgerRow';

const PURPOSE_TEXT =
  'Every photo and edit is sealed to the one before it, so no one can change your record without it showing.';

/** @param {{route: {params: {tattooId: string}}}} props */
export function LedgerScreen({ route }) {
  const tattoo = useTattoo(route.params.tattooId);
  return tattoo ? <LedgerTimeline tattoo={tattoo} /> : <RemovedItemScreen itemName="tattoo" />;
}

function LedgerTimeline({ tattoo }) {
  const { entries } = useLedger(tattoo.id);
  const { verifyLedger } = useActions();
  const { playSuccess, playError } = useHaptics();
  const listRef = useRef(null);
  const [verdict, setVerdict] = useState(null);
  const [openEntryId, setOpenEntryId] = useState(null);

  const { sessions } = tattoo;
  const items = useMemo(() => buildLedgerTimeline(entries, sessions), [entries, sessions]);
  const unsentCount = entries.filter(({ isUnsent }) => isUnsent).length;
  const openItem = items.find(({ entry }) => entry.id === openEntryId);
  const brokenIndex = items.findIndex(
    ({ entry }) => verdict?.status === 'broken' && entry.seq === verdict.seq && !entry.isUnsent,
  );

  const { runTask: verifyChain, isRunning } = useAsyncTask(async () => {
    setVerdict(null);
    const nextVerdict = await verifyLedger(tattoo.id).catch((error) => ({
      status: 'unverified',
      reason: getErrorMessage(error),
    }));
    setVerdict(nextVerdict);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    if (nextVerdict.status === 'intact') playSuccess();
    else playError();
  });

  const listHeader = (
    <View style={styles.listHeader}>
      {verdict && (
        <Banner isAnnounced {...describeVerdict(verdict, unsentCount)}>
          {brokenIndex >= 0 && (
            <Button
              variant="secondary"
              isCompact
              label={`Show entry ${verdict.seq}`}
              onPress={() =>
                listRef.current.scrollToIndex({ index: brokenIndex, viewPosition: 0.5 })
              }
            />
          )}
        </Banner>
      )}
      <View style={styles.introduction}>
        <AppText variant="h2">{tattoo.name}</AppText>
        <AppText color="textSecondary">{PURPOSE_TEXT}</AppText>
      </View>
      <SyncStatusChip />
    </View>
  );

  // An emptied chain can still be verified against the head that this phone last saw.
  const canVerify = items.length > 0 || tattoo.head.seq > 0;
  const verifyButton = (
    <Button label="Verify" icon={ShieldCheck} isLoading={isRunning} onPress={verifyChain} />
  );
  return (
    <Screen
      header={<StackHeader title="Ledger" />}
      footer={canVerify && verifyButton}
      isScrollable={false}
    >
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item, index }) => (
          <LedgerRow
            item={item}
            isBroken={index === brokenIndex}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onPress={() => setOpenEntryId(item.entry.id)}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <StateMessage
            icon={Link}
            title="No entries yet"
            message="Your first photo starts the ledger."
          />
        }
        // Anchoring the first row would push a new verdict out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
      />
      {openItem && (
        <EntrySheet
          item={openItem}
          brokenReason={openItem === items[brokenIndex] ? verdict.reason : undefined}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: layout.gutter, paddingBottom: spacing.xxl },
  listHeader: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
  introduction: { gap: spacing.xs },
});
