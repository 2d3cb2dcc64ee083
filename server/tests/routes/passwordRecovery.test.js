import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import {
  assertRefusal,
  createClient,
  createRecoveryCode,
  listSortedStatuses,
  PASSWORD,
  registerClient,
  signIn,
} from '../support/client.js';
import { setUpServer } from '../support/servers.js';

const NEW_PASSWORD = 'a different password';

describe('/me/password, /me/recovery-code and /auth/recover', () => {
  const server = setUpServer();
  let client;
  beforeEach(async () => {
    client = await registerClient(server);
  });

  const changePassword = (currentPassword, newPassword = NEW_PASSWORD) =>
    client.post('/me/password', { currentPassword, newPassword });

  const recoverAccount = (recoveryCode, fields) =>
    createClient(server).post('/auth/recover', {
      email: client.user.email,
      recoveryCode,
      newPassword: NEW_PASSWORD,
      ...fields,
    });

  it('replaces the password', async () => {
    await changePassword(PASSWORD).expect(204);

    await signIn(server, client.user.email, PASSWORD).expect(401);
    await signIn(server, client.user.email, NEW_PASSWORD).expect(200);
  });

  it('revokes every other token when the password changes', async () => {
    const otherDevice = createClient(server, (await signIn(server, client.user.email)).body.token);

    await changePassword(PASSWORD).expect(204);

    await otherDevice.get('/me').expect(401);
    await client.get('/me').expect(200);
  });

  it('returns 403 for a wrong current password', async () => {
    await assertRefusal(changePassword('wrong password'), 403, 'wrong_password');
  });

  it('refuses a short new password', async () => {
    await assertRefusal(changePassword(PASSWORD, 'short'), 400, 'invalid_field');
  });

  it('requires the password for a recovery code', async () => {
    const request = client.post('/me/recovery-code', { currentPassword: 'wrong password' });

    await assertRefusal(request, 403, 'wrong_password');
  });

  it('issues a code of five groups and reports that one exists', async () => {
    assert.match(await createRecoveryCode(client), /^[0-9A-Z]{4}(-[0-9A-Z]{4}){4}$/);
    assert.equal((await client.get('/me')).body.hasRecoveryCode, true);
  });

  it('resets a forgotten password with the code', async () => {
    const { body } = await recoverAccount(await createRecoveryCode(client)).expect(200);

    assert.equal(body.user.hasRecoveryCode, false);
    await signIn(server, client.user.email, NEW_PASSWORD).expect(200);
  });

  it('revokes every other token on recovery', async () => {
    const { body } = await recoverAccount(await createRecoveryCode(client)).expect(200);

    await client.get('/me').expect(401);
    await createClient(server, body.token).get('/me').expect(200);
  });

  it('accepts the code in lower case, with spaces, dashes and look-alike letters', async () => {
    const code = await createRecoveryCode(client);

    const typedCode = code.replaceAll('-', ' – ').replaceAll('0', 'o').replaceAll('1', 'l');

    await recoverAccount(` ${typedCode.toLowerCase()}\n`).expect(200);
  });

  it('accepts the code once, even from concurrent requests', async () => {
    const code = await createRecoveryCode(client);

    const responses = await Promise.all([1, 2, 3, 4].map(() => recoverAccount(code)));

    assert.deepEqual(listSortedStatuses(responses), [200, 401, 401, 401]);
  });

  it('refuses a code that a newer one replaced', async () => {
    const code = await createRecoveryCode(client);
    await createRecoveryCode(client);

    await assertRefusal(recoverAccount(code), 401, 'invalid_credentials');
  });

  it('refuses another account’s code', async () => {
    await createRecoveryCode(client);

    await recoverAccount(await createRecoveryCode(await registerClient(server))).expect(401);
  });

  it('refuses an empty code for an account that has none', async () => {
    await recoverAccount('').expect(401);
  });

  it('keeps the code when the new password is refused', async () => {
    const code = await createRecoveryCode(client);

    await recoverAccount(code, { newPassword: 'short' }).expect(400);

    await recoverAccount(code).expect(200);
  });
});
