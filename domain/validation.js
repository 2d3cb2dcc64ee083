import { isCalendarDate } from './calendarDate.js';
import { KIRBY_DESAI_POINTS } from './kirbyDesai.js';
import {
  MAX_COST_MINOR,
  MAX_EMAIL_LENGTH,
  MAX_GOAL_FADE_PCT,
  MAX_LASER_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_BYTES,
  MAX_PRIOR_TREATMENT_COUNT,
  MAX_TREATMENT_COUNT,
  MIN_GOAL_FADE_PCT,
  MIN_PASSWORD_LENGTH,
  MIN_RECT_SIDE,
} from './limits.js';

/** @typedef {Record<string, string>} FieldErrors Messages for users by field; empty when valid. */
/** @typedef {{x: number, y: number, w: number, h: number}} Rect Fractions of the image sides. */

/** Absorbs floating-point error in sums such as 0.7 + 0.3. */
const RECT_TOLERANCE = 1e-9;
/** PostgreSQL text can hold neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

const ATTRIBUTE_MESSAGES = {
  skinType: 'Choose your skin type.',
  location: 'Choose where the tattoo is.',
  colors: 'Choose the ink colors.',
  inkAmount: 'Choose how much ink there is.',
  scarring: 'Choose how much scarring there is.',
  layering: 'Choose whether it covers an older tattoo.',
};

const omitValidFields = (errors) =>
  Object.fromEntries(Object.entries(errors).filter(([, message]) => message));

const isIntegerInRange = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;

const getRangeError = (value, min, max) =>
  isIntegerInRange(value, min, max) ? null : `Enter a whole number from ${min} to ${max}.`;

const getDateError = (date) => (isCalendarDate(date) ? null : 'Choose a date.');

/**
 * @param {string} text
 * @returns {number} Code points, as PostgreSQL and JSON Schema count them.
 */
export function countCharacters(text) {
  return [...text].length;
}

function getTextError(text, maxLength) {
  if (UNSTORABLE_CHARACTER.test(text)) return 'This has a character that can’t be saved.';
  return countCharacters(text) > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}

/**
 * @param {string} email
 * @returns {string}
 */
export function normalizeEmail(email) {
  return email.trim().toLowerCase().normalize('NFC');
}

/**
 * @param {string} email
 * @returns {string | null}
 */
export function getEmailError(email) {
  const normalizedEmail = normalizeEmail(email);
  if (normalizedEmail === '') return 'Enter your email address.';
  const textError = getTextError(normalizedEmail, MAX_EMAIL_LENGTH);
  if (textError) return textError;
  const isWellFormed = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/.test(normalizedEmail);
  return isWellFormed ? null : 'Enter an email address like name@example.com.';
}

/**
 * Keyboards differ in whether they send "é" as one code point or two.
 * @param {string} password
 * @returns {string}
 */
export function normalizePassword(password) {
  return password.normalize('NFC');
}

/**
 * @param {string} password A password being set, not one being checked at sign-in.
 * @returns {string | null}
 */
export function getPasswordError(password) {
  const normalizedPassword = normalizePassword(password);
  if (countCharacters(normalizedPassword) < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  if (new TextEncoder().encode(normalizedPassword).length > MAX_PASSWORD_BYTES) {
    return `That password is too long. Use up to ${MAX_PASSWORD_BYTES} letters, or fewer with emoji.`;
  }
  return getTextError(normalizedPassword, MAX_PASSWORD_BYTES);
}

/**
 * @param {{email: string, password: string}} credentials
 * @returns {FieldErrors}
 */
export function validateRegistration({ email, password }) {
  return omitValidFields({ email: getEmailError(email), password: getPasswordError(password) });
}

/**
 * @param {object} tattoo Every field in `TATTOO_FIELDS`.
 * @returns {FieldErrors}
 */
export function validateTattoo(tattoo) {
  const name = tattoo.name.trim();
  const attributeErrors = Object.entries(ATTRIBUTE_MESSAGES).filter(
    ([attribute]) => KIRBY_DESAI_POINTS[attribute][tattoo[attribute]] === undefined,
  );
  return omitValidFields({
    name: name === '' ? 'Give your tattoo a name.' : getTextError(name, MAX_NAME_LENGTH),
    ...Object.fromEntries(attributeErrors),
    startDate: getDateError(tattoo.startDate),
    priorTreatmentCount: getRangeError(tattoo.priorTreatmentCount, 0, MAX_PRIOR_TREATMENT_COUNT),
    goalFadePct: getRangeError(tattoo.goalFadePct, MIN_GOAL_FADE_PCT, MAX_GOAL_FADE_PCT),
    nextVisitDate: tattoo.nextVisitDate === null ? null : getDateError(tattoo.nextVisitDate),
  });
}

function getRectError({ x, y, w, h }, label) {
  if (Math.min(w, h) < MIN_RECT_SIDE - RECT_TOLERANCE) {
    return `Make the ${label} box a little bigger.`;
  }
  const isInside = Math.min(x, y) >= 0 && Math.max(x + w, y + h) <= 1 + RECT_TOLERANCE;
  return isInside ? null : `Keep the ${label} box inside the photo.`;
}

function doRectsOverlap(first, second) {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  return width > RECT_TOLERANCE && height > RECT_TOLERANCE;
}

/**
 * @param {{inkRect: Rect, skinRect: Rect}} rects
 * @returns {FieldErrors}
 */
export function validateRects({ inkRect, skinRect }) {
  const overlapError = doRectsOverlap(inkRect, skinRect)
    ? 'Move the boxes apart so they don’t overlap.'
    : null;
  return omitValidFields({
    inkRect: getRectError(inkRect, 'ink'),
    skinRect: getRectError(skinRect, 'skin') ?? overlapError,
  });
}

function getVisitDateError(visitDate, { isBaseline, otherSessions, today }) {
  const dateError = getDateError(visitDate);
  if (dateError) return dateError;
  if (visitDate > today) return 'The visit date can’t be in the future.';
  if (isBaseline && otherSessions.some((session) => session.visitDate < visitDate)) {
    return 'Your first photo can’t be dated after another session.';
  }
  if (otherSessions.some((session) => session.isBaseline && visitDate < session.visitDate)) {
    return 'The visit date can’t be before your first photo.';
  }
  return null;
}

function getCostError(cost) {
  if (cost === null) return null;
  if (!isIntegerInRange(cost.amountMinor, 0, MAX_COST_MINOR)) return 'Enter a valid price.';
  return /^[A-Z]{3}$/.test(cost.currency) ? null : 'Choose a currency.';
}

/**
 * @param {{visitDate: string, note: string, laserNote: string, treatmentCount: number,
 *   isHealing: boolean, cost: {amountMinor: number, currency: string} | null}} details
 * @param {{isBaseline: boolean, today: string,
 *   otherSessions: {visitDate: string, isBaseline: boolean}[]}} context `otherSessions` are the
 *   tattoo's other sessions that are not void.
 * @returns {FieldErrors}
 */
export function validateSessionDetails(details, context) {
  const isHealingBaseline = context.isBaseline && details.isHealing;
  return omitValidFields({
    visitDate: getVisitDateError(details.visitDate, context),
    note: getTextError(details.note, MAX_NOTE_LENGTH),
    laserNote: getTextError(details.laserNote, MAX_LASER_NOTE_LENGTH),
    treatmentCount: getRangeError(details.treatmentCount, 0, MAX_TREATMENT_COUNT),
    isHealing: isHealingBaseline ? 'Your first photo needs to show healed skin.' : null,
    cost: getCostError(details.cost),
  });
}
