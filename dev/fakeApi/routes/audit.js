import filter from 'lodash/filter';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';

import { createId, createTimestamp } from '../factories';
import { replyWithPage } from '../replies';

const ACTION_TYPES = [
    { value: 'control', label: 'Unit control' },
    { value: 'policy', label: 'Policies' },
];

/** An applied setpoint command of `user`. `text` is merged into the default wording. */
export function createAuditEntry({ site, unit, user }, { text, ...fields } = {}) {
    return {
        id: createId(),
        org_id: site.org_id,
        site_id: site.id,
        site_name: site.name,
        unit_id: unit.id,
        unit_name: unit.name,
        user_id: user.id,
        user_email: user.email,
        actor_type: 'user',
        policy_name: null,
        action: 'command.setpoint',
        action_type: 'control',
        before: { setpoint: 24 },
        after: { setpoint: 23.5 },
        result: 'ok',
        reason: null,
        at: createTimestamp(),
        ...fields,
        text: {
            title: 'Setpoint changed',
            actor: user.email,
            subject: null,
            changes: [{ label: null, before: '24.0 °C', after: '23.5 °C' }],
            result: 'OK',
            reason: null,
            ...text,
        },
    };
}

function listEntries({ state, organisationId, query }) {
    const { from = '0000', to = '9999' } = query;
    const entries = filter(state.auditEntries, {
        org_id: organisationId,
        ...pick(query, ['site_id', 'unit_id', 'user_id', 'action_type']),
    }).filter(({ at }) => at.slice(0, 10) >= from && at.slice(0, 10) <= to);
    return orderBy(entries, 'at', 'desc');
}

export const AUDIT_ROUTES = {
    'GET /audit': (context) => {
        const { status, body } = replyWithPage(listEntries(context), context.query);
        return { status, body: { ...body, timezone: 'UTC' } };
    },

    'GET /audit.csv': (context) => {
        const lines = listEntries(context).map(({ at, text }) => [at, text.actor, text.title].join(','));
        return { status: 200, body: ['Time,User,Action', ...lines].join('\r\n') };
    },

    'GET /audit/filters': ({ state }) => ({
        status: 200,
        body: {
            users: state.users.map((user) => pick(user, ['id', 'email', 'name'])),
            action_types: ACTION_TYPES,
        },
    }),
};
