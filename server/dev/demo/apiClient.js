/** @typedef {{apiUrl: string, token?: string}} ApiClient */

/**
 * @param {ApiClient} client
 * @param {string} method
 * @param {string} path
 * @param {object | Uint8Array} [body] Bytes are sent as a JPEG, and anything else as JSON.
 * @returns {Promise<any>} The parsed response, or null for status 204.
 * @throws {Error} For a status outside 200-299, with the response's `code`.
 */
export async function sendRequest({ apiUrl, token }, method, path, body) {
  const isPhoto = body instanceof Uint8Array;
  const response = await fetch(new URL(path, apiUrl), {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': isPhoto ? 'image/jpeg' : 'application/json' }),
    },
    body: isPhoto ? body : JSON.stringify(body),
  });
  const result = response.status === 204 ? null : await response.json();
  if (response.ok) return result;
  const message = `${method} ${path} returned ${response.status} ${result.code}: ${result.message}`;
  throw Object.assign(new Error(message), { code: result.code });
}
