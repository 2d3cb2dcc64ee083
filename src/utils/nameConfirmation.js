/** Zero-width and direction marks, which come with pasted text and can't be typed. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Phone keyboards change case, curl quotes, join hyphens and vary emoji presentation. */
function normalizeName(name) {
  return name
    .normalize('NFKC')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[-–—]+/g, '-')
    .replace(/\ufe0f/g, '')
    .replace(INVISIBLE_CHARACTERS, '')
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
