/**
 * @param {number} count
 * @param {string} singular
 * @param {string} [plural]
 * @returns {string} For example "1 session" or "3 sessions".
 */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/**
 * @param {number} fadePct
 * @returns {string} For example "50.0%".
 */
export function formatFadePct(fadePct) {
  return `${fadePct.toFixed(1)}%`;
}

/**
 * @param {{min: number, max: number}} range
 * @returns {string} For example "9–14".
 */
export function formatRange({ min, max }) {
  return `${min}–${max}`;
}

/**
 * @param {string} name
 * @returns {string} In quotes and a bidirectional isolate, so that a right-to-left name keeps its
 *   order inside an English sentence.
 */
export function quoteName(name) {
  return `“\u2068${name}\u2069”`;
}
