import Flag from 'lucide-react-native/icons/flag';
import Ruler from 'lucide-react-native/icons/ruler';
import Zap from 'lucide-react-native/icons/zap';

import { getSessionRange } from '../../../domain/kirbyDesai';
import { countAllTreatments } from '../../../domain/progress';
import { StatTile, TileGrid } from '../../components/Tiles';
import { describeRemaining } from '../../utils/forecastLabels';
import { formatRange } from '../../utils/text';

/** @param {{tattoo: import('../../stores/tattooView').TattooView}} props */
export function ProgressStats({ tattoo }) {
  const { priorTreatmentCount } = tattoo;
  const completedLabel =
    priorTreatmentCount > 0
      ? `Sessions so far (${priorTreatmentCount} earlier)`
      : 'Sessions so far';
  return (
    <TileGrid columnCount={3}>
      <StatTile icon={Zap} value={String(countAllTreatments(tattoo))} label={completedLabel} />
      <StatTile
        icon={Ruler}
        tone="info"
        value={formatRange(getSessionRange(tattoo.kdScore))}
        label="Kirby-Desai estimate"
      />
      <StatTile icon={Flag} tone="success" {...describeRemaining(tattoo)} />
    </TileGrid>
  );
}
