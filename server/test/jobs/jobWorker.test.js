import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import { enqueueJobs } from '../../src/jobs/enqueueJobs.js';
import { createJobWorker } from '../../src/jobs/jobWorker.js';
import { runPendingJobs, waitForJobs } from '../support/mail.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function startWorker(task) {
    const worker = createJobWorker(server.runtime, { example: task });
    worker.start();
    onTestFinished(() => worker.stop());
    return task;
}

test('runs a job with its payload', async () => {
    const task = startWorker(vi.fn());

    await enqueueJobs(server.database, 'example', [{ id: 1 }]);
    await waitForJobs(server);

    expect(task).toHaveBeenCalledExactlyOnceWith(server.runtime, { id: 1 });
});

test('discards the job of a transaction that rolls back', async () => {
    const task = startWorker(vi.fn());

    const transactionResult = server.database.runTransaction(async (transaction) => {
        await enqueueJobs(transaction, 'example', [{ id: 1 }]);
        throw new Error('rollback');
    });
    await expect(transactionResult).rejects.toThrow('rollback');
    await waitForJobs(server);

    expect(task).not.toHaveBeenCalled();
});

test('retries a job that throws', async () => {
    const task = startWorker(vi.fn().mockRejectedValueOnce(new Error('first attempt')));

    await enqueueJobs(server.database, 'example', [{ id: 1 }]);
    await runPendingJobs(server);

    expect(task).toHaveBeenCalledTimes(2);
});

test('runs a job that a killed process had locked', async () => {
    await enqueueJobs(server.database, 'example', [{ id: 1 }]);
    await server.database.query(sql`
        UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '3 minutes'`);

    await server.runSweeps();
    const task = startWorker(vi.fn());
    await waitForJobs(server);

    expect(task).toHaveBeenCalledOnce();
});

test('keeps working after it fails to record the result of a job', async () => {
    const renameJobTable = (from, to) =>
        server.database.pool.query(`ALTER TABLE graphile_worker.${from} RENAME TO ${to}`);
    const warn = vi.spyOn(server.logger, 'warn');
    const task = startWorker(
        vi.fn().mockImplementationOnce(() => renameJobTable('_private_jobs', 'missing')),
    );
    await enqueueJobs(server.database, 'example', [{ id: 1 }]);
    await expect.poll(() => warn.mock.calls.flat()).toContain('job worker failed');
    await renameJobTable('missing', '_private_jobs');

    await enqueueJobs(server.database, 'example', [{ id: 2 }]);

    await expect.poll(() => task).toHaveBeenCalledWith(server.runtime, { id: 2 });
});

test('keeps working after losing its connections', async () => {
    const task = startWorker(vi.fn());
    await server.database.query(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()`);

    await vi.waitFor(() => enqueueJobs(server.database, 'example', [{ id: 3 }]));

    await expect.poll(() => task).toHaveBeenCalledWith(server.runtime, { id: 3 });
});
