/** Phone keyboards change case, curl quotes, join hyphens and vary emoji presentation. */
function normalizeName(name) {
  return name
    .normalize('NFKC')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[-–—]+/g, '-')
    .replace(/\ufe0f/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/**
 * @param {string} typedText
 * @param {string} name
 * @returns {boolean} Whether `typedText` is `name`, apart from case, spacing and punctuation style.
 */
export function isNameConfirmed(typedText, name) {
  return normalizeName(typedText) === normalizeName(name);
}
