import filter from 'lodash/filter';
import pull from 'lodash/pull';
import sortBy from 'lodash/sortBy';

import { createId, createTimestamp } from '../factories';
import { findOrFail, replyWithList, replyWithNextVersion } from '../replies';
import { listSites } from './sites';

export function createPolicy(site, fields) {
    return {
        id: createId(),
        site_id: site.id,
        name: 'Public areas',
        type: 'setpoint_limits',
        scope: 'site',
        unit_ids: [],
        zones: [],
        config: { min: 20, max: 26 },
        enabled: true,
        version: 1,
        updated_by: null,
        updated_at: createTimestamp(),
        unit_count: fields?.unit_ids?.length ?? 0,
        correction_count: 0,
        next_action: null,
        ...fields,
    };
}

export function createPolicyPreview(fields) {
    return { unit_count: 0, changes: [], conflict: null, warnings: [], ...fields };
}

export const POLICY_ROUTES = {
    'GET /policies': ({ state, query }) => replyWithList(filter(state.policies, { site_id: query.site_id })),

    'POST /policies': (context) => {
        const policy = createPolicy(findOrFail(listSites(context), context.body.site_id), context.body);
        context.state.policies.push(policy);
        return { status: 201, body: policy };
    },

    'POST /policies/preview': () => ({ status: 200, body: createPolicyPreview() }),

    'GET /policies/{policyId}': ({ state, params }) => ({
        status: 200,
        body: findOrFail(state.policies, params.policyId),
    }),

    'PUT /policies/{policyId}': ({ state, params, body }) =>
        replyWithNextVersion(findOrFail(state.policies, params.policyId), body),

    'DELETE /policies/{policyId}': ({ state, params }) => {
        pull(state.policies, findOrFail(state.policies, params.policyId));
        return { status: 204 };
    },

    'GET /sites/{siteId}/schedule-exceptions': ({ state, params }) =>
        replyWithList(sortBy(filter(state.scheduleExceptions, { site_id: params.siteId }), 'start_date')),

    'POST /sites/{siteId}/schedule-exceptions': ({ state, params, body }) => {
        const exception = { id: createId(), site_id: params.siteId, end_date: body.start_date, ...body };
        state.scheduleExceptions.push(exception);
        return { status: 201, body: exception };
    },

    'DELETE /schedule-exceptions/{exceptionId}': ({ state, params }) => {
        pull(state.scheduleExceptions, findOrFail(state.scheduleExceptions, params.exceptionId));
        return { status: 204 };
    },
};
