import { keyBy, pick } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { requireValidDateRange } from '../http/dateRanges.js';
import { createFieldProblem, Problem, requireFound } from '../http/problems.js';
import { getLocalDate } from '../time.js';

const MAX_EXCEPTION_DAYS = 366;
const MAX_EXCEPTIONS_PER_SITE = 100;

export function pickExceptionFields(exception) {
    return pick(exception, ['name', 'start_date', 'end_date']);
}

/** Resolves to each site's `{ timezone, exceptions }` by id, with the exceptions that last until `startTime`. */
export async function loadSiteCalendars(database, siteIds, startTime) {
    const calendars = await database.query(sql`
        SELECT id, timezone,
            ARRAY(
                SELECT to_json(schedule_exceptions) FROM schedule_exceptions
                WHERE site_id = sites.id AND end_date >= (${startTime}::timestamptz AT TIME ZONE timezone)::date
                ORDER BY start_date, end_date, name
            ) AS exceptions
        FROM sites WHERE id = ANY(${siteIds})`);
    return keyBy(calendars, 'id');
}

export async function listScheduleExceptions({ database, clock }, siteId) {
    const calendars = await loadSiteCalendars(database, [siteId], clock.getCurrentTime());
    return requireFound(calendars[siteId]).exceptions;
}

/** Loads a schedule exception for a write, which must then pass `requirePermission`. */
export async function getOrganisationException({ database, member }, exceptionId) {
    return requireFound(
        await database.queryOne(sql`
            SELECT * FROM schedule_exceptions WHERE id = ${exceptionId} AND org_id = ${member.org_id}`),
    );
}

export async function createScheduleException(context, site, { name, start_date, end_date = start_date }) {
    requireValidDateRange(start_date, end_date, {
        maxDayCount: MAX_EXCEPTION_DAYS,
        fields: ['start_date', 'end_date'],
    });
    if (end_date < getLocalDate(context.clock.getCurrentTime(), site.timezone)) {
        throw createFieldProblem('end_date', 'This holiday is already over.');
    }
    if ((await listScheduleExceptions(context, site.id)).length >= MAX_EXCEPTIONS_PER_SITE) {
        throw new Problem('invalid_request', {
            title: `A site can have at most ${MAX_EXCEPTIONS_PER_SITE} holidays ahead.`,
        });
    }
    return context.database.runTransaction(async (transaction) => {
        const exception = await transaction.queryOne(sql`
            INSERT INTO schedule_exceptions (org_id, site_id, name, start_date, end_date)
            VALUES (${site.org_id}, ${site.id}, ${name}, ${start_date}, ${end_date})
            RETURNING *`);
        await recordExceptionChange(transaction, context, exception, {
            action: 'schedule_exception.create',
            after: pickExceptionFields(exception),
        });
        return exception;
    });
}

export function deleteScheduleException(context, exceptionId) {
    return context.database.runTransaction(async (transaction) => {
        const exception = requireFound(
            await transaction.queryOne(
                sql`DELETE FROM schedule_exceptions WHERE id = ${exceptionId} RETURNING *`,
            ),
        );
        await recordExceptionChange(transaction, context, exception, {
            action: 'schedule_exception.delete',
            before: pickExceptionFields(exception),
        });
    });
}

async function recordExceptionChange(transaction, context, { org_id, site_id }, auditEntry) {
    await writeAuditEntry(transaction, context, { site_id, ...auditEntry });
    transaction.publish({ topic: 'policies', org_id, site_id });
}
