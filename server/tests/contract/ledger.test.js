import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';

import { computeSha256 } from '../../services/sha256.js';
import { assertRefusal, registerClient } from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { createCapture, TattooDriver } from '../support/TattooDriver.js';

describeContract('/tattoos/:id/ledger', (server) => {
  let tattoo;
  let baseline;
  let capture;
  let sessionEntry;
  beforeEach(async () => {
    tattoo = await TattooDriver.create(await registerClient(server));
    baseline = await tattoo.addSession();
    capture = await createCapture({ visitDate: '2025-03-01', note: 'Café "Ink" 🌹\n\\' });
    sessionEntry = await tattoo.appendEntry('session', capture);
  });

  it('returns an entry byte for byte as it was posted', async () => {
    const [, { createdAt, ...storedEntry }] = await tattoo.listEntries();

    assert.deepEqual(storedEntry, { ...sessionEntry, tattooId: tattoo.id });
  });

  it('appends a correction and leaves earlier entries unchanged', async () => {
    const earlierEntries = await tattoo.listEntries();

    await tattoo.correctSession(capture, { note: 'Edited' });

    const [first, second, third] = await tattoo.listEntries();
    assert.deepEqual([first, second], earlierEntries);
    assert.deepEqual([third.seq, third.kind], [3, 'correction']);
  });

  it('applies a correction to its session', async () => {
    await tattoo.correctSession(capture, { note: 'Edited' });

    assert.equal((await tattoo.listSessions())[1].note, 'Edited');
  });

  it('hides a void session', async () => {
    await tattoo.appendEntry('void', capture);

    assert.equal((await tattoo.listSessions()).length, 1);
    await tattoo.client.get(`/sessions/${capture.id}`).expect(404);
  });

  it('returns 409 with the current head when seq is stale', async () => {
    const head = { seq: 1, hash: sessionEntry.prevHash };

    const { status, body } = await tattoo.tryEntry('session', await createCapture(), { head });

    assert.deepEqual(
      [status, body.code, body.head],
      [409, 'seq_conflict', { seq: 2, hash: sessionEntry.hash }],
    );
  });

  for (const [name, getHead] of [
    ['prevHash is stale', () => ({ seq: 2, hash: 'a'.repeat(64) })],
    ['seq skips ahead', () => ({ seq: 3, hash: sessionEntry.hash })],
    ['seq exceeds 32 bits', () => ({ seq: 2 ** 40, hash: sessionEntry.hash })],
  ]) {
    it(`returns 409 when ${name}`, async () => {
      const request = tattoo.tryEntry('correction', capture, { head: getHead() });

      await assertRefusal(request, 409, 'seq_conflict');
    });
  }

  it('accepts repeated entries after the head has moved, and changes nothing', async () => {
    const voidEntry = await tattoo.appendEntry('void', capture);
    await tattoo.correctSession(baseline, { note: 'Edited' });
    const { revision } = await tattoo.getResource();

    await tattoo.postEntry(sessionEntry).expect(201);
    await tattoo.postEntry(voidEntry).expect(201);

    assert.equal((await tattoo.listEntries()).length, 4);
    assert.equal((await tattoo.getResource()).revision, revision);
  });

  it('refuses the id of an earlier entry', async () => {
    const request = tattoo.tryEntry('correction', capture, { id: sessionEntry.id });

    await assertRefusal(request, 409, 'id_conflict');
  });

  it('refuses a hash that does not match the payload', async () => {
    const entry = await tattoo.buildEntry('correction', capture);

    await assertRefusal(tattoo.postEntry({ ...entry, hash: 'a'.repeat(64) }), 400, 'invalid_entry');
  });

  it('refuses a payload that is not canonical', async () => {
    const entry = await tattoo.buildEntry('void', capture);
    const payload = JSON.stringify(JSON.parse(entry.payload), null, 1);

    const hash = computeSha256(entry.prevHash + payload);

    await assertRefusal(tattoo.postEntry({ ...entry, payload, hash }), 400, 'invalid_entry');
  });

  it('refuses a payload that names another tattoo', async () => {
    const request = tattoo.tryEntry('correction', capture, { tattooId: randomUUID() });

    await assertRefusal(request, 400, 'invalid_entry');
  });

  it('refuses an entry that is posted to the other route', async () => {
    const entry = await tattoo.buildEntry('session', await createCapture());

    await assertRefusal(tattoo.client.post(`${tattoo.path}/ledger`, entry), 400, 'invalid_entry');
  });

  it('refuses to change another user’s session', async () => {
    const otherTattoo = await TattooDriver.create(await registerClient(server));
    await otherTattoo.addSession();

    await assertRefusal(otherTattoo.tryEntry('void', capture), 400, 'session_missing');
  });

  it('refuses to correct a void session', async () => {
    await tattoo.appendEntry('void', capture);

    await assertRefusal(tattoo.tryEntry('correction', capture), 400, 'session_missing');
  });

  it('refuses to void the baseline', async () => {
    await assertRefusal(tattoo.tryEntry('void', baseline), 400, 'baseline_required');
  });

  for (const [name, changes] of [
    ['healing', { isHealing: true }],
    ['later than a session', { visitDate: '2025-03-02' }],
  ]) {
    it(`refuses to make the baseline ${name}`, async () => {
      const state = { ...baseline.state, ...changes };

      await assertRefusal(tattoo.tryEntry('correction', baseline, { state }), 400, 'invalid_field');
    });
  }
});
