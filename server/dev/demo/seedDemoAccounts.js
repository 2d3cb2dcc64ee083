import { sendRequest } from './apiClient.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts.js';
import {
  acceptDisclaimer,
  authenticateAccount,
  createTattoo,
  grantSubscription,
  lapseSubscription,
} from './demoApi.js';
import { seedSessions } from './seedSessions.js';

/** Resolves to null when the request is refused with `errorCode`. */
async function tryAuthentication(credentials, path, errorCode) {
  try {
    return await authenticateAccount(credentials, path);
  } catch (error) {
    if (error.code === errorCode) return null;
    throw error;
  }
}

/** Resolves to a new, empty account, or to null when the existing one must be kept. */
async function prepareAccount(credentials) {
  const existingAccount = await tryAuthentication(
    credentials,
    '/auth/login',
    'invalid_credentials',
  );
  if (existingAccount?.user.disclaimerAcceptedAt) return null;
  if (existingAccount) await sendRequest(existingAccount, 'DELETE', '/me');
  // `email_taken` means that a developer has changed the account's password.
  return tryAuthentication(credentials, '/auth/register', 'email_taken');
}

async function seedAccount(apiUrl, { email, subscription, tattoos: descriptions }) {
  const account = await prepareAccount({ apiUrl, email, password: DEMO_PASSWORD });
  if (!account) return;

  if (subscription !== 'none') await grantSubscription(account);
  // The list is ordered by creation, so only the sessions are seeded concurrently.
  const tattoos = [];
  for (const description of descriptions) tattoos.push(await createTattoo(account, description));
  await Promise.all(
    tattoos.map((tattoo, index) => seedSessions(account, tattoo, descriptions[index])),
  );
  if (subscription === 'lapsed') await lapseSubscription(account);
  await acceptDisclaimer(account);
}

/**
 * Creates the demo accounts and resolves when their photos are analysed. Accepting the disclaimer
 * is the last step for each account and marks it as complete: a complete account keeps whatever
 * changes it has had since, and an incomplete one is deleted and seeded again.
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('./demoAccounts.js').AccountDescription[]} [options.accounts]
 * @returns {Promise<void>}
 */
export async function seedDemoAccounts({ apiUrl, accounts = DEMO_ACCOUNTS }) {
  await Promise.all(accounts.map((description) => seedAccount(apiUrl, description)));
}
