import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { addDays } from '../calendarDate.js';
import { getHealingStatus, inferLastTreatment } from '../aftercare.js';

const createVisit = (visitDate) => ({ visitDate, treatmentCount: 1, isHealing: false });
const createCheckIn = (visitDate) => ({ visitDate, treatmentCount: 0, isHealing: false });
const createHealingPhoto = (visitDate, treatmentCount = 1) => ({
  visitDate,
  treatmentCount,
  isHealing: true,
});
const BASELINE = createCheckIn('2026-01-05');

describe('inferLastTreatment', () => {
  const cases = [
    ['counts from the first photo when it is the only one', [], '2026-01-05', 'firstPhoto'],
    [
      'counts from the latest visit, whose photo precedes its laser',
      [createVisit('2026-03-02'), createVisit('2026-04-27')],
      '2026-04-27',
      'visitPhoto',
    ],
    [
      'does not count a check-in as a treatment',
      [createVisit('2026-03-02'), createCheckIn('2026-05-20')],
      '2026-03-02',
      'visitPhoto',
    ],
    [
      'dates a healing photo’s treatment to a visit up to 14 days before it',
      [createVisit('2026-03-02'), createHealingPhoto('2026-03-16')],
      '2026-03-02',
      'visitPhoto',
    ],
    [
      'counts from a healing photo that follows no recent visit',
      [createVisit('2026-03-02'), createHealingPhoto('2026-03-17')],
      '2026-03-17',
      'healingPhoto',
    ],
    [
      'keeps the date of the first of two healing photos a few days apart',
      [createHealingPhoto('2026-03-02'), createHealingPhoto('2026-03-06')],
      '2026-03-02',
      'healingPhoto',
    ],
    [
      'does not count a healing photo that records no treatment',
      [createVisit('2026-03-02'), createHealingPhoto('2026-03-25', 0)],
      '2026-03-02',
      'visitPhoto',
    ],
    [
      'treats a photo four weeks after a healing photo as the next visit',
      [createHealingPhoto('2026-03-02'), createCheckIn('2026-03-30')],
      '2026-03-30',
      'visitPhoto',
    ],
    [
      'treats an earlier photo after a healing photo as a check-in',
      [createHealingPhoto('2026-03-02'), createCheckIn('2026-03-29')],
      '2026-03-02',
      'healingPhoto',
    ],
  ];
  for (const [title, sessions, date, basis] of cases) {
    it(title, () => assert.deepEqual(inferLastTreatment([BASELINE, ...sessions]), { date, basis }));
  }
});

describe('getHealingStatus', () => {
  it('is null without a first photo', () => {
    assert.equal(getHealingStatus([], '2026-01-05'), null);
  });

  it('counts calendar days from the last treatment', () => {
    assert.deepEqual(getHealingStatus([BASELINE, createVisit('2026-03-02')], '2026-03-12'), {
      date: '2026-03-02',
      basis: 'visitPhoto',
      dayCount: 10,
      phaseId: 'scabbing',
    });
  });

  it('shows day 0 for a photo dated tomorrow in another time zone', () => {
    assert.equal(getHealingStatus([BASELINE], '2026-01-04').dayCount, 0);
  });

  const phasesByDay = {
    0: 'frosting',
    1: 'blistering',
    7: 'blistering',
    8: 'scabbing',
    14: 'scabbing',
    15: 'settling',
    41: 'settling',
    42: 'healed',
    400: 'healed',
  };
  for (const [day, phaseId] of Object.entries(phasesByDay)) {
    it(`puts day ${day} in the ${phaseId} phase`, () => {
      const today = addDays(BASELINE.visitDate, Number(day));
      assert.equal(getHealingStatus([BASELINE], today).phaseId, phaseId);
    });
  }
});
