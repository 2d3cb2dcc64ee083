import Award from 'lucide-react-native/icons/award';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { StyleSheet, View } from 'react-native';

import { findGoalSession } from '../../../domain/progress';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { NextVisitCard } from '../../components/NextVisitCard';
import { RecoveryCodeOffer } from '../../components/RecoveryCodeOffer';
import { Section } from '../../components/Section';
import { SyncStatusChip } from '../../components/SyncStatusChip';
import { layout, spacing } from '../../theme';
import { CostSection } from './CostSection';
import { FirstPhotoPrompt } from './FirstPhotoPrompt';
import { ForecastSection } from './ForecastSection';
import { ProgressHero } from './ProgressHero';
import { getProgressNote } from './progressMessages';
import { ProgressStats } from './ProgressStats';
import { RecordActions } from './RecordActions';
import { TattooProblems } from './TattooProblems';

/**
 * Everything above the session timeline, down to its heading.
 * @param {{tattoo: import('../../stores/tattooView').TattooView, hasName: boolean,
 *   onSelectSession: (session: object) => void}} props `hasName` heads it with the tattoo's name.
 */
export function TattooOverview({ tattoo, hasName, onSelectSession }) {
  const hasBaseline = tattoo.sessions.length > 0;
  const hasTimeline = hasBaseline || tattoo.rejectedSessions.length > 0;
  const note = getProgressNote(tattoo);
  const isVisitExpected = tattoo.canAddSession && !findGoalSession(tattoo);
  return (
    <View style={styles.overview}>
      <View style={styles.summary}>
        {hasName && (
          <AppText role="heading" variant="h2">
            {tattoo.name}
          </AppText>
        )}
        <SyncStatusChip />
        <TattooProblems tattoo={tattoo} />
        {hasBaseline && <ProgressHero tattoo={tattoo} />}
        {!hasTimeline && <FirstPhotoPrompt />}
        <ProgressStats tattoo={tattoo} />
        {note && <Banner icon={note.tone === 'success' ? Award : Stethoscope} {...note} />}
      </View>
      {hasBaseline && <ForecastSection tattoo={tattoo} onSelectSession={onSelectSession} />}
      {(isVisitExpected || tattoo.nextVisitDate !== null) && <NextVisitCard tattoo={tattoo} />}
      {hasBaseline && (
        <>
          <RecordActions tattoo={tattoo} />
          <CostSection tattoo={tattoo} />
          <RecoveryCodeOffer />
        </>
      )}
      {hasTimeline && <Section title="Sessions" />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: layout.sectionGap, paddingTop: spacing.sm, paddingBottom: spacing.md },
  summary: { gap: spacing.md },
});
