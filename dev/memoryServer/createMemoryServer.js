import { RuleViolation } from '../../domain/RuleViolation.js';
import { createAccountRoutes } from './accountRoutes.js';
import { analyzeSessions } from './analysis.js';
import { createAxiosAdapter } from './axiosAdapter.js';
import { HttpError, requireRow } from './HttpError.js';
import { createLedgerRoutes } from './ledgerRoutes.js';
import { createMediaRoutes } from './mediaRoutes.js';
import { createRows } from './rows.js';
import { createTattooRoutes } from './tattooRoutes.js';

/** @typedef {{method: string, path: string, size?: string, token?: string, body?: any}} Request */
/** @typedef {{status: number, body?: any, contentType?: string}} Response */
/**
 * @typedef {Record<string, (request: Request & {id?: string, user?: object}) =>
 *   [status: number, body?: any, contentType?: string]>} Routes By method and path.
 */
/**
 * @typedef {(request: Request, respond: () => Promise<Response | null>) =>
 *   Response | null | Promise<Response | null>} Interceptor Null drops the connection.
 */
/**
 * @typedef {object} MemoryServer
 * @property {import('./rows.js').Rows} rows
 * @property {Request[]} requests Every request that arrived, in order.
 * @property {(request: Request) => Promise<Response | null>} handleRequest
 * @property {import('axios').AxiosAdapter} httpAdapter
 * @property {(delayMs: number) => void} setDelayMs
 * @property {(isOffline: boolean) => void} setOffline
 * @property {(isFailing: boolean) => void} setServerError Answers every request with 500.
 * @property {(count: number) => void} forceConflicts Answers the next new entries with 409.
 * @property {(count: number) => void} loseResponses Applies the next writes without answering.
 * @property {() => void} revokeTokens
 * @property {(isPaused: boolean) => void} setAnalysisPaused Otherwise analysis ends with the write.
 * @property {(interceptor: Interceptor | null) => void} setInterceptor
 */

const PUBLIC_ROUTE = /\/(health|auth\/(register|login|platform|recover))$/;
const UUID_SEGMENT = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
const SERVER_ERROR = new HttpError(500, 'internal_error', 'Something went wrong on our side.');

function toErrorResponse(error) {
  const status = error instanceof RuleViolation ? 400 : error.status;
  if (!status) throw error;
  return { status, body: { code: error.code, message: error.message, head: error.head } };
}

/** @returns {MemoryServer} The API of server/openapi.yaml, without a database or a socket. */
export function createMemoryServer() {
  const rows = createRows();
  const requests = [];
  const switches = { delayMs: 0, conflictCount: 0, lostResponseCount: 0 };
  const routes = {
    ...createAccountRoutes(rows),
    ...createTattooRoutes(rows),
    ...createLedgerRoutes(rows, switches),
    ...createMediaRoutes(rows),
  };

  function requireUser(token) {
    const userId = rows.tokens.find((row) => row.token === token)?.userId;
    if (!userId) throw new HttpError(401, 'unauthorized', 'You’ve been signed out.');
    return rows.users.find(({ id }) => id === userId);
  }

  async function routeRequest(request) {
    const { method, path, token } = request;
    const route = requireRow(routes[`${method} ${path.replace(UUID_SEGMENT, ':id')}`]);
    const user = PUBLIC_ROUTE.test(path) ? undefined : requireUser(token);
    const id = UUID_SEGMENT.exec(path)?.[0].toLowerCase();
    const [status, body, contentType] = await route({ ...request, id, user });
    // A copy, so that later changes to the rows cannot reach a response that is still in transit.
    return {
      status,
      body: contentType || !body ? body : JSON.parse(JSON.stringify(body)),
      contentType,
    };
  }

  async function respond(request) {
    if (switches.isFailing) return toErrorResponse(SERVER_ERROR);
    const response = await routeRequest(request).catch(toErrorResponse);
    if (request.method === 'GET') return response;
    if (!switches.isAnalysisPaused) analyzeSessions(rows);
    return switches.lostResponseCount-- > 0 ? null : response;
  }

  async function handleRequest(request) {
    if (switches.isOffline) return null;
    requests.push(request);
    if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
    return switches.interceptor
      ? switches.interceptor(request, () => respond(request))
      : respond(request);
  }

  const createSetter = (name) => (value) => {
    switches[name] = value;
  };

  return {
    rows,
    requests,
    handleRequest,
    httpAdapter: createAxiosAdapter(handleRequest),
    setDelayMs: createSetter('delayMs'),
    setOffline: createSetter('isOffline'),
    setServerError: createSetter('isFailing'),
    forceConflicts: createSetter('conflictCount'),
    loseResponses: createSetter('lostResponseCount'),
    setInterceptor: createSetter('interceptor'),
    revokeTokens() {
      rows.tokens = [];
    },
    setAnalysisPaused(isPaused) {
      switches.isAnalysisPaused = isPaused;
      if (!isPaused) analyzeSessions(rows);
    },
  };
}
