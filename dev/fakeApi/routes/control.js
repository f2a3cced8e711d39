import { updateUnit } from '../equipment';
import { createId, createTimestamp } from '../factories';
import { findOrFail, replyWithList } from '../replies';
import { createCommand } from './commands';

const MINUTE_MS = 60_000;

/** A test denies a unit by putting its result in `state.groupRefusals`. */
function createResult(context, unit, commandFields) {
    const refusal = unit.online
        ? context.state.groupRefusals.get(unit.id)
        : { outcome: 'offline', reason: 'the gateway is offline' };
    return {
        unit_id: unit.id,
        outcome: 'queued',
        reason: null,
        policy_name: null,
        command: refusal ? null : createCommand(context, unit, commandFields),
        ...refusal,
    };
}

function changeUnit(context, unitId, changes) {
    const unit = findOrFail(context.state.units, unitId);
    updateUnit(context, unit, changes);
    return unit;
}

export const CONTROL_ROUTES = {
    'POST /sites/{siteId}/command-groups': (context) => {
        const { kind, value, unit_ids: unitIds } = context.body;
        const id = createId();
        const results = unitIds.map((unitId) =>
            createResult(context, findOrFail(context.state.units, unitId), { kind, value, group_id: id }),
        );
        const group = {
            id,
            site_id: context.params.siteId,
            kind,
            value,
            created_at: createTimestamp(),
            results,
        };
        context.state.commandGroups.push(group);
        return { status: 201, body: group };
    },

    'GET /command-groups/{groupId}': ({ state, params }) => ({
        status: 200,
        body: findOrFail(state.commandGroups, params.groupId),
    }),

    'PATCH /sites/{siteId}/units': (context) =>
        replyWithList(
            context.body.units.map(({ id, ...changes }) =>
                changeUnit(context, id, changes.zone === '' ? { ...changes, zone: null } : changes),
            ),
        ),

    'POST /sites/{siteId}/zones/preview': () => ({
        status: 200,
        body: { renamed_zone: null, exited_rule_names: [] },
    }),

    'PUT /units/{unitId}/maintenance': (context) => ({
        status: 200,
        body: changeUnit(context, context.params.unitId, {
            maintenance_until: new Date(Date.now() + context.body.minutes * MINUTE_MS).toISOString(),
            maintenance_by_name: context.user.name ?? context.user.email,
        }),
    }),

    'DELETE /units/{unitId}/maintenance': (context) => ({
        status: 200,
        body: changeUnit(context, context.params.unitId, {
            maintenance_until: null,
            maintenance_by_name: null,
        }),
    }),
};
