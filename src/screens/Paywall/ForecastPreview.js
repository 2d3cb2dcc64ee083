import { StyleSheet, View } from 'react-native';

import { addDays } from '../../../domain/calendarDate';
import { computeForecast } from '../../../domain/forecast';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FadeCurve } from '../../components/FadeCurve';
import { spacing } from '../../theme';
import { formatDate, getToday } from '../../utils/dates';

const EXAMPLE_FADE_PCTS = [0, 31, 48, 65, 74];
const EXAMPLE_GAP_DAYS = 56;
const EXAMPLE_GOAL_FADE_PCT = 95;

/** A series whose last visit is today, with its real forecast. */
function buildExampleTattoo(today) {
  const sessions = EXAMPLE_FADE_PCTS.map((fadePct, index) => ({
    id: String(index),
    status: 'done',
    isBaseline: index === 0,
    isHealing: false,
    treatmentCount: index === 0 ? 0 : 1,
    visitDate: addDays(today, (index + 1 - EXAMPLE_FADE_PCTS.length) * EXAMPLE_GAP_DAYS),
    contrast: 100 - fadePct,
    fadePct,
  }));
  const forecast = computeForecast(sessions, EXAMPLE_GOAL_FADE_PCT);
  return { sessions, forecast, goalFadePct: EXAMPLE_GOAL_FADE_PCT };
}

/** The subscriber's forecast, drawn from example figures and labelled as such. */
export function ForecastPreview() {
  const tattoo = buildExampleTattoo(getToday());
  return (
    <Card>
      <View style={styles.header}>
        <View>
          <AppText variant="label" color="textSecondary">
            Estimated finish
          </AppText>
          <AppText variant="h2">{formatDate(tattoo.forecast.completionDate)}</AppText>
        </View>
        <Chip label="Example" />
      </View>
      <FadeCurve tattoo={tattoo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
