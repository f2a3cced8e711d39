import { uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntries } from '../audit/writeAuditEntries.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { runExclusively } from './automationUnits.js';
import { listDueOccurrences } from './occurrences.js';
import { MATCH_TARGETED_UNITS } from './policyQueries.js';
import { loadSiteCalendars } from './scheduleExceptions.js';
import { queueScheduleRuns, SCHEDULE_LOCK_NAME } from './scheduleRuns.js';
import { createSkipEntry, getOverdueTime, SKIP_REASONS } from './scheduleSkips.js';

// After a longer downtime of the server, older entries are skipped without an audit entry each.
const MAX_LOOKBACK_MS = 7 * DAY_MS;

/** Turns the entries that have come due into one run per unit, and queues those runs' commands. */
export async function runDueSchedules(runtime) {
    const { database, clock } = runtime;
    const currentTime = clock.getCurrentTime();
    if (await database.queryOne(sql`SELECT FROM policies WHERE next_run_at <= ${currentTime} LIMIT 1`)) {
        await runExclusively(database, SCHEDULE_LOCK_NAME, (transaction) =>
            evaluateSchedules(transaction, currentTime),
        );
        await queueScheduleRuns(runtime);
    }
}

/** Makes a site's schedules work out their next entry again. Call it when the site's time zone changes. */
export async function resetSchedules(transaction, siteId, currentTime) {
    await transaction.query(sql`
        UPDATE policies SET evaluated_at = ${currentTime}, next_run_at = ${currentTime}
        WHERE site_id = ${siteId} AND next_run_at IS NOT NULL`);
}

async function evaluateSchedules(transaction, currentTime) {
    const earliestTime = addMilliseconds(currentTime, -MAX_LOOKBACK_MS);
    const schedules = await transaction.query(sql`
        SELECT id, org_id, site_id, name, config, greatest(evaluated_at, ${earliestTime}) AS start_time
        FROM policies WHERE next_run_at <= ${currentTime}
        FOR NO KEY UPDATE`);
    const siteIds = uniq(schedules.map(({ site_id }) => site_id));
    const calendars = await loadSiteCalendars(transaction, siteIds, earliestTime);
    const evaluations = schedules.map((schedule) =>
        evaluateSchedule(schedule, calendars[schedule.site_id], currentTime),
    );

    await storeRuns(
        transaction,
        evaluations.map(({ row }) => row),
        currentTime,
    );
    const supersededRuns = await deleteSupersededRuns(transaction);
    await writeAuditEntries(transaction, [
        ...evaluations.flatMap(({ skipEntries }) => skipEntries),
        ...supersededRuns.map((run) => createSkipEntry(run, SKIP_REASONS.superseded, currentTime)),
    ]);
    schedules.forEach(({ org_id, site_id }) => transaction.publish({ topic: 'policies', org_id, site_id }));
}

function evaluateSchedule({ id, org_id, site_id, name, config, start_time }, calendar, currentTime) {
    const { due, next } = listDueOccurrences(config.entries, calendar, start_time, currentTime);
    const latest = due.findLast(({ exception }) => !exception);
    const runnable = latest?.at > getOverdueTime(currentTime) ? latest : undefined;

    function getSkipReason(occurrence) {
        if (occurrence.exception) {
            return SKIP_REASONS.exception(occurrence.exception);
        }
        return occurrence === latest ? SKIP_REASONS.overdue : SKIP_REASONS.superseded;
    }

    return {
        row: { id, next_run_at: next.at, due_at: runnable?.at, action: runnable?.action },
        skipEntries: due
            .filter((occurrence) => occurrence !== runnable)
            .map((occurrence) =>
                createSkipEntry(
                    { org_id, site_id, policy_name: name, action: occurrence.action },
                    getSkipReason(occurrence),
                    currentTime,
                ),
            ),
    };
}

async function storeRuns(transaction, rows, currentTime) {
    await transaction.query(sql`
        WITH evaluated AS (
            UPDATE policies SET evaluated_at = ${currentTime}, next_run_at = batch.next_run_at
            FROM jsonb_to_recordset(${JSON.stringify(rows)})
                AS batch (id uuid, next_run_at timestamptz, due_at timestamptz, action jsonb)
            WHERE policies.id = batch.id
            RETURNING policies.*, batch.due_at, batch.action
        )
        INSERT INTO schedule_runs (unit_id, policy_id, due_at, org_id, action)
        SELECT units.id, policies.id, due_at, policies.org_id, action
        FROM evaluated AS policies JOIN units ON ${MATCH_TARGETED_UNITS}
        WHERE due_at IS NOT NULL`);
}

/** Keeps only each unit's latest runs. Resolves to the deleted ones that had sent nothing yet. */
function deleteSupersededRuns(transaction) {
    return transaction.query(sql`
        WITH superseded AS (
            DELETE FROM schedule_runs AS runs
            WHERE due_at < (SELECT max(due_at) FROM schedule_runs WHERE unit_id = runs.unit_id)
            RETURNING *
        )
        SELECT policies.org_id, site_id, unit_id, name AS policy_name, action
        FROM superseded JOIN policies ON policies.id = policy_id
        WHERE queued_at IS NULL`);
}
