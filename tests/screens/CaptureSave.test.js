import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import {
  createErrorResponse,
  interceptRequests,
  listEntryKinds,
} from '../support/createTestDevice';
import {
  chooseVisitDate,
  getRouteName,
  reachDetails,
  renderCapture,
  restartApp,
} from '../support/renderCapture';
import { fillFields, pressControl } from '../support/userActions';

const listPayloads = (server) => server.rows.entries.map(({ payload }) => JSON.parse(payload));
const waitForEntryKinds = (server, kinds) =>
  waitFor(() => expect(listEntryKinds(server)).toEqual(kinds));

describe('saving a capture', () => {
  it('saves the first photo as the baseline and opens the tattoo', async () => {
    const { server, navigation } = await renderCapture({ sessions: [] });
    await pressControl('Take photo');
    await pressControl('Continue');
    await pressControl('Save photo');
    await waitForEntryKinds(server, ['baseline']);
    expect(getRouteName(navigation)).toBe('TattooDetail');
  });

  it('records the details that were entered', async () => {
    const { server } = await renderCapture();
    await reachDetails();
    await chooseVisitDate('2025-03-03');
    await pressControl('Treatments: increase');
    await pressControl(/^Still healing/, 'switch');
    await fillFields({ 'Clinic note': ' Stung a bit 🙂 ' });
    await fillFields({ 'Laser settings (optional)': '1064 nm' });
    await fillFields({ 'Price (optional)': '1.200,50' });
    await pressControl('Save photo');
    await waitForEntryKinds(server, ['baseline', 'session']);
    expect(listPayloads(server)[1]).toMatchObject({
      visitDate: '2025-03-03',
      treatmentCount: 2,
      isHealing: true,
      note: 'Stung a bit 🙂',
      laserNote: '1064 nm',
      cost: { amountMinor: 120050, currency: 'EUR' },
    });
  });

  it('reads the price in the currency that was chosen', async () => {
    const { server } = await renderCapture();
    await reachDetails();
    await fillFields({ 'Price (optional)': '15.000' });
    await pressControl('Currency: EUR');
    await act(async () => fireEvent.press(screen.getByLabelText('JPY. Japanese yen')));
    await pressControl('Save photo');
    await waitForEntryKinds(server, ['baseline', 'session']);
    expect(listPayloads(server)[1].cost).toEqual({ amountMinor: 15000, currency: 'JPY' });
  });

  it('asks what an ambiguous price means', async () => {
    await renderCapture();
    await reachDetails();
    await fillFields({ 'Price (optional)': '1,200' });
    await pressControl('Save photo');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Is that 1200 or 1,20? Type it one of those ways.',
    );
  });

  it('confirms with haptics', async () => {
    await renderCapture();
    await reachDetails();
    notificationAsync.mockClear();
    await pressControl('Save photo');
    await waitFor(() => expect(notificationAsync.mock.calls).toEqual([['success']]));
  });

  it('acceptance check 9: an offline capture waits to upload, and is measured after reconnecting', async () => {
    const { adapters, server } = await renderCapture();
    await act(async () => adapters.connectivity.setOnline(false));
    await reachDetails();
    await pressControl('Save photo');
    expect(await screen.findByLabelText(/^Session 1, .*Waiting to upload$/)).toBeOnTheScreen();
    expect(server.rows.sessions).toHaveLength(1);

    await act(async () => adapters.connectivity.setOnline(true));
    expect(await screen.findByLabelText(/^Session 1, .*Measured$/)).toBeOnTheScreen();
  });
});

describe('keeping the photo', () => {
  it('saves it on the second try after storage failed', async () => {
    const { adapters, server } = await renderCapture();
    await reachDetails();
    jest.spyOn(adapters.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Save photo');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some space/);
    await pressControl('Save photo');
    await waitForEntryKinds(server, ['baseline', 'session']);
  });

  it('keeps typed details after going back a step', async () => {
    await renderCapture();
    await reachDetails();
    await fillFields({ 'Clinic note': 'Numbing cream helped' });
    await pressControl('Back');
    await pressControl('Continue');
    expect(await screen.findByDisplayValue('Numbing cream helped')).toBeOnTheScreen();
  });

  it('offers it again after the app was killed', async () => {
    const app = await renderCapture();
    await reachDetails();
    await restartApp(app, ['Capture', { tattooId: app.tattooId }]);
    await pressControl('Use this photo');
    expect(screen.getByLabelText('Step 2 of 3: Boxes')).toBeOnTheScreen();
  });

  it('leaves no draft once it is saved', async () => {
    const { adapters } = await renderCapture();
    const listDraftKeys = () =>
      [...adapters.keyValueStorage.rows.keys()].filter((key) => key.includes('draft'));
    await reachDetails();
    expect(listDraftKeys()).toHaveLength(1);
    await pressControl('Save photo');
    await waitFor(() => expect(listDraftKeys()).toEqual([]));
  });

  it('opens a refused capture, and uploads it on retry', async () => {
    const { server } = await renderCapture();
    interceptRequests(server, /^POST .*sessions/, () =>
      createErrorResponse(400, 'limit_exceeded', 'Too many photos.'),
    );
    await reachDetails();
    await pressControl('Save photo');
    await pressControl(/^Unsent photo, /);
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many photos/);

    server.setInterceptor((_request, respondNormally) => respondNormally());
    await pressControl('Try again');
    await waitForEntryKinds(server, ['baseline', 'session']);
  });

  it('discards a refused capture after a question', async () => {
    const { server, navigation } = await renderCapture();
    interceptRequests(server, /^POST .*sessions/, () =>
      createErrorResponse(400, 'limit_exceeded', 'Too many photos.'),
    );
    await reachDetails();
    await pressControl('Save photo');
    await pressControl(/^Unsent photo, /);
    await pressControl('Discard');
    await pressControl('Discard photo');
    await waitFor(() => expect(getRouteName(navigation)).toBe('TattooDetail'));
    expect(screen.queryByText('Unsent photo')).toBeNull();
  });
});

describe('photos out of order', () => {
  it('makes an older photo the baseline and keeps the old one as a session', async () => {
    const { server } = await renderCapture();
    await reachDetails();
    await chooseVisitDate('2024-06-01');
    await pressControl('Save photo');
    await pressControl('Treatments between: increase');
    await pressControl('Make it the first photo');
    await waitForEntryKinds(server, ['baseline', 'session', 'correction']);
    expect(listPayloads(server).slice(1)).toMatchObject([
      { visitDate: '2025-01-06', treatmentCount: 2 },
      { visitDate: '2024-06-01', treatmentCount: 0 },
    ]);
  });

  it.each([
    ['Change it to 2', [0, 2, 1]],
    ['Keep it at 3', [0, 3, 1]],
  ])('"%s" on an inserted session leaves the counts %j', async (answer, expectedCounts) => {
    const { server } = await renderCapture({ sessions: [{}, { fadePct: 60, treatmentCount: 3 }] });
    await reachDetails();
    await chooseVisitDate('2025-02-01');
    await pressControl('Save photo');
    await pressControl(answer);
    await waitFor(() =>
      expect(server.rows.sessions.map(({ treatmentCount }) => treatmentCount)).toEqual(
        expectedCounts,
      ),
    );
  });
});

it('leads to the detail screen, not the Paywall, for a tattoo that was deleted elsewhere', async () => {
  const { server, account, navigation, openScreen, tattooId } = await renderCapture();
  await reachDetails();
  await server.handleRequest({
    method: 'DELETE',
    path: `/tattoos/${tattooId}`,
    token: account.token,
  });
  await pressControl('Save photo');
  await screen.findByText('Only on this phone');
  await openScreen('Capture', { tattooId });
  expect(getRouteName(navigation)).toBe('TattooDetail');
});

describe('after a lapse', () => {
  const tattoos = [{ sessions: [{}] }, { sessions: [{}, { fadePct: 30, note: 'Kept' }] }];

  it('leads to the Paywall instead of the camera', async () => {
    const { navigation } = await renderCapture({ tattoos });
    expect(getRouteName(navigation)).toBe('Paywall');
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('still retakes a photo, as a correction that keeps the details', async () => {
    const { server } = await renderCapture({
      tattoos,
      route: ({ tattooId, sessionIds }) => [
        'Capture',
        { tattooId, sessionId: sessionIds[1], mode: 'retake' },
      ],
    });
    await reachDetails();
    await pressControl('Save photo');
    await waitForEntryKinds(server, ['baseline', 'baseline', 'session', 'correction']);
    const [original, correction] = listPayloads(server).slice(2);
    expect(correction).toMatchObject({ note: 'Kept', visitDate: '2025-03-03' });
    expect(correction.photoKey).not.toBe(original.photoKey);
  });

  it('still redraws the boxes, as a correction that keeps the photo', async () => {
    const { server } = await renderCapture({
      tattoos,
      route: ({ tattooId, sessionIds }) => [
        'Capture',
        { tattooId, sessionId: sessionIds[1], mode: 'redraw' },
      ],
    });
    const nativeEvent = { actionName: 'moveDown' };
    fireEvent(await screen.findByLabelText('Skin box'), 'accessibilityAction', { nativeEvent });
    await pressControl('Save boxes');
    await waitForEntryKinds(server, ['baseline', 'baseline', 'session', 'correction']);
    const [original, correction] = listPayloads(server).slice(2);
    expect(correction).toMatchObject({ photoKey: original.photoKey, skinRect: { y: 0.79 } });
  });
});
