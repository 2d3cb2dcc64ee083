import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  countDaysBetween,
  getLatestCalendarDate,
  isCalendarDate,
} from '../calendarDate.js';

test('accepts a leap day', () => {
  assert.equal(isCalendarDate('2024-02-29'), true);
});

for (const value of [
  '2025-02-29',
  '2025-13-01',
  '2025-1-1',
  '0001-01-01',
  '2025-01-01T00:00',
  null,
]) {
  test(`refuses ${value} as a date`, () => {
    assert.equal(isCalendarDate(value), false);
  });
}

test('adds days across a year boundary', () => {
  assert.equal(addDays('2025-12-20', 56), '2026-02-14');
});

test('counts whole days across a daylight saving change', () => {
  assert.equal(countDaysBetween('2026-03-01', '2026-04-01'), 31);
});

test('the latest date becomes tomorrow at 10:00 UTC', () => {
  assert.equal(getLatestCalendarDate(new Date('2026-05-01T09:59:59Z')), '2026-05-01');
  assert.equal(getLatestCalendarDate(new Date('2026-05-01T10:00:00Z')), '2026-05-02');
});
