import { randomUUID } from 'node:crypto';

import { createLedgerEntry, EMPTY_HEAD } from '../../../domain/ledger.js';
import { computeSha256 } from '../../services/sha256.js';
import { createFlatPhoto, INK_RECT, SKIN_RECT } from './flatPhoto.js';
import { waitUntil } from './waitUntil.js';

export const BASELINE_DATE = '2025-01-01';

export const createTattooFields = (fields) => ({
  id: randomUUID(),
  name: 'Rose',
  location: 'distal_limb',
  skinType: 2,
  inkAmount: 'moderate',
  colors: 'black',
  scarring: 'none',
  layering: 'none',
  startDate: BASELINE_DATE,
  ...fields,
});

const describePhoto = (bytes) => ({ photoKey: randomUUID(), photoSha256: computeSha256(bytes) });

/** A capture as a device holds it: `{id, bytes, state}`. Other options are fields of `state`. */
export async function createCapture({ skinL, inkL, bytes, ...state } = {}) {
  const photoBytes = bytes ?? (await createFlatPhoto({ skinL, inkL }));
  const defaults = { visitDate: BASELINE_DATE, note: '', laserNote: '' };
  const rects = { inkRect: INK_RECT, skinRect: SKIN_RECT };
  return {
    id: randomUUID(),
    bytes: photoBytes,
    state: { ...defaults, ...rects, ...describePhoto(photoBytes), ...state },
  };
}

/** Plays a device: builds one tattoo's ledger entries and sends them over HTTP. */
export class TattooDriver {
  head = EMPTY_HEAD;

  constructor(client, id) {
    this.client = client;
    this.id = id;
    this.path = `/tattoos/${id}`;
  }

  static async create(client, fields) {
    const { body } = await client.post('/tattoos', createTattooFields(fields)).expect(201);
    return new TattooDriver(client, body.id);
  }

  buildEntry(kind, capture, overrides) {
    const fields = {
      id: randomUUID(),
      head: this.head,
      kind,
      tattooId: this.id,
      sessionId: capture.id,
      createdAt: '2025-06-01T12:00:00.000Z',
      state: kind === 'void' ? undefined : capture.state,
    };
    return createLedgerEntry({ ...fields, ...overrides }, computeSha256);
  }

  postEntry(entry, client = this.client) {
    const isNewSession = entry.kind === 'baseline' || entry.kind === 'session';
    return client.post(`${this.path}/${isNewSession ? 'sessions' : 'ledger'}`, entry);
  }

  /** Posts the next entry without asserting the response or moving the head. */
  async tryEntry(kind, capture, overrides) {
    return this.postEntry(await this.buildEntry(kind, capture, overrides));
  }

  async appendEntry(kind, capture) {
    const entry = await this.buildEntry(kind, capture);
    await this.postEntry(entry).expect(201);
    this.head = { seq: entry.seq, hash: entry.hash };
    return entry;
  }

  /** Records a capture without uploading it. The first one is the baseline. */
  async addSession(options) {
    const capture = await createCapture(options);
    await this.appendEntry(this.head.seq === 0 ? 'baseline' : 'session', capture);
    return capture;
  }

  putPhoto({ state, bytes }) {
    return this.client.put(`/media/${state.photoKey}`, bytes);
  }

  getPhoto({ state }, query = '') {
    return this.client.get(`/media/${state.photoKey}${query}`);
  }

  /** Records and uploads each capture in turn. */
  async uploadSessions(...optionsList) {
    const captures = [];
    for (const options of optionsList) {
      const capture = await this.addSession(options);
      await this.putPhoto(capture).expect(204);
      captures.push(capture);
    }
    return captures;
  }

  async correctSession(capture, changes) {
    const correctedCapture = { ...capture, state: { ...capture.state, ...changes } };
    await this.appendEntry('correction', correctedCapture);
    return correctedCapture;
  }

  /** Records a new photo for the session without uploading it. */
  async replacePhoto(capture, lightness) {
    const bytes = await createFlatPhoto(lightness);
    return this.correctSession({ ...capture, bytes }, describePhoto(bytes));
  }

  async getResource(subpath = '') {
    return (await this.client.get(this.path + subpath).expect(200)).body;
  }

  async listSessions() {
    return (await this.getResource('/sessions')).sessions;
  }

  async listEntries() {
    return (await this.getResource('/ledger')).entries;
  }

  /** Resolves to the sessions once none is `analyzing`. */
  waitForAnalysis() {
    return waitUntil(async () => {
      const sessions = await this.listSessions();
      return sessions.every(({ status }) => status !== 'analyzing') && sessions;
    });
  }

  async waitForFades() {
    return (await this.waitForAnalysis()).map(({ fadePct }) => fadePct);
  }

  /** Resolves to the forecast after analysis, rounded as the spec quotes it. */
  async waitForForecast() {
    await this.waitForAnalysis();
    const forecast = await this.getResource('/forecast');
    const roundValue = (value, digitCount) => value && Number(value.toFixed(digitCount));
    return {
      k: roundValue(forecast.k, 3),
      totalSessions: roundValue(forecast.totalSessions, 2),
      remaining: forecast.remaining,
      completionDate: forecast.completionDate,
      confidence: roundValue(forecast.confidence, 2),
    };
  }
}
