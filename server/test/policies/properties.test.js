import fc from 'fast-check';
import { range } from 'lodash-es';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import {
    constrainAction,
    createCommandRequests,
    listBrokenPolicies,
    planCorrections,
} from '../../src/policies/actions.js';
import { findConflictingPolicy } from '../../src/policies/conflicts.js';
import { isWithinWriteLimits } from '../../src/policies/enforcementPlan.js';
import { listDueOccurrences, resolveLocalTime } from '../../src/policies/occurrences.js';
import { findViolatedPolicy, getSetpointLimits, isSatisfiable } from '../../src/policies/rules.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';

fc.configureGlobal({ seed: 20260302, numRuns: 300 });

const MODES = ['cool', 'heat', 'fan', 'dry', 'auto'];
const WHOLE_SITE = { site_id: 'site', scope: 'site', zones: [], enabled: true, name: 'Policy' };

const setpoints = fc.constantFrom(...range(16, 32.5, 0.5));
const modeSets = fc.subarray(MODES, { minLength: 1 });
const limitPolicies = fc.uniqueArray(setpoints, { minLength: 2, maxLength: 2 }).map((ends) => ({
    ...WHOLE_SITE,
    type: 'setpoint_limits',
    config: { min: Math.min(...ends), max: Math.max(...ends) },
}));
const lockPolicies = modeSets.map((modes) => ({ ...WHOLE_SITE, type: 'mode_lock', config: { modes } }));
const policies = fc.oneof(limitPolicies, lockPolicies);
const policyLists = fc.array(policies, { maxLength: 4 });
const units = fc.record({
    power: fc.constant(true),
    mode: fc.constantFrom(...MODES),
    setpoint: fc.option(fc.integer({ min: 100, max: 350 }).map((tenths) => tenths / 10)),
    room_temp: fc.option(setpoints),
    fan: fc.constant('auto'),
    modes: modeSets,
    fan_speeds: fc.constant(['low', 'auto']),
    setpoint_min: fc.constantFrom(16, 18),
    setpoint_max: fc.constantFrom(30, 32),
    setpoint_step: fc.constantFrom(0.5, 1),
});
const actions = fc.record(
    {
        power: fc.boolean(),
        mode: fc.constantFrom(...MODES),
        setpoint: setpoints,
        fan: fc.constantFrom('low', 'high'),
    },
    { requiredKeys: [] },
);

// Each day is one on which the zone's clocks change: by an hour, by half an hour, or at midnight.
const transitionDays = fc.constantFrom(
    ['Europe/Berlin', '2026-03-29'],
    ['Europe/Berlin', '2026-10-25'],
    ['America/New_York', '2026-03-08'],
    ['America/New_York', '2026-11-01'],
    ['Australia/Lord_Howe', '2026-10-04'],
    ['Australia/Lord_Howe', '2026-04-05'],
    ['America/Santiago', '2026-09-06'],
    ['America/Havana', '2026-11-01'],
);
const nightTimes = fc
    .tuple(fc.constantFrom('00', '01', '02', '03', '23'), fc.constantFrom('00', '15', '30', '59'))
    .map((parts) => parts.join(':'));

function checkProperty(...arbitrariesAndPredicate) {
    fc.assert(fc.property(...arbitrariesAndPredicate));
}

test('a setpoint passes every policy exactly when it lies within the combined limits', () => {
    checkProperty(fc.array(limitPolicies, { minLength: 1 }), setpoints, (limits, setpoint) => {
        const { min, max } = getSetpointLimits(limits);
        const violatedPolicy = findViolatedPolicy(limits, { kind: 'setpoint', value: String(setpoint) });
        expect(violatedPolicy === undefined).toBe(min <= setpoint && setpoint <= max);
    });
});

test('no policy forbids a power-off', () => {
    checkProperty(policyLists, (list) => {
        expect(findViolatedPolicy(list, { kind: 'power', value: 'off' })).toBeUndefined();
    });
});

test('a policy conflicts exactly when adding it leaves no setpoint or no mode', () => {
    checkProperty(policyLists.filter(isSatisfiable), policies, (list, policy) => {
        expect(findConflictingPolicy(policy, list, []) === undefined).toBe(isSatisfiable([...list, policy]));
    });
});

test('automation never asks for a value that a policy forbids', () => {
    checkProperty(policyLists, units, actions, (list, unit, action) => {
        const steps = [{ policy: WHOLE_SITE, action: constrainAction(list, unit, action) }];
        const requests = createCommandRequests(unit, steps);
        expect(requests.filter((request) => findViolatedPolicy(list, request))).toEqual([]);
    });
});

test("automation asks only for setpoints on the unit's scale", () => {
    checkProperty(policyLists, units, setpoints, (list, unit, requestedSetpoint) => {
        const { setpoint } = constrainAction(list, unit, { setpoint: requestedSetpoint });
        const scale = range(unit.setpoint_min, unit.setpoint_max + unit.setpoint_step, unit.setpoint_step);
        expect([undefined, ...scale]).toContain(setpoint);
    });
});

test('automation sends nothing to a unit that already shows the action', () => {
    checkProperty(units, actions, (unit, action) => {
        expect(createCommandRequests({ ...unit, ...action }, [{ policy: WHOLE_SITE, action }])).toEqual([]);
    });
});

test('a corrected unit needs no second correction', () => {
    checkProperty(policyLists, units, (list, unit) => {
        const corrections = planCorrections(list, unit, listBrokenPolicies(list, unit));
        const correctedUnit = Object.assign({ ...unit }, ...corrections.map(({ action }) => action));
        expect(planCorrections(list, correctedUnit, listBrokenPolicies(list, correctedUnit))).toEqual([]);
    });
});

test('no hour holds more than 3 corrections and no day more than 12', () => {
    checkProperty(
        fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 150, maxLength: 200 }),
        (gapMinutes) => {
            const correctionTimes = [];
            let currentTime = 0;
            for (const minutes of gapMinutes) {
                currentTime += minutes * MINUTE_MS;
                if (isWithinWriteLimits(correctionTimes, currentTime)) {
                    correctionTimes.push(currentTime);
                }
            }
            const listSpans = (count) =>
                correctionTimes.slice(count).map((time, index) => time - correctionTimes[index]);
            expect(Math.min(...listSpans(3))).toBeGreaterThanOrEqual(HOUR_MS);
            expect(Math.min(...listSpans(12))).toBeGreaterThanOrEqual(DAY_MS);
        },
    );
});

test('a local time resolves to the first instant at which the clocks have reached it', () => {
    checkProperty(transitionDays, nightTimes, ([zone, date], time) => {
        const instantMs = resolveLocalTime(date, time, zone).getTime();
        const hasReached = (offsetMs) =>
            DateTime.fromMillis(instantMs + offsetMs, { zone }).toFormat('yyyy-MM-dd HH:mm') >=
            `${date} ${time}`;
        expect([0, -MINUTE_MS, -30 * MINUTE_MS, -HOUR_MS].map(hasReached)).toEqual([
            true,
            false,
            false,
            false,
        ]);
    });
});

test('a daily entry comes due once a day, however the time is split into sweeps', () => {
    const sweepMinutes = fc.uniqueArray(fc.integer({ min: 1, max: 3 * 1440 - 1 }), { maxLength: 8 });
    checkProperty(transitionDays, nightTimes, sweepMinutes, ([timezone, date], time, minutes) => {
        const entries = [{ weekdays: range(1, 8), time, action: { power: true } }];
        const startMs = resolveLocalTime(date, '12:00', timezone).getTime() - 2 * DAY_MS;
        const sweepTimes = [0, ...minutes.toSorted((first, second) => first - second), 3 * 1440].map(
            (minute) => new Date(startMs + minute * MINUTE_MS),
        );
        const occurrences = sweepTimes
            .slice(1)
            .flatMap(
                (end, index) =>
                    listDueOccurrences(entries, { timezone, exceptions: [] }, sweepTimes[index], end).due,
            );
        expect(occurrences).toHaveLength(3);
    });
});
