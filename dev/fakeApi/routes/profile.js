import omit from 'lodash/omit';
import pull from 'lodash/pull';

import { createId } from '../factories';
import { requireMailedCode } from '../mailedCodes';
import { createFieldProblem, ProblemError, replyWithList } from '../replies';
import { issueTokens } from '../tokens';
import { listMembers } from './members';
import { deleteOrganisation } from './organisations';

export const PROFILE_ROUTES = {
    'POST /auth/forgot-password': ({ state, body }) => {
        const user = state.users.find(({ email }) => email === body.email.toLowerCase());
        return { status: 202, body: { reset_id: user?.id ?? createId() } };
    },

    'POST /auth/reset-password': ({ state, body }) => {
        const user = state.users.find(({ id }) => id === body.reset_id);
        requireMailedCode(user ? body.code : '');
        Object.assign(user, { password: body.new_password, email_confirmed: true });
        return { status: 200, body: issueTokens(state, user.id) };
    },

    'PATCH /me': ({ user, body }) => {
        user.name = body.name || null;
        return { status: 200, body: omit(user, 'password') };
    },

    'DELETE /me': ({ state, user, body }) => {
        body?.organisations.forEach((typed, index) =>
            deleteOrganisation(state, typed, `organisations.${index}.name`),
        );
        pull(state.users, user);
        return { status: 204 };
    },

    'PUT /me/password': ({ user, body }) => {
        if (body.current_password !== user.password) {
            throw new ProblemError(
                createFieldProblem('current_password', "This isn't your current password."),
            );
        }
        user.password = body.new_password;
        return { status: 204 };
    },

    'POST /me/email/send-code': () => ({ status: 204 }),

    'POST /me/email/confirm': ({ user, body }) => {
        requireMailedCode(body.code);
        user.email_confirmed = true;
        return { status: 204 };
    },

    'GET /me/sole-admin-organisations': ({ state, user }) =>
        replyWithList(
            user.memberships.flatMap(({ id, org_id, org_name, role }) => {
                const otherMembers = listMembers({ state, organisationId: org_id }).filter(
                    (member) => member.id !== id && member.status === 'active',
                );
                const isSoleAdmin =
                    role === 'admin' && otherMembers.every((member) => member.role !== 'admin');
                return isSoleAdmin
                    ? [{ id: org_id, name: org_name, other_member_count: otherMembers.length }]
                    : [];
            }),
        ),
};
