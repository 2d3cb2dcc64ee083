import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';

import { App } from '../../App';
import { createClient } from '../../src/stores/createClient';
import { createTestPhoto } from '../support/createTestPhoto';
import { renderApp } from '../support/renderApp';
import { renderTattooDetail } from '../support/renderTattooDetail';
import { expectText, fillFields, pressControl } from '../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PASSWORD = 'correct horse battery';

const renderSettings = (account) =>
  renderApp({ account, route: () => ['Tabs', { screen: 'Settings' }] });

describe('the subscription card', () => {
  test('leads a free user to the Paywall', async () => {
    const { navigation } = await renderSettings();
    await pressControl('See what Pro adds');
    expect(navigation.getCurrentRoute().name).toBe('Paywall');
  });

  test('shows when a subscription runs until', async () => {
    await renderSettings({ isPro: true });
    await expectText(/^Subscribed until Jan \d, 2099\./);
  });

  test('leads a subscriber to what Pro includes', async () => {
    await renderSettings({ isPro: true });
    await pressControl('See what Pro includes');
    await expectText('Everything is unlocked');
  });

  test('shows when a lapsed subscription ended', async () => {
    await renderSettings({ tattoos: [{}, {}] });
    await expectText(/^Your subscription ended on Jan \d, 2025\./);
  });
});

describe('preferences', () => {
  test('a chosen theme is applied', async () => {
    await renderSettings();
    await pressControl('Light', 'radio');
    expect(screen.getByText('Free plan')).toHaveStyle({ color: '#171516' });
    await pressControl('Dark', 'radio');
    expect(screen.getByText('Free plan')).toHaveStyle({ color: '#ffffff' });
  });

  test('nothing vibrates with haptics off', async () => {
    await renderSettings();
    await pressControl(/^Haptics/, 'switch');
    Haptics.selectionAsync.mockClear();
    await pressControl('Dark', 'radio');
    expect(Haptics.selectionAsync).not.toHaveBeenCalled();
  });
});

describe('changing the password', () => {
  async function submitPasswordChange(currentPassword) {
    const app = await renderSettings();
    await pressControl('Change password');
    await fillFields({ 'Current password': currentPassword, 'New password': 'another password' });
    await pressControl('Change password');
    return app;
  }

  test('stores the new password and returns to Settings', async () => {
    const { server, navigation } = await submitPasswordChange(PASSWORD);
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Settings'));
    expect(server.rows.users[0].password).toBe('another password');
  });

  test('refuses a wrong current password without signing out', async () => {
    const { navigation } = await submitPasswordChange('wrong');
    await expectText('That isn’t your current password.');
    expect(navigation.getCurrentRoute().name).toBe('ChangePassword');
  });
});

describe('the recovery code', () => {
  async function createRecoveryCode() {
    const app = await renderSettings();
    await pressControl('Recovery code. Not set up yet');
    await fillFields({ 'Current password': PASSWORD });
    await pressControl('Create my code');
    return app;
  }

  test('can be copied', async () => {
    const { server } = await createRecoveryCode();
    await pressControl('Copy code');
    const [copiedCode] = Clipboard.setStringAsync.mock.lastCall;
    expect(copiedCode.replaceAll('-', '')).toBe(server.rows.users[0].recoveryCode);
  });

  test('is not left by accident', async () => {
    await createRecoveryCode();
    await expectText('Save this code now');
    await pressControl('Back');
    await expectText('Leave without saving your code?');
  });

  test('is shown only once', async () => {
    await createRecoveryCode();
    await pressControl('I’ve saved it');
    await pressControl('Recovery code. Ready to use');
    await expectText('You already have a code');
    expect(screen.queryByText('Copy code')).toBeNull();
  });
});

describe('the recovery code offer', () => {
  test('leads to the code', async () => {
    const { navigation } = await renderTattooDetail({ sessions: [{}] });
    await pressControl('Get my code');
    expect(navigation.getCurrentRoute().name).toBe('RecoveryCode');
  });

  test('can be dismissed', async () => {
    await renderTattooDetail({ sessions: [{}] });
    await pressControl('Not now');
    expect(screen.queryByText('Keep a way back in')).toBeNull();
  });
});

describe('signing out', () => {
  test('returns to Welcome at once when everything is uploaded', async () => {
    await renderSettings();
    await pressControl('Sign out');
    await expectText('Create account');
  });

  async function relaunchWithUnsentPhoto({ adapters, account }) {
    await act(async () => screen.unmount());
    adapters.connectivity.setOnline(false);
    const { bytes, ...rects } = createTestPhoto({ skinL: 70, inkL: 30 });
    const capture = { ...rects, photoUri: 'file:///cache/photo.jpg', visitDate: '2025-01-06' };
    adapters.photoFiles.addFile(capture.photoUri, bytes);
    const client = createClient(adapters);
    await client.start();
    await client.actions.saveCapture({ ...capture, tattooId: account.tattoos[0].id });
    await client.stop();
    render(<App adapters={adapters} />);
  }

  test('says first that a photo has not uploaded', async () => {
    await relaunchWithUnsentPhoto(await renderSettings({ tattoos: [{}] }));
    fireEvent.press(await screen.findByText('Settings'));
    await pressControl('Sign out');
    await expectText('1 photo hasn’t uploaded yet');
  });
});

describe('the user’s data', () => {
  async function confirmDeletion() {
    await pressControl('Delete my data');
    await pressControl('I know this can’t be undone', 'checkbox');
    await pressControl('Delete everything');
  }

  test('downloads as a ZIP', async () => {
    const { adapters } = await renderSettings();
    await pressControl(/^Download my data/);
    await waitFor(() =>
      expect(adapters.sharing.shareDownload).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: 'application/zip' }),
      ),
    );
  });

  test('cannot be deleted without the acknowledgement', async () => {
    await renderSettings();
    await pressControl('Delete my data');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('is deleted after confirmation, which signs out', async () => {
    const { server } = await renderSettings({ tattoos: [{ sessions: [{}] }] });
    await confirmDeletion();
    await expectText('Your data has been deleted');
    expect(server.rows).toMatchObject({ users: [], tattoos: [], photos: [] });
  });

  test('is reported as not deleted when the server is unreachable', async () => {
    const { server } = await renderSettings();
    server.setOffline(true);
    await confirmDeletion();
    await expectText('Nothing was deleted');
  });

  test('is not deleted without a warning that the subscription keeps renewing', async () => {
    await renderSettings({ isPro: true });
    await pressControl('Delete my data');
    await expectText(/keeps renewing until you cancel it/);
  });
});
