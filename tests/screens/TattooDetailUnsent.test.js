import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, interceptRequests } from '../support/createTestDevice';
import { reachDetails, renderCapture } from '../support/renderCapture';
import { expectText, pressControl } from '../support/userActions';

/** Ends on the detail screen, offline, with one photo in the queue. */
async function captureOffline() {
  const app = await renderCapture();
  await reachDetails();
  const setOnline = (isOnline) => act(async () => app.adapters.connectivity.setOnline(isOnline));
  await setOnline(false);
  await pressControl('Save photo');
  await screen.findByLabelText('Edit tattoo');
  return { ...app, setOnline };
}

test('the ring shows the new fade once a queued photo is measured', async () => {
  const { setOnline } = await captureOffline();
  await expectText('New photo not uploaded yet');
  await setOnline(true);
  await expectText('After 1 session');
  expect(screen.queryByText('New photo not uploaded yet')).toBeNull();
});

test('a session that the server refused stays in the timeline with the reason', async () => {
  const { server, setOnline } = await captureOffline();
  interceptRequests(server, /^POST .*\/sessions$/, () =>
    createErrorResponse(400, 'invalid_field', 'The visit date can’t be in the future.'),
  );
  await setOnline(true);
  expect(await screen.findByLabelText(/^Unsent photo, .*Couldn’t upload$/)).toBeOnTheScreen();
  expect(screen.getAllByText(/The visit date can’t be in the future/)[0]).toBeOnTheScreen();
});

test('a tattoo deleted on another device can be restored with its unsent photo', async () => {
  const { server, account, tattooId, setOnline } = await captureOffline();
  const path = `/tattoos/${tattooId}`;
  await server.handleRequest({ method: 'DELETE', path, token: account.token });
  await setOnline(true);
  await expectText('Only on this phone');

  await pressControl('Add to my account');
  await waitFor(() => expect(server.rows.sessions).toMatchObject([{ status: 'done' }]));
  await expectText('Your starting point');
});

test('Aftercare asks for no first photo of a tattoo that was deleted on another device', async () => {
  const { server, account, tattooId, setOnline, openScreen } = await captureOffline();
  const path = `/tattoos/${tattooId}`;
  await server.handleRequest({ method: 'DELETE', path, token: account.token });
  await setOnline(true);
  await expectText('Only on this phone');

  await openScreen('Tabs', { screen: 'Aftercare' });
  await expectText('Follow your healing');
  expect(screen.queryByText(/^Take a first photo of/)).toBeNull();
});
