import countBy from 'lodash/countBy';
import filter from 'lodash/filter';
import pull from 'lodash/pull';
import sortBy from 'lodash/sortBy';

import { summariseAlerts } from '../alerts';
import { createSite } from '../factories';
import { findOrFail, ProblemError, replyWithList } from '../replies';

const SITE_HAS_GATEWAYS = { status: 409, code: 'site_has_gateways', title: 'This site still has gateways.' };

export function listSites({ state, organisationId }) {
    return filter(state.sites, { org_id: organisationId });
}

function getSiteEquipment(state, site) {
    return {
        gateways: filter(state.gateways, { site_id: site.id }),
        units: filter(state.units, { site_id: site.id }),
    };
}

function createSiteSummary(state, site) {
    const { gateways, units } = getSiteEquipment(state, site);
    return {
        ...site,
        gateway_count: gateways.length,
        online_gateway_count: filter(gateways, 'online').length,
        unit_count: units.length,
        online_unit_count: filter(units, 'online').length,
        running_unit_counts: countBy(filter(units, { online: true, power: true }), 'mode'),
        ...summariseAlerts(state, (alert) => alert.site_id === site.id),
    };
}

export const SITE_ROUTES = {
    'GET /sites': (context) =>
        replyWithList(
            sortBy(listSites(context), 'name').map((site) => createSiteSummary(context.state, site)),
        ),

    'POST /sites': ({ state, organisationId, body }) => {
        const site = createSite(organisationId, body);
        state.sites.push(site);
        return { status: 201, body: site };
    },

    'GET /sites/{siteId}': (context) => {
        const site = findOrFail(listSites(context), context.params.siteId);
        return { status: 200, body: { ...site, ...getSiteEquipment(context.state, site) } };
    },

    'PUT /sites/{siteId}': (context) => {
        const site = findOrFail(listSites(context), context.params.siteId);
        return { status: 200, body: Object.assign(site, context.body) };
    },

    'DELETE /sites/{siteId}': (context) => {
        const site = findOrFail(listSites(context), context.params.siteId);
        if (getSiteEquipment(context.state, site).gateways.length > 0) {
            throw new ProblemError(SITE_HAS_GATEWAYS);
        }
        pull(context.state.sites, site);
        return { status: 204 };
    },
};
