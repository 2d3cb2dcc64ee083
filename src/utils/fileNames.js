/** Control and bidirectional marks, and characters that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[\0-\x20\x7f-\xa0\u2028-\u202e\u2066-\u2069"#%*./:<>?[\\\]^`{|}]+/g;

/**
 * @param {string} title May contain users' text.
 * @param {string} extension Without the dot.
 * @returns {string} One path segment, with each run of reserved characters replaced by a space.
 */
export function createFileName(title, extension) {
  return `${title.replace(RESERVED_CHARACTERS, ' ').trim()}.${extension}`;
}
