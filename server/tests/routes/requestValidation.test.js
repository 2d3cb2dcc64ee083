import { before, describe, it } from 'node:test';

import { assertRefusal, createClient, registerClient } from '../support/client.js';
import { setUpServer } from '../support/servers.js';
import { createTattooFields } from '../support/TattooDriver.js';

describe('request validation', () => {
  const server = setUpServer();
  let client;
  before(async () => {
    client = await registerClient(server);
  });

  for (const [name, fields] of [
    ['a number sent as a string', { skinType: '2' }],
    ['an unknown enum value', { location: 'elbow' }],
    ['a tattoo marked as deleted', { deleted: true }],
    ['a missing field', { name: undefined }],
    ['a date with a time', { startDate: '2025-01-01T00:00:00Z' }],
  ]) {
    it(`refuses ${name}`, async () => {
      const request = client.post('/tattoos', createTattooFields(fields));

      await assertRefusal(request, 400, 'invalid_request');
    });
  }

  it('names an unknown field', async () => {
    const request = client.post('/tattoos', createTattooFields({ goalFade: 70 }));

    const message = 'request/body/goalFade is not a field of this request';
    await assertRefusal(request, 400, 'invalid_request', message);
  });

  it('refuses a path id that is not a UUID', async () => {
    await assertRefusal(client.get('/tattoos/1'), 400, 'invalid_request');
  });

  it('refuses malformed JSON', async () => {
    await assertRefusal(client.post('/tattoos').type('json').send('{"id"'), 400, 'invalid_request');
  });

  it('refuses an empty JSON body', async () => {
    await assertRefusal(client.post('/auth/login').type('json'), 400, 'invalid_request');
  });

  it('accepts null for a route that takes no body', async () => {
    await client.post('/me/accept-disclaimer').type('json').send('null').expect(200);
  });

  for (const body of ['null', '0', 'false', '""', '"text"']) {
    it(`refuses ${body} for a route that takes an object`, async () => {
      const request = client.post('/auth/login').type('json').send(body);

      await assertRefusal(request, 400, 'invalid_request');
    });
  }

  it('refuses a JSON body over 100 KB', async () => {
    const request = client.post('/tattoos', createTattooFields({ name: 'a'.repeat(110_000) }));

    await assertRefusal(request, 413, 'body_too_large');
  });

  it('refuses a form-encoded body', async () => {
    await assertRefusal(client.post('/tattoos', 'name=Rose'), 415, 'unsupported_media_type');
  });

  it('refuses a NUL in a sign-in email', async () => {
    const request = client.post('/auth/login', { email: 'a\0@example.com', password: 'password' });

    await assertRefusal(request, 400, 'invalid_field');
  });

  it('returns 404 for an unknown route', async () => {
    await assertRefusal(client.get('/unknown'), 404, 'not_found');
  });

  it('returns 405 for an unknown method', async () => {
    await assertRefusal(client.put('/me', {}), 405, 'method_not_allowed');
  });

  it('forbids caching and content sniffing of records', async () => {
    await client
      .get('/me')
      .expect('Cache-Control', 'no-store')
      .expect('X-Content-Type-Options', 'nosniff');
  });

  it('reports health without a token', async () => {
    await createClient(server).get('/health').expect(200, { status: 'ok' });
  });
});
