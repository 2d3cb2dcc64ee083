import { randomUUID } from 'node:crypto';

import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { createClient } from '../../src/stores/createClient';
import { createTestAdapters } from './createTestAdapters';
import { createTestPhoto } from './createTestPhoto';
import { seedAccount } from './seedAccount';

/** With fake timers, lets every promise settle and then runs the timers due within `durationMs`. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Call at the top of a file that uses test devices. Clearing the timers ends their retries. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-01T12:00:00Z') }));
  afterEach(() => jest.clearAllTimers());
}

/** A client with its own storage, for tests without screens. */
export async function createTestDevice(server, adapterOverrides) {
  const adapters = createTestAdapters({ server, ...adapterOverrides });
  let client;

  const device = {
    adapters,
    get actions() {
      return client.actions;
    },
    getState: () => client.store.getState(),
    getTattoo: (tattooId) => device.getState().tattoos.find(({ id }) => id === tattooId),
    listNotices: () => device.getState().notices.map(({ message }) => message),

    async restart() {
      await client?.stop();
      client = createClient(adapters);
      await client.start();
      await advanceTime();
    },

    async signIn({ email, password }) {
      await client.actions.signIn({ email, password });
      await advanceTime();
    },

    async setOnline(isOnline) {
      adapters.connectivity.setOnline(isOnline);
      await advanceTime();
    },

    /** Runs an action, and then whatever it started in the background. */
    async runAction(name, ...args) {
      const result = await client.actions[name](...args);
      await advanceTime();
      return result;
    },

    /** Puts a photo with unique bytes in the cache directory, as the camera would. */
    takePhoto({ bytes: customBytes, ...lightness } = {}) {
      const { bytes, inkRect, skinRect } = createTestPhoto({ ...lightness, label: randomUUID() });
      const photoUri = `file:///cache/${randomUUID()}.jpg`;
      adapters.photoFiles.addFile(photoUri, customBytes ?? bytes);
      return { photoUri, inkRect, skinRect };
    },

    saveCapture: (tattooId, { photo, ...details } = {}) =>
      device.runAction('saveCapture', {
        tattooId,
        visitDate: '2026-05-01',
        ...device.takePhoto(photo),
        ...details,
      }),
  };
  await device.restart();
  return device;
}

/** A signed-in device with one synced tattoo, by default with a baseline and one session. */
export async function createScenario(accountOptions) {
  const server = createMemoryServer();
  const tattoos = [{ sessions: [{}, { fadePct: 40 }] }];
  const account = await seedAccount({ server, tattoos, ...accountOptions });
  const addDevice = async (adapterOverrides) => {
    const device = await createTestDevice(server, adapterOverrides);
    await device.signIn(account);
    return device;
  };
  const { id: tattooId, sessions: [baseline, session] = [] } = account.tattoos[0] ?? {};
  return { server, account, device: await addDevice(), addDevice, tattooId, baseline, session };
}

/** Answers the requests that match `pattern`, such as /^PUT /, with `respond`. */
export function interceptRequests(server, pattern, respond) {
  server.setInterceptor((request, respondNormally) =>
    pattern.test(`${request.method} ${request.path}`)
      ? respond(respondNormally)
      : respondNormally(),
  );
}

export const createErrorResponse = (status, code, message) => ({ status, body: { code, message } });

export const countRequests = (server, pattern) =>
  server.requests.filter(({ method, path }) => pattern.test(`${method} ${path}`)).length;

export const listEntryKinds = (server) => server.rows.entries.map(({ kind }) => kind);

const WRITE_METHODS = {
  keyValueStorage: ['setItem', 'multiRemove'],
  photoFiles: ['writeBytes', 'removeFile', 'removeDirectory', 'removeUri'],
  tokenStorage: ['setToken', 'clearToken'],
};

/**
 * Lets `writeCount` more writes through and fails every later one, which leaves on disk what a kill
 * at that point would. Returns a function that restores the storage and tells whether one failed.
 */
export function interruptWrites({ adapters }, writeCount) {
  let remainingCount = writeCount;
  const restorers = Object.entries(WRITE_METHODS).flatMap(([adapterName, methodNames]) =>
    methodNames.map((methodName) => {
      const adapter = adapters[adapterName];
      const write = adapter[methodName];
      adapter[methodName] = (...args) =>
        remainingCount-- > 0 ? write(...args) : Promise.reject(new Error('ENOSPC'));
      return () => (adapter[methodName] = write);
    }),
  );
  return () => {
    restorers.forEach((restore) => restore());
    return remainingCount < 0;
  };
}
