import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

export const PASSWORD = 'correct horse battery';
export const FUTURE_TIME = '2099-01-01T00:00:00.000Z';
export const PAST_TIME = '2020-01-01T00:00:00.000Z';

export const createEmail = () => `${randomUUID()}@example.com`;

/** Each method returns a supertest request. Without `token` the client is signed out. */
export function createClient(server, token) {
  function send(method, path, body) {
    const request = supertest(server.url)[method](path);
    if (token) request.auth(token, { type: 'bearer' });
    if (Buffer.isBuffer(body)) request.type('image/jpeg');
    return request.send(body);
  }
  const methods = ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
    method,
    (path, body) => send(method, path, body),
  ]);
  return { token, ...Object.fromEntries(methods) };
}

export async function registerClient(server, { email = createEmail(), password = PASSWORD } = {}) {
  const { body } = await createClient(server)
    .post('/auth/register', { email, password })
    .expect(201);
  return { ...createClient(server, body.token), user: body.user };
}

export function signIn(server, email, password = PASSWORD) {
  return createClient(server).post('/auth/login', { email, password });
}

export function submitReceipt(client, fields) {
  const receipt = JSON.stringify({ transactionId: client.user.id, ...fields });
  return client.post('/me/subscription', { store: 'dev', receipt });
}

export async function registerSubscriber(server) {
  const client = await registerClient(server);
  await submitReceipt(client, { expiresAt: FUTURE_TIME }).expect(200);
  return client;
}

export async function createRecoveryCode(client) {
  const { body } = await client
    .post('/me/recovery-code', { currentPassword: PASSWORD })
    .expect(200);
  return body.recoveryCode;
}

export async function assertRefusal(request, status, code, message) {
  const response = await request;
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
  if (message) assert.equal(response.body.message, message);
}

export const listSortedStatuses = (responses) => responses.map(({ status }) => status).sort();
