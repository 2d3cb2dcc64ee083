import Columns2 from 'lucide-react-native/icons/columns-2';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findLatestMeasuredSession } from '../../../domain/progress';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { layout, spacing } from '../../theme';
import { getSessionStatusLabel } from '../../utils/sessionLabels';
import { ComparisonStage } from './ComparisonStage';
import { describeComparison } from './describeComparison';
import { ExportCard } from './ExportCard';
import { SessionStrip } from './SessionStrip';
import { useImageExport } from './useImageExport';
import { usePhotoPair } from './usePhotoPair';

/** In a shorter window, Export moves to the header so that the thumbnails stay in view. */
const MIN_FOOTER_WINDOW_HEIGHT = 720;
const MODE_OPTIONS = [
  { value: 'divider', label: 'Slider', icon: SquareSplitHorizontal },
  { value: 'sideBySide', label: 'Side by side', icon: Columns2 },
];

/** Defaults to the latest measured session, since a healing photo misrepresents the ink. */
function resolveSession(sessions, sessionId) {
  const laterSessions = sessions.slice(1);
  return (
    laterSessions.find(({ id }) => id === sessionId) ??
    findLatestMeasuredSession(laterSessions) ??
    laterSessions[laterSessions.length - 1]
  );
}

/**
 * @param {{sessions: import('../../stores/tattooView').SessionView[], initialSessionId?: string,
 *   title: string}} props `sessions` has the baseline and at least one more.
 */
export function Comparison({ sessions, initialSessionId, title }) {
  const { isPro } = useAccount();
  const [mode, setMode] = useState('divider');
  const [sessionId, setSessionId] = useState(() => resolveSession(sessions, initialSessionId).id);
  const session = resolveSession(sessions, sessionId);
  const pair = usePhotoPair(sessions[0], session);
  const { exportImage, isRunning, captureRequest } = useImageExport(pair);
  const { fadeText, spanText } = describeComparison(sessions, session);

  const hasFooter = useWindowDimensions().height >= MIN_FOOTER_WINDOW_HEIGHT;
  const exportProps = { label: 'Export', onPress: exportImage };
  const headerAction = !hasFooter && (
    <IconButton {...exportProps} icon={Share} variant="accent" isDisabled={isRunning} />
  );
  return (
    <>
      {captureRequest && <ExportCard {...{ pair, fadeText, spanText }} {...captureRequest} />}
      <Screen
        header={<StackHeader title={title} action={headerAction} />}
        footer={
          hasFooter && <Button {...exportProps} icon={isPro ? Share : Lock} isLoading={isRunning} />
        }
        contentStyle={styles.content}
      >
        <View style={styles.inset}>
          <SegmentedControl label="View" value={mode} onChange={setMode} options={MODE_OPTIONS} />
        </View>
        <View style={styles.stage}>
          <ComparisonStage pair={pair} isSideBySide={mode === 'sideBySide'} />
        </View>
        <View style={[styles.inset, styles.summary]}>
          {fadeText ? (
            <AppText variant="h2">{`${fadeText} faded`}</AppText>
          ) : (
            <Chip {...getSessionStatusLabel(session)} style={styles.chip} />
          )}
          <AppText variant="small" color="textSecondary">
            {spanText}
          </AppText>
        </View>
        <SessionStrip
          sessions={sessions}
          selectedId={session.id}
          // A change during an export would put one session's figures under another's photo.
          onSelect={(id) => !isRunning && setSessionId(id)}
        />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: 0,
    paddingTop: spacing.xs,
  },
  inset: { paddingHorizontal: layout.gutter },
  stage: { flexGrow: 1, justifyContent: 'center' },
  summary: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chip: { alignSelf: 'center' },
});
