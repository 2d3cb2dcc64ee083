import express from 'express';
import { generateKeyPair, SignJWT } from 'jose';

import { normalizeEmail } from '../../domain/validation.js';

const PROVIDER_NAMES = ['apple', 'google'];
const CLIENT_ID = 'fadeline-dev';

const getIssuer = (provider) => `urn:fadeline:dev:${provider}`;

/**
 * Stands in for Apple and Google with a key pair that lives as long as the process.
 * @returns {Promise<{identityProviders: Map<string, object>, router: import('express').Router}>}
 *   `router` serves `POST /dev/id-token {provider, email}` with `{idToken}`.
 */
export async function createLocalIdentityProvider() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');

  const router = express.Router();
  router.post('/dev/id-token', express.json(), async ({ body = {} }, response) => {
    const email = String(body.email);
    const idToken = await new SignJWT({ email, email_verified: true })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer(getIssuer(body.provider))
      .setAudience(CLIENT_ID)
      .setSubject(normalizeEmail(email))
      .setExpirationTime('10m')
      .sign(privateKey);
    response.json({ idToken });
  });

  const identityProviders = new Map(
    PROVIDER_NAMES.map((name) => [
      name,
      { issuers: [getIssuer(name)], clientIds: [CLIENT_ID], getKey: () => publicKey },
    ]),
  );
  return { identityProviders, router };
}
