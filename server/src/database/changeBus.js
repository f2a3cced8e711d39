import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { chunk, identity } from 'lodash-es';
import pg from 'pg';
import { createSerialTask } from '../serialTask.js';
import { getConnectionOptions } from './database.js';

const CHANNEL = 'plenum_changes';
const RECONNECT_DELAY_MS = 1000;
const MAX_QUERY_TIMEOUT_MS = 10_000;
// A NOTIFY payload must stay under 8,000 bytes.
const MAX_IDS_PER_PAYLOAD = 190;

/** Collects changes, merging those of one topic and site. A change is `{ topic, org_id, site_id, ids }`. */
export function createChangeSet() {
    const changesByKey = new Map();

    function add({ topic, org_id, site_id, ids }) {
        const key = getChangeKey({ topic, org_id, site_id });
        if (!changesByKey.has(key)) {
            changesByKey.set(key, { topic, org_id, site_id, ids: new Set() });
        }
        const mergedIds = changesByKey.get(key).ids;
        ids.forEach((id) => mergedIds.add(id));
    }

    /** Removes and returns the changes that `selectChanges` picks from all of them, which it gets oldest first. */
    function take(selectChanges = identity) {
        return selectChanges([...changesByKey.values()]).map((change) => {
            changesByKey.delete(getChangeKey(change));
            return { ...change, ids: [...change.ids] };
        });
    }

    return { add, take, isEmpty: () => changesByKey.size === 0 };
}

function getChangeKey({ topic, org_id, site_id }) {
    return `${topic} ${site_id ?? org_id}`;
}

/**
 * Carries committed changes to this process at once, and to every other by LISTEN and NOTIFY. It sends on its own
 * connection, because NOTIFY inside a writing transaction serialises all commits on one lock.
 *
 * Emits `change` for each change, and `gap` after a reconnect, when changes may have been missed.
 */
export function createChangeBus({ databaseUrl, timeoutMs = Infinity, logger }) {
    const queryTimeoutMs = Math.min(timeoutMs, MAX_QUERY_TIMEOUT_MS);
    const events = new EventEmitter();
    const senderId = randomUUID();
    const unsentChanges = createChangeSet();
    const sendTask = createSerialTask(sendChanges, logFailure);
    const checkTask = createSerialTask(checkConnection, logFailure);
    let client = null;
    let checkTimer = null;
    let reconnectTimer = null;
    let isStopped = false;

    function logFailure(error) {
        logger.warn({ reason: error.message }, 'change bus connection failed');
    }

    async function connect() {
        const newClient = new pg.Client(getConnectionOptions(databaseUrl, queryTimeoutMs));
        newClient.on('error', logFailure);
        newClient.on('notification', handleNotification);
        try {
            await newClient.connect();
            await newClient.query(`SET synchronous_commit = off; LISTEN ${CHANNEL}`);
        } catch (error) {
            await newClient.end();
            throw error;
        }
        newClient.once('end', scheduleReconnect);
        client = newClient;
    }

    function handleNotification({ payload }) {
        const { sender_id, ...change } = JSON.parse(payload);
        if (sender_id !== senderId) {
            events.emit('change', change);
        }
    }

    function scheduleReconnect() {
        client = null;
        if (!isStopped) {
            reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
        }
    }

    async function reconnect() {
        try {
            await connect();
        } catch (error) {
            logFailure(error);
            scheduleReconnect();
            return;
        }
        if (isStopped) {
            await client.end();
            return;
        }
        events.emit('gap');
        sendTask.run();
    }

    async function sendChanges() {
        const sendingClient = client;
        const changes = sendingClient ? unsentChanges.take() : [];
        if (changes.length === 0) {
            return;
        }
        const payloads = changes.flatMap((change) => splitChange({ ...change, sender_id: senderId }));
        try {
            await sendingClient.query(
                `SELECT count(pg_notify('${CHANNEL}', payload::text)) FROM json_array_elements($1) AS payload`,
                [JSON.stringify(payloads)],
            );
        } catch (error) {
            changes.forEach(unsentChanges.add);
            await sendingClient.end();
            throw error;
        }
    }

    /** A connection that only listens would never detect that it is half-open. */
    async function checkConnection() {
        const checkedClient = client;
        try {
            await checkedClient?.query('SELECT 1');
        } catch (error) {
            await checkedClient.end();
            throw error;
        }
    }

    async function start() {
        await connect();
        checkTimer = setInterval(checkTask.run, queryTimeoutMs);
    }

    function publish({ topic, org_id = null, site_id = null, ids = [] }) {
        const change = { topic, org_id, site_id, ids };
        events.emit('change', change);
        unsentChanges.add(change);
        sendTask.run();
    }

    async function stop() {
        isStopped = true;
        clearTimeout(reconnectTimer);
        clearInterval(checkTimer);
        await Promise.all([sendTask.waitUntilIdle(), checkTask.waitUntilIdle()]);
        await client?.end();
    }

    return { events, publish, start, stop, isConnected: () => client !== null };
}

function splitChange(change) {
    return change.ids.length === 0
        ? [change]
        : chunk(change.ids, MAX_IDS_PER_PAYLOAD).map((ids) => ({ ...change, ids }));
}
