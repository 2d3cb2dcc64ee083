import { expect, test } from '@playwright/test';

import { DEMO_PASSWORD } from '../../server/dev/demo/demoAccounts.js';
import { seedTattoo } from '../../server/dev/demo/demoApi.js';
import { fillField, getButton, openSettings } from '../support/account.js';
import {
  createAccount,
  createEmail,
  enterForeground,
  openApp,
  queryDatabase,
  signIn,
} from '../support/app.js';

test('a recovery code typed in lower case resets a forgotten password', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openSettings(page);
  await getButton(page, 'Recovery code').click();
  await fillField(page, 'Current password', DEMO_PASSWORD);
  await getButton(page, 'Create my code').click();
  const recoveryCode = await page.getByText(/^[A-Z0-9]{4,}(-[A-Z0-9]{4,})+$/).textContent();
  await getButton(page, 'I’ve saved it').click();
  await getButton(page, 'Sign out').click();

  await page.getByRole('radio', { name: 'I have an account' }).click();
  await fillField(page, 'Email', account.email);
  await getButton(page, 'Forgot your password?').click();
  await fillField(page, 'Recovery code', ` ${recoveryCode.toLowerCase()} `);
  await fillField(page, 'New password', 'another-password');
  await getButton(page, 'Reset password').click();

  await openSettings(page);
  await expect(getButton(page, 'Recovery code. Not set up yet')).toBeVisible();
});

test('a platform user accepts the disclaimer and has no password settings', async ({ page }) => {
  const email = createEmail();
  await page.route('**/dev/id-token', (route) =>
    route.continue({ postData: { provider: 'apple', email } }),
  );
  await openApp(page);
  await getButton(page, 'Continue with Apple').click();
  await getButton(page, 'I understand').click();

  await openSettings(page);
  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText('You accepted this on')).toBeVisible();
  await expect(getButton(page, 'Change password')).toHaveCount(0);
});

test('a purchase makes the user a subscriber, until it lapses in the store', async ({ page }) => {
  await signIn(page, await createAccount());
  await openSettings(page);
  await getButton(page, 'See what Pro adds').click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Subscribed until')).toBeVisible();

  await page.evaluate(() => globalThis.fakeBilling.lapseSubscription());
  await enterForeground(page);
  await expect(page.getByText('Pro ended')).toBeVisible();
});

test('"Delete my data" leaves nothing on the server or the device', async ({ page }) => {
  const account = await createAccount();
  const { tattoo } = await seedTattoo(account, { name: 'Swallow' });
  await signIn(page, account);
  await expect(page.getByText('Swallow')).toBeVisible();

  await openSettings(page);
  await getButton(page, 'Delete my data').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Delete everything').click();

  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  const remainingRows = await queryDatabase(
    'SELECT id FROM users WHERE id = $1 UNION SELECT id FROM tattoos WHERE id = $2',
    [account.user.id, tattoo.id],
  );
  expect(remainingRows).toEqual([]);
  const deviceStorage = await page.evaluate(() => JSON.stringify({ ...localStorage }));
  expect(deviceStorage).not.toMatch(new RegExp(`${account.user.id}|${account.email}|Swallow`));
});
