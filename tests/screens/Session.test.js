import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { describeResult } from '../../src/screens/Session/describeResult';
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
} from '../support/renderCapture';
import { fillFields, pressControl } from '../support/userActions';

const SESSIONS = [
  {},
  { fadePct: 20, note: 'Sore', cost: { amountMinor: 12050, currency: 'USD' } },
  { isHealing: true },
  { fadePct: 45.5, treatmentCount: 0 },
];

const renderSession = (index, sessions = SESSIONS) =>
  renderCapture({
    sessions,
    route: ({ tattooId, sessionIds }) => ['Session', { tattooId, sessionId: sessionIds[index] }],
  });

describe('Session', () => {
  it('shows the fade and its change since the previous measured photo', async () => {
    await renderSession(3);
    expect(screen.getByLabelText('45.5% faded')).toBeOnTheScreen();
    expect(screen.getByText('25.5 points lighter since Mar 3, 2025.')).toBeOnTheScreen();
  });

  it('says that ink darker than the baseline is darker, although its fade is 0', () => {
    const baseline = { status: 'done', isBaseline: true, contrast: 40, fadePct: 0 };
    const session = { status: 'done', contrast: 45, fadePct: 0 };
    expect(describeResult(session, [baseline, session])).toBe(
      '12.5 points darker since your first photo.',
    );
  });

  it('returns to the list, not to the detail screen, when its tattoo was deleted elsewhere', async () => {
    const { server, account, adapters, navigation, openScreen, tattooId, sessionIds } =
      await renderCapture({ route: ({ tattooId }) => ['TattooDetail', { tattooId }] });
    await openScreen('Session', { tattooId, sessionId: sessionIds[0] });
    const path = `/tattoos/${tattooId}`;
    await server.handleRequest({ method: 'DELETE', path, token: account.token });
    await act(async () => adapters.connectivity.enterForeground());
    await pressControl('Go back');
    expect(getRouteName(navigation)).toBe('TattooList');
  });

  it('explains why a healing photo has no figure', async () => {
    await renderSession(2);
    expect(screen.getByText(/this photo isn’t measured/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/faded$/)).toBeNull();
  });

  it('shows the recorded details', async () => {
    await renderSession(1);
    expect(screen.getByText('Sore')).toBeOnTheScreen();
    expect(screen.getByText('$120.50')).toBeOnTheScreen();
  });

  it('shows the boxes only on request', async () => {
    await renderSession(1);
    const queryInkLabel = () => screen.queryByText('Ink', { includeHiddenElements: true });
    expect(queryInkLabel()).toBeNull();
    await pressControl('Show boxes');
    expect(queryInkLabel()).toBeOnTheScreen();
  });

  it('compares this session with the baseline', async () => {
    const { navigation, tattooId, sessionIds } = await renderSession(1);
    await pressControl('Compare with first photo');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'BeforeAfter',
      params: { tattooId, sessionId: sessionIds[1] },
    });
  });

  it('does not offer to remove the baseline', async () => {
    await renderSession(0);
    expect(screen.getByText('Retake photo')).toBeOnTheScreen();
    expect(screen.queryByText('Remove session')).toBeNull();
  });

  it('sends a session that failed with its baseline to the baseline’s boxes', async () => {
    const failure = { status: 'failed', failureMessage: 'Ink too faint to measure' };
    const { navigation, sessionIds } = await renderSession(1, [failure, failure]);
    const [bannerButton] = screen.getAllByText('Redraw boxes');
    await act(async () => fireEvent.press(bannerButton));
    expect(navigation.getCurrentRoute().params).toMatchObject({
      sessionId: sessionIds[0],
      mode: 'redraw',
    });
  });

  it('moves a removed session’s treatment to the next one', async () => {
    const { server, navigation } = await renderSession(1);
    await pressControl('Remove session');
    await pressControl('Remove');
    await waitFor(() => expect(listEntryKinds(server).slice(4)).toEqual(['void', 'correction']));
    expect(JSON.parse(server.rows.entries[5].payload).treatmentCount).toBe(2);
    expect(getRouteName(navigation)).toBe('TattooList');
  });

  it('leaves the next session alone when the treatment should not count', async () => {
    const { server } = await renderSession(1);
    await pressControl('Remove session');
    fireEvent.press(screen.getByLabelText(/^Still count 1 treatment/));
    await pressControl('Remove');
    await waitFor(() => expect(listEntryKinds(server).slice(4)).toEqual(['void']));
  });
});

describe('SessionEdit', () => {
  async function renderEdit() {
    const app = await renderSession(1, SESSIONS.slice(0, 2));
    await pressControl('Edit details');
    return app;
  }

  it('acceptance check 8: editing the note adds a correction, keeps earlier hashes and verifies as intact', async () => {
    const { server, openScreen, tattooId } = await renderEdit();
    const listHashes = () => server.rows.entries.map(({ hash }) => hash);
    const earlierHashes = listHashes();
    await fillFields({ 'Clinic note': 'Healed well' });
    await pressControl('Save changes');
    await waitFor(() =>
      expect(listEntryKinds(server)).toEqual(['baseline', 'session', 'correction']),
    );
    expect(listHashes().slice(0, 2)).toEqual(earlierHashes);
    expect(await screen.findByText('Healed well')).toBeOnTheScreen();

    await openScreen('Ledger', { tattooId });
    expect(await screen.findByLabelText(/^Entry 3, .*Correction/)).toBeOnTheScreen();
    await pressControl('Verify');
    expect(await screen.findByText('Intact')).toBeOnTheScreen();
  });

  it('adds no entry when nothing changed', async () => {
    const { server, navigation } = await renderEdit();
    await pressControl('Save changes');
    expect(getRouteName(navigation)).toBe('Session');
    expect(listEntryKinds(server)).toEqual(['baseline', 'session']);
  });

  it('refuses a date before the baseline', async () => {
    await renderEdit();
    await chooseVisitDate('2024-12-31');
    await pressControl('Save changes');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The visit date can’t be before your first photo.',
    );
  });

  it('changes the date of a refused capture, which then uploads without a correction', async () => {
    const { server } = await renderCapture();
    await reachDetails();
    interceptRequests(server, /^POST .*\/sessions$/, () =>
      createErrorResponse(400, 'invalid_field', 'The visit date can’t be in the future.'),
    );
    await pressControl('Save photo');
    await pressControl('Change details');
    server.setInterceptor(null);
    await chooseVisitDate('2025-03-04');
    await pressControl('Save changes');
    await pressControl('Try again');
    await waitFor(() => expect(listEntryKinds(server)).toEqual(['baseline', 'session']));
    expect(server.rows.sessions[1].visitDate).toBe('2025-03-04');
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderEdit();
    await fillFields({ 'Clinic note': 'Half a thought' });
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
