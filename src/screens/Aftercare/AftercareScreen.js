import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHealingStatus } from '../../../domain/aftercare';
import { NextVisitCard } from '../../components/NextVisitCard';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useTattooList } from '../../hooks/useTattooList';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { AftercareGuide } from './AftercareGuide';
import { HealingCard } from './HealingCard';
import { TattooPicker } from './TattooPicker';
import { TrackerPlaceholder } from './TrackerPlaceholder';

/** Most recently treated first; tattoos without a photo last. A refused tattoo takes no photo. */
function listByRecency(tattoos, today) {
  const getDayCount = ({ healingStatus }) => healingStatus?.dayCount ?? Number.MAX_SAFE_INTEGER;
  return tattoos
    .filter(({ failureMessage }) => failureMessage === null)
    .map((tattoo) => ({ ...tattoo, healingStatus: getHealingStatus(tattoo.sessions, today) }))
    .sort((left, right) => getDayCount(left) - getDayCount(right));
}

/** The healing tracker of one tattoo at a time, above general aftercare information. */
export function AftercareScreen() {
  const { tattoos: unorderedTattoos, loadStatus } = useTattooList();
  const tattoos = listByRecency(unorderedTattoos, useToday());
  const [selectedId, setSelectedId] = useState(null);
  const tattoo = tattoos.find(({ id }) => id === selectedId) ?? tattoos[0];
  const healingStatus = tattoo?.healingStatus;

  return (
    <Screen header={<TabHeader title="Aftercare" />}>
      <View style={styles.tracker}>
        {tattoos.length > 1 && (
          <TattooPicker tattoos={tattoos} selectedId={tattoo.id} onSelect={setSelectedId} />
        )}
        {healingStatus ? (
          <HealingCard name={tattoo.name} healingStatus={healingStatus} />
        ) : (
          <TrackerPlaceholder loadStatus={loadStatus} tattoo={tattoo} />
        )}
        {tattoo && <NextVisitCard key={tattoo.id} tattoo={tattoo} />}
      </View>
      <AftercareGuide currentPhaseId={healingStatus?.phaseId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tracker: { gap: spacing.md } });
