import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { registerClient } from '../support/client.js';
import { createFakeAnalyzer } from '../support/fakeAnalyzer.js';
import { setUpServer } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';
import { waitUntil } from '../support/waitUntil.js';

const NEW_RECTS = { inkRect: { x: 0.1, y: 0.1, w: 0.5, h: 0.5 } };

describe('analysis jobs', () => {
  const photoAnalyzer = createFakeAnalyzer();
  // With one worker, jobs finish in the order in which they were queued.
  const server = setUpServer({ photoAnalyzer, analysis: { concurrency: 1, retryDelaySeconds: 0 } });
  let tattoo;
  beforeEach(async () => {
    photoAnalyzer.reset();
    tattoo = await TattooDriver.create(await registerClient(server));
  });

  async function uploadMeasuredSessions(count) {
    const captures = await tattoo.uploadSessions(...Array(count).fill({}));
    await tattoo.waitForAnalysis();
    photoAnalyzer.reset();
    return captures;
  }

  async function uploadBlockedSession() {
    const finishAnalysis = photoAnalyzer.blockAnalyses();
    const [capture] = await tattoo.uploadSessions({});
    await waitUntil(() => photoAnalyzer.inputs.length === 1);
    return { capture, finishAnalysis };
  }

  async function countAnalyses() {
    await tattoo.waitForAnalysis();
    return photoAnalyzer.inputs.length;
  }

  it('does not measure again after a change to notes, date, count or cost', async () => {
    const [baseline, session] = await uploadMeasuredSessions(2);

    await tattoo.correctSession(baseline, { note: 'Edited', visitDate: '2024-12-01' });
    await tattoo.correctSession(session, {
      treatmentCount: 3,
      cost: { amountMinor: 100, currency: 'USD' },
    });

    assert.equal(await countAnalyses(), 0);
  });

  it('measures only the corrected session after new boxes', async () => {
    const [, session] = await uploadMeasuredSessions(3);

    await tattoo.correctSession(session, NEW_RECTS);

    assert.equal(await countAnalyses(), 1);
  });

  it('measures every session after new boxes on the baseline', async () => {
    const [baseline] = await uploadMeasuredSessions(3);

    await tattoo.correctSession(baseline, NEW_RECTS);

    assert.equal(await countAnalyses(), 3);
  });

  it('discards a result whose boxes changed during the analysis', async () => {
    await uploadMeasuredSessions(1);
    const { capture, finishAnalysis } = await uploadBlockedSession();

    await tattoo.correctSession(capture, NEW_RECTS);
    finishAnalysis({ fadePct: 99 });

    assert.deepEqual(await tattoo.waitForFades(), [0, 0]);
  });

  it('discards a result whose baseline changed during the analysis', async () => {
    const [baseline] = await uploadMeasuredSessions(1);
    const { finishAnalysis } = await uploadBlockedSession();

    await tattoo.correctSession(baseline, NEW_RECTS);
    finishAnalysis({ fadePct: 99 });

    assert.deepEqual(await tattoo.waitForFades(), [0, 0]);
  });

  it('continues with other jobs after a tattoo is deleted during its analysis', async () => {
    const { finishAnalysis } = await uploadBlockedSession();

    await tattoo.client.delete(tattoo.path).expect(204);
    finishAnalysis();

    const nextTattoo = await TattooDriver.create(tattoo.client);
    await nextTattoo.uploadSessions({});
    assert.deepEqual(await nextTattoo.waitForFades(), [0]);
  });

  it('retries an analysis that throws once', async () => {
    photoAnalyzer.onAnalyze = () => {
      if (photoAnalyzer.inputs.length === 1) throw new Error('worker thread exited');
    };

    await tattoo.uploadSessions({});

    assert.deepEqual(await tattoo.waitForFades(), [0]);
  });

  it('fails a session after five analyses that throw', async () => {
    photoAnalyzer.onAnalyze = () => Promise.reject(new Error('worker thread exited'));

    await tattoo.uploadSessions({});

    const [{ status, failureMessage }] = await tattoo.waitForAnalysis();
    assert.deepEqual(
      [status, failureMessage, photoAnalyzer.inputs.length],
      ['failed', 'We couldn’t measure this photo. Redraw its boxes or retake it to try again.', 5],
    );
  });

  it('finishes simultaneous uploads and leaves no job behind', async () => {
    const captures = [];
    for (let index = 0; index < 30; index++) captures.push(await tattoo.addSession());

    await Promise.all(captures.reverse().map((capture) => tattoo.putPhoto(capture).expect(204)));

    assert.equal(await countAnalyses(), 30);
    assert.deepEqual(await server.queryRows('SELECT id FROM pgboss.job'), []);
  });
});
