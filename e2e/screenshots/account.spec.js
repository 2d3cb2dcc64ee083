import { expect, test } from '@playwright/test';

import { DEMO_PASSWORD } from '../../server/dev/demo/demoAccounts.js';
import { sendRequest } from '../../server/dev/demo/apiClient.js';
import {
  authenticateAccount,
  grantSubscription,
  lapseSubscription,
} from '../../server/dev/demo/demoApi.js';
import { renderTattooPhoto } from '../../server/dev/demo/renderTattooPhoto.js';
import { fillField, getButton, openSettings, setBillingOutcome } from '../support/account.js';
import {
  createAccount,
  createEmail,
  getApiUrl,
  openApp,
  signIn,
  submitSignIn,
} from '../support/app.js';
import { captureMessage, captureScreen, captureState } from '../support/captureScreen.js';
import { capturePhoto } from '../support/captureSteps.js';
import { openTattoo, signInWithTattoo } from '../support/tattoos.js';
import { CAMERA_PHOTO } from '../support/writeCameraFile.js';

async function openAccountSettings(page, account) {
  await signIn(page, account);
  await openSettings(page);
}

test('welcome', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'welcome', 'See how far your tattoo has faded.');

  await fillField(page, 'Email', 'name@example');
  await getButton(page, 'Create account').click();
  await captureState(page, 'welcome-invalid', 'Check the box to continue.');

  await page.getByRole('radio', { name: 'I have an account' }).click();
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', 'not-the-password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-refused');

  await getButton(page, 'Forgot your password?').click();
  await captureState(page, 'recover-account', 'Use your recovery code');
});

test('disclaimer', async ({ page }) => {
  const credentials = { apiUrl: getApiUrl(), email: createEmail(), password: DEMO_PASSWORD };
  await authenticateAccount(credentials, '/auth/register');
  await submitSignIn(page, credentials);
  await captureState(page, 'disclaimer', 'Before you start');
});

test('settings of a free user', async ({ page }) => {
  await openAccountSettings(page, await createAccount());
  await captureState(page, 'settings-free', 'Free plan');

  await getButton(page, 'What Fadeline stores').click();
  await captureState(page, 'settings-stored-data', 'Crash reports');
});

test('settings of a subscriber, and deletion', async ({ page }) => {
  const account = await createAccount();
  await grantSubscription(account);
  await openAccountSettings(page, account);
  await captureState(page, 'settings-subscribed', 'Subscribed until');
  await getButton(page, 'See what Pro includes').click();
  await captureState(page, 'paywall-subscribed', 'Everything is unlocked');
  await getButton(page, 'Done').click();

  const confirmDeletion = async () => {
    await page.getByRole('checkbox').click();
    await getButton(page, 'Delete everything').click();
  };
  await getButton(page, 'Delete my data').click();
  await captureState(page, 'settings-delete', 'Delete all your data?');
  await page.route('**/me', (route) => route.abort());
  await confirmDeletion();
  await captureMessage(page, 'settings-delete-failed', 'Nothing was deleted');

  await getButton(page, 'Download my data').click();
  await captureMessage(page, 'settings-download-failed', 'Couldn’t download your data');
  await page.unroute('**/me');
  await getButton(page, 'Delete my data').click();
  await confirmDeletion();
  await captureState(page, 'welcome-deleted', 'Your data has been deleted');
});

test('settings after a lapse, and an expired sign-in', async ({ page }) => {
  const account = await createAccount();
  await lapseSubscription(account);
  await openAccountSettings(page, account);
  await captureState(page, 'settings-lapsed', 'Pro ended');

  const passwords = { currentPassword: DEMO_PASSWORD, newPassword: 'another-password' };
  await sendRequest(account, 'POST', '/me/password', passwords);
  await getButton(page, 'Download my data').click();
  await captureState(page, 'welcome-expired', 'Sign in again');
});

test('password and recovery code', async ({ page }) => {
  await openAccountSettings(page, await createAccount());
  await getButton(page, 'Recovery code').click();
  await captureState(page, 'recovery-code', 'Keep a way back in');

  await fillField(page, 'Current password', DEMO_PASSWORD);
  await getButton(page, 'Create my code').click();
  await captureState(page, 'recovery-code-created', 'Save this code now');

  await getButton(page, 'I’ve saved it').click();
  await getButton(page, 'Change password').click();
  await fillField(page, 'Current password', 'not-the-password');
  await fillField(page, 'New password', 'another-password');
  await getButton(page, 'Change password').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'change-password');
});

test('paywall', async ({ page, context }) => {
  await openAccountSettings(page, await createAccount());
  await getButton(page, 'See what Pro adds').click();
  await captureState(page, 'paywall', 'Estimated finish');

  await getButton(page, 'Restore purchases').click();
  await captureState(page, 'paywall-nothing-to-restore', 'no active subscription');

  const textsByOutcome = {
    cancel: 'You haven’t been charged',
    pend: 'waiting for approval',
    fail: 'didn’t go through',
    unavailable: 'Your plan hasn’t changed',
  };
  for (const [outcome, text] of Object.entries(textsByOutcome)) {
    await setBillingOutcome(page, outcome);
    await getButton(page, 'Subscribe').click();
    await captureState(page, `paywall-${outcome}`, text);
  }

  await context.setOffline(true);
  await captureState(page, 'paywall-offline', 'Connect to subscribe');
});

test('paywall at the free limit', async ({ page }) => {
  await signIn(page, { email: 'free@example.com' });
  await getButton(page, 'Add tattoo').click();
  await captureState(page, 'paywall-tattoos', 'Track every tattoo');
});

test('rendering error', async ({ page }) => {
  await openAccountSettings(page, await createAccount());
  await page.evaluate(() => {
    globalThis.fakeBilling.getPriceText = null;
  });
  await getButton(page, 'See what Pro adds').click();
  await captureState(page, 'error-boundary', 'Everything you saved is safe.');
});

test('signing out with an unsent photo', async ({ page }) => {
  await signInWithTattoo(page, { fadePcts: [0] });
  await page.route('**/tattoos/*/sessions', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await openTattoo(page, 'Peonies');
  await captureMessage(page, 'recovery-code-offer', 'Keep a way back in');

  await getButton(page, 'New session').click();
  await capturePhoto(page, await renderTattooPhoto(CAMERA_PHOTO));
  await getButton(page, 'Back').click();
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await captureState(page, 'settings-sign-out-unsent', '1 photo hasn’t uploaded yet');
});
