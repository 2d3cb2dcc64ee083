/** Builds accounts through the public API, for demo data, end-to-end tests and benchmarks. */
import { randomUUID } from 'node:crypto';

import { sendRequest } from './apiClient.js';
import { getRelativeDate } from './relativeDate.js';
import { seedSessions } from './seedSessions.js';

const SUBSCRIPTION_DAY_COUNT = 365;
const DAYS_SINCE_LAPSE = 12;

const DEFAULT_TATTOO_FIELDS = {
  name: 'Peonies',
  location: 'distal_limb',
  skinType: 2,
  inkAmount: 'moderate',
  colors: 'black',
  scarring: 'none',
  layering: 'none',
};

/** @typedef {{apiUrl: string, email: string, password: string}} Credentials */
/** @typedef {Credentials & {token: string, user: object}} Account */
/**
 * Any other property is a field of `POST /tattoos`, and each required one has a default.
 * @typedef {object} TattooDescription
 * @property {string} [design] One of `DESIGN_NAMES`; `peony` by default.
 * @property {number} [photoWidth] In pixels; a smaller photo renders faster.
 * @property {number} [daysUntilNextVisit] Sets `nextVisitDate`.
 * @property {import('./seedSessions.js').SessionDescription[]} [sessions] The baseline first.
 */

/**
 * @param {Credentials} credentials
 * @param {'/auth/register' | '/auth/login'} path
 * @returns {Promise<Account>}
 */
export async function authenticateAccount({ apiUrl, email, password }, path) {
  const { token, user } = await sendRequest({ apiUrl }, 'POST', path, { email, password });
  return { apiUrl, email, password, token, user };
}

/**
 * @param {Account} account
 * @returns {Promise<object>} The user.
 */
export function acceptDisclaimer(account) {
  return sendRequest(account, 'POST', '/me/accept-disclaimer');
}

/**
 * Creates an account that has accepted the disclaimer.
 * @param {Credentials} credentials
 * @returns {Promise<Account>}
 */
export async function registerAccount(credentials) {
  const account = await authenticateAccount(credentials, '/auth/register');
  return { ...account, user: await acceptDisclaimer(account) };
}

function submitReceipt(account, daysUntilExpiry) {
  const receipt = JSON.stringify({
    transactionId: `demo-${account.user.id}`,
    expiresAt: new Date(getRelativeDate(daysUntilExpiry)).toISOString(),
  });
  return sendRequest(account, 'POST', '/me/subscription', { store: 'dev', receipt });
}

/**
 * @param {Account} account
 * @returns {Promise<object>} The user, subscribed for a year.
 */
export function grantSubscription(account) {
  return submitReceipt(account, SUBSCRIPTION_DAY_COUNT);
}

/**
 * @param {Account} account
 * @returns {Promise<object>} The user, with an expired subscription.
 */
export function lapseSubscription(account) {
  return submitReceipt(account, -DAYS_SINCE_LAPSE);
}

/**
 * @param {Account} account
 * @param {TattooDescription} description
 * @returns {Promise<object>} The tattoo, without sessions.
 */
export function createTattoo(account, description) {
  const { design, photoWidth, daysUntilNextVisit, sessions = [], ...fields } = description;
  return sendRequest(account, 'POST', '/tattoos', {
    ...DEFAULT_TATTOO_FIELDS,
    id: randomUUID(),
    startDate: getRelativeDate(-(sessions[0]?.daysAgo ?? 0)),
    nextVisitDate: daysUntilNextVisit === undefined ? null : getRelativeDate(daysUntilNextVisit),
    ...fields,
  });
}

/**
 * Creates a tattoo, uploads a rendered photo for each session and waits for the analysis.
 * @param {Account} account
 * @param {TattooDescription} description
 * @returns {Promise<{tattoo: object, sessions: object[]}>}
 */
export async function seedTattoo(account, description) {
  const tattoo = await createTattoo(account, description);
  return { tattoo, sessions: await seedSessions(account, tattoo, description) };
}
