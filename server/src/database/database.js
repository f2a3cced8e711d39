import pg from 'pg';
import { HOUR_MS } from '../time.js';
import { isConnectionError } from './connectionErrors.js';

// Longer than the period of the frequent sweeps, or a request would keep paying for a new connection.
const IDLE_TIMEOUT_MS = 300_000;
const MAX_CONNECT_TIMEOUT_MS = 10_000;

const SESSION_SETTINGS = [
    'TimeZone=UTC',
    // JIT compilation costs more than it saves on queries that take milliseconds.
    'jit=off',
    // A sweep must not take the cores that commands and ingest need.
    'max_parallel_workers_per_gather=0',
    // The default assumes a rotating disk, and prefers a table scan to a covering index.
    'random_page_cost=1.1',
    // With the default of 4 MB, a sweep over 100,000 units cannot hash them and follows an index instead.
    "work_mem='16MB'",
];

const { DATE, INT8, NUMERIC } = pg.types.builtins;
const DEADLOCK_SQL_STATE = '40P01';
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

// By default pg returns these numbers as strings, and shifts a date into the process's time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);

/** Options of `query` for a deletion that cascades through a tenant's whole history. */
export const CASCADE_QUERY_OPTIONS = { timeoutMs: HOUR_MS };

/**
 * `timeoutMs` bounds both ends of a half-open connection: this process abandons the query, and
 * PostgreSQL rolls back the open transaction, whose locks would otherwise block the next connection.
 */
export function getConnectionOptions(databaseUrl, timeoutMs) {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: Math.min(timeoutMs ?? Infinity, MAX_CONNECT_TIMEOUT_MS),
        query_timeout: timeoutMs,
        idle_in_transaction_session_timeout: timeoutMs,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
        types,
    };
}

/**
 * A database and a transaction both have `query` and `queryOne`, which take a `sql` template. Only a transaction
 * has `publish`, whose changes go to `publishChange` after the commit.
 */
export function createDatabase({ databaseUrl, timeoutMs, logger, maxConnections, publishChange }) {
    const pool = new pg.Pool({
        ...getConnectionOptions(databaseUrl, timeoutMs),
        max: maxConnections,
        idleTimeoutMillis: IDLE_TIMEOUT_MS,
        // Not as start-up options, which `options` in the database's URL would replace.
        onConnect: (client) => client.query(SESSION_SETTINGS.map((setting) => `SET ${setting}`).join('; ')),
    });
    const logConnectionError = (error) => logger.warn({ reason: error.message }, 'database connection lost');
    pool.on('error', logConnectionError);

    /** A deadlock's victim runs again, so `callback` must have no effect outside the transaction. */
    async function runTransaction(callback) {
        for (let attemptCount = 1; ; attemptCount += 1) {
            try {
                return await attemptTransaction(callback);
            } catch (error) {
                if (error.code !== DEADLOCK_SQL_STATE || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) {
                    throw error;
                }
                logger.warn(
                    { attemptCount, detail: error.detail },
                    'retrying a transaction after a deadlock',
                );
            }
        }
    }

    async function attemptTransaction(callback) {
        const client = await pool.connect();
        // The pool listens only to idle clients, and an unhandled error event ends the process.
        client.on('error', logConnectionError);
        const changes = [];
        let connectionError;
        try {
            await client.query('BEGIN');
            const publish = (change) => changes.push(change);
            const result = await callback({ ...createQueryMethods(client), publish });
            await client.query('COMMIT');
            changes.forEach((change) => publishChange?.(change));
            return result;
        } catch (error) {
            if (isConnectionError(error)) {
                connectionError = error;
            } else {
                await client.query('ROLLBACK').catch((cause) => (connectionError = cause));
            }
            throw error;
        } finally {
            client.off('error', logConnectionError);
            // Releasing with an error closes the connection, which also ends its transaction.
            client.release(connectionError);
        }
    }

    return { ...createQueryMethods(pool), runTransaction, pool, close: () => pool.end() };
}

function createQueryMethods(client) {
    async function query({ name, text, values }, { timeoutMs } = {}) {
        const { rows } = await client.query({ name, text, values, query_timeout: timeoutMs });
        // V8 allocates pg's query callbacks in the old generation, where they hold the result until a major collection.
        // Moving the rows out of it lets them be collected young.
        return rows.splice(0);
    }

    /** Resolves to the first row, or undefined. */
    async function queryOne(statement) {
        const [row] = await query(statement);
        return row;
    }

    return { query, queryOne };
}
