import { setTimeout as sleep } from 'node:timers/promises';
import { runTaskList } from 'graphile-worker';
import { mapValues, noop } from 'lodash-es';
import pg from 'pg';
import { getConnectionOptions } from '../database/database.js';
import { SECOND_MS } from '../time.js';
import { createJobLogger } from './jobLogger.js';

const CONCURRENT_JOB_COUNT = 4;
// One connection listens, and the others fetch and complete jobs. Tasks use the runtime's database.
const CONNECTION_COUNT = 3;
const RESTART_DELAY_MS = SECOND_MS;

/** Runs `tasks` for the jobs in the database, from `start` until `stop`. */
export function createJobWorker(runtime, tasks) {
    const { config, logger } = runtime;
    const taskList = mapValues(tasks, (task) => (payload) => task(runtime, payload));
    const options = {
        concurrency: CONCURRENT_JOB_COUNT,
        noHandleSignals: true,
        logger: createJobLogger(logger),
        // Unbatched, a failure to record a job's result is an unhandled rejection. Batched, it ends the worker pool.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    const logFailure = (error) => logger.warn({ reason: error.message }, 'job worker failed');

    const pool = new pg.Pool({
        ...getConnectionOptions(config.databaseUrl, config.databaseTimeoutMs),
        max: CONNECTION_COUNT,
    });
    pool.on('error', logFailure);
    pool.on('connect', (client) => client.on('error', logFailure));

    const stopController = new AbortController();
    let workerPool;
    let completion;

    async function runUntilStopped() {
        const { signal } = stopController;
        while (!signal.aborted) {
            workerPool = runTaskList(options, taskList, pool);
            await workerPool.promise.catch(logFailure);
            workerPool = undefined;
            // The timer rejects only when `stop` aborts it.
            await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(noop);
        }
    }

    function start() {
        completion = runUntilStopped();
    }

    /** Lets the running jobs finish. */
    async function stop() {
        stopController.abort();
        await workerPool?.gracefulShutdown().catch(logFailure);
        await completion;
        await pool.end();
    }

    return { start, stop };
}
