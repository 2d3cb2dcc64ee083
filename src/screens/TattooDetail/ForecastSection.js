import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { listMeasuredPoints } from '../../../domain/forecast';
import { findGoalSession } from '../../../domain/progress';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FadeCurve } from '../../components/FadeCurve';
import { Row, RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { radius, spacing, useStyles } from '../../theme';
import { Figure } from './Figure';
import { LockedForecast } from './LockedForecast';
import { describeCompletion, describeConfidence, getSlowFadeMessage } from './progressMessages';

/**
 * @param {{tattoo: import('../../stores/tattooView').TattooView,
 *   onSelectSession: (session: object) => void}} props
 */
export function ForecastSection({ tattoo, onSelectSession }) {
  const { isPro } = useAccount();
  const { remaining = null, k = null } = tattoo.forecast ?? {};
  // After the goal, only a subscriber's curve is left to show.
  if (k === null && findGoalSession(tattoo)) return null;

  let content = <ForecastCard tattoo={tattoo} onSelectSession={onSelectSession} />;
  if (remaining === null) content = <PendingForecast description={getNoFitReason(tattoo)} />;
  else if (!isPro) content = <LockedForecast />;
  else if (k === null) {
    // The cached forecast is still the redacted one from before the purchase.
    content = <PendingForecast description="Pull down to load it once you’re online." />;
  }

  return (
    <Section title="Forecast">
      <Banner tone="info" icon={Hourglass} message={getSlowFadeMessage(tattoo)} />
      {content}
    </Section>
  );
}

function getNoFitReason({ sessions }) {
  const hasTreatedPhoto = listMeasuredPoints(sessions).some((point) => point.treatmentNumber > 0);
  return hasTreatedPhoto
    ? 'It starts once your photos show the ink fading.'
    : 'It starts with your first healed photo after a treatment.';
}

function PendingForecast({ description }) {
  return (
    <RowGroup>
      <Row icon={ChartSpline} title="Your forecast is on its way" description={description} />
    </RowGroup>
  );
}

function ForecastCard({ tattoo, onSelectSession }) {
  const styles = useStyles(createStyles);
  const today = useToday();
  const { confidencePct, level, explanation } = describeConfidence(tattoo);
  const meter = (
    <View style={styles.meter}>
      <View style={[styles.meterFill, { width: `${confidencePct}%` }]} />
    </View>
  );
  return (
    <Card style={styles.card}>
      <Figure {...describeCompletion(tattoo, today)} />
      <FadeCurve tattoo={tattoo} onSelectSession={onSelectSession} />
      {!findGoalSession(tattoo) && (
        <Figure
          label={`${level} confidence`}
          value={`${confidencePct}%`}
          explanation={explanation}
          trailing={meter}
        />
      )}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: spacing.lg },
    meter: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.cardBorder },
    meterFill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
  });
