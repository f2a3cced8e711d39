import { isEqual } from 'lodash-es';
import sql from 'sql-template-tag';
import { updateReadingAlerts } from '../alerts/readingAlerts.js';
import { storeCommandResults } from '../commands/resolveCommands.js';
import { matchIds, prepareStatement } from '../database/statements.js';
import { publishConnectivityChange } from '../gateways/connectivity.js';
import { recordExternalChanges } from '../policies/externalChanges.js';
import { storeUsage } from '../statistics/storeUsage.js';
import { storeParameterValues } from '../parameters/storeParameters.js';
import { SECOND_MS } from '../time.js';
import { planUpdate } from './planUpdate.js';
import { hasVisibleChange } from './unitState.js';
import { updateUnitStates } from './unitStateTable.js';

// A busy gateway's last_seen reaches phones at most once in each period of this length.
const LAST_SEEN_PUBLISH_PERIOD_MS = 20 * SECOND_MS;

/** Stores queued items in one transaction. Resolves to the sessions that were still current; the rest wrote nothing. */
export async function writeBatch({ database, clock }, items) {
    const currentTime = clock.getCurrentTime();
    const plannedUpdates = items.map((item) => planUpdate(item, currentTime.getTime()));

    const committedUpdates = await database.runTransaction(async (transaction) => {
        const previousRows = await updateGateways(transaction, plannedUpdates, currentTime);
        const updates = plannedUpdates.filter(({ session }) => previousRows.has(session.connectionId));
        const transitions = updates.flatMap((update) => update.transitions);

        await updateUnitStates(
            transaction,
            transitions.map((transition) => transition.current),
        );
        await updateReadingAlerts(transaction, transitions, currentTime);
        await storeParameterValues(transaction, updates, currentTime);
        await recordExternalChanges(transaction, transitions, currentTime);
        await storeCommandResults(
            transaction,
            updates.filter((update) => update.result),
            currentTime,
        );
        // Usage goes last, because it locks rows that the batches of one site share.
        await storeUsage(transaction, updates, currentTime);

        for (const update of updates) {
            publishUpdate(transaction, update, previousRows.get(update.session.connectionId), currentTime);
        }
        return updates;
    });

    committedUpdates.forEach(applyUpdateToSession);
    return new Set(committedUpdates.map((update) => update.session));
}

/** Updates and locks the gateways whose session is current. Resolves to their previous rows by connection id. */
async function updateGateways(transaction, updates, currentTime) {
    const rows = updates.map(({ session, lastSequence, unitSummary }) => ({
        id: session.gateway.id,
        connection_id: session.connectionId,
        last_sequence: lastSequence,
        unit_summary: unitSummary,
    }));
    const previousRows = await transaction.query(
        prepareStatement(sql`
        UPDATE gateways
        SET online = true, last_seen = ${currentTime}, last_sequence = batch.last_sequence,
            unit_summary = batch.unit_summary,
            online_since = CASE WHEN previous.online THEN online_since ELSE ${currentTime} END
        FROM json_to_recordset(${JSON.stringify(rows)})
            AS batch (id uuid, connection_id uuid, last_sequence bigint, unit_summary jsonb)
        CROSS JOIN LATERAL (
            SELECT online, last_seen FROM gateways
            WHERE id = batch.id AND connection_id = batch.connection_id
            FOR NO KEY UPDATE
        ) AS previous
        WHERE gateways.id = batch.id AND ${matchIds(
            sql`gateways.id`,
            rows.map((row) => row.id),
        )}
        RETURNING batch.connection_id, previous.online, previous.last_seen`),
    );
    return new Map(previousRows.map((row) => [row.connection_id, row]));
}

function publishUpdate(transaction, { session, transitions, unitSummary }, previousRow, currentTime) {
    const { id, org_id, site_id } = session.gateway;
    if (org_id === null) {
        return;
    }
    if (!previousRow.online) {
        const unitIds = [...session.unitStates.values()].map((state) => state.unit_id);
        publishConnectivityChange(transaction, session.gateway, unitIds);
        return;
    }
    const changedUnitIds = transitions
        .filter(({ previous, current }) => hasVisibleChange(previous, current))
        .map(({ current }) => current.unit_id);
    if (changedUnitIds.length > 0) {
        transaction.publish({ topic: 'units', org_id, site_id, ids: changedUnitIds });
    }
    if (!isEqual(unitSummary, session.unitSummary)) {
        transaction.publish({ topic: 'site_summaries', org_id, site_id });
    }
    if (getPublishPeriod(currentTime) !== getPublishPeriod(previousRow.last_seen)) {
        transaction.publish({ topic: 'gateways', org_id, site_id, ids: [id] });
    }
}

function getPublishPeriod(time) {
    return Math.floor(time.getTime() / LAST_SEEN_PUBLISH_PERIOD_MS);
}

function applyUpdateToSession({ session, transitions, lastSequence, unitSummary }) {
    session.lastSequence = lastSequence;
    session.unitSummary = unitSummary;
    // In place, because a state that lived from one report to the next would be garbage in the old generation.
    transitions.forEach(({ previous, current }) => Object.assign(previous, current));
}
