/** @typedef {(response: import('axios').AxiosResponse) => boolean} ResponseCheck */

/** @type {ResponseCheck} */
export const isNoContent = ({ status }) => status === 204;

/** @type {ResponseCheck} */
export const isJpeg = ({ headers }) => String(headers['content-type']).startsWith('image/jpeg');

/**
 * @param {string} field
 * @returns {ResponseCheck} Accepts a JSON object that has `field`.
 */
export function requireField(field) {
  return ({ data }) => typeof data === 'object' && data?.[field] !== undefined;
}
