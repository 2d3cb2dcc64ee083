import { expect, test } from '@playwright/test';

import { fillField, getButton } from '../support/account.js';
import { signIn, SUBSCRIBER } from '../support/app.js';
import { captureScreen } from '../support/captureScreen.js';
import { capturePhoto } from '../support/captureSteps.js';
import { openTattoo, signInWithTattoo } from '../support/tattoos.js';

async function openSession(page, title) {
  await getButton(page, new RegExp(`^${title}, `))
    .last()
    .click();
  await expect(page.getByRole('img', { name: /^Photo from/ })).toBeVisible();
}

test('session: measured', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openTattoo(page, 'Forearm peonies');
  await openSession(page, 'Session 8');
  await captureScreen(page, 'session');

  await getButton(page, 'Show boxes').click();
  await captureScreen(page, 'session-boxes');

  await getButton(page, 'Remove session').click();
  await captureScreen(page, 'session-remove');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Redraw boxes').click();
  await expect(getButton(page, 'Save boxes')).toBeEnabled();
  await captureScreen(page, 'capture-redraw');
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit details').click();
  await fillField(page, 'Price (optional)', '1.200');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'session-edit');
});

test('session: healing', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openTattoo(page, 'Swallow');
  await getButton(page, /, Still healing$/).click();
  await expect(page.getByRole('img', { name: /^Photo from/ })).toBeVisible();
  await captureScreen(page, 'session-healing');
});

test('session: failed baseline', async ({ page }) => {
  await signInWithTattoo(page, { fadePcts: [100] });
  await openTattoo(page, 'Peonies');
  await openSession(page, 'First photo');
  await expect(page.getByText('Couldn’t measure your first photo').last()).toBeVisible();
  await captureScreen(page, 'session-failed');
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('session: rejected', async ({ page }) => {
    await signInWithTattoo(page, { fadePcts: [0] });
    const json = { code: 'limit_exceeded', message: 'A tattoo can hold 500 photos.' };
    await page.route('**/tattoos/*/sessions', (route) =>
      route.request().method() === 'POST' ? route.fulfill({ status: 400, json }) : route.fallback(),
    );
    await openTattoo(page, 'Peonies');
    await getButton(page, 'New session').click();
    await capturePhoto(page);
    await openSession(page, 'Unsent photo');
    await expect(page.getByText('Photo saved')).toBeHidden();
    await captureScreen(page, 'session-rejected');
  });
});
