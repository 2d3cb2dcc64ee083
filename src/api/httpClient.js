import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @typedef {import('axios').AxiosRequestConfig & {timeoutMs?: number, isTransfer?: boolean,
 *   isExpected: (response: import('axios').AxiosResponse) => boolean}} RequestOptions
 *   `isExpected` tells the API's answer from that of a captive portal. With `isTransfer`, the
 *   timeout counts from the last progress event.
 */
/** @typedef {(options: RequestOptions) => Promise<any>} SendRequest Resolves to the body. */

function parseErrorBody({ data, config }) {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function createResponseError(response, description) {
  const { status } = response;
  const body = parseErrorBody(response);
  if (status >= 400 && typeof body?.code === 'string' && typeof body.message === 'string') {
    return new ApiError({ status, code: body.code, message: body.message });
  }
  // A reverse proxy sends 413 and 5xx itself. Any other status may come from a captive portal or a
  // misrouted gateway, whose 404 or 401 must not delete a tattoo or sign the user out.
  if (status === 413) {
    return new ApiError({ status, code: 'too_large', message: 'This is too large to upload.' });
  }
  return new ApiError({
    status: status >= 500 ? status : null,
    code: 'invalid_response',
    message: `${description} got status ${status} with a body that is not the API's`,
  });
}

/**
 * @param {{apiUrl: string, httpAdapter?: import('axios').AxiosAdapter, token?: string,
 *   onUnauthorized?: () => void}} options The token is fixed for the client's lifetime, so a
 *   request can never go out under another account.
 * @returns {{sendRequest: SendRequest, headers: Record<string, string>, close: () => void}}
 *   `close` aborts the requests in flight and fails later ones.
 */
export function createHttpClient({ apiUrl, httpAdapter, token, onUnauthorized }) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const axios = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    headers,
    validateStatus: null,
  });
  const activeControllers = new Set();
  let isClosed = false;

  async function fetchResponse({ timeoutMs = REQUEST_TIMEOUT_MS, isTransfer, ...config }) {
    const controller = new AbortController();
    let timer;
    const restartTimer = () => {
      clearTimeout(timer);
      if (activeControllers.has(controller))
        timer = setTimeout(() => controller.abort(), timeoutMs);
    };
    const listeners = { onUploadProgress: restartTimer, onDownloadProgress: restartTimer };

    activeControllers.add(controller);
    restartTimer();
    if (isClosed) controller.abort();
    try {
      return await axios({ ...config, ...(isTransfer && listeners), signal: controller.signal });
    } finally {
      activeControllers.delete(controller);
      clearTimeout(timer);
    }
  }

  async function sendRequest({ isExpected, ...options }) {
    const description = `${options.method ?? 'GET'} ${options.url}`;
    const response = await fetchResponse(options).catch((error) => {
      if (!isAxiosError(error)) throw error;
      const code = isCancel(error) && !isClosed ? 'timeout' : 'network_error';
      throw new ApiError({ code, message: `${description} failed with ${code}` });
    });
    if (response.status < 300 && isExpected(response)) return response.data;

    const error = createResponseError(response, description);
    if (error.status === 401) onUnauthorized?.();
    throw error;
  }

  function close() {
    isClosed = true;
    activeControllers.forEach((controller) => controller.abort());
  }

  return { sendRequest, headers, close };
}
