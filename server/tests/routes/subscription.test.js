import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { verifyFakeReceipt } from '../../dev/fakeReceiptVerifier.js';
import {
  assertRefusal,
  FUTURE_TIME,
  PAST_TIME,
  registerClient,
  registerSubscriber,
  submitReceipt,
} from '../support/client.js';
import { setUpServer } from '../support/servers.js';

describe('/me/subscription', () => {
  const server = setUpServer({
    receiptVerifiers: new Map([
      ['dev', verifyFakeReceipt],
      ['unreachable', () => Promise.reject(new Error('store timed out'))],
    ]),
  });
  let client;
  beforeEach(async () => {
    client = await registerSubscriber(server);
  });

  const getTier = async () => (await client.get('/me').expect(200)).body.tier;

  it('ends the subscription when the store reports a refund', async () => {
    await submitReceipt(client, { expiresAt: PAST_TIME }).expect(200);

    assert.equal(await getTier(), 'free');
  });

  it('is not shortened by an expired receipt of another subscription', async () => {
    await submitReceipt(client, { transactionId: 'earlier', expiresAt: PAST_TIME }).expect(200);

    assert.equal(await getTier(), 'pro');
  });

  it('is not shortened by an older receipt of the same subscription', async () => {
    await submitReceipt(client, { expiresAt: PAST_TIME, signedAt: PAST_TIME }).expect(200);

    assert.equal(await getTier(), 'pro');
  });

  it('is not restored by a receipt from before the refund', async () => {
    await submitReceipt(client, { expiresAt: PAST_TIME }).expect(200);

    await submitReceipt(client, { expiresAt: FUTURE_TIME, signedAt: PAST_TIME }).expect(200);

    assert.equal(await getTier(), 'free');
  });

  it('refuses a receipt that serves another account', async () => {
    const receipt = { transactionId: client.user.id, expiresAt: FUTURE_TIME };

    await assertRefusal(
      submitReceipt(await registerClient(server), receipt),
      409,
      'receipt_in_use',
    );
  });

  it('lets a new account use the receipt of a deleted one', async () => {
    const receipt = { transactionId: client.user.id, expiresAt: FUTURE_TIME };
    await client.delete('/me').expect(204);

    const { body } = await submitReceipt(await registerClient(server), receipt).expect(200);

    assert.equal(body.tier, 'pro');
  });

  for (const [name, store, status, code] of [
    ['the verifier refuses the receipt', 'dev', 400, 'invalid_receipt'],
    ['the store has no verifier', 'other', 503, 'billing_unavailable'],
    ['the store is unreachable', 'unreachable', 503, 'billing_unavailable'],
  ]) {
    it(`leaves the tier alone when ${name}`, async () => {
      await assertRefusal(client.post('/me/subscription', { store, receipt: 'x' }), status, code);

      assert.equal(await getTier(), 'pro');
    });
  }
});
