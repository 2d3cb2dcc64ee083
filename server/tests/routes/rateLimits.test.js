import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import {
  assertRefusal,
  createClient,
  createEmail,
  createRecoveryCode,
  listSortedStatuses,
  PASSWORD,
  registerClient,
  signIn,
} from '../support/client.js';
import { setUpServer } from '../support/servers.js';

const repeatRequest = (count, createRequest) =>
  Promise.all(Array.from({ length: count }, (_, index) => createRequest(index)));

describe('rate limits per account', () => {
  const server = setUpServer({
    rateLimits: { windowSeconds: 900, perAddress: 1000, perAccount: 2 },
  });
  let client;
  let email;
  beforeEach(async () => {
    client = await registerClient(server);
    email = client.user.email;
  });

  const failSignIns = (count) => repeatRequest(count, () => signIn(server, email, 'wrong'));
  const recoverAccount = (recoveryCode) =>
    createClient(server).post('/auth/recover', { email, recoveryCode, newPassword: PASSWORD });

  it('counts concurrent wrong passwords', async () => {
    assert.deepEqual(listSortedStatuses(await failSignIns(4)), [401, 401, 429, 429]);
  });

  it('says when to try again, however the email is typed', async () => {
    await failSignIns(2);

    const request = signIn(server, ` ${email.toUpperCase()}`).expect('Retry-After', /^\d+$/);

    await assertRefusal(
      request,
      429,
      'rate_limited',
      'Too many attempts. Try again in 15 minutes.',
    );
  });

  it('resets the count after a successful sign-in', async () => {
    await failSignIns(1);
    await signIn(server, email).expect(200);

    assert.deepEqual(listSortedStatuses(await failSignIns(2)), [401, 401]);
  });

  it('does not limit other accounts', async () => {
    await failSignIns(3);

    await signIn(server, (await registerClient(server)).user.email).expect(200);
  });

  it('lifts the sign-in limit on recovery', async () => {
    const code = await createRecoveryCode(client);
    await failSignIns(3);

    await recoverAccount(code).expect(200);

    await signIn(server, email).expect(200);
  });

  it('limits recovery codes', async () => {
    const responses = await repeatRequest(3, () => recoverAccount('AAAA'));

    assert.deepEqual(listSortedStatuses(responses), [401, 401, 429]);
  });

  it('limits current-password checks', async () => {
    const responses = await repeatRequest(3, () =>
      client.post('/me/recovery-code', { currentPassword: 'wrong' }),
    );

    assert.deepEqual(listSortedStatuses(responses), [403, 403, 429]);
  });
});

for (const [name, trustedProxyCount, expectedStatuses] of [
  ['ignores X-Forwarded-For by default', 0, [201, 201, 429]],
  ['counts each forwarded address separately behind a trusted proxy', 1, [201, 201, 201]],
]) {
  describe(`rate limits per address with ${trustedProxyCount} trusted proxies`, () => {
    const rateLimits = { windowSeconds: 900, perAddress: 2, perAccount: 20 };
    const server = setUpServer({ rateLimits, trustedProxyCount });

    it(name, async () => {
      const responses = await repeatRequest(3, (index) =>
        createClient(server)
          .post('/auth/register', { email: createEmail(), password: PASSWORD })
          .set('X-Forwarded-For', `192.0.2.${index}`),
      );

      assert.deepEqual(listSortedStatuses(responses), expectedStatuses);
    });
  });
}
