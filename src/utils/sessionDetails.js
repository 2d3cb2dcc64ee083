import { validateSessionDetails } from '../../domain/validation';
import { formatAmountInput, parseAmount } from './money';
import { getDefaultTreatmentCount } from './treatmentCounts';

/**
 * @typedef {object} DetailsContext
 * @property {import('../stores/tattooView').SessionView[]} sessions The tattoo's, by index.
 * @property {import('../stores/tattooView').SessionView} [session] Absent for a new capture.
 * @property {string} today
 * @property {string} localeCurrency
 * @property {string} decimalSeparator
 */
/**
 * @typedef {object} DetailsValues The values of the session details form.
 * @property {string} visitDate
 * @property {string} note
 * @property {string} laserNote
 * @property {boolean} isHealing
 * @property {number | null} treatmentCount Null follows the default for `visitDate`.
 * @property {string} price
 * @property {string} currency
 */

/**
 * @param {DetailsContext} context
 * @returns {DetailsValues}
 */
export function getInitialValues({ sessions, session, today, localeCurrency, decimalSeparator }) {
  const cost = session?.cost;
  const currency = (cost ?? sessions.findLast((other) => other.cost)?.cost)?.currency;
  return {
    visitDate: session?.visitDate ?? today,
    note: session?.note ?? '',
    laserNote: (session ?? sessions.findLast((other) => other.laserNote))?.laserNote ?? '',
    isHealing: session?.isHealing ?? false,
    treatmentCount: session?.treatmentCount ?? null,
    price: cost ? formatAmountInput(cost.amountMinor, { currency, decimalSeparator }) : '',
    currency: currency ?? localeCurrency,
  };
}

/**
 * @param {string} visitDate
 * @param {DetailsContext} context
 * @returns {'baseline' | 'replacementBaseline' | 'session'} A new photo that is older than the
 *   baseline can only be saved as its replacement.
 */
export function getSessionRole(visitDate, { sessions, session }) {
  if (session) return session.isBaseline ? 'baseline' : 'session';
  if (sessions.length === 0) return 'baseline';
  return visitDate < sessions[0].visitDate ? 'replacementBaseline' : 'session';
}

function parsePrice({ price, currency }, { decimalSeparator }) {
  return price.trim() === '' ? {} : parseAmount(price, { currency, decimalSeparator });
}

/**
 * @param {DetailsValues} values
 * @param {DetailsContext} context
 * @returns {Parameters<typeof validateSessionDetails>[0]} The session fields to save.
 */
export function toSessionDetails(values, context) {
  const { visitDate, isHealing, currency } = values;
  const { amountMinor } = parsePrice(values, context);
  const treatmentCount =
    values.treatmentCount ?? getDefaultTreatmentCount(context.sessions, visitDate);
  return {
    visitDate,
    note: values.note.trim(),
    laserNote: values.laserNote.trim(),
    isHealing,
    treatmentCount: getSessionRole(visitDate, context) === 'session' ? treatmentCount : 0,
    cost: amountMinor === undefined ? null : { amountMinor, currency },
  };
}

/**
 * @param {DetailsValues} values
 * @param {DetailsContext} context
 * @returns {import('../../domain/validation').FieldErrors} By form field.
 */
export function validateDetailsValues(values, context) {
  const role = getSessionRole(values.visitDate, context);
  const otherSessions = context.sessions.filter(({ id }) => id !== context.session?.id);
  const { cost: costError, ...errors } = validateSessionDetails(toSessionDetails(values, context), {
    isBaseline: role !== 'session',
    otherSessions: role === 'replacementBaseline' ? [] : otherSessions,
    today: context.today,
  });
  return { ...errors, price: parsePrice(values, context).errorMessage ?? costError };
}
