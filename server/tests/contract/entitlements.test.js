import assert from 'node:assert/strict';
import { it } from 'node:test';

import {
  assertRefusal,
  FUTURE_TIME,
  PAST_TIME,
  registerClient,
  registerSubscriber,
  submitReceipt,
} from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { createCapture, createTattooFields, TattooDriver } from '../support/TattooDriver.js';

describeContract('tiers', (server) => {
  /** Two tattoos. The extra one has a baseline and a session that is not uploaded yet. */
  async function createLapsedAccount() {
    const client = await registerSubscriber(server);
    const oldestTattoo = await TattooDriver.create(client);
    const extraTattoo = await TattooDriver.create(client);
    await extraTattoo.uploadSessions({});
    const capture = await createCapture();
    const entry = await extraTattoo.appendEntry('session', capture);
    await submitReceipt(client, { expiresAt: PAST_TIME }).expect(200);
    return { client, oldestTattoo, extraTattoo, capture, entry };
  }

  it('refuses a second tattoo without a subscription', async () => {
    const { client } = await TattooDriver.create(await registerClient(server));

    await assertRefusal(
      client.post('/tattoos', createTattooFields()),
      403,
      'subscription_required',
    );
  });

  it('frees the one tattoo of the free tier on deletion', async () => {
    const { client, path } = await TattooDriver.create(await registerClient(server));
    await client.delete(path).expect(204);

    await client.post('/tattoos', createTattooFields()).expect(201);
  });

  it('grants the tier that the receipt’s verifier decides', async () => {
    const client = await registerClient(server);

    const { body } = await submitReceipt(client, { expiresAt: FUTURE_TIME }).expect(200);

    assert.deepEqual([body.tier, body.proExpiresAt], ['pro', '2099-01-01T00:00:00.000Z']);
  });

  it('keeps extra tattoos readable after a lapse', async () => {
    const { extraTattoo } = await createLapsedAccount();

    assert.equal((await extraTattoo.listSessions()).length, 2);
  });

  it('refuses a new session on an extra tattoo after a lapse', async () => {
    const { extraTattoo } = await createLapsedAccount();

    const request = extraTattoo.tryEntry('session', await createCapture());

    await assertRefusal(request, 403, 'subscription_required');
  });

  it('takes sessions on the oldest tattoo after a lapse', async () => {
    const { oldestTattoo } = await createLapsedAccount();

    assert.equal((await oldestTattoo.tryEntry('baseline', await createCapture())).status, 201);
  });

  it('accepts a repeated entry after a lapse', async () => {
    const { extraTattoo, entry } = await createLapsedAccount();

    await extraTattoo.postEntry(entry).expect(201);
  });

  it('allows an upload, a correction, a void and a deletion after a lapse', async () => {
    const { client, extraTattoo, capture } = await createLapsedAccount();

    await extraTattoo.putPhoto(capture).expect(204);
    await extraTattoo.correctSession(capture, { note: 'Edited' });
    await extraTattoo.appendEntry('void', capture);
    await client.delete(extraTattoo.path).expect(204);
  });
});
