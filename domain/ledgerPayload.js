import { computeEntryHash, REQUIRED_STATE_FIELDS, toCanonicalJson } from './ledger.js';
import { RuleViolation } from './RuleViolation.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

const isString = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null;
const isUuid = (value) => isString(value) && UUID_PATTERN.test(value);
const isSha256 = (value) => isString(value) && /^[0-9a-f]{64}$/.test(value);
const isTimestamp = (value) =>
  isString(value) && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
const hasKeys = (value, keys) => isObject(value) && Object.keys(value).sort().join() === keys;
const isRect = (value) => hasKeys(value, 'h,w,x,y') && Object.values(value).every(Number.isFinite);
const isCost = (value) =>
  value === null ||
  (hasKeys(value, 'amountMinor,currency') &&
    Number.isFinite(value.amountMinor) &&
    isString(value.currency));

const IDENTITY_TYPES = {
  kind: [isString, 'a string'],
  tattooId: [isUuid, 'a lowercase UUID'],
  sessionId: [isUuid, 'a lowercase UUID'],
  createdAt: [isTimestamp, 'an ISO 8601 timestamp'],
};
const STATE_TYPES = {
  visitDate: [isString, 'a string'],
  photoKey: [isUuid, 'a lowercase UUID'],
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

/**
 * Checks the keys, types and canonical form of a payload. `assertEntryApplies` checks its values.
 * @param {string} payloadText
 * @returns {object}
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
    toCanonicalJson(payload) === payloadText,
    'payload must be canonical JSON, with sorted keys and no whitespace',
  );
  return payload;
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
