import { CanceledError } from 'axios';

import { createApi } from '../../src/api/createApi';
import { advanceTime, installFakeTimers } from '../support/createTestDevice';

installFakeTimers();

const PHOTO = Uint8Array.from([1, 2, 3]);

/** An API whose requests stay open until the test answers them or the client aborts them. */
function createManualApi() {
  const requests = [];
  const httpAdapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      requests.push({
        config,
        respond: (response) => resolve({ config, headers: {}, ...response }),
      });
    });
  return {
    api: createApi({ apiUrl: 'http://fadeline.test', httpAdapter, token: 'secret' }),
    requests,
  };
}

function trackOutcome(request) {
  const outcome = { state: 'open' };
  request.then(
    () => (outcome.state = 'resolved'),
    (error) => Object.assign(outcome, { state: error.code, error }),
  );
  return outcome;
}

test('a request times out after 15 seconds', async () => {
  const outcome = trackOutcome(createManualApi().api.getUser());
  await advanceTime(14_999);
  expect(outcome.state).toBe('open');

  await advanceTime(1);

  expect(outcome.state).toBe('timeout');
});

test('an upload that keeps making progress does not time out', async () => {
  const { api, requests } = createManualApi();
  const outcome = trackOutcome(api.uploadPhoto('key', PHOTO));

  for (let step = 0; step < 10; step++) {
    await advanceTime(10_000);
    requests[0].config.onUploadProgress();
  }

  expect(outcome.state).toBe('open');
});

test('an upload that timed out gets twice as long on its next attempt', async () => {
  const { api } = createManualApi();
  trackOutcome(api.uploadPhoto('key', PHOTO));
  await advanceTime(15_000);

  const outcome = trackOutcome(api.uploadPhoto('key', PHOTO));
  await advanceTime(29_999);
  expect(outcome.state).toBe('open');
  await advanceTime(1);

  expect(outcome.state).toBe('timeout');
});

test('an upload sends only the bytes of its view', async () => {
  const { api, requests } = createManualApi();

  trackOutcome(api.uploadPhoto('key', PHOTO.subarray(1)));
  await advanceTime();

  expect([...new Uint8Array(requests[0].config.data)]).toEqual([2, 3]);
});

test('a refused download carries the server’s code and message', async () => {
  const { api, requests } = createManualApi();
  const outcome = trackOutcome(api.downloadPhoto('key', 'full'));
  await advanceTime();

  const body = JSON.stringify({ code: 'not_found', message: 'It isn’t there.' });
  requests[0].respond({ status: 404, data: new TextEncoder().encode(body).buffer });
  await advanceTime();

  expect(outcome.error).toMatchObject({
    status: 404,
    code: 'not_found',
    message: 'It isn’t there.',
  });
});

test('a proxy’s 413 page is a refusal', async () => {
  const { api, requests } = createManualApi();
  const outcome = trackOutcome(api.uploadPhoto('key', PHOTO));
  await advanceTime();

  requests[0].respond({ status: 413, data: '<html>' });
  await advanceTime();

  expect(outcome.error.status).toBe(413);
});

test('a closed client sends nothing', async () => {
  const { api, requests } = createManualApi();
  api.close();

  await expect(api.getUser()).rejects.toMatchObject({ code: 'network_error' });

  expect(requests).toEqual([]);
});
