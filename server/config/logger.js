import pino from 'pino';

export const LOG_LEVELS = [...Object.keys(pino.levels.values), 'silent'];

/**
 * Copies named properties only: the `detail` of a PostgreSQL error can quote an email or a note.
 * @param {Error} error
 * @returns {object}
 */
export function serializeError({ name, code, message, stack, cause }) {
  return { name, code, message, stack, cause: cause ? serializeError(cause) : undefined };
}

/**
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] Default: standard output, written
 *   asynchronously and flushed at exit.
 * @returns {import('pino').Logger}
 */
export function createLogger(level, destination = pino.destination({ sync: false })) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
