import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import DividerIcon from 'lucide-react-native/icons/chevrons-left-right';
import { Dimensions, PixelRatio, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { captureRef } from 'react-native-view-shot';

import { createClient } from '../../src/stores/createClient';
import { createTestAdapters } from '../support/createTestAdapters';
import { createErrorResponse } from '../support/createTestDevice';
import { openScreen, renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/shot.jpg') }));
// The icon renders whenever the divider does, so its calls count the divider's renders.
jest.mock('lucide-react-native/icons/chevrons-left-right', () => jest.fn(() => null));

const SESSIONS = [{}, { fadePct: 40 }, { fadePct: 64 }];
const HIDDEN = { includeHiddenElements: true };

async function openComparison({ sessions = SESSIONS, isPro = true, sessionIndex } = {}) {
  const app = await renderApp({
    account: { isPro, tattoos: [{ sessions }] },
    route: ({ tattoos: [tattoo] }) => [
      'BeforeAfter',
      { tattooId: tattoo.id, sessionId: tattoo.sessions[sessionIndex]?.id },
    ],
  });
  await screen.findByText('Before and after');
  return app;
}

/** `pressControl` would wait for the export, which ends only after the test displays its photos. */
const pressExport = () => fireEvent.press(screen.getByRole('button', { name: 'Export' }));
const findExportPhoto = (side) => screen.findByTestId(`export-${side}`, HIDDEN);
const waitForFrame = () => act(() => new Promise((resolve) => requestAnimationFrame(resolve)));

async function displayExportPhoto(side) {
  fireEvent(await findExportPhoto(side), 'display');
  await waitForFrame();
}

beforeEach(() => jest.clearAllMocks());

describe('choosing a session', () => {
  it('opens on the latest measured session, not on a healing photo', async () => {
    await openComparison({ sessions: [...SESSIONS, { isHealing: true }] });

    expect(screen.getByRole('img', { name: 'Before, Jan 6, 2025' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'After, Apr 28, 2025' })).toBeOnTheScreen();
    expect(screen.getByText('2 sessions in 4 months')).toBeOnTheScreen();
  });

  it('opens on the session that the route names', async () => {
    await openComparison({ sessionIndex: 1 });

    expect(screen.getByRole('radio', { name: /^Session 1/ })).toBeChecked();
  });

  it('compares the session whose thumbnail is pressed', async () => {
    await openComparison();

    await pressControl('Session 1, Mar 3, 2025, 40.0% faded', 'radio');

    expect(await screen.findByRole('img', { name: 'After, Mar 3, 2025' })).toBeOnTheScreen();
    expect(screen.getByText('1 session in 8 weeks')).toBeOnTheScreen();
  });

  it('describes a check-in by its time since the first photo, not as 0 sessions', async () => {
    await openComparison({ sessions: [{}, { fadePct: 5, treatmentCount: 0 }] });

    expect(screen.getByText('After 8 weeks')).toBeOnTheScreen();
  });

  it('falls back to the latest session when another device removes the chosen one', async () => {
    const { server, account, adapters } = await openComparison({ sessionIndex: 1 });
    const [{ id: tattooId, sessions }] = account.tattoos;
    const otherClient = createClient(createTestAdapters({ server }));
    await otherClient.start();
    await otherClient.actions.signIn(account);
    await otherClient.actions.refresh();
    await otherClient.actions.removeSession({ tattooId, sessionId: sessions[1].id });
    await waitFor(() => expect(server.rows.entries).toHaveLength(4));
    await otherClient.stop();

    await act(async () => adapters.connectivity.enterForeground());

    expect(await screen.findByRole('img', { name: 'After, Apr 28, 2025' })).toBeOnTheScreen();
  });

  it('asks for another photo when there is only the baseline', async () => {
    await openComparison({ sessions: [{}] });

    expect(screen.getByText('One more photo to go')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });
});

describe('a photo that cannot be downloaded', () => {
  async function openWithFailingRequests(isFailing) {
    const { server, navigation, account } = await renderApp({
      account: { tattoos: [{ sessions: SESSIONS }] },
    });
    server.setInterceptor((request, respondNormally) =>
      isFailing(request) ? createErrorResponse(500, 'internal', 'Failed') : respondNormally(),
    );
    const [{ id: tattooId, sessions }] = account.tattoos;
    await openScreen(navigation, 'BeforeAfter', { tattooId, sessionId: sessions[1].id });
    return server;
  }

  it('is loaded by Try again', async () => {
    const server = await openWithFailingRequests(() => true);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.setInterceptor((_request, respondNormally) => respondNormally());

    fireEvent.press(retryButton);

    expect(await screen.findByRole('img', { name: 'After, Mar 3, 2025' })).toBeOnTheScreen();
  });

  it('is shown from its thumbnail when only the full size fails', async () => {
    await openWithFailingRequests((request) => !JSON.stringify(request).includes('thumbnail'));

    const pane = await screen.findByRole('img', { name: 'After, Mar 3, 2025' });
    await waitFor(() =>
      expect(within(pane).UNSAFE_getByType(Image).props.source).toMatch(/thumbnail/),
    );
  });
});

describe('the divider', () => {
  const getDivider = () => screen.getByRole('adjustable', { name: 'Divider' });

  it('follows a drag of 60 frames without a React render', async () => {
    await openComparison();
    await waitForFrame();
    const { handlers } = getByGestureTestId('divider-pan');
    DividerIcon.mockClear();

    for (let x = 41; x <= 100; x += 1) await act(async () => handlers.onUpdate({ x }));

    await waitFor(() =>
      expect(getAnimatedStyle(getDivider()).transform[0].translateX).toBeCloseTo(100),
    );
    expect(DividerIcon).toHaveBeenCalledTimes(0);
  });

  it('reports its position to a screen reader when a drag ends', async () => {
    await openComparison();
    const { handlers } = getByGestureTestId('divider-pan');

    await act(async () => {
      handlers.onUpdate({ x: Dimensions.get('window').width / 4 });
      handlers.onEnd();
    });

    await waitFor(() =>
      expect(getDivider()).toHaveAccessibilityValue({ text: '25% before, 75% after' }),
    );
  });

  it('moves by a tenth for a screen reader’s increment', async () => {
    await openComparison();

    fireEvent(getDivider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getDivider()).toHaveAccessibilityValue({ now: 60 });
  });

  it('is absent side by side', async () => {
    await openComparison();

    await pressControl('Side by side', 'radio');

    expect(screen.queryByRole('adjustable')).toBeNull();
    expect(screen.getAllByRole('img', { name: /^(Before|After),/ })).toHaveLength(2);
  });
});

describe('export', () => {
  it('acceptance check 10: Export opens the share sheet with the combined image', async () => {
    const { adapters } = await openComparison();

    pressExport();
    await displayExportPhoto('before');
    await displayExportPhoto('after');

    await waitFor(() =>
      expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
        uri: '/tmp/shot.jpg',
        mimeType: 'image/jpeg',
        fileName: 'Fadeline before and after 2025-04-28.jpg',
      }),
    );
  });

  it('shows the dates, the fade and the session count, and not the tattoo’s name', async () => {
    await openComparison();

    pressExport();

    expect(await screen.findByTestId('export-card', HIDDEN)).toHaveTextContent(
      'BEFOREJan 6, 2025AFTERApr 28, 202564.0% faded2 sessions in 4 monthsFADELINE',
    );
  });

  it('lays the image out at 1080 pixels square', async () => {
    await openComparison();

    pressExport();

    const { width, height } = StyleSheet.flatten(
      (await screen.findByTestId('export-card', HIDDEN)).props.style,
    );
    expect([width, height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([1080, 1080]);
  });

  it('captures nothing until both photos are drawn', async () => {
    await openComparison();

    pressExport();
    await displayExportPhoto('before');

    expect(captureRef).not.toHaveBeenCalled();
  });

  it('reports a photo that cannot be decoded and shares nothing', async () => {
    const { adapters } = await openComparison();

    pressExport();
    fireEvent(await findExportPhoto('after'), 'error', { nativeEvent: { error: 'corrupt' } });

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('leads a free user to the Paywall', async () => {
    const { navigation } = await openComparison({ isPro: false });

    await pressControl('Export');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'export' },
    });
  });
});
