import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { runWithClient } from '../../server/config/databaseSetup.js';
import { DEMO_PASSWORD } from '../../server/dev/demo/demoAccounts.js';
import { registerAccount } from '../../server/dev/demo/demoApi.js';
import { fillField } from './account.js';

/** A demo account, which tests only read. */
export const SUBSCRIBER = { email: 'subscriber@example.com' };

export const getApiUrl = () => process.env.E2E_API_URL;

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Registers an account of the test's own; pass it to `seedTattoo`, `grantSubscription` or `signIn`. */
export function createAccount() {
  return registerAccount({ apiUrl: getApiUrl(), email: createEmail(), password: DEMO_PASSWORD });
}

export async function openApp(page) {
  // Keeps Metro's fast refresh from reloading the page when the tests run against `npm run dev`.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(`${process.env.E2E_APP_URL}/?apiPort=${new URL(getApiUrl()).port}`);
}

export async function submitSignIn(page, { email, password = DEMO_PASSWORD }) {
  await openApp(page);
  await page.getByRole('radio', { name: 'I have an account' }).click();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page, credentials) {
  await submitSignIn(page, credentials);
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

export const enterForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Resolves to the rows of one statement on the server's database. */
export async function queryDatabase(text, values) {
  const runQuery = (client) => client.query(text, values);
  return (await runWithClient(process.env.E2E_DATABASE_URL, runQuery)).rows;
}
