/** A refusal that the memory server sends as `{code, message}`. */
export class HttpError extends Error {
  /**
   * @param {number} status
   * @param {string} code
   * @param {string} message
   * @param {import('../../domain/ledger.js').LedgerHead} [head]
   */
  constructor(status, code, message, head) {
    super(message);
    Object.assign(this, { status, code, head });
  }
}

/**
 * @template Row
 * @param {Row | undefined | false} row
 * @returns {Row}
 */
export function requireRow(row) {
  if (!row) throw new HttpError(404, 'not_found', 'We couldn’t find that in your account.');
  return row;
}

/**
 * @param {unknown} isInUse
 * @param {string} parameterName
 * @returns {void}
 */
export function assertIdAvailable(isInUse, parameterName) {
  if (isInUse) {
    throw new HttpError(409, 'id_conflict', `${parameterName} is in use with other content`);
  }
}

/**
 * Stands in for the schema validation of the real server.
 * @param {unknown} body
 * @param {string[]} requiredFields
 * @param {string[]} [optionalFields]
 * @returns {void}
 */
export function assertBodyFields(body, requiredFields, optionalFields = []) {
  const fields = Object.keys(body ?? {});
  const invalidField =
    requiredFields.find((field) => !fields.includes(field)) ??
    fields.find((field) => ![...requiredFields, ...optionalFields].includes(field));
  if (invalidField) {
    throw new HttpError(400, 'invalid_request', `body.${invalidField} is missing or not allowed`);
  }
}
