import { countTreatments, listMeasuredPoints } from '../../domain/forecast';
import { findGoalSession, SLOW_REMAINING_COUNT } from '../../domain/progress';

/** Leaves room for 11 pt axis labels at the left and the bottom. */
const PLOT_MARGINS = { left: 38, right: 12, top: 12, bottom: 24 };
const FADE_TICKS = [0, 25, 50, 75, 100];
const TREATMENT_TICK_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const MAX_TREATMENT_TICK_COUNT = 6;
const PROJECTION_SEGMENT_COUNT = 32;
const POINT_RADIUS = { min: 1.5, max: 4.5 };

/**
 * @typedef {object} FadeCurveGeometry Coordinates have their origin at the top left.
 * @property {{left: number, right: number, top: number, bottom: number}} plot
 * @property {{session: object, treatmentNumber: number, x: number, y: number}[]} points
 * @property {number} pointRadius
 * @property {string} measuredPath SVG path through `points`.
 * @property {string} areaPath `measuredPath` closed along the bottom of the plot.
 * @property {string | null} projectionPath Null without a subscriber's fit, or with nothing left.
 * @property {{x: number, y: number} | null} goalPoint Where the projection meets the goal, if in view.
 * @property {number} goalY
 * @property {{value: number, x: number}[]} xTicks Treatments since the baseline.
 * @property {{value: number, y: number}[]} yTicks Fade percentages.
 */

const formatPath = (points) =>
  points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)},${y.toFixed(1)}`).join('');

/** Samples the exponential curve from the last measurement to the goal at `totalSessions`. */
function sampleProjection(tattoo, lastPoint) {
  const { sessions, goalFadePct, forecast } = tattoo;
  if (!lastPoint || !forecast?.totalSessions || !forecast.remaining) return [];
  const start = lastPoint.treatmentNumber;
  if (findGoalSession(tattoo) || forecast.totalSessions <= start) return [];

  const end = Math.min(forecast.totalSessions, countTreatments(sessions) + SLOW_REMAINING_COUNT);
  const startInkPct = 100 - lastPoint.session.fadePct;
  const goalInkRatio = (100 - goalFadePct) / startInkPct;
  return Array.from({ length: PROJECTION_SEGMENT_COUNT + 1 }, (_, index) => {
    const offset = ((end - start) * index) / PROJECTION_SEGMENT_COUNT;
    const inkPct = startInkPct * goalInkRatio ** (offset / (forecast.totalSessions - start));
    return { treatmentNumber: start + offset, fadePct: 100 - inkPct };
  });
}

function listTreatmentTicks(maxTreatmentNumber) {
  const step = TREATMENT_TICK_STEPS.find(
    (candidate) => maxTreatmentNumber / candidate <= MAX_TREATMENT_TICK_COUNT,
  );
  return Array.from({ length: Math.floor(maxTreatmentNumber / step) + 1 }, (_, i) => i * step);
}

/**
 * Lays out the fade chart: treatments since the baseline across, fade upwards.
 * @param {import('../../domain/progress').ProgressTattoo} tattoo
 * @param {{width: number, height: number}} size
 * @returns {FadeCurveGeometry}
 */
export function buildFadeCurve(tattoo, { width, height }) {
  const measuredPoints = listMeasuredPoints(tattoo.sessions);
  const lastPoint = measuredPoints[measuredPoints.length - 1];
  const projection = sampleProjection(tattoo, lastPoint);
  const lastSample = projection[projection.length - 1] ?? lastPoint;
  const maxTreatmentNumber = Math.max(1, Math.ceil(lastSample?.treatmentNumber ?? 0));

  const plot = {
    ...PLOT_MARGINS,
    right: width - PLOT_MARGINS.right,
    bottom: height - PLOT_MARGINS.bottom,
  };
  const treatmentWidth = (plot.right - plot.left) / maxTreatmentNumber;
  const getX = (treatmentNumber) => plot.left + treatmentNumber * treatmentWidth;
  const getY = (fadePct) => plot.bottom - ((plot.bottom - plot.top) * fadePct) / 100;

  const points = measuredPoints.map((point) => ({
    ...point,
    x: getX(point.treatmentNumber),
    y: getY(point.session.fadePct),
  }));
  const areaCorners = [...points.slice(-1), ...points.slice(0, 1)].map(({ x }) => ({
    x,
    y: plot.bottom,
  }));
  const projectedPoints = projection.map(({ treatmentNumber, fadePct }) => ({
    x: getX(treatmentNumber),
    y: getY(fadePct),
  }));
  const isProjected = projectedPoints.length > 0;
  const isGoalInView = isProjected && tattoo.forecast.remaining <= SLOW_REMAINING_COUNT;

  return {
    plot,
    points,
    pointRadius: Math.min(POINT_RADIUS.max, Math.max(POINT_RADIUS.min, treatmentWidth / 3)),
    measuredPath: formatPath(points),
    areaPath: formatPath([...points, ...areaCorners]),
    projectionPath: isProjected ? formatPath(projectedPoints) : null,
    goalPoint: isGoalInView ? projectedPoints[projectedPoints.length - 1] : null,
    goalY: getY(tattoo.goalFadePct),
    xTicks: listTreatmentTicks(maxTreatmentNumber).map((value) => ({ value, x: getX(value) })),
    yTicks: FADE_TICKS.map((value) => ({ value, y: getY(value) })),
  };
}
