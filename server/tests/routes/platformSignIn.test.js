import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe, it } from 'node:test';

import express from 'express';
import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import { createIdentityProviders } from '../../config/identityProviders.js';
import {
  assertRefusal,
  createClient,
  createEmail,
  registerClient,
  signIn,
} from '../support/client.js';
import { setUpServer } from '../support/servers.js';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const otherKeyPair = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: 'current' }] };

const createClaims = (claims) => ({
  iss: 'https://appleid.apple.com',
  aud: 'apple-client',
  sub: randomUUID(),
  email: createEmail(),
  email_verified: true,
  exp: Math.floor(Date.now() / 1000) + 600,
  ...claims,
});

const signToken = (claims, key = privateKey) =>
  new SignJWT(createClaims(claims)).setProtectedHeader({ alg: 'RS256', kid: 'current' }).sign(key);

describe('/auth/platform', () => {
  // The production issuers and rules, with each key set replaced by the local issuer's.
  const identityProviders = createIdentityProviders({
    apple: ['apple-client'],
    google: ['google-client'],
  });
  const server = setUpServer({ identityProviders });
  let issuer;

  function setKeySetPath(providerName, path) {
    const url = new URL(path, `http://127.0.0.1:${issuer.address().port}`);
    identityProviders.get(providerName).getKey = createRemoteJWKSet(url);
  }

  before(async () => {
    const app = express().get('/keys', (_request, response) => response.json(keySet));
    issuer = app.listen(0, '127.0.0.1');
    await once(issuer, 'listening');
    setKeySetPath('apple', '/keys');
    setKeySetPath('google', '/keys');
  });
  after(() => issuer.close());

  const postToken = (idToken, provider = 'apple') =>
    createClient(server).post('/auth/platform', { provider, idToken });

  it('creates an account without a password on the first sign-in', async () => {
    const idToken = await signToken({ email: 'First@Example.com', email_verified: 'true' });

    const { user } = (await postToken(idToken).expect(200)).body;

    assert.deepEqual(
      [user.email, user.hasPassword, user.disclaimerAcceptedAt],
      ['first@example.com', false, null],
    );
  });

  it('finds the account by subject when a later token has no email', async () => {
    const first = await postToken(await signToken({ sub: 'returning' })).expect(200);

    const second = await postToken(await signToken({ sub: 'returning', email: undefined }));

    assert.equal(second.body.user.id, first.body.user.id);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const idToken = await signToken();

    const responses = await Promise.all([1, 2, 3].map(() => postToken(idToken).expect(200)));

    assert.equal(new Set(responses.map(({ body }) => body.user.id)).size, 1);
  });

  for (const iss of ['https://accounts.google.com', 'accounts.google.com']) {
    it(`accepts Google’s issuer ${iss}`, async () => {
      await postToken(await signToken({ iss, aud: 'google-client' }), 'google').expect(200);
    });
  }

  it('never links to an existing account by email', async () => {
    const { user } = await registerClient(server);

    await assertRefusal(postToken(await signToken({ email: user.email })), 409, 'email_taken');
  });

  it('refuses any password for a platform account', async () => {
    const { user } = (await postToken(await signToken()).expect(200)).body;

    await signIn(server, user.email, '').expect(401);
  });

  it('refuses to create an account from an unverified email', async () => {
    const idToken = await signToken({ email_verified: 'false' });

    await assertRefusal(postToken(idToken), 400, 'email_required');
  });

  for (const [name, createToken] of [
    ['another audience', () => signToken({ aud: 'other-app' })],
    ['another issuer', () => signToken({ iss: 'accounts.google.com' })],
    ['a past expiry', () => signToken({ exp: 1_000_000_000 })],
    ['no expiry', () => signToken({ exp: undefined })],
    ['another key’s signature', () => signToken({}, otherKeyPair.privateKey)],
    ['no signature', () => new UnsecuredJWT(createClaims()).encode()],
    ['no JWT structure', () => 'text'],
  ]) {
    it(`refuses a token with ${name}`, async () => {
      await assertRefusal(postToken(await createToken()), 401, 'invalid_credentials');
    });
  }

  it('returns 503 when the provider’s keys cannot be fetched', async (context) => {
    setKeySetPath('apple', '/missing');
    context.after(() => setKeySetPath('apple', '/keys'));

    await assertRefusal(postToken(await signToken()), 503, 'provider_unavailable');
  });

  it('enables only the providers that have a client id', () => {
    const providers = createIdentityProviders({ apple: [], google: ['google-client'] });

    assert.deepEqual([...providers.keys()], ['google']);
  });
});
