import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { addDays } from '../calendarDate.js';
import { computeForecast } from '../forecast.js';
import {
  countAllTreatments,
  detectFadeSetback,
  estimateCostToFinish,
  findGoalSession,
  findLatestMeasuredSession,
  getCompletionEstimate,
  sumCosts,
} from '../progress.js';

const HEALING = { isHealing: true, contrast: null, fadePct: null };

/** Each entry is a signed fade, or `[fade, session fields]`. Visits are 42 days apart. */
function createTattoo(entries, { goalFadePct = 95, priorTreatmentCount = 0 } = {}) {
  const sessions = entries.map((entry, index) => {
    const [fadePct, fields] = [entry].flat();
    return {
      index,
      visitDate: addDays('2026-01-01', 42 * index),
      status: 'done',
      contrast: 50 - fadePct / 2,
      fadePct: Math.max(0, fadePct),
      treatmentCount: index === 0 ? 0 : 1,
      isHealing: false,
      cost: null,
      ...fields,
    };
  });
  const forecast = computeForecast(sessions, goalFadePct);
  return { sessions, goalFadePct, priorTreatmentCount, forecast };
}

const createCost = (amountMinor, currency = 'USD') => ({ cost: { amountMinor, currency } });

describe('findLatestMeasuredSession', () => {
  test('skips a later healing photo', () => {
    const { sessions } = createTattoo([0, 40, [0, HEALING]]);
    assert.equal(findLatestMeasuredSession(sessions).fadePct, 40);
  });

  test('returns null while the baseline is waiting to upload', () => {
    const { sessions } = createTattoo([[0, { status: 'pending_upload', contrast: null }]]);
    assert.equal(findLatestMeasuredSession(sessions), null);
  });
});

describe('countAllTreatments', () => {
  test('adds earlier and unphotographed treatments and leaves out check-ins', () => {
    const entries = [0, [40, { treatmentCount: 2 }], [45, { treatmentCount: 0 }]];
    assert.equal(countAllTreatments(createTattoo(entries, { priorTreatmentCount: 3 })), 5);
  });
});

describe('findGoalSession', () => {
  const findGoalIndex = (entries) =>
    findGoalSession(createTattoo(entries, { goalFadePct: 70 }))?.index ?? null;

  test('returns the first session at or above the goal', () => {
    assert.equal(findGoalIndex([0, 45, 70, 78]), 2);
  });

  test('returns null just below the goal', () => {
    assert.equal(findGoalIndex([0, 45, 69.9]), null);
  });

  test('keeps the goal reached when a later photo is lower by noise', () => {
    assert.equal(findGoalIndex([0, 45, 71, 68]), 2);
  });

  test('withdraws the goal when a later photo is clearly below it', () => {
    assert.equal(findGoalIndex([0, 45, 71, 60]), null);
  });
});

describe('detectFadeSetback', () => {
  const detectSetback = (...tattooArguments) => detectFadeSetback(createTattoo(...tattooArguments));

  test('reports three treatments without a measurable gain as slowed', () => {
    assert.deepEqual(detectSetback([0, 17, 29, 30, 31, 31]), { kind: 'slowed', treatmentCount: 3 });
  });

  test('still reports a plateau that has lasted nine treatments', () => {
    const entries = [0, 17, 29, ...Array(9).fill(31)];
    assert.deepEqual(detectSetback(entries), { kind: 'slowed', treatmentCount: 9 });
  });

  test('counts the treatments between two photos toward a plateau', () => {
    const entries = [0, 30, [32, { treatmentCount: 2 }]];
    assert.deepEqual(detectSetback(entries), { kind: 'slowed', treatmentCount: 2 });
  });

  test('reports a tattoo that has never faded measurably as unchanged', () => {
    assert.deepEqual(detectSetback([0, 2, 3]), { kind: 'unchanged', treatmentCount: 2 });
  });

  test('ignores a single treatment without a gain', () => {
    assert.equal(detectSetback([0, 20, 36, 37]), null);
  });

  test('ignores check-ins without a gain', () => {
    assert.equal(
      detectSetback([0, 30, [31, { treatmentCount: 0 }], [31, { treatmentCount: 0 }]]),
      null,
    );
  });

  test('ignores the natural slowdown of an exponential curve near the goal', () => {
    assert.equal(detectSetback([0, 30, 51, 65.7, 76, 83.2, 88.2, 91.8, 94.2]), null);
  });

  test('clears once fading resumes', () => {
    assert.equal(detectSetback([0, 17, 29, 30, 31, 42]), null);
  });

  test('reports a drop of more than 6 points as darker', () => {
    assert.deepEqual(detectSetback([0, 40, 33]), { kind: 'darker' });
  });

  test('ignores a drop within measurement noise', () => {
    assert.equal(detectSetback([0, 40, 35]), null);
  });

  test('reports ink darker than the baseline although its fade is clamped at 0', () => {
    assert.deepEqual(detectSetback([0, -12]), { kind: 'darker' });
  });

  test('reports nothing once the goal is reached', () => {
    assert.equal(detectSetback([0, 45, 72, 72, 73], { goalFadePct: 70 }), null);
  });
});

describe('getCompletionEstimate', () => {
  // The last visit is on 2026-03-26, and 4 sessions remain.
  const tattoo = createTattoo([0, 40, 64]);

  test('keeps the forecast date through the day on which the next visit is due', () => {
    assert.deepEqual(getCompletionEstimate(tattoo, '2026-05-07'), {
      status: 'on_schedule',
      date: '2026-09-10',
    });
  });

  test('moves the date by one day when the visit is one day overdue', () => {
    assert.deepEqual(getCompletionEstimate(tattoo, '2026-05-08'), {
      status: 'overdue',
      date: '2026-09-11',
    });
  });

  test('replaces a past date with the date if treatment resumes today', () => {
    assert.deepEqual(getCompletionEstimate(tattoo, '2027-06-01'), {
      status: 'overdue',
      date: '2027-10-05',
    });
  });

  test('replaces a past date that was cached before an unsent session', () => {
    const unsent = { visitDate: '2027-06-01', status: 'pending_upload', contrast: null };
    const { sessions } = createTattoo([0, 40, 64, [0, unsent]]);
    assert.equal(getCompletionEstimate({ ...tattoo, sessions }, '2027-06-01').date, '2027-10-05');
  });

  test('gives no date when nothing remains but the goal is not measured', () => {
    const healingTattoo = createTattoo([0, 60, [0, HEALING]], { goalFadePct: 70 });
    assert.deepEqual(getCompletionEstimate(healingTattoo, '2027-01-01'), {
      status: 'none_remaining',
      date: null,
    });
  });

  test('gives no date more than 20 years away', () => {
    assert.equal(getCompletionEstimate(createTattoo([0, 1]), '2026-03-01').status, 'too_distant');
  });

  test('gives no date without a fit', () => {
    assert.equal(getCompletionEstimate(createTattoo([0]), '2026-03-01').status, 'no_fit');
  });

  test('gives no date once the goal is reached', () => {
    assert.equal(getCompletionEstimate(createTattoo([0, 96]), '2026-03-01').status, 'reached');
  });
});

describe('sumCosts', () => {
  test('keeps a separate total for each currency', () => {
    const sessions = [createCost(18000), { cost: null }, createCost(9000, 'EUR'), createCost(50)];
    assert.deepEqual(sumCosts(sessions), [
      { amountMinor: 18050, currency: 'USD' },
      { amountMinor: 9000, currency: 'EUR' },
    ]);
  });
});

describe('estimateCostToFinish', () => {
  const estimateTotal = (entries) => estimateCostToFinish(createTattoo(entries))?.total ?? null;

  test('multiplies the remaining sessions by the median price of a treatment', () => {
    const entries = [0, [40, createCost(20000)], [64, createCost(16000)]];
    assert.deepEqual(estimateCostToFinish(createTattoo(entries)), {
      total: { amountMinor: 72000, currency: 'USD' },
      perTreatment: { amountMinor: 18000, currency: 'USD' },
    });
  });

  test('follows the three most recent prices', () => {
    const prices = [30000, 30000, 30000, 10000, 10000];
    const entries = prices.map((price, index) => [30 + 10 * index, createCost(price)]);
    assert.equal(
      estimateCostToFinish(createTattoo([0, ...entries])).perTreatment.amountMinor,
      10000,
    );
  });

  test('uses only prices in the currency last paid', () => {
    const entries = [0, [40, createCost(20000)], [64, createCost(15000, 'JPY')]];
    assert.deepEqual(estimateTotal(entries), { amountMinor: 60000, currency: 'JPY' });
  });

  test('divides a price by the treatments that it covers', () => {
    const entries = [0, [64, { ...createCost(30000), treatmentCount: 2 }]];
    assert.deepEqual(estimateTotal(entries), { amountMinor: 60000, currency: 'USD' });
  });

  test('ignores the price of a consultation', () => {
    assert.equal(estimateTotal([[0, createCost(5000)], 40]), null);
  });

  test('returns null above 30 remaining sessions', () => {
    assert.equal(estimateTotal([0, [5, createCost(20000)]]), null);
  });
});
