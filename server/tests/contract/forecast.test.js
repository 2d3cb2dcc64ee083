import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';

import { assertNear } from '../../../domain/tests/measurement/fixtures/assertions.js';
import { PAST_TIME, registerSubscriber, submitReceipt } from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';

// Against skin L* 70, the contrast ratios are 1, 0.6 and 0.36. The visits are 60 days apart.
const BASELINE = { inkL: 20, visitDate: '2025-01-01' };
const FIRST_VISIT = { inkL: 40, visitDate: '2025-03-02' };
const SECOND_VISIT = { inkL: 52, visitDate: '2025-05-01' };

// 8-bit pixels miss each L* by up to 0.007, which can change the last digit of totalSessions.
const TOTAL_SESSIONS_TOLERANCE = 0.011;

const FULL_FORECAST = {
  k: 0.511,
  totalSessions: 5.86,
  remaining: 4,
  completionDate: '2025-12-27',
  confidence: 0.4,
};
const EMPTY_FORECAST = {
  k: null,
  totalSessions: null,
  remaining: null,
  completionDate: null,
  confidence: null,
};

describeContract('/tattoos/:id/forecast', (server) => {
  let tattoo;
  beforeEach(async () => {
    tattoo = await TattooDriver.create(await registerSubscriber(server));
  });

  async function uploadSeries() {
    const captures = await tattoo.uploadSessions(BASELINE, FIRST_VISIT, SECOND_VISIT);
    await tattoo.waitForAnalysis();
    return captures;
  }

  async function assertForecast(expectedFields) {
    const forecast = await tattoo.waitForForecast();
    const expected = { ...forecast, ...expectedFields };
    if (expected.totalSessions !== null) {
      assertNear(forecast.totalSessions, expected.totalSessions, TOTAL_SESSIONS_TOLERANCE);
      expected.totalSessions = forecast.totalSessions;
    }
    assert.deepEqual(forecast, expected);
  }

  it('acceptance check 6: ratios 1, 0.6 and 0.36 give k 0.511, 5.86 sessions and 4 remaining', async () => {
    await uploadSeries();

    await assertForecast(FULL_FORECAST);
  });

  it('has no figures for a tattoo without sessions', async () => {
    await assertForecast(EMPTY_FORECAST);
  });

  it('has no figures when the ink has not faded', async () => {
    await tattoo.uploadSessions({ inkL: 30 }, { inkL: 25 });

    await assertForecast(EMPTY_FORECAST);
  });

  it('withholds all but the remaining count without a subscription', async () => {
    await uploadSeries();

    await submitReceipt(tattoo.client, { expiresAt: PAST_TIME }).expect(200);

    await assertForecast({ ...EMPTY_FORECAST, remaining: 4 });
  });

  it('follows a change to a cover-up goal', async () => {
    await uploadSeries();

    await tattoo.client.patch(tattoo.path, { goalFadePct: 70 }).expect(200);

    await assertForecast({ totalSessions: 2.36, remaining: 1, completionDate: '2025-06-30' });
  });

  it('has 0 remaining once the goal is reached', async () => {
    await uploadSeries();

    await tattoo.client.patch(tattoo.path, { goalFadePct: 60 }).expect(200);

    await assertForecast({ remaining: 0, completionDate: '2025-05-01' });
  });

  it('does not depend on treatments before the baseline', async () => {
    await uploadSeries();

    await tattoo.client.patch(tattoo.path, { priorTreatmentCount: 4 }).expect(200);

    await assertForecast(FULL_FORECAST);
  });

  it('counts treatments that have no photo', async () => {
    await tattoo.uploadSessions(BASELINE, { ...SECOND_VISIT, treatmentCount: 2 });

    await assertForecast({ k: 0.511, remaining: 4, completionDate: '2025-12-11', confidence: 0.2 });
  });

  it('does not count a check-in as a treatment', async () => {
    await uploadSeries();

    await tattoo.uploadSessions({ ...SECOND_VISIT, visitDate: '2025-09-01', treatmentCount: 0 });

    await assertForecast({ ...FULL_FORECAST, confidence: 0.6 });
  });

  it('counts a healing photo’s treatment but not its frosting', async () => {
    await uploadSeries();

    await tattoo.uploadSessions({ inkL: 69, visitDate: '2025-06-30', isHealing: true });

    await assertForecast({ ...FULL_FORECAST, remaining: 3 });
  });

  it('gives the same figures when photos are added out of order', async () => {
    await tattoo.uploadSessions(BASELINE, SECOND_VISIT, FIRST_VISIT);

    await assertForecast(FULL_FORECAST);
  });

  it('follows a corrected treatment count', async () => {
    const [, visit] = await tattoo.uploadSessions(BASELINE, SECOND_VISIT);
    await assertForecast({ totalSessions: 2.93, remaining: 2 });

    await tattoo.correctSession(visit, { treatmentCount: 2 });

    await assertForecast({ totalSessions: 5.86, remaining: 4 });
  });

  it('follows a corrected visit date', async () => {
    const [, , secondVisit] = await uploadSeries();

    await tattoo.correctSession(secondVisit, { visitDate: '2025-05-21' });

    await assertForecast({ completionDate: '2026-02-25' });
  });

  it('follows a void', async () => {
    const [, , secondVisit] = await uploadSeries();

    await tattoo.appendEntry('void', secondVisit);

    await assertForecast({ remaining: 5, completionDate: '2025-12-07', confidence: 0.2 });
  });

  it('has no figures while the baseline’s new photo is missing', async () => {
    const [baseline] = await uploadSeries();

    await tattoo.replacePhoto(baseline, { inkL: 25 });

    assert.equal((await tattoo.getResource('/forecast')).remaining, null);
  });
});
