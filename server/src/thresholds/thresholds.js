import { difference, pick } from 'lodash-es';
import sql, { empty, join, raw } from 'sql-template-tag';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { Problem, requireFound } from '../http/problems.js';
import { lockSite } from '../sites/siteQueries.js';
import { matchTargetedUnits, parseTargets, resolveTargets } from '../units/targets.js';
import { renameZones } from '../units/zones.js';

const MAX_THRESHOLDS_PER_SITE = 50;

const RULE_FIELDS = ['scope', 'unit_ids', 'zones', 'direction', 'temperature', 'delay_minutes', 'severity'];
const EDITED_FIELDS = ['name', ...RULE_FIELDS, 'enabled'];
const EDITED_COLUMNS = raw(EDITED_FIELDS.join(', '));
const COLUMNS = sql`id, org_id, site_id, ${EDITED_COLUMNS}, version`;

/** The audit trail words a plain `enabled` as a policy's. */
export function pickAuditedFields(threshold) {
    return { ...pick(threshold, ['name', ...RULE_FIELDS]), threshold_enabled: threshold.enabled };
}

/** With `unitId`, lists only the thresholds that apply to that unit. */
export function listThresholds(database, siteId, unitId) {
    const unitCondition = unitId
        ? sql`AND EXISTS (SELECT FROM units WHERE units.id = ${unitId} AND ${matchTargetedUnits(sql`thresholds`)})`
        : empty;
    return database.query(sql`
        SELECT ${COLUMNS} FROM thresholds WHERE site_id = ${siteId} ${unitCondition} ORDER BY sequence`);
}

/** Loads a threshold for a write, which must then pass `requirePermission`. */
export async function getOrganisationThreshold({ database, member }, thresholdId) {
    return requireFound(
        await database.queryOne(sql`
            SELECT ${COLUMNS} FROM thresholds WHERE id = ${thresholdId} AND org_id = ${member.org_id}`),
    );
}

export function createThreshold(context, site, input) {
    return context.database.runTransaction(async (transaction) => {
        const thresholds = await lockSiteThresholds(transaction, site.id);
        if (thresholds.length >= MAX_THRESHOLDS_PER_SITE) {
            throw new Problem('invalid_request', {
                title: `A site can have at most ${MAX_THRESHOLDS_PER_SITE} thresholds.`,
            });
        }
        const draft = await parseThreshold(transaction, site.id, input);
        const threshold = await transaction.queryOne(sql`
            INSERT INTO thresholds (org_id, site_id, ${EDITED_COLUMNS})
            VALUES (${site.org_id}, ${site.id}, ${listEditedValues(draft)})
            RETURNING ${COLUMNS}`);
        await recordChange(transaction, context, 'threshold.create', { after: threshold });
        return threshold;
    });
}

export function updateThreshold(context, { id, site_id }, input) {
    return context.database.runTransaction(async (transaction) => {
        const thresholds = await lockSiteThresholds(transaction, site_id);
        const previous = requireFound(thresholds.find((threshold) => threshold.id === id));
        if (input.version !== undefined && input.version !== previous.version) {
            throw new Problem('edit_conflict');
        }
        const draft = await parseThreshold(transaction, site_id, input, previous);
        if (draft.direction !== previous.direction || draft.temperature !== previous.temperature) {
            // FOR UPDATE waits for a running sweep, which could otherwise lock the breaches in another order.
            await transaction.query(sql`SELECT FROM thresholds WHERE id = ${id} FOR UPDATE`);
            await transaction.query(sql`DELETE FROM threshold_breaches WHERE threshold_id = ${id}`);
        }
        return storeChange(transaction, context, previous, draft);
    });
}

export function deleteThreshold(context, { id }) {
    return context.database.runTransaction(async (transaction) => {
        const threshold = requireFound(
            await transaction.queryOne(sql`DELETE FROM thresholds WHERE id = ${id} RETURNING ${COLUMNS}`),
        );
        await recordChange(transaction, context, 'threshold.delete', { before: threshold });
    });
}

/** Takes units that are leaving a site out of its thresholds. Call it when moving or decommissioning them. */
export async function removeUnitsFromThresholds(transaction, context, siteId, unitIds) {
    for (const previous of await lockSiteThresholds(transaction, siteId)) {
        const remainingIds = difference(previous.unit_ids, unitIds);
        if (remainingIds.length < previous.unit_ids.length) {
            await storeChange(transaction, context, previous, { ...previous, unit_ids: remainingIds });
        }
    }
}

/** @param {Map<string, string>} renames The new name of each renamed zone. */
export async function renameThresholdZones(transaction, context, siteId, renames) {
    const thresholds = await lockSiteThresholds(transaction, siteId);
    for (const previous of thresholds.filter(({ zones }) => zones.some((zone) => renames.has(zone)))) {
        const zones = renameZones(previous.zones, renames);
        await storeChange(transaction, context, previous, { ...previous, zones });
    }
}

async function lockSiteThresholds(transaction, siteId) {
    await lockSite(transaction, siteId);
    return listThresholds(transaction, siteId);
}

function parseThreshold(transaction, siteId, input, previous) {
    const enabled = input.enabled ?? previous?.enabled ?? true;
    return resolveTargets(transaction, siteId, {
        ...input,
        ...parseTargets(input, previous, enabled),
        enabled,
    });
}

function listEditedValues(draft) {
    return join(EDITED_FIELDS.map((field) => draft[field]));
}

async function storeChange(transaction, context, previous, draft) {
    const threshold = requireFound(
        await transaction.queryOne(sql`
            UPDATE thresholds SET (${EDITED_COLUMNS}) = (${listEditedValues(draft)}), version = version + 1
            WHERE id = ${previous.id}
            RETURNING ${COLUMNS}`),
    );
    await recordChange(transaction, context, 'threshold.update', { before: previous, after: threshold });
    return threshold;
}

async function recordChange(transaction, context, action, { before, after }) {
    const { org_id, site_id } = after ?? before;
    await writeAuditEntry(transaction, context, {
        action,
        site_id,
        before: before && pickAuditedFields(before),
        after: after && pickAuditedFields(after),
    });
    transaction.publish({ topic: 'thresholds', org_id, site_id });
}
