import { fileURLToPath } from 'node:url';

import express from 'express';
import OpenApiValidator from 'express-openapi-validator';

const SPEC_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const MAX_JSON_BYTES = 100 * 1024;

/**
 * @param {{validateResponses: boolean}} config
 * @returns {import('express').RequestHandler[]} Parses JSON bodies and checks them, the path and
 *   the query against openapi.yaml.
 */
export function createOpenApiValidation({ validateResponses }) {
  return [
    // HTTP clients send `null` for a POST without a body. The schemas decide where that is valid.
    express.json({ limit: MAX_JSON_BYTES, strict: false }),
    ...OpenApiValidator.middleware({
      apiSpec: SPEC_PATH,
      validateRequests: { coerceTypes: false },
      validateResponses,
      validateSecurity: false,
      fileUploader: false,
    }),
  ];
}
