import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createLogger } from '../../config/logger.js';
import {
  createClient,
  createRecoveryCode,
  PASSWORD,
  registerClient,
  registerSubscriber,
  signIn,
} from '../support/client.js';
import { createFakeAnalyzer } from '../support/fakeAnalyzer.js';
import { setUpServer } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';

/** Every row of every table as text, by table name. Empty tables are left out. */
async function dumpTables(server) {
  const tables = await server.queryRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  const dump = {};
  for (const { name } of tables) {
    const rows = await server.queryRows(`SELECT source::text AS text FROM ${name} AS source`);
    if (rows.length > 0) dump[name] = rows.map(({ text }) => text);
  }
  return dump;
}

describe('DELETE /me', () => {
  const photoAnalyzer = createFakeAnalyzer();
  const server = setUpServer({ photoAnalyzer });

  it('leaves no row about the account in any table', async (context) => {
    const client = await registerSubscriber(server);
    const { email } = client.user;
    const tattoo = await TattooDriver.create(client);
    const [baseline, session] = await tattoo.uploadSessions({}, {});
    await tattoo.appendEntry('void', session);
    await tattoo.correctSession(baseline, { note: 'Edited' });
    await tattoo.waitForAnalysis();
    context.after(photoAnalyzer.blockAnalyses());
    await tattoo.uploadSessions({}, {}, {});
    await createRecoveryCode(client);
    await signIn(server, email, 'wrong').expect(401);
    await client.post('/me/recovery-code', { currentPassword: 'wrong' }).expect(403);
    await client
      .post('/auth/recover', { email, recoveryCode: 'wrong', newPassword: PASSWORD })
      .expect(401);

    await client.delete('/me').expect(204);

    const dump = await dumpTables(server);
    assert.deepEqual(Object.keys(dump), [
      'pgboss.queue',
      'pgboss.version',
      'public.migrations',
      'public.rate_limits',
    ]);
    // The counter of the network address names no account, and others share it.
    assert.match(dump['public.rate_limits'].join(), /^\(address:[0-9a-f]{64},\d+,\d+\)$/);
  });
});

describe('secrets', () => {
  const logLines = [];
  const server = setUpServer({
    logger: createLogger('trace', { write: (line) => logLines.push(line) }),
  });

  const listLeaks = (text, secrets) => secrets.filter((secret) => text.includes(secret));

  it('stores no token, password or recovery code as plain text', async () => {
    const client = await registerClient(server);
    const code = await createRecoveryCode(client);

    const dumpText = JSON.stringify(await dumpTables(server));

    const secrets = [client.token, PASSWORD, code, code.replaceAll('-', '')];
    assert.deepEqual(listLeaks(dumpText, secrets), []);
  });

  it('logs requests without tokens, emails or passwords', async () => {
    const { token, user, get } = await registerClient(server);

    await get(`/me?email=${user.email}&token=${token}`).expect(400);
    await signIn(server, user.email).expect(200);
    await get('/tattoos').expect(200);

    assert.match(logLines.join(), /"method":"POST","path":"\/auth\/login"/);
    assert.deepEqual(listLeaks(logLines.join(), [token, user.email, PASSWORD]), []);
  });

  it('reports a database error without the row that it quotes', async () => {
    await server.queryRows(`ALTER TABLE users ADD CHECK (email <> 'refused@example.com')`);

    await createClient(server)
      .post('/auth/register', { email: 'refused@example.com', password: PASSWORD })
      .expect(500, {
        code: 'internal_error',
        message: 'Something went wrong on our side. Try again soon.',
      });

    assert.match(logLines.at(-1), /violates check constraint/);
    assert.doesNotMatch(logLines.at(-1), /refused@example.com/);
  });
});
