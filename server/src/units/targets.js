import { compact, isEmpty, uniq } from 'lodash-es';
import sql from 'sql-template-tag';
import { Problem, throwFieldProblem } from '../http/problems.js';
import { createZoneResolver } from './zones.js';

// The targets of a policy or a threshold are its `scope`, `unit_ids` and `zones`.

/** Returns the targets of `input`. Those that an edit leaves out come from `previous`. */
export function parseTargets(input, previous, enabled) {
    const scope = input.scope ?? inferScope(input) ?? previous?.scope ?? 'units';
    const targets = {
        scope,
        unit_ids: scope === 'units' ? uniq(input.unit_ids ?? previous?.unit_ids) : [],
        zones: scope === 'zones' ? uniq(input.zones ?? previous?.zones) : [],
    };
    // A policy whose units have all left the site can still be switched off.
    if (enabled && scope === 'units' && targets.unit_ids.length === 0) {
        throwFieldProblem('unit_ids', 'Choose at least one unit.');
    }
    if (scope === 'zones' && targets.zones.length === 0) {
        throwFieldProblem('zones', 'Choose at least one zone.');
    }
    return targets;
}

function inferScope({ unit_ids, zones }) {
    if (!isEmpty(unit_ids) && !isEmpty(zones)) {
        throwFieldProblem('zones', 'Choose either units or zones.');
    }
    if (!isEmpty(zones)) {
        return 'zones';
    }
    return isEmpty(unit_ids) ? undefined : 'units';
}

/** Resolves to `draft` with its zones in the site's spelling, or throws not_found for a unit of another site. */
export async function resolveTargets(database, siteId, draft) {
    const units = await database.query(sql`
        SELECT id FROM units WHERE site_id = ${siteId} AND id = ANY(${draft.unit_ids})`);
    if (units.length < draft.unit_ids.length) {
        throw new Problem('not_found');
    }
    const resolveZone = createZoneResolver(await listSiteZones(database, siteId));
    return { ...draft, zones: uniq(draft.zones.map(resolveZone)) };
}

export function listUnitLabels(database, siteId) {
    return database.query(sql`
        SELECT id, site_id, name, zone FROM units WHERE site_id = ${siteId} AND gateway_id IS NOT NULL`);
}

/** A zone that a policy or a threshold targets exists, and keeps its spelling, while no unit is in it. */
export async function listSiteZones(database, siteId) {
    const rows = await database.query(sql`
        SELECT unnest(zones) AS zone FROM policies WHERE site_id = ${siteId}
        UNION ALL SELECT unnest(zones) FROM thresholds WHERE site_id = ${siteId}
        UNION ALL SELECT zone FROM units WHERE site_id = ${siteId} AND gateway_id IS NOT NULL`);
    return uniq(compact(rows.map(({ zone }) => zone)));
}

/** The SQL form of `isUnitTargeted`, for joining `table` with `units`. It leaves out decommissioned units. */
export function matchTargetedUnits(table) {
    return sql`
        units.site_id = ${table}.site_id AND units.gateway_id IS NOT NULL
        AND (${table}.scope = 'site' OR units.zone = ANY(${table}.zones) OR units.id = ANY(${table}.unit_ids))`;
}
