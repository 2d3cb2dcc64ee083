import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';

import YAML from 'yaml';

import { assertRefusal, createClient, registerSubscriber } from '../support/client.js';
import { setUpServer } from '../support/servers.js';
import { createCapture, TattooDriver } from '../support/TattooDriver.js';

const spec = YAML.parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
const operations = Object.entries(spec.paths).flatMap(([path, { parameters, ...methods }]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    name: `${method.toUpperCase()} ${path}`,
    isPublic: operation.security?.length === 0,
  })),
);
const protectedOperations = operations.filter(({ isPublic }) => !isPublic);

describe('access control for every operation in openapi.yaml', () => {
  const server = setUpServer();
  let tattoo;
  let baseline;
  let otherClient;
  /** Bodies that the owner could send, by operation id. */
  let bodies;

  before(async () => {
    tattoo = await TattooDriver.create(await registerSubscriber(server));
    otherClient = await registerSubscriber(server);
    [baseline] = await tattoo.uploadSessions({});
    await tattoo.waitForAnalysis();
    bodies = {
      updateTattoo: { name: 'Renamed' },
      createSession: await tattoo.buildEntry('session', await createCapture()),
      appendLedgerEntry: await tattoo.buildEntry('correction', baseline),
      uploadPhoto: baseline.bytes,
    };
  });

  function sendRequest(client, { method, path, operationId }) {
    const filledPath = path
      .replace('/tattoos/{id}', tattoo.path)
      .replace('/sessions/{id}', `/sessions/${baseline.id}`)
      .replace('{photoKey}', baseline.state.photoKey);
    return client[method](filledPath, bodies[operationId]);
  }

  it('has exactly five public operations', () => {
    assert.deepEqual(
      operations.filter(({ isPublic }) => isPublic).map(({ path }) => path),
      ['/health', '/auth/register', '/auth/login', '/auth/platform', '/auth/recover'],
    );
  });

  for (const operation of protectedOperations) {
    it(`${operation.name} refuses a missing token`, async () => {
      await assertRefusal(sendRequest(createClient(server), operation), 401, 'unauthorized');
    });

    it(`${operation.name} refuses an unknown token`, async () => {
      const client = createClient(server, 'unknown');

      await assertRefusal(sendRequest(client, operation), 401, 'unauthorized');
    });
  }

  for (const operation of protectedOperations.filter(({ path }) => path.includes('{'))) {
    it(`${operation.name} refuses another user’s id and changes nothing`, async () => {
      const storedTattoo = await tattoo.getResource();

      await assertRefusal(sendRequest(otherClient, operation), 404, 'not_found');

      assert.deepEqual(await tattoo.getResource(), storedTattoo);
    });
  }

  it('GET /tattoos lists no other user’s tattoo', async () => {
    await otherClient.get('/tattoos').expect(200, { tattoos: [] });
  });
});
