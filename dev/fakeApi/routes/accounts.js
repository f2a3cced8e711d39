import omit from 'lodash/omit';

import { createUser } from '../factories';
import { ProblemError, PROBLEMS } from '../replies';
import { issueTokens } from '../tokens';

const INVALID_CREDENTIALS = {
    status: 401,
    code: 'invalid_credentials',
    title: 'The e-mail or password is wrong.',
};
const EMAIL_TAKEN_MESSAGE = 'An account with this e-mail already exists.';
const EMAIL_TAKEN = {
    status: 409,
    code: 'email_taken',
    title: EMAIL_TAKEN_MESSAGE,
    errors: [{ field: 'email', message: EMAIL_TAKEN_MESSAGE }],
};

function findUserByEmail(state, email) {
    return state.users.find((user) => user.email === email.toLowerCase());
}

export const ACCOUNT_ROUTES = {
    'POST /auth/signup': ({ state, body }) => {
        if (findUserByEmail(state, body.email)) {
            throw new ProblemError(EMAIL_TAKEN);
        }
        const user = createUser({ ...body, email: body.email.toLowerCase() });
        state.users.push(user);
        return { status: 201, body: issueTokens(state, user.id) };
    },

    'POST /auth/signin': ({ state, body }) => {
        const user = findUserByEmail(state, body.email);
        if (user?.password !== body.password) {
            throw new ProblemError(INVALID_CREDENTIALS);
        }
        return { status: 200, body: issueTokens(state, user.id) };
    },

    'POST /auth/refresh': ({ state, body }) => {
        const userId = state.refreshTokens.get(body.refresh_token);
        if (!userId) {
            throw new ProblemError(PROBLEMS.unauthenticated);
        }
        return { status: 200, body: issueTokens(state, userId) };
    },

    'POST /auth/signout': ({ state, headers }) => {
        state.accessTokens.delete(headers.get('Authorization').replace('Bearer ', ''));
        return { status: 204 };
    },

    'GET /me': ({ user }) => ({ status: 200, body: omit(user, 'password') }),
};
