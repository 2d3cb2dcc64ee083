import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeForecast } from '../forecast.js';

const createSession = (visitDate, contrast, fields) => ({
  visitDate,
  contrast,
  status: 'done',
  treatmentCount: 1,
  isHealing: false,
  ...fields,
});

const baseline = createSession('2026-01-01', 40, { treatmentCount: 0 });
const first = createSession('2026-02-12', 24);
const second = createSession('2026-03-26', 14.4);

test('acceptance check 6: ratios 1, 0.6 and 0.36 give k 0.511, total 5.86 and 4 remaining', () => {
  const { k, totalSessions, remaining } = computeForecast([baseline, first, second], 95);
  assert.deepEqual([k.toFixed(3), totalSessions.toFixed(2), remaining], ['0.511', '5.86', 4]);
});

test('a perfect fit of two sessions has confidence 0.4', () => {
  assert.equal(computeForecast([baseline, first, second], 95).confidence.toFixed(6), '0.400000');
});

test('scatter around the curve lowers the confidence', () => {
  const sessions = [baseline, createSession('2026-02-12', 36), second];
  assert.equal(computeForecast(sessions, 95).confidence.toFixed(3), '0.317');
});

test('the completion date adds the median gap for each remaining session', () => {
  assert.equal(computeForecast([baseline, first, second], 95).completionDate, '2026-09-10');
});

test('a single gap counts as 56 days', () => {
  assert.equal(computeForecast([baseline, first], 95).completionDate, '2026-11-19');
});

test('a baseline alone has no fit', () => {
  assert.equal(computeForecast([baseline], 95).remaining, null);
});

test('darker ink has no fit', () => {
  assert.equal(computeForecast([baseline, createSession('2026-02-12', 44)], 95).remaining, null);
});

test('a failed baseline has no fit', () => {
  const failedBaseline = { ...baseline, status: 'failed', contrast: null };
  assert.equal(computeForecast([failedBaseline, first, second], 95).remaining, null);
});

test('a check-in alone has no fit', () => {
  const checkIn = { ...first, treatmentCount: 0 };
  assert.equal(computeForecast([baseline, checkIn], 95).remaining, null);
});

test('skin lighter than its surroundings counts as a ratio of 0.01', () => {
  assert.equal(
    computeForecast([baseline, createSession('2026-02-12', -2)], 95).k.toFixed(3),
    '4.605',
  );
});

test('a total that is a whole number needs no extra session', () => {
  const sessions = [baseline, createSession('2026-02-12', 40 * 0.05 ** (1 / 7))];
  assert.equal(computeForecast(sessions, 95).remaining, 6);
});

test('a photo after two treatments enters the fit at n = 2', () => {
  const { k, remaining } = computeForecast([baseline, { ...second, treatmentCount: 2 }], 95);
  assert.deepEqual([k.toFixed(3), remaining], ['0.511', 4]);
});

test('a healing photo counts its treatment and stays out of the fit', () => {
  const healing = createSession('2026-05-07', null, { isHealing: true });
  const { k, remaining } = computeForecast([baseline, first, second, healing], 95);
  assert.deepEqual([k.toFixed(3), remaining], ['0.511', 3]);
});

test('a check-in does not move the completion date', () => {
  const checkIn = createSession('2026-04-20', 14.4, { treatmentCount: 0 });
  assert.equal(
    computeForecast([baseline, first, second, checkIn], 95).completionDate,
    '2026-09-10',
  );
});

test('a cover-up goal of 70% needs 2.36 sessions', () => {
  const { totalSessions, remaining } = computeForecast([baseline, first, second], 70);
  assert.deepEqual([totalSessions.toFixed(2), remaining], ['2.36', 1]);
});

test('a completion date more than 20 years away is null', () => {
  const { remaining, completionDate } = computeForecast(
    [baseline, createSession('2026-02-12', 39.6)],
    95,
  );
  assert.deepEqual([remaining, completionDate], [298, null]);
});

test('a median gap of 0 counts as 56 days', () => {
  const sessions = [baseline, first, second].map((visit) => ({
    ...visit,
    visitDate: '2026-01-01',
  }));
  assert.equal(computeForecast(sessions, 95).completionDate, '2026-08-13');
});
