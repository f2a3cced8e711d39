import { uniq } from 'lodash-es';
import sql, { raw } from 'sql-template-tag';
import { prepareStatement } from './statements.js';

// A partitioned table is described by `{ name, partitionMs, retentionMs }`: it is partitioned by range on one
// timestamptz column, and partitionMs is a whole number of days. Times are epoch milliseconds.

const LOCK_TIMEOUT = '200ms';

/** Rows older than this must not be written, because their partition may have been dropped. */
export function getRetentionStart(table, currentTimeMs) {
    return currentTimeMs - table.retentionMs;
}

/**
 * Makes sure that rows with these times can be inserted. It costs one catalogue query, unless maintainPartitions has
 * not created them ahead, as on a first start or after the clock was set.
 */
export async function ensurePartitions(transaction, table, times) {
    const startTimes = uniq(times.map((time) => time - (time % table.partitionMs)));
    if ((await findMissingPartitions(transaction, table, startTimes)).length === 0) {
        return;
    }
    await lockPartitionMaintenance(transaction);
    for (const startTime of await findMissingPartitions(transaction, table, startTimes)) {
        await createPartition(transaction, table, startTime);
    }
}

/** Creates the current and the next partition, and drops the expired ones. Call it from an hourly sweep. */
export async function maintainPartitions({ database, clock }, table) {
    const currentTimeMs = clock.getCurrentTime().getTime();
    await runWithLockTimeout(database, (transaction) =>
        ensurePartitions(transaction, table, [currentTimeMs, currentTimeMs + table.partitionMs]),
    );

    const lastExpiredName = getPartitionName(
        table,
        getRetentionStart(table, currentTimeMs) - table.partitionMs,
    );
    for (const name of await listPartitionNames(database, table)) {
        if (name <= lastExpiredName) {
            await runWithLockTimeout(database, async (transaction) => {
                // Two processes that drop one partition at once fail despite IF EXISTS.
                await lockPartitionMaintenance(transaction);
                await transaction.query(sql`DROP TABLE IF EXISTS ${raw(name)}`);
            });
        }
    }
}

/** A statement that waits for a table lock blocks the writes behind it, so it fails early and the next sweep retries. */
function runWithLockTimeout(database, callback) {
    return database.runTransaction(async (transaction) => {
        await transaction.query(sql`SELECT set_config('lock_timeout', ${LOCK_TIMEOUT}, true)`);
        await callback(transaction);
    });
}

function lockPartitionMaintenance(transaction) {
    return transaction.query(sql`SELECT pg_advisory_xact_lock(hashtext('partition_maintenance'))`);
}

function getPartitionName(table, startTime) {
    return `${table.name}_${new Date(startTime).toISOString().slice(0, 10).replaceAll('-', '')}`;
}

async function listPartitionNames(database, table) {
    const partitions = await database.query(
        prepareStatement(sql`
        SELECT relname FROM pg_inherits JOIN pg_class ON oid = inhrelid WHERE inhparent = ${table.name}::regclass`),
    );
    return partitions.map((partition) => partition.relname);
}

async function findMissingPartitions(transaction, table, startTimes) {
    const names = await listPartitionNames(transaction, table);
    return startTimes.filter((startTime) => !names.includes(getPartitionName(table, startTime)));
}

/** Unlike CREATE TABLE ... PARTITION OF, ATTACH PARTITION blocks neither reads nor writes of the parent. */
async function createPartition(transaction, table, startTime) {
    const name = raw(getPartitionName(table, startTime));
    const formatBound = (time) => raw(`'${new Date(time).toISOString()}'`);
    await transaction.query(sql`CREATE TABLE ${name} (LIKE ${raw(table.name)} INCLUDING ALL)`);
    await transaction.query(sql`
        ALTER TABLE ${raw(table.name)} ATTACH PARTITION ${name}
        FOR VALUES FROM (${formatBound(startTime)}) TO (${formatBound(startTime + table.partitionMs)})`);
}
