import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createLedgerEntry, EMPTY_HEAD, getSessionState } from '../../../domain/ledger.js';
import { computeSha256 } from '../../services/sha256.js';
import { sendRequest } from './apiClient.js';
import { getRelativeDate } from './relativeDate.js';
import { renderPhotoSeries } from './renderPhotoSeries.js';

const LOCAL_VISIT_TIME = '14:20';
const POLL_INTERVAL_MS = 200;
const ANALYSIS_TIMEOUT_MS = 180_000;

/**
 * @typedef {object} SessionDescription
 * @property {number} daysAgo
 * @property {number} fadePct Rendered fade, relative to untreated ink.
 * @property {string} [note]
 * @property {string} [correctedNote] Replaces `note` through a correction entry.
 * @property {string} [laserNote]
 * @property {number} [treatmentCount]
 * @property {boolean} [isHealing]
 * @property {{amountMinor: number, currency: string}} [cost]
 */

async function appendEntry(client, fields) {
  const visitTimeMs = Date.parse(`${fields.state.visitDate}T${LOCAL_VISIT_TIME}`);
  const createdAt = new Date(Math.min(visitTimeMs, Date.now())).toISOString();
  const entry = await createLedgerEntry({ ...fields, id: randomUUID(), createdAt }, computeSha256);
  const collection = fields.kind === 'correction' ? 'ledger' : 'sessions';
  await sendRequest(client, 'POST', `/tattoos/${fields.tattooId}/${collection}`, entry);
  return { seq: entry.seq, hash: entry.hash };
}

/** Returns the ledger head after the session's entries. */
async function uploadSession(client, { tattooId, head, session, photo }) {
  const isBaseline = head === EMPTY_HEAD;
  const state = getSessionState(
    {
      note: '',
      laserNote: '',
      ...session,
      ...photo,
      visitDate: getRelativeDate(-session.daysAgo),
      photoKey: randomUUID(),
      photoSha256: computeSha256(photo.bytes),
    },
    isBaseline,
  );
  const ids = { tattooId, sessionId: randomUUID() };
  const kind = isBaseline ? 'baseline' : 'session';
  const sessionHead = await appendEntry(client, { ...ids, head, kind, state });
  await sendRequest(client, 'PUT', `/media/${state.photoKey}`, photo.bytes);
  if (session.correctedNote === undefined) return sessionHead;
  return appendEntry(client, {
    ...ids,
    head: sessionHead,
    kind: 'correction',
    state: { ...state, note: session.correctedNote },
  });
}

async function waitForAnalysis(client, tattooId) {
  const deadline = Date.now() + ANALYSIS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { sessions } = await sendRequest(client, 'GET', `/tattoos/${tattooId}/sessions`);
    if (sessions.every(({ status }) => status === 'done' || status === 'failed')) return sessions;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Analysis of tattoo ${tattooId} exceeded ${ANALYSIS_TIMEOUT_MS} ms`);
}

/**
 * Renders and uploads the sessions of a tattoo whose ledger is empty.
 * @param {import('./apiClient.js').ApiClient} client
 * @param {{id: string, skinType: number}} tattoo
 * @param {import('./demoApi.js').TattooDescription} description
 * @returns {Promise<object[]>} The server's sessions, each `done` or `failed`.
 */
export async function seedSessions(
  client,
  tattoo,
  { design = 'peony', photoWidth, sessions = [] },
) {
  const photos = await renderPhotoSeries(
    sessions.map(({ fadePct, isHealing }, index) => ({
      design,
      skinType: tattoo.skinType,
      fadePct,
      isHealing,
      seed: index,
      width: photoWidth,
    })),
  );
  let head = EMPTY_HEAD;
  for (const [index, photo] of photos.entries()) {
    const session = sessions[index];
    head = await uploadSession(client, { tattooId: tattoo.id, head, session, photo });
  }
  return waitForAnalysis(client, tattoo.id);
}
