import sql from 'sql-template-tag';
import { writeAuditEntries, writeAuditEntry } from '../audit/writeAuditEntries.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';

/** Returns the audit fields of starting maintenance mode for `minutes`, or of ending it when that is undefined. */
export function describeMaintenanceChange({ clock }, unit, minutes) {
    const isStart = minutes !== undefined;
    const endTime = isStart ? addMilliseconds(clock.getCurrentTime(), minutes * MINUTE_MS) : null;
    return {
        action: isStart ? 'unit.maintenance_start' : 'unit.maintenance_end',
        site_id: unit.site_id,
        unit_id: unit.id,
        before: { maintenance_until: unit.maintenance_until },
        after: { maintenance_until: endTime },
    };
}

/** Stores a change from `describeMaintenanceChange`. Ending a mode that is not on does nothing. */
export function updateMaintenance(context, unit, change) {
    const endTime = change.after.maintenance_until;
    return context.database.runTransaction(async (transaction) => {
        const updatedUnit = await transaction.queryOne(sql`
            UPDATE units SET maintenance_until = ${endTime}, maintenance_by = ${endTime ? context.user.id : null}
            WHERE id = ${unit.id} AND maintenance_until IS DISTINCT FROM ${endTime}
            RETURNING id`);
        if (updatedUnit) {
            await writeAuditEntry(transaction, context, change);
            publishMaintenanceChange(transaction, unit);
        }
    });
}

export function endExpiredMaintenance({ database, clock }) {
    const currentTime = clock.getCurrentTime();
    return database.runTransaction(async (transaction) => {
        const units = await transaction.query(sql`
            UPDATE units SET maintenance_until = NULL, maintenance_by = NULL
            FROM (
                SELECT id, maintenance_until FROM units WHERE maintenance_until <= ${currentTime}
                FOR NO KEY UPDATE SKIP LOCKED
            ) AS expired
            WHERE units.id = expired.id
            RETURNING units.id, org_id, site_id, expired.maintenance_until`);
        await writeAuditEntries(
            transaction,
            units.map((unit) => ({
                ...describeMaintenanceChange({ clock }, unit),
                org_id: unit.org_id,
                actor_type: 'system',
                at: currentTime,
            })),
        );
        units.forEach((unit) => publishMaintenanceChange(transaction, unit));
    });
}

/** `sites` reloads the unit's next scheduled action, which depends on the end time. */
function publishMaintenanceChange(transaction, { id, org_id, site_id }) {
    transaction.publish({ topic: 'units', org_id, site_id, ids: [id] });
    transaction.publish({ topic: 'sites', org_id, site_id });
}
