import assert from 'node:assert/strict';
import { it } from 'node:test';

import {
  assertRefusal,
  createClient,
  createEmail,
  PASSWORD,
  registerClient,
  signIn,
} from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';

describeContract('/auth and /me', (server) => {
  const postRegistration = (fields) =>
    createClient(server).post('/auth/register', {
      email: createEmail(),
      password: PASSWORD,
      ...fields,
    });

  it('registers a free user who has not accepted the disclaimer', async () => {
    const client = await registerClient(server, { email: 'new@example.com' });

    const { id, createdAt, ...user } = (await client.get('/me').expect(200)).body;

    assert.deepEqual(user, {
      email: 'new@example.com',
      disclaimerAcceptedAt: null,
      tier: 'free',
      proExpiresAt: null,
      hasPassword: true,
      hasRecoveryCode: false,
    });
  });

  it('ignores case and surrounding spaces in the email', async () => {
    await registerClient(server, { email: ' Mixed.Case@Example.com ' });

    const { body } = await signIn(server, 'mixed.CASE@example.COM  ').expect(200);

    assert.equal(body.user.email, 'mixed.case@example.com');
  });

  it('returns 409 for an email that has an account', async () => {
    await registerClient(server, { email: 'taken@example.com' });

    await assertRefusal(postRegistration({ email: 'TAKEN@example.com' }), 409, 'email_taken');
  });

  for (const [name, fields, message] of [
    ['a malformed email', { email: 'name' }, 'Enter an email address like name@example.com.'],
    ['a short password', { password: '1234567' }, 'Use at least 8 characters.'],
    [
      'a password over 72 bytes',
      { password: '🌹'.repeat(19) },
      'That password is too long. Use up to 72 letters, or fewer with emoji.',
    ],
  ]) {
    it(`refuses to register ${name}`, async () => {
      await assertRefusal(postRegistration(fields), 400, 'invalid_field', message);
    });
  }

  it('returns 401 for a wrong password', async () => {
    const { user } = await registerClient(server);

    await assertRefusal(signIn(server, user.email, 'wrong password'), 401, 'invalid_credentials');
  });

  it('returns 401 for an email without an account', async () => {
    await assertRefusal(signIn(server, createEmail()), 401, 'invalid_credentials');
  });

  it('accepts a password whose accents are composed differently', async () => {
    const { user } = await registerClient(server, { password: 'caf\u00e9 au lait' });

    await signIn(server, user.email, 'cafe\u0301 au lait').expect(200);
  });

  it('refuses a password that only starts with the 72-byte password', async () => {
    const { user } = await registerClient(server, { password: 'a'.repeat(72) });

    await signIn(server, user.email, 'a'.repeat(73)).expect(401);
  });

  it('revokes only the token that signs out', async () => {
    const client = await registerClient(server);
    const otherDevice = createClient(server, (await signIn(server, client.user.email)).body.token);

    await client.post('/auth/logout').expect(204);

    await assertRefusal(client.get('/me'), 401, 'unauthorized');
    await otherDevice.get('/me').expect(200);
  });

  it('keeps the time of the first disclaimer acceptance', async () => {
    const client = await registerClient(server);

    const first = await client.post('/me/accept-disclaimer').expect(200);
    const second = await client.post('/me/accept-disclaimer').expect(200);

    assert.notEqual(first.body.disclaimerAcceptedAt, null);
    assert.equal(second.body.disclaimerAcceptedAt, first.body.disclaimerAcceptedAt);
  });

  it('revokes every token of a deleted account', async () => {
    const client = await registerClient(server);
    const otherDevice = createClient(server, (await signIn(server, client.user.email)).body.token);

    await client.delete('/me').expect(204);

    await client.get('/me').expect(401);
    await otherDevice.get('/me').expect(401);
  });

  it('gives an empty account to a deleted email that registers again', async () => {
    const client = await registerClient(server);
    await TattooDriver.create(client);
    await client.delete('/me').expect(204);

    const newClient = await registerClient(server, { email: client.user.email });

    await newClient.get('/tattoos').expect(200, { tattoos: [] });
  });
});
