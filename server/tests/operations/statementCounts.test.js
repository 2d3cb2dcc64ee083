import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import pg from 'pg';

import { registerSubscriber } from '../support/client.js';
import { setUpServer } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';

describe('SQL statements per read', () => {
  const server = setUpServer();
  let tattoo;

  before(async () => {
    const client = await registerSubscriber(server);
    for (let index = 0; index < 5; index++) tattoo = await TattooDriver.create(client);
    for (let index = 0; index < 5; index++) await tattoo.addSession();
  });

  for (const path of [
    '/tattoos',
    '/tattoos/:id',
    '/tattoos/:id/sessions',
    '/tattoos/:id/forecast',
  ]) {
    it(`GET ${path} runs two prepared statements`, async (context) => {
      const { mock } = context.mock.method(pg.Client.prototype, 'query');

      await tattoo.client.get(path.replace(':id', tattoo.id)).expect(200);

      // The idle workers' polling is not prepared.
      assert.equal(mock.calls.filter((call) => call.arguments[0].name).length, 2);
    });
  }
});
