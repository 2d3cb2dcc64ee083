import Flag from 'lucide-react-native/icons/flag';
import Ruler from 'lucide-react-native/icons/ruler';
import Zap from 'lucide-react-native/icons/zap';

import { getSessionRange } from '../../../domain/kirbyDesai';
import { countAllTreatments, findGoalSession } from '../../../domain/progress';
import { StatTile, TileGrid } from '../../components/Tiles';
import { formatRange } from '../../utils/text';

const MAX_DISPLAYED_REMAINING = 99;

function getRemainingStat(tattoo) {
  if (findGoalSession(tattoo)) return { value: 'Done', label: 'Goal reached' };
  const remaining = tattoo.forecast?.remaining ?? null;
  if (remaining === null) return { value: '–', label: 'Need more sessions' };
  const value = remaining > MAX_DISPLAYED_REMAINING ? `${MAX_DISPLAYED_REMAINING}+` : remaining;
  return { value: String(value), label: 'Sessions remaining' };
}

/** @param {{tattoo: import('../../stores/tattooView').TattooView}} props */
export function ProgressStats({ tattoo }) {
  const { priorTreatmentCount } = tattoo;
  const completedLabel =
    priorTreatmentCount > 0
      ? `Sessions so far, with ${priorTreatmentCount} earlier`
      : 'Sessions so far';
  return (
    <TileGrid columnCount={3}>
      <StatTile icon={Zap} value={String(countAllTreatments(tattoo))} label={completedLabel} />
      <StatTile
        icon={Ruler}
        tone="info"
        value={formatRange(getSessionRange(tattoo.kdScore))}
        label="Typical total (Kirby-Desai)"
      />
      <StatTile icon={Flag} tone="success" {...getRemainingStat(tattoo)} />
    </TileGrid>
  );
}
