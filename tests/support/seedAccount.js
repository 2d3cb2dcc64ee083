import { randomUUID } from 'node:crypto';

import { computeSha256 } from '../../dev/memoryServer/rows';
import { addDays } from '../../domain/calendarDate';
import { createLedgerEntry, EMPTY_HEAD, getSessionState } from '../../domain/ledger';
import { createTestPhoto } from './createTestPhoto';

export const TATTOO_INPUT = {
  name: 'Forearm rose',
  location: 'distal_limb',
  skinType: 2,
  inkAmount: 'moderate',
  colors: 'black',
  scarring: 'none',
  layering: 'none',
  startDate: '2025-01-06',
};
const SKIN_L = 70;
const BASELINE_CONTRAST = 40;
const VISIT_GAP_DAYS = 56;
const ALIGNMENT = {
  centerX: 0.5,
  centerY: 0.5,
  scale: 1,
  rotationDeg: 0,
  aspectRatio: 0.75,
  isRegistered: true,
};

function createRequestSender(server, token) {
  return async (method, path, body) => {
    const response = await server.handleRequest({ method, path, body, token });
    if (response.status >= 300) throw new Error(`${method} ${path}: ${response.body.message}`);
    return response.body;
  };
}

async function seedSession(server, sendRequest, { tattooId, head }, options) {
  const { fadePct = 0, status = 'done', failureMessage = null, ...fields } = options;
  const isBaseline = head.seq === 0;
  const contrast = BASELINE_CONTRAST * (1 - fadePct / 100);
  const { bytes, inkRect, skinRect } = createTestPhoto({ skinL: SKIN_L, inkL: SKIN_L - contrast });
  const photo = { photoKey: randomUUID(), photoSha256: computeSha256(bytes), inkRect, skinRect };
  const visitDate = addDays(TATTOO_INPUT.startDate, VISIT_GAP_DAYS * head.seq);
  const state = getSessionState(
    { visitDate, note: '', laserNote: '', ...photo, ...fields },
    isBaseline,
  );
  const ids = { id: randomUUID(), tattooId, sessionId: randomUUID() };
  const kind = isBaseline ? 'baseline' : 'session';
  const entry = await createLedgerEntry(
    { ...ids, head, kind, createdAt: new Date().toISOString(), state },
    computeSha256,
  );
  await sendRequest('POST', `/tattoos/${tattooId}/sessions`, entry);
  if (status === 'pending_upload') return entry;

  // The result is stored directly, which is exact and much faster than measuring under Jest.
  server.rows.photos.find(({ photoKey }) => photoKey === state.photoKey).bytes = bytes;
  const row = server.rows.sessions.find(({ id }) => id === ids.sessionId);
  Object.assign(row, { status, failureMessage });
  if (status === 'done' && !state.isHealing) {
    Object.assign(row, {
      skinL: SKIN_L,
      inkL: SKIN_L - contrast,
      contrast,
      fadePct,
      alignment: ALIGNMENT,
    });
  }
  return entry;
}

async function seedTattoo(server, sendRequest, { sessions = [], ...fields }) {
  const tattoo = await sendRequest('POST', '/tattoos', {
    id: randomUUID(),
    ...TATTOO_INPUT,
    ...fields,
  });
  let head = EMPTY_HEAD;
  for (const session of sessions) {
    head = await seedSession(server, sendRequest, { tattooId: tattoo.id, head }, session);
  }
  return { ...tattoo, ...(await sendRequest('GET', `/tattoos/${tattoo.id}/sessions`)) };
}

/**
 * Creates an account on a memory server. The first of a tattoo's `sessions` is
 * its baseline, and visits default to every 56 days from 2025-01-06. A session may also take
 * `status: 'failed'` with a `failureMessage`, or `status: 'pending_upload'`. A free account with
 * several tattoos is one whose subscription has lapsed.
 */
export async function seedAccount({
  server,
  email = `user${server.rows.users.length + 1}@example.com`,
  password = 'correct horse battery',
  isPro = false,
  isDisclaimerAccepted = true,
  tattoos = [],
}) {
  const { token, user } = await createRequestSender(server)('POST', '/auth/register', {
    email,
    password,
  });
  const sendRequest = createRequestSender(server, token);
  if (isDisclaimerAccepted) await sendRequest('POST', '/me/accept-disclaimer');

  const userRow = server.rows.users.find(({ id }) => id === user.id);
  userRow.proExpiresAt = '2099-01-01T12:00:00.000Z';
  const seededTattoos = [];
  for (const tattoo of tattoos) seededTattoos.push(await seedTattoo(server, sendRequest, tattoo));
  if (!isPro) userRow.proExpiresAt = tattoos.length > 1 ? '2025-01-01T12:00:00.000Z' : null;

  return { email, password, token, user: await sendRequest('GET', '/me'), tattoos: seededTattoos };
}
