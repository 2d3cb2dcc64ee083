import { act, screen, waitFor } from '@testing-library/react-native';

import { renderTattooDetail, STEADY_SESSIONS } from '../support/renderTattooDetail';
import { expectText, pressControl } from '../support/userActions';

const createSessions = (...fadePcts) => [{}, ...fadePcts.map((fadePct) => ({ fadePct }))];
const renderForSubscriber = (sessions, fields) =>
  renderTattooDetail({ isPro: true, sessions, ...fields });

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 4, 10, 12), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe('a subscriber', () => {
  test('sees the completion date and the confidence with its explanation', async () => {
    await renderForSubscriber(STEADY_SESSIONS);
    expect(screen.getByText('Dec 8, 2025')).toBeOnTheScreen();
    expect(screen.getByText('40%')).toBeOnTheScreen();
    expect(screen.getByText(/^Based on 2 follow-up photos/)).toBeOnTheScreen();
  });

  test('sees a perfect fit of five sessions as 99% confidence', async () => {
    jest.setSystemTime(new Date(2025, 10, 1, 12));
    await renderForSubscriber(createSessions(20, 36, 48.8, 59.04, 67.232));
    expect(screen.getByText('99%')).toBeOnTheScreen();
  });

  test('opens the session of a tapped point', async () => {
    const { navigation, account } = await renderForSubscriber(STEADY_SESSIONS);
    await pressControl('Chart point: Session 1, 40.0% faded');
    await pressControl('Open Session 1, 40.0% faded');
    await waitFor(() =>
      expect(navigation.getCurrentRoute().params.sessionId).toBe(account.tattoos[0].sessions[1].id),
    );
  });

  test('sees the date if treatment resumes now when a visit is overdue', async () => {
    jest.setSystemTime(new Date(2026, 2, 1, 12));
    await renderForSubscriber(STEADY_SESSIONS);
    expect(screen.getByText('Aug 16, 2026')).toBeOnTheScreen();
    expect(screen.getByText(/^If treatment resumes now/)).toBeOnTheScreen();
  });

  test('is told why a very slow fit has no date', async () => {
    await renderForSubscriber(createSessions(1));
    expect(screen.getByLabelText('Sessions remaining: 99+')).toBeOnTheScreen();
    expect(screen.getByText(/more than 20 years away/)).toBeOnTheScreen();
  });

  test('sees no date when nothing remains but the goal is not measured', async () => {
    await renderForSubscriber([...createSessions(60), { isHealing: true }], { goalFadePct: 70 });
    expect(screen.getByText('Your goal could be close')).toBeOnTheScreen();
    expect(screen.getByText('About now')).toBeOnTheScreen();
  });
});

describe('a free user', () => {
  test('sees no curve, date or confidence', async () => {
    await renderTattooDetail({ sessions: STEADY_SESSIONS });
    expect(screen.getByText('See when you’ll be done')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Fade curve/)).toBeNull();
    expect(screen.queryByText(/Dec 8, 2025|confidence/)).toBeNull();
  });

  test('reaches the Paywall from the locked forecast', async () => {
    const { navigation } = await renderTattooDetail({ sessions: STEADY_SESSIONS });
    await pressControl('Unlock full forecast');
    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Paywall',
        params: { feature: 'forecast' },
      }),
    );
  });
});

describe('a change of subscription', () => {
  test('a purchase returns to the unlocked forecast', async () => {
    await renderTattooDetail({ sessions: STEADY_SESSIONS });
    await pressControl('Unlock full forecast');
    await pressControl('Subscribe');
    await expectText('Dec 8, 2025');
  });

  test('a lapse locks the forecast while it is open', async () => {
    const { server, adapters } = await renderForSubscriber(STEADY_SESSIONS);
    server.rows.users[0].proExpiresAt = '2025-01-01T12:00:00.000Z';
    await act(async () => adapters.connectivity.enterForeground());
    await expectText('Unlock full forecast');
    expect(screen.queryByText('Dec 8, 2025')).toBeNull();
  });
});

describe('a setback', () => {
  test('of 58 remaining sessions adds that fading is slow so far', async () => {
    await renderTattooDetail({ sessions: createSessions(5) });
    expect(screen.getByLabelText('Sessions remaining: 58')).toBeOnTheScreen();
    expect(screen.getByText(/^Fading is slow so far/)).toBeOnTheScreen();
  });

  test('of two treatments without a gain suggests asking the provider', async () => {
    jest.setSystemTime(new Date(2025, 6, 1, 12));
    await renderTattooDetail({ sessions: createSessions(30, 31, 32) });
    expect(screen.getByText('Fading has slowed')).toBeOnTheScreen();
    expect(screen.getByText(/^Your last 2 sessions.*Ask your provider/)).toBeOnTheScreen();
  });

  test('from 40% to 28% says that the ink looks darker', async () => {
    await renderTattooDetail({ sessions: createSessions(40, 28) });
    expect(screen.getByText('The ink looks darker this time')).toBeOnTheScreen();
  });
});

describe('a reached goal', () => {
  const tattoo = { goalFadePct: 70, sessions: createSessions(45, 72) };

  test('is celebrated only the first time that the tattoo is opened', async () => {
    const { navigation } = await renderTattooDetail(tattoo);
    expect(screen.getByText('You reached your goal')).toBeOnTheScreen();
    await pressControl('Close');
    await act(async () => navigation.goBack());

    await pressControl(/^Forearm rose,/);
    await screen.findByLabelText('Edit tattoo');
    expect(screen.queryByText('You reached your goal')).toBeNull();
  });

  test('offers a free user no finish date to unlock', async () => {
    await renderTattooDetail(tattoo);
    await pressControl('Close');
    expect(screen.queryByText('See when you’ll be done')).toBeNull();
  });

  test('stays on the screen with its date after the celebration', async () => {
    await renderTattooDetail(tattoo);
    await pressControl('Close');
    await expectText('70% goal reached on Apr 28, 2025');
  });
});
