import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';

import { registerClient } from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';

const BASELINE = { skinL: 70, inkL: 30 };
const HALF_FADED = { skinL: 70, inkL: 50 };
const BARE_SKIN_RECT = { x: 0.05, y: 0.7, w: 0.3, h: 0.25 };

describeContract('analysis', (server) => {
  let tattoo;
  beforeEach(async () => {
    tattoo = await TattooDriver.create(await registerClient(server));
  });

  it('acceptance check 4: skin 72 and ink 52 against skin 70 and ink 30 is 50.0% faded', async () => {
    await tattoo.uploadSessions(BASELINE, { skinL: 72, inkL: 52 });

    assert.deepEqual(await tattoo.waitForFades(), [0, 50]);
  });

  it('acceptance check 5: brightening by 10 L* changes the fade by less than 1 point', async () => {
    await tattoo.uploadSessions(BASELINE, { skinL: 82, inkL: 62 }, { skinL: 80, inkL: 40 });

    const [, brightSessionFade, brightBaselineFade] = await tattoo.waitForFades();

    assert.ok(Math.abs(brightSessionFade - 50) < 1, `expected 50 ± 1, got ${brightSessionFade}`);
    assert.ok(brightBaselineFade < 1, `expected less than 1, got ${brightBaselineFade}`);
  });

  it('returns the lightness values and the alignment', async () => {
    await tattoo.uploadSessions(BASELINE);

    const [{ skinL, inkL, contrast, alignment }] = await tattoo.waitForAnalysis();

    assert.deepEqual([skinL, inkL, contrast].map(Math.round), [70, 30, 40]);
    assert.equal(alignment.aspectRatio, 0.75);
  });

  it('fails a baseline whose contrast is below 5', async () => {
    await tattoo.uploadSessions({ skinL: 70, inkL: 67 });

    const [{ status, failureMessage }] = await tattoo.waitForAnalysis();

    assert.deepEqual([status, failureMessage], ['failed', 'Ink too faint to measure']);
  });

  it('fails later sessions while the baseline is failed', async () => {
    await tattoo.uploadSessions({ skinL: 70, inkL: 67 }, HALF_FADED);

    const [, { status, failureMessage }] = await tattoo.waitForAnalysis();

    assert.equal(status, 'failed');
    assert.match(failureMessage, /retake/i);
  });

  it('measures every session again when a failed baseline is retaken', async () => {
    const [baseline] = await tattoo.uploadSessions({ skinL: 70, inkL: 67 }, HALF_FADED);
    await tattoo.waitForAnalysis();

    await tattoo.putPhoto(await tattoo.replacePhoto(baseline, BASELINE)).expect(204);

    assert.deepEqual(await tattoo.waitForFades(), [0, 50]);
  });

  it('holds a session that is uploaded before its baseline', async () => {
    const baseline = await tattoo.addSession(BASELINE);
    await tattoo.uploadSessions(HALF_FADED);
    assert.equal((await tattoo.listSessions())[1].status, 'analyzing');

    await tattoo.putPhoto(baseline).expect(204);

    assert.deepEqual(await tattoo.waitForFades(), [0, 50]);
  });

  it('keeps a healing photo without measuring it', async () => {
    await tattoo.uploadSessions(BASELINE, { ...HALF_FADED, isHealing: true });

    const [, { status, contrast, fadePct }] = await tattoo.waitForAnalysis();

    assert.deepEqual([status, contrast, fadePct], ['done', null, null]);
  });

  it('measures a photo once it is no longer marked as healing', async () => {
    const [, session] = await tattoo.uploadSessions(BASELINE, { ...HALF_FADED, isHealing: true });

    await tattoo.correctSession(session, { isHealing: false });

    assert.deepEqual(await tattoo.waitForFades(), [0, 50]);
  });

  it('drops the measurement of a photo that is marked as healing', async () => {
    const [, session] = await tattoo.uploadSessions(BASELINE, HALF_FADED);
    await tattoo.waitForAnalysis();

    await tattoo.correctSession(session, { isHealing: true });

    assert.deepEqual(await tattoo.waitForFades(), [0, null]);
  });

  it('measures a session’s new photo', async () => {
    const [, session] = await tattoo.uploadSessions(BASELINE, HALF_FADED);
    await tattoo.waitForAnalysis();

    await tattoo.putPhoto(await tattoo.replacePhoto(session, { inkL: 60 })).expect(204);

    assert.deepEqual(await tattoo.waitForFades(), [0, 75]);
  });

  it('measures again when the boxes are redrawn', async () => {
    const [baseline] = await tattoo.uploadSessions({ ...BASELINE, inkRect: BARE_SKIN_RECT });
    assert.deepEqual(await tattoo.waitForFades(), [null]);

    await tattoo.correctSession(baseline, { inkRect: { x: 0.2, y: 0.2, w: 0.4, h: 0.4 } });

    assert.deepEqual(await tattoo.waitForFades(), [0]);
  });

  it('measures against an older photo that becomes the baseline', async () => {
    const [baseline] = await tattoo.uploadSessions({ inkL: 30 }, { inkL: 50 });
    await tattoo.uploadSessions({ bytes: baseline.bytes });

    const olderPhoto = await tattoo.replacePhoto(baseline, { inkL: 20 });
    await tattoo.correctSession(olderPhoto, { visitDate: '2024-10-01' });
    await tattoo.putPhoto(olderPhoto).expect(204);

    assert.deepEqual(await tattoo.waitForFades(), [0, 60, 20]);
  });
});
