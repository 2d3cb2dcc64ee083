import { act, screen, waitFor } from '@testing-library/react-native';

import { renderTattooDetail, STEADY_SESSIONS } from '../support/renderTattooDetail';
import { expectText, fillFields, pressControl } from '../support/userActions';

const typeName = (name) => fillFields({ 'Type its name to confirm': name });

describe('progress', () => {
  test('shows the fade, the Kirby-Desai range and the sessions remaining', async () => {
    await renderTattooDetail({ sessions: STEADY_SESSIONS });
    expect(screen.getByRole('img', { name: '64.0% faded' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Kirby-Desai estimate: 9–14')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sessions remaining: 4')).toBeOnTheScreen();
  });

  test('reads "Need more sessions" with only a baseline', async () => {
    await renderTattooDetail({ sessions: [{}] });
    expect(screen.getByText('Need more sessions')).toBeOnTheScreen();
  });

  test('a tattoo started midway counts its 3 earlier treatments', async () => {
    await renderTattooDetail({ priorTreatmentCount: 3, sessions: STEADY_SESSIONS });
    expect(screen.getByLabelText('Sessions so far (3 earlier): 5')).toBeOnTheScreen();
    expect(screen.getByText('Since your first photo')).toBeOnTheScreen();
  });

  test('a check-in is listed but is not a treatment', async () => {
    await renderTattooDetail({
      sessions: [{}, { fadePct: 40 }, { fadePct: 45, treatmentCount: 0 }],
    });
    expect(
      screen.getByLabelText('Check-in, Apr 28, 2025, 45.0% faded, Measured'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Sessions so far: 1')).toBeOnTheScreen();
  });

  test('a healing photo is labeled and leaves the fade unchanged', async () => {
    await renderTattooDetail({ sessions: [{}, { fadePct: 40 }, { fadePct: 90, isHealing: true }] });
    expect(screen.getByLabelText('Session 2, Apr 28, 2025, Still healing')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '40.0% faded' })).toBeOnTheScreen();
  });

  test('a cover-up goal of 70% leaves 2 sessions after a fade of 40%', async () => {
    await renderTattooDetail({ goalFadePct: 70, sessions: [{}, { fadePct: 40 }] });
    expect(screen.getByLabelText('Sessions remaining: 2')).toBeOnTheScreen();
  });
});

test('a name too long for the header is shown without a line limit', async () => {
  const name = 'Mountains and compass from the road trip';
  await renderTattooDetail({ name });
  expect(screen.getByRole('heading', { name }).props.numberOfLines).toBeUndefined();
});

test('downloads the full baseline for a later offline capture', async () => {
  const { server, account } = await renderTattooDetail({ sessions: STEADY_SESSIONS });
  const path = `/media/${account.tattoos[0].sessions[0].photoKey}`;
  await waitFor(() =>
    expect(
      server.requests.filter(
        (request) =>
          request.method === 'GET' && request.path === path && request.size !== 'thumbnail',
      ),
    ).toHaveLength(1),
  );
});

describe('cost', () => {
  const createSessions = (firstCurrency) => [
    {},
    { fadePct: 40, cost: { amountMinor: 20000, currency: firstCurrency } },
    { fadePct: 64, cost: { amountMinor: 16000, currency: 'USD' } },
  ];

  test('a subscriber sees $360 spent and $720 to finish', async () => {
    await renderTattooDetail({ isPro: true, sessions: createSessions('USD') });
    expect(screen.getByText('$360')).toBeOnTheScreen();
    expect(screen.getByText('$720')).toBeOnTheScreen();
  });

  test('a free user sees no cost to finish', async () => {
    await renderTattooDetail({ sessions: createSessions('USD') });
    expect(screen.getByText('$360')).toBeOnTheScreen();
    expect(screen.queryByText('$720')).toBeNull();
  });

  test('two currencies are shown separately', async () => {
    await renderTattooDetail({ sessions: createSessions('EUR') });
    expect(screen.getByText('€200 + $160')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test.each([
    ['New session', 'Capture'],
    [/^Before and after/, 'BeforeAfter'],
    [/^Ledger/, 'Ledger'],
    ['Edit tattoo', 'TattooForm'],
    [/^Session 1,/, 'Session'],
  ])('%s opens %s', async (buttonName, routeName) => {
    const { navigation, account } = await renderTattooDetail({ sessions: STEADY_SESSIONS });
    await pressControl(buttonName);
    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: routeName,
        params: { tattooId: account.tattoos[0].id },
      }),
    );
  });

  test('New session opens the Paywall for a read-only tattoo', async () => {
    const { navigation } = await renderTattooDetail({ olderTattoos: [{}], sessions: [{}] });
    await pressControl('New session');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Paywall'));
  });

  test('a tattoo without a baseline offers to take it', async () => {
    const { navigation } = await renderTattooDetail({});
    await pressControl('Take first photo');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Capture'));
  });

  test('a failed baseline offers a retake and a redraw', async () => {
    const failureMessage = 'Ink too faint to measure';
    await renderTattooDetail({ sessions: [{ status: 'failed', failureMessage }] });
    expect(screen.getByText('Ink too faint to measure')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retake photo' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Redraw boxes' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('stays disabled for a different name', async () => {
    await renderTattooDetail({});
    await pressControl('Delete tattoo');
    await typeName('Forearm');
    expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
  });

  test('removes the tattoo and returns to the list once its name is typed', async () => {
    const { server } = await renderTattooDetail({ name: "Mom's name", sessions: [{}] });
    await pressControl('Delete tattoo');
    await typeName(' mom’s name ');
    await pressControl('Delete forever');
    await expectText('Add your first tattoo');
    await waitFor(() => expect(server.rows.tattoos).toEqual([]));
  });

  test('warns that an unsent photo goes with the tattoo', async () => {
    await renderTattooDetail({ sessions: [{}, { status: 'pending_upload' }] });
    await pressControl('Delete tattoo');
    expect(
      screen.getByText('1 photo hasn’t uploaded yet and will be deleted too.'),
    ).toBeOnTheScreen();
  });

  test('on another device replaces the screen with a notice', async () => {
    const { server, adapters, account } = await renderTattooDetail({});
    const path = `/tattoos/${account.tattoos[0].id}`;
    await server.handleRequest({ method: 'DELETE', path, token: account.token });
    await act(async () => adapters.connectivity.enterForeground());
    await expectText('This tattoo was removed');
  });
});
