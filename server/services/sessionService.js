import * as sessionRepository from '../repositories/sessionRepository.js';
import { findTattoo } from '../repositories/tattooRepository.js';
import { requireFound } from './ApiError.js';

/**
 * @param {import('../repositories/sessionRepository.js').SessionRow} session
 * @returns {import('../../src/api/schema').components['schemas']['Session']}
 */
export function toSessionResponse({ isBaseline, createdSeq, ...session }) {
  return session;
}

/**
 * Sessions are read here and written through the ledger.
 * @param {{pool: import('pg').Pool}} context
 * @returns {object}
 */
export function createSessionService({ pool }) {
  return {
    async listSessions({ userId }, tattooId) {
      const sessions = await sessionRepository.listSessions(pool, { id: tattooId, userId });
      if (sessions.length === 0) requireFound(await findTattoo(pool, userId, tattooId), 'tattoo');
      return sessions.map(toSessionResponse);
    },

    async getSession({ userId }, sessionId) {
      const tattooId = await sessionRepository.findTattooIdOfSession(pool, userId, sessionId);
      const session =
        tattooId && (await sessionRepository.findSession(pool, tattooId, sessionId.toLowerCase()));
      return toSessionResponse(requireFound(session, 'session'));
    },
  };
}
