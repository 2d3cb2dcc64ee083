import PgBoss from 'pg-boss';

/**
 * @typedef {object} AnalysisOptions
 * @property {number} concurrency Jobs that one instance runs at a time.
 * @property {number} jobTimeoutSeconds After this, an active job counts as lost and is retried.
 * @property {number} maintenanceIntervalSeconds How often lost jobs are looked for.
 * @property {number} retryDelaySeconds
 */
/** @typedef {{runJob: (jobId: string) => Promise<void>, abandonJob: (jobId: string) => Promise<void>}} JobHandlers */

const QUEUE_NAME = 'analyze-photo';
/** Only retries and the jobs of other instances wait for a poll. */
const POLL_INTERVAL_MS = 500;
const MAX_ATTEMPT_COUNT = 5;
/** pg-boss must keep retrying, because a job ends only by storing a result or a failure. */
const UNLIMITED_RETRY_COUNT = 2 ** 31 - 1;

const toBossDatabase = (db) => ({ executeSql: (text, values) => db.query(text, values) });

/**
 * A job is only an id: it has no data, and the transaction that stores its result deletes it.
 *
 * The workers call `fetch` rather than `work`. `work` does not await its own `complete` and `fail`
 * calls, so losing the database during a job would be an unhandled rejection.
 * @param {{pool: import('pg').Pool, options: AnalysisOptions, logger: import('pino').Logger}} context
 * @returns {Promise<object>}
 */
export async function openAnalysisQueue({ pool, options, logger }) {
  const boss = new PgBoss({
    db: toBossDatabase(pool),
    schedule: false,
    maintenanceIntervalSeconds: options.maintenanceIntervalSeconds,
  });
  boss.on('error', (error) => logger.warn({ err: error }, 'job queue maintenance failed'));
  await boss.start();
  await boss.createQueue(QUEUE_NAME);

  let workers = [];
  let pollTimer;
  let isClosing = false;
  let resolveWake;
  let nextWake;

  function wakeWorkers() {
    resolveWake?.();
    nextWake = new Promise((resolve) => (resolveWake = resolve));
  }

  async function attemptJob({ id, retryCount }, { runJob, abandonJob }) {
    try {
      await (retryCount < MAX_ATTEMPT_COUNT ? runJob(id) : abandonJob(id));
    } catch (error) {
      logger.error({ err: error, jobId: id, retryCount }, 'analysis job failed');
      await boss.fail(QUEUE_NAME, id).catch((queueError) => {
        logger.warn({ err: queueError, jobId: id }, 'job will be retried after its timeout');
      });
    }
  }

  async function runWorker(handlers) {
    while (!isClosing) {
      // Read before the fetch, so that a wake-up during the fetch is not lost.
      const wake = nextWake;
      const [job] = await boss.fetch(QUEUE_NAME, { includeMetadata: true, priority: false });
      await (job ? attemptJob(job, handlers) : wake);
    }
  }

  return {
    wakeWorkers,

    async enqueueJobs(transaction, jobIds) {
      const jobs = jobIds.map((id) => ({
        id,
        name: QUEUE_NAME,
        expireInSeconds: options.jobTimeoutSeconds,
        retryDelay: options.retryDelaySeconds,
        retryLimit: UNLIMITED_RETRY_COUNT,
      }));
      await boss.insert(jobs, { db: toBossDatabase(transaction) });
    },

    async deleteJobs(transaction, jobIds) {
      if (jobIds.length === 0) return;
      await boss.deleteJob(QUEUE_NAME, jobIds, { db: toBossDatabase(transaction) });
    },

    /** @param {JobHandlers} handlers */
    startWorkers(handlers) {
      wakeWorkers();
      pollTimer = setInterval(wakeWorkers, POLL_INTERVAL_MS);
      workers = Array.from({ length: options.concurrency }, () => runWorker(handlers));
    },

    /** Resolves once the active jobs have finished. */
    async close() {
      isClosing = true;
      clearInterval(pollTimer);
      wakeWorkers();
      await Promise.all(workers);
      await boss.stop();
    },
  };
}
