import { groupBy, uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntries } from '../audit/writeAuditEntries.js';
import { enqueueCommands } from '../commands/enqueueCommands.js';
import { constrainAction, createCommandRequests } from './actions.js';
import {
    AUTOMATION_BATCH_SIZE,
    isInMaintenance,
    matchFreshReading,
    runExclusively,
    selectAutomationUnits,
    selectOpenCommandKinds,
} from './automationUnits.js';
import { loadUnitPolicies } from './policyQueries.js';
import { createSkipEntry, getOverdueTime, SKIP_REASONS } from './scheduleSkips.js';

// A run waits until its unit has a fresh reading, and is then queued as commands. If those expire, it waits again:
// a gateway still counts as online for two minutes after its connection has gone.

export const SCHEDULE_LOCK_NAME = 'schedules';
const MAX_ATTEMPT_COUNT = 3;

/** Runs the missed entries of units that are back, and skips those that have become too old. */
export async function retryScheduleRuns(runtime) {
    if (await runtime.database.queryOne(sql`SELECT FROM schedule_runs LIMIT 1`)) {
        await runExclusively(runtime.database, SCHEDULE_LOCK_NAME, settleQueuedRuns);
        await queueScheduleRuns(runtime);
    }
}

export async function queueScheduleRuns(runtime) {
    let unitCount;
    do {
        unitCount = await runExclusively(runtime.database, SCHEDULE_LOCK_NAME, (transaction) =>
            queueBatch(transaction, runtime),
        );
    } while (unitCount === AUTOMATION_BATCH_SIZE);
}

/** Deletes the runs whose commands have all been answered, and lets those with an expired command wait again. */
async function settleQueuedRuns(transaction) {
    await transaction.query(sql`
        WITH outcomes AS (
            SELECT runs.unit_id, policy_id, due_at,
                CASE WHEN attempt_count < ${MAX_ATTEMPT_COUNT} THEN outcome.expired_at END AS expired_at
            FROM schedule_runs AS runs
            CROSS JOIN LATERAL (
                SELECT bool_or(resolved_at IS NULL) AS is_open,
                    max(resolved_at) FILTER (WHERE state = 'expired') AS expired_at
                FROM commands WHERE unit_id = runs.unit_id AND created_at = queued_at AND actor_type = 'system'
            ) AS outcome
            WHERE queued_at IS NOT NULL AND is_open IS NOT TRUE
        ), requeued AS (
            UPDATE schedule_runs AS runs SET queued_at = NULL, expired_at = outcomes.expired_at
            FROM outcomes
            WHERE (runs.unit_id, runs.policy_id, runs.due_at) = (outcomes.unit_id, outcomes.policy_id, outcomes.due_at)
                AND outcomes.expired_at IS NOT NULL
        )
        DELETE FROM schedule_runs
        WHERE (unit_id, policy_id, due_at) IN (SELECT unit_id, policy_id, due_at FROM outcomes WHERE expired_at IS NULL)`);
}

/** Resolves to the number of units whose runs it queued or skipped. */
async function queueBatch(transaction, runtime) {
    const currentTime = runtime.clock.getCurrentTime();
    const runsByUnitId = groupBy(await listDecidableRuns(transaction, currentTime), 'unit_id');
    const unitIds = Object.keys(runsByUnitId);
    if (unitIds.length === 0) {
        return 0;
    }
    const units = await selectAutomationUnits(transaction, sql`units.id = ANY(${unitIds})`);
    const policiesByUnitId = await loadUnitPolicies(transaction, units);
    const plans = units.map((unit) =>
        planRuns(unit, runsByUnitId[unit.id], policiesByUnitId.get(unit.id), currentTime),
    );

    const commands = await enqueueCommands(
        transaction,
        runtime,
        plans.flatMap(({ requests }) => requests),
    );
    await transaction.query(sql`
        UPDATE schedule_runs SET queued_at = ${commands[0]?.created_at}, attempt_count = attempt_count + 1
        WHERE unit_id = ANY(${uniq(commands.map((command) => command.unit_id))}) AND queued_at IS NULL`);
    await transaction.query(
        sql`DELETE FROM schedule_runs WHERE unit_id = ANY(${unitIds}) AND queued_at IS NULL`,
    );
    await writeAuditEntries(
        transaction,
        plans.flatMap(({ skipEntries }) => skipEntries),
    );
    return unitIds.length;
}

/** Lists the waiting runs of units that can be commanded, and those that have waited too long. */
function listDecidableRuns(transaction, currentTime) {
    return transaction.query(sql`
        SELECT runs.unit_id, policy_id, due_at, action,
            ARRAY(${selectOpenCommandKinds(currentTime)}) AS open_command_kinds,
            EXISTS (
                SELECT FROM commands
                WHERE unit_id = units.id AND created_at > due_at
                    AND actor_type = 'user' AND state IN ('pending', 'sent', 'applied')
            ) AS has_user_command
        FROM schedule_runs AS runs JOIN units ON units.id = runs.unit_id
        WHERE queued_at IS NULL AND runs.unit_id = ANY(ARRAY(
            SELECT DISTINCT unit_id
            FROM schedule_runs
            JOIN unit_states USING (unit_id)
            JOIN units ON units.id = unit_id
            LEFT JOIN gateways ON gateways.id = units.gateway_id
            WHERE queued_at IS NULL AND (
                due_at <= ${getOverdueTime(currentTime)}
                OR ${matchFreshReading(currentTime)} AND (expired_at IS NULL OR observed_at > expired_at)
            )
            LIMIT ${AUTOMATION_BATCH_SIZE}
        ))`);
}

/** A unit's runs share one due time. Where two schedules set the same field, the newer schedule wins. */
function planRuns(unit, runs, policies, currentTime) {
    const steps = policies.flatMap((policy) =>
        runs.filter((run) => run.policy_id === policy.id).map(({ action }) => ({ policy, action })),
    );
    const skipReason = findSkipReason(unit, runs[0], currentTime);
    if (skipReason) {
        const skipEntries = steps.map(({ policy, action }) =>
            createSkipEntry(
                { ...unit, unit_id: unit.id, policy_name: policy.name, action },
                skipReason,
                currentTime,
            ),
        );
        return { requests: [], skipEntries };
    }
    const allowedSteps = steps.map(({ policy, action }) => ({
        policy,
        action: constrainAction(policies, unit, action),
    }));
    return {
        requests: createCommandRequests(unit, allowedSteps, runs[0].open_command_kinds),
        skipEntries: [],
    };
}

function findSkipReason(unit, { due_at, has_user_command }, currentTime) {
    if (due_at <= getOverdueTime(currentTime)) {
        return SKIP_REASONS.overdue;
    }
    if (isInMaintenance(unit, currentTime)) {
        return SKIP_REASONS.maintenance;
    }
    return has_user_command || unit.external_change_at > due_at ? SKIP_REASONS.changed : undefined;
}
