import { isEmpty, pick, sortBy } from 'lodash-es';
import sql from 'sql-template-tag';
import { requireFound } from '../http/problems.js';
import { resolveTargets } from '../units/targets.js';
import { findAutoOff, listBrokenPolicies, planCorrections } from './actions.js';
import { isInMaintenance, selectAutomationUnits } from './automationUnits.js';
import { describeConflict, findConflictingPolicy, listScheduleWarnings } from './conflicts.js';
import { parsePolicy } from './policyInput.js';
import { listSitePolicies } from './policyQueries.js';
import { filterUnitPolicies, isUnitTargeted } from './rules.js';

/** Resolves to the API's `PolicyPreview`. */
export async function previewPolicy({ database, clock }, site, input) {
    const currentTime = clock.getCurrentTime();
    const [policies, units] = await Promise.all([
        listSitePolicies(database, [site.id]),
        selectAutomationUnits(database, sql`units.site_id = ${site.id} AND gateway_id IS NOT NULL`),
    ]);
    const previous = input.id && requireFound(policies.find(({ id }) => id === input.id));
    const draft = await resolveTargets(
        database,
        site.id,
        parsePolicy(input, { site, previous, currentTime }),
    );
    const otherPolicies = policies.filter((policy) => policy !== previous);
    const targetedUnits = units.filter((unit) => isUnitTargeted(draft, unit));
    const conflictingPolicy = findConflictingPolicy(draft, otherPolicies, units);

    const changes = targetedUnits
        .filter((unit) => draft.enabled && !isInMaintenance(unit, currentTime))
        .map((unit) => {
            const after = planChange(draft, filterUnitPolicies(otherPolicies, unit), unit, currentTime);
            return { unit_id: unit.id, unit_name: unit.name, before: pick(unit, Object.keys(after)), after };
        })
        .filter(({ after }) => !isEmpty(after));
    return {
        unit_count: targetedUnits.length,
        changes: sortBy(changes, 'unit_name'),
        conflict: conflictingPolicy ? describeConflict(conflictingPolicy) : null,
        warnings: listScheduleWarnings(draft, otherPolicies, units),
    };
}

function planChange(draft, otherPolicies, unit, currentTime) {
    if (findAutoOff([draft], unit)?.at <= currentTime) {
        return { power: false };
    }
    const [correction] = planCorrections([draft, ...otherPolicies], unit, listBrokenPolicies([draft], unit));
    return correction?.action ?? {};
}
