import { difference } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem, requireFound } from '../http/problems.js';
import { lockSite } from '../sites/siteQueries.js';
import { resolveTargets } from '../units/targets.js';
import { renameZones } from '../units/zones.js';
import { describeConflict, findConflictingPolicy } from './conflicts.js';
import { parsePolicy, pickPolicyFields } from './policyInput.js';
import { listSitePolicies, POLICY_COLUMNS } from './policyQueries.js';

const MAX_POLICIES_PER_SITE = 100;

const EDITED_COLUMNS = sql`
    name, type, scope, unit_ids, zones, config, enabled, enabled_at, updated_by, updated_at, evaluated_at, next_run_at`;

export function createPolicy(context, siteId, input) {
    return context.database.runTransaction(async (transaction) => {
        const { site, policies } = await lockSitePolicies(transaction, siteId);
        if (policies.length >= MAX_POLICIES_PER_SITE) {
            throw new Problem('invalid_request', {
                title: `A site can have at most ${MAX_POLICIES_PER_SITE} policies.`,
            });
        }
        const currentTime = context.clock.getCurrentTime();
        const draft = await resolveTargets(transaction, site.id, parsePolicy(input, { site, currentTime }));
        await requireNoConflict(transaction, draft, policies);

        const policy = await transaction.queryOne(sql`
            INSERT INTO policies (org_id, site_id, created_at, ${EDITED_COLUMNS})
            VALUES (${site.org_id}, ${site.id}, ${currentTime}, ${listEditedValues(context, draft, currentTime)})
            RETURNING ${POLICY_COLUMNS}`);
        await recordPolicyChange(transaction, context, 'policy.create', { after: policy });
        return policy;
    });
}

export function updatePolicy(context, { id, site_id }, input) {
    return context.database.runTransaction(async (transaction) => {
        const { site, policies } = await lockSitePolicies(transaction, site_id);
        const previous = requireFound(policies.find((policy) => policy.id === id));
        if (input.version !== undefined && input.version !== previous.version) {
            throw new Problem('edit_conflict');
        }
        const currentTime = context.clock.getCurrentTime();
        const draft = await resolveTargets(
            transaction,
            site.id,
            parsePolicy(input, { site, previous, currentTime }),
        );
        await requireNoConflict(transaction, draft, difference(policies, [previous]));

        const policy = await transaction.queryOne(sql`
            UPDATE policies
            SET (${EDITED_COLUMNS}) = (${listEditedValues(context, draft, currentTime)}), version = version + 1
            WHERE id = ${id}
            RETURNING ${POLICY_COLUMNS}`);
        await transaction.query(sql`DELETE FROM schedule_runs WHERE policy_id = ${id}`);
        await recordPolicyChange(transaction, context, 'policy.update', { before: previous, after: policy });
        return policy;
    });
}

export function deletePolicy(context, { id, site_id }) {
    return context.database.runTransaction(async (transaction) => {
        await lockSitePolicies(transaction, site_id);
        const policy = requireFound(
            await transaction.queryOne(
                sql`DELETE FROM policies WHERE id = ${id} RETURNING ${POLICY_COLUMNS}`,
            ),
        );
        await recordPolicyChange(transaction, context, 'policy.delete', { before: policy });
    });
}

/** Takes units that are leaving a site out of its policies. Call it when moving or decommissioning them. */
export async function removeUnitsFromPolicies(transaction, context, siteId, unitIds) {
    const { policies } = await lockSitePolicies(transaction, siteId);
    await transaction.query(sql`DELETE FROM schedule_runs WHERE unit_id = ANY(${unitIds})`);
    for (const previous of policies) {
        const remainingIds = difference(previous.unit_ids, unitIds);
        if (remainingIds.length < previous.unit_ids.length) {
            await storeTargets(transaction, context, previous, { ...previous, unit_ids: remainingIds });
        }
    }
}

/** @param {Map<string, string>} renames The new name of each renamed zone. */
export async function renamePolicyZones(transaction, context, siteId, renames) {
    const { policies } = await lockSitePolicies(transaction, siteId);
    for (const previous of policies.filter(({ zones }) => zones.some((zone) => renames.has(zone)))) {
        const zones = renameZones(previous.zones, renames);
        await storeTargets(transaction, context, previous, { ...previous, zones });
    }
}

async function storeTargets(transaction, context, previous, { unit_ids, zones }) {
    const policy = await transaction.queryOne(sql`
        UPDATE policies SET unit_ids = ${unit_ids}, zones = ${zones}, version = version + 1
        WHERE id = ${previous.id}
        RETURNING ${POLICY_COLUMNS}`);
    await recordPolicyChange(transaction, context, 'policy.update', { before: previous, after: policy });
}

/** A saved schedule is due at once with nothing to run, which makes the next sweep work out its first entry. */
function listEditedValues({ user }, draft, currentTime) {
    const scheduleTime = draft.enabled && draft.type === 'schedule' ? currentTime : null;
    return sql`
        ${draft.name}, ${draft.type}, ${draft.scope}, ${draft.unit_ids}, ${draft.zones}, ${draft.config},
        ${draft.enabled}, ${draft.enabled_at}, ${user.id}, ${currentTime}, ${scheduleTime}, ${scheduleTime}`;
}

/** Serialises the changes to a site's policies, so that two that conflict cannot both pass the check. */
async function lockSitePolicies(transaction, siteId) {
    const site = await lockSite(transaction, siteId);
    return { site, policies: await listSitePolicies(transaction, [siteId]) };
}

async function requireNoConflict(transaction, draft, otherPolicies) {
    const units = await transaction.query(sql`
        SELECT id, site_id, zone FROM units WHERE site_id = ${draft.site_id} AND gateway_id IS NOT NULL`);
    const conflictingPolicy = findConflictingPolicy(draft, otherPolicies, units);
    if (conflictingPolicy) {
        throw new Problem('policy_conflict', {
            title: describeConflict(conflictingPolicy),
            policy_name: conflictingPolicy.name,
        });
    }
}

async function recordPolicyChange(transaction, context, action, { before, after }) {
    const { org_id, site_id, name } = after ?? before;
    await writeAuditEntry(transaction, context, {
        action,
        site_id,
        policy_name: name,
        before: before && pickPolicyFields(before),
        after: after && pickPolicyFields(after),
    });
    transaction.publish({ topic: 'policies', org_id, site_id });
}
