import { expect } from '@playwright/test';

import { grantSubscription, seedTattoo } from '../../server/dev/demo/demoApi.js';
import { createAccount, signIn } from './app.js';

/** The demo subscriber's tattoo whose name has the maximum length. */
export const LONG_NAME = 'Mountains and compass from the road trip';

export const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

export async function openTattoo(page, name) {
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
  await expect(page.getByRole('button', { name: 'Edit tattoo' })).toBeVisible();
}

/** Signs in to a new account with one tattoo, "Peonies", whose visits are 56 days apart. */
export async function signInWithTattoo(page, { fadePcts, isPro, ...fields }) {
  const account = await createAccount();
  if (isPro) await grantSubscription(account);
  const sessions = fadePcts.map((fadePct, index) => ({
    fadePct,
    daysAgo: 10 + 56 * (fadePcts.length - 1 - index),
  }));
  const { tattoo } = await seedTattoo(account, { photoWidth: 600, sessions, ...fields });
  await signIn(page, account);
  return { account, tattoo };
}
