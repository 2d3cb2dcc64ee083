import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';

import { Section } from '../../components/Section';
import { ActionTile, TileGrid } from '../../components/Tiles';
import { useAccount } from '../../hooks/useAccount';
import { useShareReport } from '../../hooks/useShareReport';

/** @param {{tattoo: import('../../stores/tattooView').TattooView}} props */
export function RecordActions({ tattoo }) {
  const navigation = useNavigation();
  const { isPro } = useAccount();
  const { shareReport, isRunning } = useShareReport(tattoo);
  const openScreen = (name) => navigation.navigate(name, { tattooId: tattoo.id });
  return (
    <Section title="Your record">
      <TileGrid columnCount={2}>
        <ActionTile
          icon={SquareSplitHorizontal}
          title="Before and after"
          subtitle="Compare photos"
          onPress={() => openScreen('BeforeAfter')}
        />
        <ActionTile
          icon={ShieldCheck}
          tone="success"
          title="Ledger"
          subtitle="Verify your history"
          onPress={() => openScreen('Ledger')}
        />
        <ActionTile
          icon={FileText}
          tone="info"
          title="PDF report"
          subtitle={isRunning ? 'Preparing…' : 'For your clinic'}
          isLocked={!isPro}
          onPress={shareReport}
        />
        <ActionTile
          icon={SlidersHorizontal}
          tone="warning"
          title="Details"
          subtitle="Skin, ink and goal"
          onPress={() => openScreen('TattooForm')}
        />
      </TileGrid>
    </Section>
  );
}
