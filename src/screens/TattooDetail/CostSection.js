import { estimateCostToFinish, sumCosts } from '../../../domain/progress';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { TileGrid } from '../../components/Tiles';
import { useAccount } from '../../hooks/useAccount';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Figure } from './Figure';

/**
 * Renders nothing until a session has a price.
 * @param {{tattoo: import('../../stores/tattooView').TattooView}} props
 */
export function CostSection({ tattoo }) {
  const { isPro } = useAccount();
  const totals = sumCosts(tattoo.sessions);
  if (totals.length === 0) return null;

  const pricedCount = tattoo.sessions.filter(({ cost }) => cost).length;
  const estimate = isPro ? estimateCostToFinish(tattoo) : null;
  return (
    <Section title="Cost">
      <Card>
        <TileGrid columnCount={2}>
          <Figure
            label="Spent so far"
            value={totals.map(formatMoney).join(' + ')}
            explanation={`Over ${formatCount(pricedCount, 'visit')}`}
          />
          {estimate && (
            <Figure
              label="Cost to finish"
              value={formatMoney(estimate.total)}
              explanation={`Likely ${formatCount(tattoo.forecast.remaining, 'session')} at ${formatMoney(estimate.perTreatment)}`}
            />
          )}
        </TileGrid>
      </Card>
    </Section>
  );
}
