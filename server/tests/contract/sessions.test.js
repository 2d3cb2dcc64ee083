import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';

import { assertRefusal, registerClient } from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { createCapture, TattooDriver } from '../support/TattooDriver.js';

describeContract('/tattoos/:id/sessions', (server) => {
  let tattoo;
  beforeEach(async () => {
    tattoo = await TattooDriver.create(await registerClient(server));
  });

  it('lists no sessions for a new tattoo', async () => {
    assert.deepEqual(await tattoo.listSessions(), []);
  });

  it('creates the baseline as session 0, waiting for its upload', async () => {
    const capture = await createCapture({ note: 'Before' });

    const { status, body } = await tattoo.tryEntry('baseline', capture);

    assert.equal(status, 201);
    assert.deepEqual(body, {
      ...capture.state,
      id: capture.id,
      tattooId: tattoo.id,
      index: 0,
      treatmentCount: 0,
      isHealing: false,
      cost: null,
      status: 'pending_upload',
      failureMessage: null,
      inkL: null,
      skinL: null,
      contrast: null,
      fadePct: null,
      alignment: null,
    });
  });

  it('returns a session’s cost, treatment count and notes as they were recorded', async () => {
    await tattoo.addSession();
    const { id } = await tattoo.addSession({
      cost: { amountMinor: 12_050, currency: 'EUR' },
      treatmentCount: 2,
      laserNote: '1064 nm, 3,5 J/cm² 🔥',
    });

    const { body } = await tattoo.client.get(`/sessions/${id}`).expect(200);

    assert.deepEqual(
      [body.cost, body.treatmentCount, body.laserNote],
      [{ amountMinor: 12_050, currency: 'EUR' }, 2, '1064 nm, 3,5 J/cm² 🔥'],
    );
  });

  it('orders sessions by visit date, then by seq', async () => {
    await tattoo.addSession({ note: 'baseline' });
    await tattoo.addSession({ note: 'May', visitDate: '2025-05-01' });
    await tattoo.addSession({ note: 'March', visitDate: '2025-03-01' });
    await tattoo.addSession({ note: 'March again', visitDate: '2025-03-01' });

    const sessions = await tattoo.listSessions();

    assert.deepEqual(
      sessions.map(({ index, note }) => `${index} ${note}`),
      ['0 baseline', '1 March', '2 March again', '3 May'],
    );
  });

  it('refuses a session before there is a baseline', async () => {
    await assertRefusal(tattoo.tryEntry('session', await createCapture()), 400, 'baseline_missing');
  });

  it('refuses a second baseline', async () => {
    await tattoo.addSession();

    await assertRefusal(tattoo.tryEntry('baseline', await createCapture()), 400, 'baseline_exists');
  });

  for (const [name, state, message] of [
    ['a future visit', { visitDate: '2099-01-01' }, 'The visit date can’t be in the future.'],
    [
      'a visit before the baseline',
      { visitDate: '2024-12-31' },
      'The visit date can’t be before your first photo.',
    ],
    ['a day that does not exist', { visitDate: '2025-02-30' }, 'Choose a date.'],
    [
      'a rectangle under 5% of the side',
      { inkRect: { x: 0.1, y: 0.1, w: 0.04, h: 0.4 } },
      'Make the ink box a little bigger.',
    ],
    [
      'overlapping rectangles',
      { skinRect: { x: 0.5, y: 0.5, w: 0.2, h: 0.2 } },
      'Move the boxes apart so they don’t overlap.',
    ],
    ['a note of 501 characters', { note: 'a'.repeat(501) }, 'Use 500 characters or fewer.'],
    ['21 treatments', { treatmentCount: 21 }, 'Enter a whole number from 0 to 20.'],
  ]) {
    it(`refuses ${name}`, async () => {
      await tattoo.addSession();

      const request = tattoo.tryEntry('session', await createCapture(state));

      await assertRefusal(request, 400, 'invalid_field', message);
    });
  }

  it('refuses the id of an existing session', async () => {
    const { id } = await tattoo.addSession();

    const request = tattoo.tryEntry('session', { ...(await createCapture()), id });

    await assertRefusal(request, 409, 'id_conflict');
  });

  it('refuses the photo key of another user’s session, and stores nothing', async () => {
    const otherTattoo = await TattooDriver.create(await registerClient(server));
    const { photoKey } = (await otherTattoo.addSession()).state;

    const request = tattoo.tryEntry('baseline', await createCapture({ photoKey }));

    await assertRefusal(request, 409, 'id_conflict');
    assert.deepEqual([await tattoo.listSessions(), await tattoo.listEntries()], [[], []]);
  });
});
