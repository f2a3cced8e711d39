import pg from 'pg';

// Longer than the period of the frequent sweeps, or a request would keep paying for a new connection.
const IDLE_TIMEOUT_MS = 300_000;

const { DATE, INT8, NUMERIC } = pg.types.builtins;

// By default pg returns these numbers as strings, and shifts a date into the process's time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);

export function getConnectionOptions(databaseUrl) {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
        // JIT compilation costs more than it saves on queries that take milliseconds.
        options: '-c jit=off -c TimeZone=UTC',
        types,
    };
}

/**
 * A database and a transaction both have `query` and `queryOne`, which take a `sql` template. Only a transaction
 * has `publish`, whose changes go to `publishChange` after the commit.
 */
export function createDatabase({ databaseUrl, logger, maxConnections, publishChange }) {
    const pool = new pg.Pool({
        ...getConnectionOptions(databaseUrl),
        max: maxConnections,
        idleTimeoutMillis: IDLE_TIMEOUT_MS,
    });
    const logConnectionError = (error) => logger.warn({ reason: error.message }, 'database connection lost');
    pool.on('error', logConnectionError);

    async function runTransaction(callback) {
        const client = await pool.connect();
        // The pool listens only to idle clients, and an unhandled error event ends the process.
        client.on('error', logConnectionError);
        const changes = [];
        let rollbackError;
        try {
            await client.query('BEGIN');
            const publish = (change) => changes.push(change);
            const result = await callback({ ...createQueryMethods(client), publish });
            await client.query('COMMIT');
            changes.forEach((change) => publishChange?.(change));
            return result;
        } catch (error) {
            await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
            throw error;
        } finally {
            client.off('error', logConnectionError);
            client.release(rollbackError);
        }
    }

    return { ...createQueryMethods(pool), runTransaction, pool, close: () => pool.end() };
}

function createQueryMethods(client) {
    async function query({ name, text, values }) {
        const { rows } = await client.query({ name, text, values });
        return rows;
    }

    /** Resolves to the first row, or undefined. */
    async function queryOne(statement) {
        const [row] = await query(statement);
        return row;
    }

    return { query, queryOne };
}
