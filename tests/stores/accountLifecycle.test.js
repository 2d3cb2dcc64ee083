import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import {
  advanceTime,
  countRequests,
  createErrorResponse,
  createScenario,
  createTestDevice,
  installFakeTimers,
  interceptRequests,
} from '../support/createTestDevice';
import { seedAccount } from '../support/seedAccount';

installFakeTimers();

const CREDENTIALS = { email: ' New@Example.com ', password: 'correct horse battery' };

describe('signing in', () => {
  test('registering records the disclaimer before the user is signed in', async () => {
    const device = await createTestDevice(createMemoryServer());

    await device.actions.register({ ...CREDENTIALS, isDisclaimerAccepted: true });

    expect(device.getState()).toMatchObject({
      status: 'signedIn',
      loadStatus: 'ready',
      user: { email: 'new@example.com', disclaimerAcceptedAt: '2026-06-01T12:00:00.000Z' },
    });
  });

  test('a wrong password rejects and is not a sign-out', async () => {
    const device = await createTestDevice(createMemoryServer());

    await expect(device.actions.signIn(CREDENTIALS)).rejects.toMatchObject({
      status: 401,
      code: 'invalid_credentials',
    });

    expect(device.getState()).toMatchObject({ status: 'signedOut', signOutReason: null });
  });

  test('a new phone restores the tattoos, sessions, forecast and ledger', async () => {
    const { device, tattooId } = await createScenario();

    expect(device.getTattoo(tattooId)).toMatchObject({
      sessions: [{ isBaseline: true }, { fadePct: 40 }],
      forecast: { remaining: 5, k: null },
      head: { seq: 2 },
    });
  });

  test('a failed first load is an error rather than an empty list, and recovers by itself', async () => {
    const { server, addDevice } = await createScenario();
    interceptRequests(server, /^GET /, () => null);
    const device = await addDevice();
    expect(device.getState().loadStatus).toBe('error');

    server.setInterceptor(null);
    await advanceTime(1000);

    expect(device.getState()).toMatchObject({ loadStatus: 'ready', tattoos: [{}] });
  });

  test('a token that survived a reinstall is discarded', async () => {
    const { device } = await createScenario();
    device.adapters.keyValueStorage.rows.clear();

    await device.restart();

    expect(device.getState().status).toBe('signedOut');
    expect(await device.adapters.tokenStorage.getToken()).toBeNull();
  });

  test('a token that cannot be decrypted means signed out', async () => {
    const { device } = await createScenario();
    device.adapters.tokenStorage.getToken = () => Promise.reject(new Error('Could not decrypt'));

    await device.restart();

    expect(device.getState().status).toBe('signedOut');
  });
});

describe('signing out', () => {
  test('a 401 signs out, and the queue resumes when the same account signs in', async () => {
    const { server, account, device, tattooId } = await createScenario();
    server.revokeTokens();
    await device.saveCapture(tattooId);
    expect(device.getState()).toMatchObject({
      status: 'signedOut',
      signOutReason: 'expired',
      tattoos: [],
    });

    await device.signIn(account);

    expect(device.getTattoo(tattooId).sessions[2].status).toBe('done');
  });

  test('keeps the unsent photo and removes the downloaded ones', async () => {
    const { device, tattooId, baseline } = await createScenario();
    await device.runAction('getPhotoUri', baseline.photoKey);
    await device.setOnline(false);
    await device.saveCapture(tattooId);
    const { photoKey } = device.getTattoo(tattooId).sessions[2];

    await device.runAction('signOut');

    expect(device.adapters.photoFiles.listStoredUris()).toEqual([
      expect.stringContaining(photoKey),
    ]);
  });

  test('a 401 keeps the unsent photo and removes the downloaded ones', async () => {
    const { server, device, tattooId, baseline } = await createScenario();
    await device.runAction('getPhotoUri', baseline.photoKey);
    await device.setOnline(false);
    await device.saveCapture(tattooId);
    const { photoKey } = device.getTattoo(tattooId).sessions[2];
    server.revokeTokens();

    await device.setOnline(true);

    expect(device.adapters.photoFiles.listStoredUris()).toEqual([
      expect.stringContaining(photoKey),
    ]);
  });

  test('revokes the token', async () => {
    const { server, device } = await createScenario();
    const token = await device.adapters.tokenStorage.getToken();

    await device.runAction('signOut');

    expect(server.rows.tokens.filter((row) => row.token === token)).toEqual([]);
  });

  test('the next account neither sees nor sends the queue', async () => {
    const { server, device, tattooId } = await createScenario();
    await device.setOnline(false);
    await device.saveCapture(tattooId);
    await device.runAction('signOut');
    await device.setOnline(true);
    server.requests.length = 0;

    await device.signIn(await seedAccount({ server }));
    await advanceTime(120_000);

    expect(device.getState()).toMatchObject({ tattoos: [], ledgers: {}, unsentPhotoCount: 0 });
    expect(countRequests(server, new RegExp(tattooId))).toBe(0);
  });

  test.each([
    ['data', (respond) => respond()],
    ['401', () => createErrorResponse(401, 'unauthorized', 'Signed out')],
  ])(
    'a late %s response for the previous account does not reach the next',
    async (_, createResponse) => {
      const { server, device } = await createScenario();
      interceptRequests(server, /^GET \/me$/, async (respond) => {
        server.setInterceptor(null);
        const response = await createResponse(respond);
        await new Promise((resolve) => setTimeout(resolve, 5000));
        return response;
      });
      device.actions.refresh().catch(() => {});
      await advanceTime();
      await device.runAction('signOut');

      await device.signIn(await seedAccount({ server, email: 'next@example.com' }));
      await advanceTime(5000);

      expect(device.getState()).toMatchObject({
        status: 'signedIn',
        user: { email: 'next@example.com' },
        tattoos: [],
      });
    },
  );

  test('a flag belongs to its account', async () => {
    const { server, account, device } = await createScenario();
    await device.runAction('setAccountFlag', 'sawGoal');
    await device.runAction('signOut');
    await device.signIn(await seedAccount({ server }));
    expect(device.getState().flags).toEqual([]);

    await device.runAction('signOut');
    await device.signIn(account);

    expect(device.getState().flags).toEqual(['sawGoal']);
  });
});
