import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { addDays, addMonths, countDays, getMonthStart, getWeekStart } from '../../../utils/calendarDate';
import { getCalendarDate } from '../../../utils/time';
import { findOrFail, replyWithList } from '../replies';
import { listSites } from './sites';
import { listUnits } from './units';

const BUCKET_MS = 15 * 60_000;
const HISTORY_BUCKET_COUNT = 97;
const PERIOD_STARTS = { day: (date) => date, week: getWeekStart, month: getMonthStart };
const DEFAULT_STARTS = {
    day: (date) => addDays(date, -13),
    week: (date) => addDays(getWeekStart(date), -11 * 7),
    month: (date) => addMonths(date, -5),
};

/** Without `state.usageDays`, each unit has run 8 h a day. A usage day is `{ unit_id, date, hours, setpoint }`. */
function listUsageDays(state, units, dates) {
    const usageDays =
        state.usageDays ??
        units.flatMap((unit) =>
            dates.map((date) => ({ unit_id: unit.id, date, hours: 8, setpoint: unit.setpoint })),
        );
    return usageDays.filter(
        (day) => dates.includes(day.date) && units.some((unit) => unit.id === day.unit_id),
    );
}

function createFigures(usageDays) {
    const hasData = usageDays.length > 0;
    return {
        operating_hours: hasData ? sumBy(usageDays, 'hours') : null,
        avg_setpoint: hasData ? meanBy(usageDays, 'setpoint') : null,
        avg_room_temp: null,
        coverage: hasData ? 1 : 0,
    };
}

function createUsage(context, { site_id, unit_id, interval = 'day', ...range }) {
    const site = findOrFail(listSites(context), site_id);
    const { to = getCalendarDate(Date.now(), site.timezone), from = DEFAULT_STARTS[interval](to) } = range;
    const siteUnits = listUnits(context).filter((unit) => unit.site_id === site.id);
    const units = unit_id ? [findOrFail(siteUnits, unit_id)] : siteUnits;
    const allDates = times(countDays(from, to), (index) => addDays(from, index));
    const getFigures = (someUnits, dates) => createFigures(listUsageDays(context.state, someUnits, dates));
    const unitUsages = units.map(({ id, name, zone }, index) => ({
        unit_id: id,
        name,
        zone,
        is_active: true,
        ...getFigures([units[index]], allDates),
    }));

    return {
        from,
        to,
        totals: getFigures(units, allDates),
        periods: Object.values(groupBy(allDates, PERIOD_STARTS[interval])).map((dates) => ({
            from: dates[0],
            to: dates.at(-1),
            ...getFigures(units, dates),
        })),
        units: orderBy(unitUsages, (unit) => unit.operating_hours ?? 0, 'desc'),
    };
}

function createMonthUsage(context, monthStart) {
    const to = addDays(addMonths(monthStart, 1), -1);
    return createUsage(context, { site_id: context.params.siteId, from: monthStart, to });
}

export const STATISTICS_ROUTES = {
    'GET /usage': (context) => ({ status: 200, body: createUsage(context, context.query) }),

    'GET /usage.csv': (context) => {
        const { periods } = createUsage(context, context.query);
        const lines = periods.map((period) => [period.from, period.to, period.operating_hours].join(','));
        return { status: 200, body: ['From,To,Operating hours', ...lines].join('\r\n') };
    },

    'GET /units/{unitId}/history': (context) => {
        const unit = findOrFail(listUnits(context), context.params.unitId);
        const firstTime = (Math.floor(Date.now() / BUCKET_MS) + 1 - HISTORY_BUCKET_COUNT) * BUCKET_MS;
        return replyWithList(
            times(HISTORY_BUCKET_COUNT, (index) => ({
                time: new Date(firstTime + index * BUCKET_MS).toISOString(),
                on_minutes: unit.power ? 15 : 0,
                observed_minutes: 15,
                avg_setpoint: unit.power ? unit.setpoint : null,
                avg_room_temp: unit.room_temp,
            })),
        );
    },

    'GET /sites/{siteId}/report': (context) => {
        const site = findOrFail(listSites(context), context.params.siteId);
        const monthStart = `${context.query.month}-01`;
        const body = {
            org_name: findOrFail(context.state.organisations, site.org_id).name,
            site_name: site.name,
            timezone: site.timezone,
            created_at: new Date().toISOString(),
            is_complete: true,
            usage: createMonthUsage(context, monthStart),
            previous_usage: createMonthUsage(context, addMonths(monthStart, -1)),
            alert_summaries: [],
            alerts: [],
            policies: [],
        };
        return { status: 200, body };
    },
};
