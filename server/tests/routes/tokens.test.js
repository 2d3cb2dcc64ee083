import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { registerClient } from '../support/client.js';
import { setUpServer } from '../support/servers.js';

describe('token expiry', () => {
  const server = setUpServer();

  const ageToken = ({ user }, interval) =>
    server.queryRows(
      'UPDATE tokens SET last_used_at = last_used_at - $2::interval WHERE user_id = $1',
      [user.id, interval],
    );

  it('refuses a token that has been unused for over a year', async () => {
    const client = await registerClient(server);

    await ageToken(client, '367 days');

    await client.get('/me').expect(401);
  });

  it('extends a token each time it is used', async () => {
    const client = await registerClient(server);
    await ageToken(client, '11 months');
    await client.get('/me').expect(200);

    await ageToken(client, '11 months');

    await client.get('/me').expect(200);
  });

  it('does not write when a token was used on the same day', async () => {
    const client = await registerClient(server);
    const getRowVersion = () =>
      server.queryRows('SELECT xmin::text FROM tokens WHERE user_id = $1', [client.user.id]);
    const rowVersion = await getRowVersion();

    await client.get('/tattoos').expect(200);

    assert.deepEqual(await getRowVersion(), rowVersion);
  });
});
