import sql from 'sql-template-tag';
import { matchFreshStates } from '../diagnostics/monitoredUnits.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';

/** The most units that one transaction of a sweep loads. */
export const AUTOMATION_BATCH_SIZE = 2000;

// No command stays open this long. The bound keeps the search for open ones off a unit's older commands.
const MAX_COMMAND_AGE_MS = 10 * MINUTE_MS;

/** Loads units with what automation needs to know of them. `condition` can refer to `units`. */
export function selectAutomationUnits(database, condition) {
    return database.query(sql`
        SELECT units.id, units.org_id, units.site_id, gateway_id, units.name, zone,
            modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step, maintenance_until,
            power, mode, setpoint, room_temp, fan, powered_on_at, external_change_at, auto_off_at
        FROM units
        JOIN unit_states ON unit_states.unit_id = units.id
        LEFT JOIN unit_automation_states AS automation ON automation.unit_id = units.id
        WHERE ${condition}`);
}

export function isInMaintenance(unit, currentTime) {
    return unit.maintenance_until > currentTime;
}

/** The condition on `unit_states` and `gateways` under which a unit's values can be acted on. */
export function matchFreshReading(currentTime) {
    return sql`gateways.online AND ${matchFreshStates(currentTime)}`;
}

/** Every command that is open at `time` was created after the returned time. */
export function getOldestOpenCommandTime(time) {
    return addMilliseconds(time, -MAX_COMMAND_AGE_MS);
}

/** A subquery for the kinds of the open commands of `units`. */
export function selectOpenCommandKinds(currentTime) {
    return sql`
        SELECT kind FROM commands
        WHERE commands.unit_id = units.id AND state IN ('pending', 'sent')
            AND commands.created_at > ${getOldestOpenCommandTime(currentTime)}`;
}

/**
 * Runs `callback` in a transaction that no other process runs under the same `lockName`, so each of its statements
 * sees all that an earlier holder did.
 */
export function runExclusively(database, lockName, callback) {
    return database.runTransaction(async (transaction) => {
        await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtext(${lockName}))`);
        return callback(transaction);
    });
}
