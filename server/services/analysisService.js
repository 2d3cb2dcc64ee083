import { BASELINE_FAILED_RESULT } from '../../domain/sessionResults.js';
import * as analysisRepository from '../repositories/analysisRepository.js';
import { runTransaction } from '../repositories/database.js';
import { lockTattoo } from '../repositories/tattooRepository.js';
import { recordTattooChange } from './tattooRevision.js';

const ABANDONED_RESULT = {
  status: 'failed',
  failureMessage: 'We couldn’t measure this photo. Redraw its boxes or retake it to try again.',
};

const listIds = (rows) => rows.map((row) => row.id);

/**
 * A session holds the id of the one job that may store its result. A change to the photo or the
 * rectangles of the session or its baseline replaces that id, which discards a stale result.
 * @param {{bulkPool: import('pg').Pool, analysisQueue: object, photoAnalyzer: object}} context
 * @returns {object}
 */
export function createAnalysisService({ bulkPool, analysisQueue, photoAnalyzer }) {
  /** A session waits without a job until its baseline has a result. */
  async function scheduleAnalyses(transaction, tattooId) {
    const sessions = await analysisRepository.listUnscheduledSessions(transaction, tattooId);
    if (sessions[0]?.baselineStatus === 'failed') {
      await analysisRepository.saveResult(transaction, listIds(sessions), BASELINE_FAILED_RESULT);
      return;
    }
    const readySessions = sessions.filter(
      ({ isBaseline, baselineStatus }) => isBaseline || baselineStatus === 'done',
    );
    if (readySessions.length === 0) return;
    const jobIds = await analysisRepository.assignJobIds(transaction, listIds(readySessions));
    await analysisQueue.enqueueJobs(transaction, jobIds);
  }

  async function lockJobTarget(transaction, jobId) {
    const target = await analysisRepository.findJobTarget(transaction, jobId);
    if (!target) return undefined;
    await lockTattoo(transaction, target.userId, target.tattooId);
    // A write may have superseded the job while this waited for the lock.
    return analysisRepository.findJobTarget(transaction, jobId);
  }

  async function finishJob(jobId, result) {
    await runTransaction(bulkPool, async (transaction) => {
      const target = await lockJobTarget(transaction, jobId);
      await analysisQueue.deleteJobs(transaction, [jobId]);
      if (!target) return;
      await analysisRepository.saveResult(transaction, [target.sessionId], result);
      await scheduleAnalyses(transaction, target.tattooId);
      await recordTattooChange(transaction, target.tattooId);
    });
    analysisQueue.wakeWorkers();
  }

  return {
    /** Requires the tattoo's lock. Call `wakeWorkers` after the commit. */
    async restartAnalyses(transaction, tattooId, sessionIds) {
      const staleJobIds = await analysisRepository.clearMeasurements(transaction, sessionIds);
      await analysisQueue.deleteJobs(transaction, staleJobIds);
      await scheduleAnalyses(transaction, tattooId);
    },

    /** Requires the locks of `tattoos`, which the transaction then deletes. */
    async cancelJobs(transaction, tattoos) {
      const jobIds = await analysisRepository.listJobIds(transaction, listIds(tattoos));
      await analysisQueue.deleteJobs(transaction, jobIds);
    },

    wakeWorkers: () => analysisQueue.wakeWorkers(),

    async runJob(jobId) {
      const input = await analysisRepository.findJobInput(bulkPool, jobId);
      await finishJob(jobId, input ? await photoAnalyzer.analyzePhoto(input) : ABANDONED_RESULT);
    },

    abandonJob: (jobId) => finishJob(jobId, ABANDONED_RESULT),
  };
}
