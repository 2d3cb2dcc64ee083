import { describe, it } from 'node:test';

import { assertRefusal, registerSubscriber } from '../support/client.js';
import { setUpServer } from '../support/servers.js';
import { createCapture, createTattooFields, TattooDriver } from '../support/TattooDriver.js';

describe('count limits', () => {
  const server = setUpServer();
  const createTattoo = async () => TattooDriver.create(await registerSubscriber(server));
  const assertLimitRefusal = (request, message) =>
    assertRefusal(request, 400, 'limit_exceeded', message);

  it('refuses an account’s 1,001st tattoo', async () => {
    const { id, client } = await createTattoo();
    await server.queryRows(
      `INSERT INTO tattoos SELECT copy.* FROM tattoos, generate_series(2, 999) AS number,
         jsonb_populate_record(tattoos, jsonb_build_object('id', md5(number::text))) AS copy
       WHERE tattoos.id = $1`,
      [id],
    );
    await TattooDriver.create(client);

    const request = client.post('/tattoos', createTattooFields());

    await assertLimitRefusal(request, 'An account can hold 1000 tattoos.');
  });

  it('refuses a tattoo’s 501st photo', async () => {
    const tattoo = await createTattoo();
    await tattoo.addSession();
    const { id } = await tattoo.addSession();
    await server.queryRows(
      `INSERT INTO sessions SELECT copy.* FROM sessions, generate_series(3, 499) AS number,
         jsonb_populate_record(sessions,
           jsonb_build_object('id', md5(number::text), 'created_seq', number + 1)) AS copy
       WHERE sessions.id = $1`,
      [id],
    );
    await tattoo.addSession();

    const request = tattoo.tryEntry('session', await createCapture());

    await assertLimitRefusal(request, 'A tattoo can hold 500 photos.');
  });

  it('refuses a ledger’s 5,001st entry', async () => {
    const tattoo = await createTattoo();
    const baseline = await tattoo.addSession();
    await server.queryRows('UPDATE ledger_entries SET seq = 4999 WHERE tattoo_id = $1', [
      tattoo.id,
    ]);
    tattoo.head.seq = 4999;
    await tattoo.correctSession(baseline, { note: 'Entry 5,000' });

    const request = tattoo.tryEntry('correction', baseline);

    await assertLimitRefusal(request, 'A tattoo’s record can hold 5000 entries.');
  });
});
