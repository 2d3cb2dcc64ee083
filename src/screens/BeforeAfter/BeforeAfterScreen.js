import { RemovedItemScreen } from '../../components/RemovedItemScreen';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useTattoo } from '../../hooks/useTattoo';
import { Comparison } from './Comparison';
import { PendingComparison } from './PendingComparison';

const TITLE = 'Before and after';

/** @param {{route: {params: {tattooId: string, sessionId?: string}}}} props */
export function BeforeAfterScreen({ route }) {
  const { tattooId, sessionId } = route.params;
  const tattoo = useTattoo(tattooId);
  if (!tattoo) return <RemovedItemScreen itemName="tattoo" />;

  if (tattoo.sessions.length < 2) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <PendingComparison tattoo={tattoo} />
      </Screen>
    );
  }
  return <Comparison sessions={tattoo.sessions} initialSessionId={sessionId} title={TITLE} />;
}
