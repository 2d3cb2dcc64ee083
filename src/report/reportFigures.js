import { getSessionRange } from '../../domain/kirbyDesai';
import {
  countAllTreatments,
  findLatestMeasuredSession,
  getCompletionEstimate,
} from '../../domain/progress';
import { formatDate } from '../utils/dates';
import { describeRemaining, toConfidencePct } from '../utils/forecastLabels';
import { getAttributeLabel, getGoalLabel } from '../utils/tattooLabels';
import { formatCount, formatFadePct, formatRange } from '../utils/text';

/** @typedef {{label: string, value: string, detail?: string}} Figure */

const NO_VALUE = '–';
const ATTRIBUTE_TITLES = {
  location: 'Location',
  skinType: 'Fitzpatrick skin type',
  colors: 'Colors',
  inkAmount: 'Ink amount',
  scarring: 'Scarring',
  layering: 'Layering',
};
const COMPLETION_DETAILS = {
  no_fit: 'Need more sessions',
  reached: 'Goal reached',
  none_remaining: 'Close to the goal',
  too_distant: 'Too far off to date',
  on_schedule: 'At the current pace',
  overdue: 'If treatment resumes now',
};

/**
 * @param {import('../stores/tattooView').TattooView} tattoo
 * @param {string} today
 * @returns {Figure[]}
 */
export function listProgressFigures(tattoo, today) {
  const { sessions, priorTreatmentCount, forecast, goalFadePct } = tattoo;
  const latestSession = findLatestMeasuredSession(sessions.slice(1));
  const completion = getCompletionEstimate(tattoo, today);
  const hasConfidence = completion.status !== 'reached' && Number.isFinite(forecast?.confidence);
  return [
    {
      label: 'Faded',
      value: latestSession ? formatFadePct(latestSession.fadePct) : NO_VALUE,
      detail: latestSession ? 'Since the first photo' : 'Not measured yet',
    },
    {
      label: 'Sessions so far',
      value: String(countAllTreatments(tattoo)),
      detail:
        priorTreatmentCount > 0
          ? `${priorTreatmentCount} before the first photo`
          : 'Since the first photo',
    },
    {
      label: 'Sessions remaining',
      value: describeRemaining(tattoo).value,
      detail: hasConfidence
        ? `${toConfidencePct(forecast.confidence)}% confidence`
        : `Goal: ${goalFadePct}% faded`,
    },
    {
      label: 'Estimated finish',
      value: completion.date ? formatDate(completion.date) : NO_VALUE,
      detail: COMPLETION_DETAILS[completion.status],
    },
  ];
}

/**
 * @param {import('../stores/tattooView').TattooView} tattoo
 * @returns {Figure[]}
 */
export function listTattooFigures(tattoo) {
  const { kdScore, goalFadePct, startDate } = tattoo;
  const rangeText = formatRange(getSessionRange(kdScore));
  return [
    ...Object.entries(ATTRIBUTE_TITLES).map(([attribute, label]) => ({
      label,
      value: getAttributeLabel(attribute, tattoo[attribute]),
    })),
    {
      label: 'Kirby-Desai estimate',
      value: `${formatCount(kdScore, 'point')}, ${rangeText} sessions`,
    },
    { label: 'Goal', value: `${getGoalLabel(goalFadePct)}, ${goalFadePct}% faded` },
    { label: 'Start date', value: formatDate(startDate) },
  ];
}
