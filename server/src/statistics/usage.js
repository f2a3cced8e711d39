import { keyBy, range, sumBy } from 'lodash-es';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { BUCKET_MS, EMPTY_TOTALS, getBucketStart, TOTAL_NAMES } from './buckets.js';
import { listBucketTotals, listHourTotals, listPeriodTotals, listUnitTotals } from './usageQueries.js';

/** Resolves to the figures of the whole range, of each of its periods, and of each unit, most used first. */
export async function getUsage(runtime, filter, interval) {
    const [periods, units] = await Promise.all([
        listPeriodTotals(runtime, filter, interval),
        listUnitTotals(runtime, filter),
    ]);
    const wholeRange = {
        start_time: periods[0].start_time,
        end_time: periods.at(-1).end_time,
        ...Object.fromEntries(TOTAL_NAMES.map((name) => [name, sumBy(periods, name)])),
    };
    // A year of 500 units has 180,000 overlaps, which are several times faster on objects of one small shape.
    const unitSpans = units.map(pickSpan);
    const getPeriodFigures = (period) => getFigures(period, sumOverlapsMs(unitSpans, pickSpan(period)));
    const getExpectedMs = (unit) => getOverlapMs(pickSpan(unit), pickSpan(wholeRange));

    return {
        from: filter.from,
        to: filter.to,
        totals: getPeriodFigures(wholeRange),
        periods: periods.map((period) => ({ from: period.from, to: period.to, ...getPeriodFigures(period) })),
        units: units
            .filter((unit) => unit.observed_ms > 0 || getExpectedMs(unit) > 0)
            .map((unit) => ({
                unit_id: unit.id,
                name: unit.name,
                zone: unit.zone,
                is_active: unit.is_active,
                ...getFigures(unit, getExpectedMs(unit)),
            })),
    };
}

export async function listUsageSamples(runtime, filter) {
    const hours = await listHourTotals(runtime, filter);
    return hours.map((totals) => ({
        unit_id: filter.unitId,
        hour: totals.hour,
        ...getMinutes(totals),
        ...getAverages(totals),
    }));
}

/** Lists the buckets of the last 24 h, oldest first and the open one last. One without data has null averages. */
export async function listUnitHistory(runtime, unitId) {
    const lastStart = getBucketStart(runtime.clock.getCurrentTime().getTime());
    const firstStart = lastStart - DAY_MS;
    const buckets = await listBucketTotals(runtime, unitId, new Date(firstStart));
    const bucketsByStart = keyBy(buckets, (bucket) => bucket.bucket_start.getTime());

    return range(firstStart, lastStart + BUCKET_MS, BUCKET_MS).map((startTime) => {
        const totals = bucketsByStart[startTime] ?? EMPTY_TOTALS;
        return { time: new Date(startTime), ...getMinutes(totals), ...getAverages(totals) };
    });
}

function pickSpan({ start_time, end_time }) {
    return { start_time, end_time };
}

function sumOverlapsMs(spans, period) {
    return spans.reduce((totalMs, span) => totalMs + getOverlapMs(span, period), 0);
}

function getOverlapMs(first, second) {
    return Math.max(
        0,
        Math.min(first.end_time, second.end_time) - Math.max(first.start_time, second.start_time),
    );
}

/** `expectedMs` is the time for which readings were expected, summed over the units. */
function getFigures(totals, expectedMs) {
    const observedMs = totals.observed_ms ?? 0;
    return {
        operating_hours: observedMs > 0 ? computeRatio(totals.on_ms, HOUR_MS, 2) : null,
        ...getAverages(totals),
        coverage: computeRatio(observedMs, Math.max(observedMs, expectedMs), 4),
    };
}

function getMinutes(totals) {
    return {
        on_minutes: Math.round(totals.on_ms / MINUTE_MS),
        observed_minutes: Math.round(totals.observed_ms / MINUTE_MS),
    };
}

function getAverages(totals) {
    return {
        avg_setpoint: computeRatio(totals.setpoint_sum, totals.setpoint_ms, 2),
        avg_room_temp: computeRatio(totals.room_temp_sum, totals.room_temp_ms, 2),
    };
}

function computeRatio(dividend, divisor, fractionDigits) {
    // lodash's `round` goes through strings, which costs several milliseconds for a year of a large site.
    const scale = 10 ** fractionDigits;
    return divisor > 0 ? Math.round((dividend * scale) / divisor) / scale : null;
}
