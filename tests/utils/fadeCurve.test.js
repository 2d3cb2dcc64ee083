import { redactForecast } from '../../domain/entitlements';
import { computeForecast } from '../../domain/forecast';
import { buildFadeCurve } from '../../src/utils/fadeCurve';

/** Gives a plot from x 38 to 338 and from y 12 to 212. */
const SIZE = { width: 350, height: 236 };

function createTattoo(fadePcts, goalFadePct = 95) {
  const sessions = fadePcts.map((fadePct, index) => ({
    visitDate: '2026-01-01',
    status: 'done',
    contrast: 100 - fadePct,
    fadePct,
    treatmentCount: index === 0 ? 0 : 1,
    isHealing: false,
  }));
  return { sessions, goalFadePct, forecast: computeForecast(sessions, goalFadePct) };
}

test('positions each measured session by its treatment number and fade', () => {
  const { measuredPath } = buildFadeCurve(createTattoo([0, 40, 64]), SIZE);
  expect(measuredPath).toBe('M38.0,212.0L88.0,132.0L138.0,84.0');
});

test('projects from the last measurement to the goal line at the forecast total', () => {
  const { projectionPath, goalY } = buildFadeCurve(createTattoo([0, 40, 64]), SIZE);
  expect(projectionPath).toMatch(/^M138\.0,84\.0L.*L331\.2,22\.0$/);
  expect(goalY).toBe(22);
});

test('ends a very slow projection 30 sessions ahead, short of the goal', () => {
  const { points, goalPoint, xTicks } = buildFadeCurve(createTattoo([0, 0.1]), SIZE);
  expect(points[1].x).toBeCloseTo(47.7, 1);
  expect(goalPoint).toBeNull();
  expect(xTicks.map(({ value }) => value)).toEqual([0, 10, 20, 30]);
});

test('shrinks the markers and thins the ticks for 100 points', () => {
  const fadePcts = Array.from({ length: 100 }, (_, index) => 100 - 100 * 0.97 ** index);
  const { pointRadius, xTicks } = buildFadeCurve(createTattoo(fadePcts), SIZE);
  expect(pointRadius).toBe(1.5);
  expect(xTicks.map(({ value }) => value)).toEqual([0, 20, 40, 60, 80]);
});

test('draws no projection once the goal is reached', () => {
  expect(buildFadeCurve(createTattoo([0, 10, 15, 71], 70), SIZE).projectionPath).toBeNull();
});

test('draws no projection from a redacted forecast', () => {
  const tattoo = createTattoo([0, 40, 64]);
  const forecast = redactForecast(tattoo.forecast, false);
  expect(buildFadeCurve({ ...tattoo, forecast }, SIZE).projectionPath).toBeNull();
});

test('returns empty paths for a tattoo without sessions', () => {
  expect(buildFadeCurve(createTattoo([]), SIZE)).toMatchObject({ measuredPath: '', areaPath: '' });
});
