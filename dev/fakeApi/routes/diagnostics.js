import pull from 'lodash/pull';
import times from 'lodash/times';

import { createId } from '../factories';
import { findOrFail, replyWithList, replyWithNextVersion } from '../replies';

const MINUTE_MS = 60_000;
const HISTORY_PERIODS = {
    day: { pointCount: 97, intervalMs: 15 * MINUTE_MS },
    week: { pointCount: 169, intervalMs: 60 * MINUTE_MS },
};

export const DIAGNOSTICS_ROUTES = {
    'GET /sites/{siteId}/thresholds': ({ state, params, query }) =>
        replyWithList(
            state.thresholds.filter(
                ({ site_id, scope, unit_ids }) =>
                    site_id === params.siteId &&
                    (!query.unit_id || scope !== 'units' || unit_ids.includes(query.unit_id)),
            ),
        ),

    'POST /sites/{siteId}/thresholds': ({ state, params, body }) => {
        const threshold = { id: createId(), site_id: params.siteId, ...body, version: 1 };
        state.thresholds.push(threshold);
        return { status: 201, body: threshold };
    },

    'PUT /thresholds/{thresholdId}': ({ state, params, body }) =>
        replyWithNextVersion(findOrFail(state.thresholds, params.thresholdId), body),

    'DELETE /thresholds/{thresholdId}': ({ state, params }) => {
        pull(state.thresholds, findOrFail(state.thresholds, params.thresholdId));
        return { status: 204 };
    },

    /** Alternates between 1 below and 1 above the current value. */
    'GET /units/{unitId}/parameter-history': ({ state, params, query }) => {
        const parameter = state.parameters.find(
            (row) => row.unit_id === params.unitId && row.code === query.code,
        );
        const average = Number(parameter?.value ?? 0);
        const { pointCount, intervalMs } = HISTORY_PERIODS[query.period];
        const lastIndex = Math.floor(Date.now() / intervalMs);
        const points = times(pointCount, (index) => ({
            time: new Date((lastIndex - pointCount + 1 + index) * intervalMs).toISOString(),
            value: average + (index % 2 === 0 ? -1 : 1),
        }));
        return { status: 200, body: { min: average - 1, max: average + 1, average, points } };
    },
};
