import { groupBy, pick } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntries } from '../audit/writeAuditEntries.js';
import { describeValue } from '../commands/commandValues.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { CONTROL_FIELDS, isSameValue } from './actions.js';
import { getOldestOpenCommandTime } from './automationUnits.js';

// Equipment can take this long to show a value that it has been sent.
const COMMAND_EFFECT_WINDOW_MS = 2 * MINUTE_MS;

/**
 * Audits the changes that no command explains as made at the unit. Call it before the batch's command results are
 * stored, while the commands that those answer still count as sent.
 */
export async function recordExternalChanges(transaction, transitions, currentTime) {
    const changedTransitions = transitions.filter(({ previous, current }) =>
        hasChangedField(previous, current),
    );
    if (changedTransitions.length === 0) {
        return;
    }
    const commandsByUnitId = groupBy(
        await listRecentCommands(transaction, changedTransitions, currentTime),
        'unit_id',
    );
    const entries = changedTransitions.flatMap(({ gateway, previous, current }) => {
        const fields = listExternalFields(previous, current, commandsByUnitId[current.unit_id] ?? []);
        return fields.length === 0 ? [] : [createAuditEntry(gateway, previous, current, fields)];
    });
    if (entries.length === 0) {
        return;
    }
    await writeAuditEntries(transaction, entries);
    await transaction.query(sql`
        INSERT INTO unit_automation_states (unit_id, org_id, external_change_at)
        SELECT unit_id, org_id, at
        FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (unit_id uuid, org_id uuid, at timestamptz)
        ORDER BY unit_id
        ON CONFLICT (unit_id) DO UPDATE SET external_change_at = excluded.external_change_at`);
}

/** A value that appears or disappears, as in a first reading, has not been changed by anyone. */
function isFieldChanged(field, previous, current) {
    return (
        previous[field] !== null &&
        current[field] !== null &&
        !isSameValue(field, previous[field], current[field])
    );
}

function hasChangedField(previous, current) {
    return CONTROL_FIELDS.some((field) => isFieldChanged(field, previous, current));
}

function listExternalFields(previous, current, commands) {
    const changedFields = CONTROL_FIELDS.filter((field) => isFieldChanged(field, previous, current));
    const externalFields = changedFields.filter(
        (field) => !commands.some((command) => isExplainedByCommand(field, current[field], command)),
    );
    // Many units keep a setpoint and a fan speed for each mode, so those follow a commanded mode.
    const isModeCommanded = changedFields.includes('mode') && !externalFields.includes('mode');
    return isModeCommanded ? externalFields.filter((field) => field === 'power') : externalFields;
}

/** A command in flight explains any value, because its own audit entry will show what the unit took. */
function isExplainedByCommand(field, value, command) {
    if (command.state === 'sent') {
        return command.kind === field || command.kind === 'parameter';
    }
    return command.kind === field && isSameValue(field, value, describeValue(command, command.value)[field]);
}

function listRecentCommands(transaction, transitions, currentTime) {
    const windowStart = addMilliseconds(currentTime, -COMMAND_EFFECT_WINDOW_MS);
    return transaction.query(sql`
        SELECT unit_id, kind, value, state FROM commands
        WHERE unit_id = ANY(${transitions.map(({ current }) => current.unit_id)})
            AND created_at > ${getOldestOpenCommandTime(windowStart)}
            AND (state = 'sent' OR resolved_at >= ${windowStart})`);
}

function createAuditEntry({ org_id, site_id }, previous, current, fields) {
    return {
        org_id,
        site_id,
        unit_id: current.unit_id,
        actor_type: 'external',
        action: 'unit.external_change',
        before: pick(previous, fields),
        after: pick(current, fields),
        at: new Date(current.observed_at),
    };
}
