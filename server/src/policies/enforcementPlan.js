import { DAY_MS, HOUR_MS } from '../time.js';
import { findAutoOff, listBrokenPolicies, planCorrections } from './actions.js';

// Equipment stores each write in memory that wears out. Daikin allows about 19 a day.
const WRITE_LIMITS = [
    { periodMs: HOUR_MS, maxCount: 3 },
    { periodMs: DAY_MS, maxCount: 12 },
];

export function isWithinWriteLimits(correctionTimes, currentTime) {
    return WRITE_LIMITS.every(
        ({ periodMs, maxCount }) =>
            correctionTimes.filter((time) => currentTime - time < periodMs).length < maxCount,
    );
}

/**
 * Decides what to do about a running unit.
 * @returns {{ steps, isAutoOff, isCorrection, unenforcedPolicy }} `isCorrection` says that the steps count against
 *     the write limits. `unenforcedPolicy` is a broken policy that no step puts right.
 */
export function planEnforcement(policies, unit, correctionTimes, currentTime) {
    const autoOff = findAutoOff(policies, unit);
    const isAutoOff = autoOff?.at <= currentTime;
    const brokenPolicies = isAutoOff ? [autoOff.policy] : listBrokenPolicies(policies, unit);
    const steps = isAutoOff
        ? [{ policy: autoOff.policy, action: { power: false } }]
        : planCorrections(policies, unit, brokenPolicies);

    // A switch-on earns one switch-off whatever the limits. Only repeating it counts as a correction.
    const isCorrection = steps.length > 0 && (!isAutoOff || unit.auto_off_at > unit.powered_on_at);
    if (isCorrection && !isWithinWriteLimits(correctionTimes, currentTime)) {
        return { steps: [], isAutoOff: false, isCorrection: false, unenforcedPolicy: brokenPolicies[0] };
    }
    const unenforcedPolicy = brokenPolicies.find((policy) => !steps.some((step) => step.policy === policy));
    return { steps, isAutoOff, isCorrection, unenforcedPolicy };
}
