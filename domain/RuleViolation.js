/** A write that breaks a product rule. The server answers it with 400 and `{code, message}`. */
export class RuleViolation extends Error {
  /**
   * @param {string} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'RuleViolation';
    this.code = code;
  }
}

/**
 * @param {import('./validation.js').FieldErrors} fieldErrors
 * @returns {void}
 * @throws {RuleViolation} With the first field's message.
 */
export function assertNoFieldErrors(fieldErrors) {
  const [message] = Object.values(fieldErrors);
  if (message) throw new RuleViolation('invalid_field', message);
}
