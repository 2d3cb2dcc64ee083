import Banknote from 'lucide-react-native/icons/banknote';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Zap from 'lucide-react-native/icons/zap';

import { Row, RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatMoney } from '../../utils/money';

/**
 * The recorded details that have a value.
 * @param {{session: import('../../stores/tattooView').SessionView}} props
 */
export function SessionDetails({ session }) {
  const { isBaseline, treatmentCount, note, laserNote, cost } = session;
  const rows = [
    {
      icon: ListOrdered,
      title: 'Treatments',
      description: !isBaseline && `${treatmentCount || 'None'} since the last photo`,
    },
    { icon: NotebookPen, title: 'Clinic note', description: note },
    { icon: Zap, title: 'Laser settings', description: laserNote },
    { icon: Banknote, title: 'Price', description: cost && formatMoney(cost) },
  ].filter(({ description }) => description);
  if (rows.length === 0) return null;
  return (
    <Section title="Details">
      <RowGroup>
        {rows.map((row) => (
          <Row key={row.title} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
