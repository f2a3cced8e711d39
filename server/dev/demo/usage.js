import { range } from 'lodash-es';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { addDuration, BUCKET_MS, EMPTY_TOTALS } from '../../src/statistics/buckets.js';
import { storeBuckets } from '../../src/statistics/storeBuckets.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/time.js';
import { insertUsageDays } from '../insertUsageDays.js';

const DAY_COUNT = 90;
const OUTAGE = { siteName: 'Harbour Hotel', daysAgo: [4, 5] };
const CONTINUOUS_UNIT_NAMES = ['Server room', 'Comms room', 'Archive', 'Rare books', 'Pool hall'];
// The end of the history uses the unit's current values, so that the chart meets the live reading.
const CURRENT_STATE_MS = 2 * HOUR_MS;

/** Gives each unit 90 days of usage: whole days up to the day before yesterday, then 15-minute buckets. */
export async function seedUsage({ server: { database, clock } }) {
    const currentTime = clock.getCurrentTime();
    const installationTime = addMilliseconds(currentTime, -(DAY_COUNT + 1) * DAY_MS);
    const days = [];
    const buckets = [];

    for (const site of await database.query(sql`SELECT id, name, timezone FROM sites`)) {
        const today = DateTime.fromJSDate(currentTime, { zone: site.timezone }).startOf('day');
        const dates = range(DAY_COUNT).map((daysAgo) => createDate(today.minus({ days: daysAgo }), daysAgo));
        const reportedDates = dates.filter(
            ({ daysAgo }) =>
                daysAgo >= 2 && !(site.name === OUTAGE.siteName && OUTAGE.daysAgo.includes(daysAgo)),
        );
        for (const unit of await listUnits(database, site)) {
            days.push(...reportedDates.map((date) => createDay(unit, date)));
            buckets.push(...createBuckets(unit, [dates[1], dates[0]]));
        }
    }

    await insertUsageDays(database, days);
    await database.runTransaction((transaction) => storeBuckets(transaction, buckets, currentTime));
    await database.query(sql`UPDATE sites SET created_at = least(created_at, ${installationTime})`);
    await database.query(sql`UPDATE units SET created_at = least(created_at, ${installationTime})`);
}

function listUnits(database, site) {
    return database.query(sql`
        SELECT id, units.org_id, site_id, name, power, setpoint, room_temp, created_at,
            row_number() OVER (ORDER BY name) AS index, ${site.name.includes('Hotel')}::boolean AS is_in_hotel
        FROM units JOIN unit_states ON unit_id = id
        WHERE site_id = ${site.id}`);
}

function createDate(dayStart, daysAgo) {
    return { daysAgo, day: dayStart.toISODate(), startTime: dayStart.toMillis(), weekday: dayStart.weekday };
}

/** A repeatable pseudo-random number from 0 to 1. */
function getNoise(seed) {
    return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Hotels are busier at weekends and other sites nearly idle. A slow wave stands for the weather. */
function planDay(unit, { daysAgo, weekday }) {
    const weather = Math.sin(daysAgo / 4) + Math.cos(daysAgo / 23) + getNoise(daysAgo + 1) - 0.5;
    const weekendFactor = unit.is_in_hotel ? 1.2 : 0.25;
    const baselineHours = (5 + 8 * getNoise(unit.index)) * (weekday >= 6 ? weekendFactor : 1);
    const hours = baselineHours * (0.8 + 0.4 * getNoise(unit.index * 100 + daysAgo)) * (1 + 0.08 * weather);
    const isContinuous = CONTINUOUS_UNIT_NAMES.includes(unit.name);
    const setpointOffset = isContinuous
        ? 0
        : Math.round(getNoise(unit.index + daysAgo * 200) - 0.5 - weather) / 2;
    return {
        onFromMs: isContinuous ? 0 : Math.round((13 - hours / 2) * HOUR_MS),
        onMs: isContinuous ? DAY_MS : Math.round(hours * HOUR_MS),
        setpoint: unit.setpoint === null ? null : unit.setpoint + setpointOffset,
    };
}

function getTargetTemperature(power, setpoint) {
    return (setpoint ?? 24) + (power ? 0.3 : 3);
}

function createDay(unit, date) {
    const { onMs, setpoint } = planDay(unit, date);
    const createReading = (power) => ({ power, setpoint, room_temp: getTargetTemperature(power, setpoint) });
    const onTotals = addDuration(EMPTY_TOTALS, createReading(true), onMs);
    const totals = addDuration(onTotals, createReading(false), DAY_MS - onMs);
    return { unit_id: unit.id, org_id: unit.org_id, site_id: unit.site_id, day: date.day, ...totals };
}

/** The buckets from yesterday's start to the unit's first real reading. */
function createBuckets(unit, [yesterday, today]) {
    const endTime = unit.created_at.getTime();
    let roomTemperature = unit.room_temp;

    return range(yesterday.startTime, endTime, BUCKET_MS).map((startTime, index) => {
        const date = startTime < today.startTime ? yesterday : today;
        const { onFromMs, onMs, setpoint } = planDay(unit, date);
        const timeOfDayMs = startTime - date.startTime;
        const power = timeOfDayMs >= onFromMs && timeOfDayMs < onFromMs + onMs;
        const isRecent = endTime - startTime < CURRENT_STATE_MS;
        const target = isRecent
            ? unit
            : { power, setpoint, room_temp: getTargetTemperature(power, setpoint) };
        const rate = isRecent || power ? 0.35 : 0.1;
        roomTemperature +=
            (target.room_temp - roomTemperature) * rate + (getNoise(unit.index + index) - 0.5) / 5;

        const reading = { power: target.power, setpoint: target.setpoint, room_temp: roomTemperature };
        const totals = addDuration(EMPTY_TOTALS, reading, Math.min(BUCKET_MS, endTime - startTime));
        return { unit_id: unit.id, site_id: unit.site_id, bucket_start: startTime, ...totals };
    });
}
