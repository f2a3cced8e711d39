import filter from 'lodash/filter';
import pull from 'lodash/pull';
import remove from 'lodash/remove';

import { createGateway } from '../factories';
import { findOrFail } from '../replies';
import { getClaimableSerial } from './gateways';

function getGateway({ state, organisationId, params }) {
    return findOrFail(filter(state.gateways, { org_id: organisationId }), params.gatewayId);
}

function listGatewayUnits(state, gateway) {
    return filter(state.units, { gateway_id: gateway.id });
}

function updateGatewayUnits(state, gateway, changes) {
    for (const unit of listGatewayUnits(state, gateway)) {
        Object.assign(unit, changes, { revision: unit.revision + 1 });
    }
}

export const GATEWAY_LIFE_CYCLE_ROUTES = {
    'GET /gateways/{gatewayId}': (context) => {
        const gateway = getGateway(context);
        const site = findOrFail(context.state.sites, gateway.site_id);
        return { status: 200, body: { ...gateway, site, units: listGatewayUnits(context.state, gateway) } };
    },

    'PATCH /gateways/{gatewayId}': (context) => ({
        status: 200,
        body: Object.assign(getGateway(context), { name: context.body.name.trim() }),
    }),

    'DELETE /gateways/{gatewayId}': (context) => {
        const gateway = getGateway(context);
        pull(context.state.gateways, gateway);
        remove(context.state.units, { gateway_id: gateway.id });
        return { status: 204 };
    },

    'POST /gateways/{gatewayId}/move': (context) => {
        const gateway = getGateway(context);
        gateway.site_id = findOrFail(context.state.sites, context.body.site_id).id;
        updateGatewayUnits(context.state, gateway, { site_id: gateway.site_id });
        return { status: 200, body: gateway };
    },

    'POST /gateways/{gatewayId}/replace': (context) => {
        const { state, body } = context;
        const oldGateway = getGateway(context);
        const gateway = createGateway(findOrFail(state.sites, oldGateway.site_id), {
            serial: getClaimableSerial(state, body),
            name: oldGateway.name,
        });
        state.gateways.splice(state.gateways.indexOf(oldGateway), 1, gateway);
        updateGatewayUnits(state, oldGateway, { gateway_id: gateway.id, online: true, gateway_online: true });
        return { status: 200, body: gateway };
    },

    'POST /units/{unitId}/decommission': ({ state, params }) => {
        pull(state.units, findOrFail(state.units, params.unitId));
        return { status: 204 };
    },
};
