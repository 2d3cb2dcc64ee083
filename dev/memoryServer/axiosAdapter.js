import { Buffer } from 'node:buffer';

import { AxiosError, CanceledError } from 'axios';

function decodeRequestBody(data) {
  if (typeof data === 'string') return JSON.parse(data);
  return data ? new Uint8Array(data) : undefined;
}

function encodeResponseBody({ body, contentType }, responseType) {
  if (contentType?.startsWith('image/')) return new Uint8Array(body).buffer;
  const text = contentType ? body : (JSON.stringify(body) ?? '');
  return responseType === 'arraybuffer' ? new Uint8Array(Buffer.from(text)).buffer : text;
}

/**
 * @param {import('./createMemoryServer.js').MemoryServer['handleRequest']} handleRequest
 * @returns {import('axios').AxiosAdapter} Like a real one, it rejects as soon as a request is
 *   aborted, while the server goes on handling it.
 */
export function createAxiosAdapter(handleRequest) {
  return async (config) => {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      size: config.params?.size,
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
      body: decodeRequestBody(config.data),
    };
    const response = await new Promise((resolve, reject) => {
      config.signal?.addEventListener('abort', () => reject(new CanceledError()));
      handleRequest(request).then(resolve, reject);
    });
    if (!response) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return {
      config,
      status: response.status,
      headers: { 'content-type': response.contentType ?? 'application/json' },
      data: encodeResponseBody(response, config.responseType),
    };
  };
}
