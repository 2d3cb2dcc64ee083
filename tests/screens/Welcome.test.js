import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '../../src/components/Button';
import { renderApp } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';
import { expectText, fillFields, pressControl } from '../support/userActions';

const CREDENTIALS = { Email: 'user1@example.com', Password: 'correct horse battery' };

const renderWelcome = (adapters) => renderApp({ account: null, adapters });
const checkDisclaimer = () => pressControl(/not a medical device/, 'checkbox');
const waitForTattooList = (navigation) =>
  waitFor(() => expect(navigation.getCurrentRoute().name).toBe('TattooList'));

async function submitRegistration(fields = CREDENTIALS) {
  await fillFields(fields);
  await checkDisclaimer();
  await pressControl('Create account');
}

async function submitSignIn(fields = CREDENTIALS) {
  await pressControl('I have an account', 'radio');
  await fillFields(fields);
  await pressControl('Sign in');
}

describe('creating an account', () => {
  test('stores the time of acceptance and opens the tattoo list', async () => {
    const { server, navigation } = await renderWelcome();
    await submitRegistration({ ...CREDENTIALS, Email: ' User1@Example.com ' });
    await waitForTattooList(navigation);
    expect(server.rows.users).toMatchObject([
      { email: 'user1@example.com', disclaimerAcceptedAt: expect.any(String) },
    ]);
  });

  test('shows each problem beside its field and sends nothing', async () => {
    const { server } = await renderWelcome();
    await fillFields({ Email: 'name@example', Password: 'short' });
    await pressControl('Create account');
    await expectText('Enter an email address like name@example.com.');
    await expectText('Use at least 8 characters.');
    await expectText('Check the box to continue.');
    expect(server.requests).toEqual([]);
  });

  test('says when the email already has an account', async () => {
    const { server } = await renderWelcome();
    await seedAccount({ server });
    await submitRegistration();
    await expectText('That email already has an account.');
  });

  test('keeps what was typed when the server is unreachable', async () => {
    const { server } = await renderWelcome();
    server.setOffline(true);
    await submitRegistration();
    await expectText('Can’t reach Fadeline. Check your connection and try again.');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse battery');
  });
});

describe('signing in', () => {
  test('does not ask a returning user for the disclaimer again', async () => {
    const { server, navigation } = await renderWelcome();
    await seedAccount({ server });
    await submitSignIn();
    await waitForTattooList(navigation);
  });

  test('submits with the keyboard’s return key', async () => {
    const { server, navigation } = await renderWelcome();
    await seedAccount({ server });
    await pressControl('I have an account', 'radio');
    await fillFields(CREDENTIALS);
    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
    await waitForTattooList(navigation);
  });

  test('refuses a wrong password', async () => {
    const { server } = await renderWelcome();
    await seedAccount({ server });
    await submitSignIn({ ...CREDENTIALS, Password: 'wrong' });
    await expectText('Those details don’t match an account.');
  });

  test('explains an expired sign-in and opens on the sign-in form', async () => {
    const { server, adapters } = await renderApp();
    server.revokeTokens();
    await act(async () => adapters.connectivity.enterForeground());
    await expectText('You’ve been signed out');
    expect(screen.getByRole('radio', { name: 'I have an account' })).toBeChecked();
  });
});

describe('platform sign-in', () => {
  const createPlatformSignIn = (requestIdToken) => ({
    provider: 'apple',
    Button: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
    requestIdToken,
  });
  const renderWithProvider = (requestIdToken = async () => 'id-token') =>
    renderWelcome({ platformSignIn: createPlatformSignIn(requestIdToken) });

  test('is not offered without a provider', async () => {
    await renderWelcome();
    expect(screen.queryByText('or')).toBeNull();
  });

  test('asks a new user to accept the disclaimer', async () => {
    const { server, navigation } = await renderWithProvider();
    await pressControl('Continue with Apple');
    await pressControl('I understand');
    await waitForTattooList(navigation);
    expect(server.rows.users[0].disclaimerAcceptedAt).toEqual(expect.any(String));
  });

  test('does not ask twice when the box was checked', async () => {
    const { navigation } = await renderWithProvider();
    await checkDisclaimer();
    await pressControl('Continue with Apple');
    await waitForTattooList(navigation);
  });

  test('lets a user who declines the disclaimer sign out', async () => {
    await renderWithProvider();
    await pressControl('Continue with Apple');
    await pressControl('Sign out');
    await expectText('Create account');
  });

  test('treats cancelling as no error', async () => {
    const { server } = await renderWithProvider(async () => null);
    await pressControl('Continue with Apple');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(server.requests).toEqual([]);
  });

  test('shows a failure of the provider', async () => {
    await renderWithProvider(() => Promise.reject(new Error('DEVELOPER_ERROR')));
    await pressControl('Continue with Apple');
    await expectText('Something went wrong. Please try again.');
  });
});

describe('recovering an account', () => {
  async function submitRecoveryCode(recoveryCode) {
    const app = await renderWelcome();
    await seedAccount({ server: app.server });
    app.server.rows.users[0].recoveryCode = 'ABCD1234';
    await pressControl('I have an account', 'radio');
    await fillFields({ Email: CREDENTIALS.Email });
    await pressControl('Forgot your password?');
    await fillFields({ 'Recovery code': recoveryCode, 'New password': 'another password' });
    await pressControl('Reset password');
    return app;
  }

  test('sets the new password and signs in', async () => {
    const { server, navigation } = await submitRecoveryCode('abcd-1234');
    await waitForTattooList(navigation);
    expect(server.rows.users[0].password).toBe('another password');
  });

  test('refuses a wrong code', async () => {
    await submitRecoveryCode('0000-0000');
    await expectText('Those details don’t match an account.');
  });
});
