import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem } from '../http/problems.js';
import { loadUnitPolicies } from './policyQueries.js';
import { findViolatedPolicy } from './rules.js';

/**
 * Resolves to the violated policy, or undefined, of each `{ unit, command }`, in one query at most.
 * A command is `{ kind, value }`, with the canonical value that `parseCommandValue` returns. A decommissioned `unit`
 * is undefined.
 */
export async function findViolatedPolicies(database, checks) {
    const constrainedUnits = checks
        .filter(({ unit, command }) => unit && (command.kind === 'setpoint' || command.kind === 'mode'))
        .map(({ unit }) => unit);
    const policiesByUnitId = await loadUnitPolicies(database, constrainedUnits);
    return checks.map(({ unit, command }) =>
        findViolatedPolicy(policiesByUnitId.get(unit?.id) ?? [], command),
    );
}

/** Returns the fields that a command's resolution or audit entry takes when `policy` refuses it. */
export function describeViolation(policy) {
    return { policy_name: policy.name, reason: `not allowed by the policy “${policy.name}”` };
}

/**
 * Throws policy_violation when a policy forbids the command. A refusal is audited as denied, so call this outside
 * the command's transaction.
 * @param {object} attempt Audit fields of the attempted command.
 */
export async function requireAllowedCommand(context, unit, command, attempt) {
    const [policy] = await findViolatedPolicies(context.database, [{ unit, command }]);
    if (!policy) {
        return;
    }
    await writeAuditEntry(context.database, context, {
        ...attempt,
        ...describeViolation(policy),
        result: 'denied',
    });
    throw new Problem('policy_violation', {
        title: `The policy “${policy.name}” doesn't allow this ${command.kind}.`,
        policy_name: policy.name,
    });
}
