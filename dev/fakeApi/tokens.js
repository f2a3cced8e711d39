import { createId } from './factories';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

export function issueTokens(state, userId) {
    const tokens = {
        access_token: createId(),
        refresh_token: createId(),
        expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    };
    state.accessTokens.set(tokens.access_token, userId);
    state.refreshTokens.set(tokens.refresh_token, userId);
    return tokens;
}

export function findUserByAccessToken(state, accessToken) {
    return state.users.find((user) => user.id === state.accessTokens.get(accessToken));
}
