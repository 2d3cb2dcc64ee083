import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';

import { createCrashReports } from '../../src/adapters/crashReports';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const DSN = 'https://key@sentry.invalid/1';

/** Starts the real SDK on a transport that records its envelopes. */
function startCrashReports(send = jest.fn(async () => ({}))) {
  const transport = () => ({ send, flush: async () => true });
  const { captureError } = createCrashReports({ dsn: DSN, transport });
  async function listSentItems() {
    await Sentry.flush();
    return send.mock.calls.flatMap(([[, items]]) => items);
  }
  return { captureError, listSentItems, send };
}

const getSentText = async (reports) => JSON.stringify(await reports.listSentItems());

afterEach(() => Sentry.close());

test('is off without a DSN', async () => {
  const transport = jest.fn();
  createCrashReports({ dsn: '', transport }).captureError(new Error('unreported'));
  await Sentry.flush();
  expect(transport).not.toHaveBeenCalled();
});

test('sends the type, code, stack and release of an error as the only item', async () => {
  const { captureError, listSentItems } = startCrashReports();
  function saveCapture() {
    return Object.assign(new RangeError('disk is full'), { code: 'storage_failed' });
  }
  captureError(saveCapture());

  const items = await listSentItems();
  expect(items.map(([header]) => header.type)).toEqual(['event']);
  const [[, event]] = items;
  expect(event).toMatchObject({ release: 'fadeline@1.2.3', tags: { code: 'storage_failed' } });
  const [exception] = event.exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames.at(-1)).toMatchObject({
    function: 'saveCapture',
    lineno: expect.any(Number),
  });
});

test.each([
  ['an email', new Error('No account for secret@example.com')],
  ['a note', new SyntaxError('Unexpected token in "secret blister on my wrist"')],
  ['a note that looks like a stack', new Error('Note:\n  at secret (secret.js:1:2)\nsecret@a/b:1')],
  ['a photo', new Error('Cannot read file:///photos/secret.jpg: data:image/jpeg;base64,secret')],
  ['a cause', new Error('Save failed', { cause: new Error('secret note') })],
  ['a code', Object.assign(new Error('Failed'), { code: 'secret@example.com' })],
  ['a thrown string', 'secret note'],
  ['a thrown object', { note: 'secret note', 'secret@example.com': true }],
  [
    'the request of an axios error',
    new AxiosError('Request failed', 'ERR_NETWORK', {
      url: '/media/secret',
      headers: { Authorization: 'Bearer secret' },
      data: '{"email":"secret@example.com"}',
    }),
  ],
])('reports the error without the user data in %s', async (_description, error) => {
  const reports = startCrashReports();
  reports.captureError(error);
  expect(await reports.listSentItems()).toHaveLength(1);
  expect(await getSentText(reports)).not.toContain('secret');
});

test('leaves out the breadcrumbs, user and extra data of the scope', async () => {
  const reports = startCrashReports();
  Sentry.withScope((scope) => {
    Sentry.addBreadcrumb({ message: 'secret note' });
    scope.setUser({ email: 'secret@example.com' }).setExtra('token', 'secret');
    reports.captureError(new Error('Failed'));
  });
  expect(await reports.listSentItems()).toHaveLength(1);
  expect(await getSentText(reports)).not.toContain('secret');
});

test('drops a report silently when Sentry is unreachable', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const reports = startCrashReports(jest.fn().mockRejectedValue(new Error('Network failed')));
  reports.captureError(new Error('Failed'));
  await reports.listSentItems();
  expect(reports.send).toHaveBeenCalledTimes(1);
  expect(consoleError).not.toHaveBeenCalled();
});
