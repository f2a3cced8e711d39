import pull from 'lodash/pull';
import remove from 'lodash/remove';

import { createId, createMembership, createTimestamp } from '../factories';
import { findOrFail, ProblemError, replyWithList } from '../replies';
import { INVALID_CODE, requireMailedCode } from '../mailedCodes';

const INVITE_LIFETIME_MS = 7 * 86_400_000;

function getInviteExpiry() {
    return new Date(Date.now() + INVITE_LIFETIME_MS).toISOString();
}

export function createInvite(organisationId, fields) {
    return {
        id: createId(),
        org_id: organisationId,
        user_id: null,
        email: 'invited@example.com',
        name: null,
        role: 'viewer',
        site_ids: [],
        status: 'invited',
        invite_expires_at: getInviteExpiry(),
        created_at: createTimestamp(),
        ...fields,
    };
}

export function listMembers({ state, organisationId }) {
    const activeMembers = state.users.flatMap((user) =>
        user.memberships.map(({ id, org_id, role, site_ids }) => ({
            ...createInvite(org_id, { id, role, site_ids, email: user.email, name: user.name }),
            user_id: user.id,
            status: 'active',
            invite_expires_at: null,
        })),
    );
    return [...activeMembers, ...state.invites].filter((member) => member.org_id === organisationId);
}

/** Finds a membership or an invite, with the array that holds it. */
function findMemberRow(state, memberId) {
    const rows =
        state.users.map((user) => user.memberships).find((list) => list.some(({ id }) => id === memberId)) ??
        state.invites;
    return { rows, row: findOrFail(rows, memberId) };
}

export const MEMBER_ROUTES = {
    'GET /users': (context) => replyWithList(listMembers(context)),

    'POST /users': ({ state, organisationId, body }) => {
        const invite = createInvite(organisationId, { ...body, email: body.email.toLowerCase() });
        state.invites.push(invite);
        return { status: 201, body: invite };
    },

    'PUT /users/{memberId}': (context) => {
        const { state, params, body } = context;
        const { row } = findMemberRow(state, params.memberId);
        const { permissions } = createMembership(findOrFail(state.organisations, row.org_id), body.role);
        Object.assign(row, body, row.permissions && { permissions });
        return { status: 200, body: findOrFail(listMembers(context), row.id) };
    },

    'DELETE /users/{memberId}': ({ state, params }) => {
        const { rows, row } = findMemberRow(state, params.memberId);
        pull(rows, row);
        return { status: 204 };
    },

    'POST /organisation/leave': ({ user, organisationId }) => {
        remove(user.memberships, { org_id: organisationId });
        return { status: 204 };
    },

    'POST /users/{memberId}/resend': ({ state, params }) => {
        const invite = findOrFail(state.invites, params.memberId);
        invite.invite_expires_at = getInviteExpiry();
        return { status: 200, body: invite };
    },

    'POST /invites/accept': ({ state, user, body }) => {
        requireMailedCode(body.code);
        const invite = state.invites.find(({ email }) => email === user.email);
        if (!invite) {
            throw new ProblemError(INVALID_CODE);
        }
        pull(state.invites, invite);
        user.email_confirmed = true;
        user.memberships.push(
            createMembership(findOrFail(state.organisations, invite.org_id), invite.role, invite.site_ids),
        );
        return { status: 200, body: { org_id: invite.org_id } };
    },
};
