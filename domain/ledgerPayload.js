import { isCalendarDate } from './calendarDate.js';
import {
  computeEntryHash,
  normalizePayloadIds,
  REQUIRED_STATE_FIELDS,
  toCanonicalJson,
} from './ledger.js';
import { RuleViolation } from './RuleViolation.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** The time and UTC offset after a date. `Date.parse` accepts different forms in each engine. */
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-][01]\d(:?[0-5]\d)?)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const JSON_STRING_OR_NUMBER = /"(?:[^"\\]|\\.)*"|-?\d[\d.eE+-]*/g;

const isString = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null;
const isUuid = (value) => isString(value) && UUID_PATTERN.test(value);
const isSha256 = (value) => isString(value) && /^[0-9a-f]{64}$/.test(value);
const isTimestamp = (value) =>
  isString(value) &&
  isCalendarDate(value.slice(0, DATE_LENGTH)) &&
  TIME_PATTERN.test(value.slice(DATE_LENGTH));
const hasKeys = (value, keys) => isObject(value) && Object.keys(value).sort().join() === keys;
const isRect = (value) => hasKeys(value, 'h,w,x,y') && Object.values(value).every(Number.isFinite);
const isCost = (value) =>
  value === null ||
  (hasKeys(value, 'amountMinor,currency') &&
    Number.isFinite(value.amountMinor) &&
    isString(value.currency));

const IDENTITY_TYPES = {
  kind: [isString, 'a string'],
  tattooId: [isUuid, 'a UUID'],
  sessionId: [isUuid, 'a UUID'],
  createdAt: [isTimestamp, 'a time with a UTC offset, such as 2026-01-31T09:30:00Z'],
};
const STATE_TYPES = {
  visitDate: [isString, 'a string'],
  photoKey: [isUuid, 'a UUID'],
  photoSha256: [isSha256, '64 lowercase hex digits'],
  inkRect: [isRect, 'an object of numbers {x, y, w, h}'],
  skinRect: [isRect, 'an object of numbers {x, y, w, h}'],
  note: [isString, 'a string'],
  laserNote: [isString, 'a string'],
  treatmentCount: [Number.isFinite, 'a number'],
  isHealing: [(value) => typeof value === 'boolean', 'a boolean'],
  cost: [isCost, 'null or an object {amountMinor, currency}'],
};

function assertValid(condition, message) {
  if (!condition) throw new RuleViolation('invalid_entry', message);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RuleViolation('invalid_entry', `payload must be JSON: ${error.message}`);
  }
}

/** Serializers differ in how they spell a value (`0.0`, `\/`, `\u00e9`), and each is accepted. */
function isCanonicalJson(text, value) {
  const canonicalText = toCanonicalJson(value);
  const normalizeLiteral = (literal) => JSON.stringify(JSON.parse(literal));
  return (
    text === canonicalText ||
    text.replace(JSON_STRING_OR_NUMBER, normalizeLiteral) === canonicalText
  );
}

/**
 * Checks the keys, types and canonical form of a payload. `assertEntryApplies` checks its values.
 * @param {string} payloadText
 * @returns {object} With its UUIDs in lowercase.
 * @throws {RuleViolation}
 */
export function parsePayload(payloadText) {
  const payload = parseJson(payloadText);
  assertValid(isObject(payload), 'payload must be a JSON object');

  const isVoid = payload.kind === 'void';
  const types = new Map(Object.entries({ ...IDENTITY_TYPES, ...(isVoid ? {} : STATE_TYPES) }));
  const requiredKeys = [...Object.keys(IDENTITY_TYPES), ...(isVoid ? [] : REQUIRED_STATE_FIELDS)];
  for (const key of new Set([...requiredKeys, ...Object.keys(payload)])) {
    assertValid(types.has(key), `payload.${key} is not allowed in this kind of entry`);
    const [hasType, typeName] = types.get(key);
    assertValid(hasType(payload[key]), `payload.${key} must be ${typeName}`);
  }
  assertValid(
    isCanonicalJson(payloadText, payload),
    'payload must be canonical JSON, with sorted, unique keys and no whitespace',
  );
  return normalizePayloadIds(payload);
}

/**
 * Checks everything about a posted entry that does not depend on the stored chain.
 * @param {import('./ledger.js').LedgerEntry} entry
 * @param {string} tattooId The tattoo that the entry is posted to.
 * @param {import('./ledger.js').HashFunction} computeSha256
 * @returns {Promise<object>} The parsed payload.
 * @throws {RuleViolation}
 */
export async function parseLedgerEntry(entry, tattooId, computeSha256) {
  const payload = parsePayload(entry.payload);
  assertValid(
    payload.kind === entry.kind,
    `payload.kind must equal kind ${entry.kind}, got ${payload.kind}`,
  );
  assertValid(
    payload.tattooId === tattooId,
    `payload.tattooId must be ${tattooId}, got ${payload.tattooId}`,
  );
  const expectedHash = await computeEntryHash(entry, computeSha256);
  assertValid(entry.hash === expectedHash, `hash must be ${expectedHash}, got ${entry.hash}`);
  return payload;
}
