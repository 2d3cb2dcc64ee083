import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createErrorResponse, interceptRequests } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';
import { expectText, fillFields, pressControl } from '../support/userActions';

const findCard = (name) => screen.findByRole('button', { name });
const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

/** Signs in on a device with no cached list, after `prepareServer` has run. */
async function signInWithoutCache(prepareServer) {
  const { server } = await renderApp({ account: null });
  const { email, password } = await seedAccount({ server, tattoos: [{}] });
  prepareServer(server);
  await pressControl('I have an account', 'radio');
  await fillFields({ Email: email, Password: password });
  await pressControl('Sign in');
  return server;
}

test('acceptance check 1: a new account sees "Add your first tattoo"', async () => {
  await renderApp();
  await expectText('Add your first tattoo');
});

test('acceptance check 3: Add opens the Paywall for a free user with one tattoo', async () => {
  const { navigation } = await renderApp({ account: { tattoos: [{}] } });
  await pressControl('Add tattoo');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { feature: 'tattoos' },
  });
});

test('Add opens the form for a subscriber with one tattoo', async () => {
  await renderApp({ account: { isPro: true, tattoos: [{}] } });
  await pressControl('Add tattoo');
  expect(await screen.findByRole('heading', { name: 'New tattoo' })).toBeOnTheScreen();
});

test('a card shows the latest fade and does not count a check-in as a session', async () => {
  const sessions = [{}, { fadePct: 40 }, { fadePct: 47.5, treatmentCount: 0 }];
  await renderApp({ account: { tattoos: [{ sessions }] } });
  expect(await findCard('Forearm rose, 47.5% faded, 1 session')).toBeOnTheScreen();
});

test('the list downloads thumbnails and no full photo', async () => {
  const sessions = [{}, { fadePct: 40 }, { fadePct: 64 }];
  const { server } = await renderApp({ account: { tattoos: [{ sessions }] } });
  const listPhotoSizes = () =>
    server.requests
      .filter(({ method, path }) => method === 'GET' && path.startsWith('/media/'))
      .map(({ size }) => size);
  await waitFor(() => expect(listPhotoSizes()).toEqual(['thumbnail', 'thumbnail']));
});

test('a tattoo without a baseline asks for its first photo', async () => {
  await renderApp({ account: { tattoos: [{}] } });
  await expectText('Take your first photo');
});

test('a card names a session that could not be measured', async () => {
  const sessions = [{ status: 'failed', failureMessage: 'Ink too faint to measure' }];
  await renderApp({ account: { tattoos: [{ sessions }] } });
  expect(await findCard('Forearm rose, 0 sessions, Couldn’t measure')).toBeOnTheScreen();
});

test('after a lapse only the newer tattoo is read only', async () => {
  await renderApp({ account: { tattoos: [{ name: 'Fern' }, { name: 'Compass' }] } });
  expect(await findCard('Fern, 0 sessions')).toBeOnTheScreen();
  expect(await findCard('Compass, 0 sessions, Read only')).toBeOnTheScreen();
});

test('a failed pull to refresh says so and keeps the list', async () => {
  const { adapters } = await renderApp({ account: { tattoos: [{}] } });
  await act(async () => adapters.connectivity.setOnline(false));
  await pullToRefresh();
  await expectText(/^Can’t reach Fadeline/);
  expect(screen.getByText('Forearm rose')).toBeOnTheScreen();
});

test('a failed first load offers a retry instead of the empty state', async () => {
  const server = await signInWithoutCache((memoryServer) =>
    interceptRequests(memoryServer, /^GET \/tattoos$/, () =>
      createErrorResponse(500, 'internal_error', 'Internal error'),
    ),
  );
  await screen.findByText('Couldn’t load your tattoos');
  expect(screen.queryByText('Add your first tattoo')).toBeNull();

  server.setInterceptor((_request, respondNormally) => respondNormally());
  await pressControl('Try again');
  await expectText('Forearm rose');
});
