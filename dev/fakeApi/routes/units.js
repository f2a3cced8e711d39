import { matchesSearch } from '../../../utils/search';
import { findOrFail, replyWithList } from '../replies';
import { listSites } from './sites';

const NO_POLICIES = { setpoint_limits: null, mode_lock: null, next_action: null };

export function listUnits(context) {
    const siteIds = listSites(context).map((site) => site.id);
    return context.state.units.filter((unit) => siteIds.includes(unit.site_id));
}

export const UNIT_ROUTES = {
    'GET /units': (context) =>
        replyWithList(
            listUnits(context).filter((unit) =>
                matchesSearch(context.query.search, unit.name, unit.zone, unit.address),
            ),
        ),

    'GET /units/{unitId}': (context) => {
        const unit = findOrFail(listUnits(context), context.params.unitId);
        const site = findOrFail(context.state.sites, unit.site_id);
        return { status: 200, body: { policies: NO_POLICIES, ...unit, site } };
    },
};
