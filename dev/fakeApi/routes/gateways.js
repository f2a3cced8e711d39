import { createGateway, createUnit } from '../factories';
import { findOrFail, ProblemError } from '../replies';

const CODE_INVALID = { status: 400, code: 'code_invalid', title: 'Code invalid' };
const ALREADY_CLAIMED = { status: 409, code: 'already_claimed', title: 'Already claimed' };

function normaliseCode(text) {
    return text.replace(/[\s-]/g, '').toUpperCase();
}

export function getClaimableSerial(state, label) {
    const serial = normaliseCode(label.serial);
    const device = state.unclaimedGateways.find((candidate) => candidate.serial === serial);
    if (device?.claim_code !== normaliseCode(label.claim_code)) {
        throw new ProblemError(CODE_INVALID);
    }
    if (state.gateways.some((gateway) => gateway.serial === serial)) {
        throw new ProblemError(ALREADY_CLAIMED);
    }
    return serial;
}

export const GATEWAY_ROUTES = {
    'POST /gateways/claim': ({ state, body }) => {
        const serial = getClaimableSerial(state, body);
        const gateway = createGateway(findOrFail(state.sites, body.site_id), {
            serial,
            name: body.name || serial,
        });
        state.gateways.push(gateway);
        state.units.push(createUnit(gateway, { name: 'L1.100', zone: null }));
        return { status: 201, body: gateway };
    },
};
