import { expect, test } from '@playwright/test';

import { sendRequest } from '../../server/dev/demo/apiClient.js';
import { fillField, getButton } from '../support/account.js';
import { reachDetails } from '../support/captureSteps.js';
import { chooseOption, openTattoo, signInWithTattoo } from '../support/tattoos.js';

test.use({ permissions: ['camera'] });

test('changing the goal to a cover-up lowers the sessions remaining', async ({ page }) => {
  await signInWithTattoo(page, { fadePcts: [0, 38] });
  await openTattoo(page, 'Peonies');
  await expect(page.getByLabel(/^Sessions remaining: [5-7]$/)).toBeVisible();

  await getButton(page, 'Edit tattoo').click();
  await chooseOption(page, 'Fade for a cover-up');
  await getButton(page, 'Save changes').click();
  await expect(page.getByLabel('Sessions remaining: 2')).toBeVisible();
});

test('a goal changed offline changes the sessions remaining at once', async ({ page }) => {
  await signInWithTattoo(page, { fadePcts: [0, 38] });
  await openTattoo(page, 'Peonies');
  await page.context().setOffline(true);

  await getButton(page, 'Edit tattoo').click();
  await chooseOption(page, 'Fade for a cover-up');
  await getButton(page, 'Save changes').click();
  await expect(page.getByLabel('Sessions remaining: 2')).toBeVisible();
});

test('the scroll position survives the arrival of a measurement', async ({ page }) => {
  await signInWithTattoo(page, { fadePcts: [0, 20] });
  await openTattoo(page, 'Peonies');
  await getButton(page, 'New session').click();
  await reachDetails(page);
  await page.context().setOffline(true);
  await getButton(page, 'Save photo').click();
  await getButton(page, /^Session 2,.*Waiting to upload$/).scrollIntoViewIfNeeded();

  await page.context().setOffline(false);
  await expect(getButton(page, /^Session 2,.*Measured$/)).toBeInViewport();
});

test('typing its name deletes a tattoo from the list and the server', async ({ page }) => {
  const { account } = await signInWithTattoo(page, { fadePcts: [0] });
  await openTattoo(page, 'Peonies');
  await getButton(page, 'Delete tattoo').click();
  await fillField(page, 'Type its name to confirm', 'peonies ');
  await getButton(page, 'Delete forever').click();

  await expect(page.getByText('Add your first tattoo')).toBeVisible();
  await expect.poll(() => sendRequest(account, 'GET', '/tattoos')).toEqual({ tattoos: [] });
});
