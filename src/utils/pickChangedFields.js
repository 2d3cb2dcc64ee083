import { toCanonicalJson } from '../../domain/ledger';

/**
 * @param {object} original
 * @param {object} edited
 * @returns {object} The fields of `edited` whose values differ from those of `original`.
 */
export function pickChangedFields(original, edited) {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => toCanonicalJson(value) !== toCanonicalJson(original[field]),
    ),
  );
}
