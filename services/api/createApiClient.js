import { createSessionEndedError } from './ApiError';

/** @typedef {import('./schema').paths} Paths */

/**
 * Takes openapi-fetch's arguments, resolves to the response body, and rejects with an ApiError.
 *
 * @template {import('openapi-typescript-helpers').HttpMethod} Method
 * @typedef {<Path extends import('openapi-typescript-helpers').PathsWithMethod<Paths, Method>>(
 *     path: Path,
 *     options?: import('openapi-fetch').FetchOptions<Paths[Path][Method]>,
 * ) => Promise<import('openapi-fetch').FetchResponse<Paths[Path][Method], {}, 'application/json'>['data']>} ApiMethod
 */

/**
 * @typedef {object} ApiClient
 * @property {ApiMethod<'get'>} GET
 * @property {ApiMethod<'post'>} POST
 * @property {ApiMethod<'put'>} PUT
 * @property {ApiMethod<'patch'>} PATCH
 * @property {ApiMethod<'delete'>} DELETE
 * @property {(refusedTokens: object) => Promise<void>} refreshTokens
 */

/**
 * @param {object} options
 * @param {Function} options.sendRequest From `createTransport`.
 * @param {() => { sessionId: ?string, tokens: ?object, organisationId: ?string }} options.getCredentials
 * @param {(tokens: object) => Promise<void>} options.onTokensRefreshed
 * @param {() => void} options.onRefreshRefused
 * @param {() => void} options.onConnectionFailure
 * @returns {ApiClient}
 */
export function createApiClient({
    sendRequest,
    getCredentials,
    onTokensRefreshed,
    onRefreshRefused,
    onConnectionFailure,
}) {
    // Keyed by the refused tokens, so that all requests that used them share one refresh.
    const pendingRefreshes = new WeakMap();

    /** The outcome of a request that outlives its session must not reach the next session. */
    async function sendInSession(method, path, options) {
        const { sessionId } = getCredentials();
        const [outcome] = await Promise.allSettled([sendRequest(method, path, options)]);

        if (getCredentials().sessionId !== sessionId) {
            throw createSessionEndedError();
        }
        if (outcome.status === 'fulfilled') {
            return outcome.value;
        }
        if (outcome.reason.status === 0) {
            onConnectionFailure();
        }
        throw outcome.reason;
    }

    async function exchangeRefreshToken(tokens) {
        try {
            const body = { refresh_token: tokens.refresh_token };
            await onTokensRefreshed(await sendInSession('POST', '/auth/refresh', { body }));
        } catch (error) {
            if (error.status === 401 && getCredentials().tokens === tokens) {
                onRefreshRefused();
                throw createSessionEndedError();
            }
            throw error;
        } finally {
            pendingRefreshes.delete(tokens);
        }
    }

    async function refreshTokens(refusedTokens) {
        if (getCredentials().tokens === refusedTokens && !pendingRefreshes.has(refusedTokens)) {
            pendingRefreshes.set(refusedTokens, exchangeRefreshToken(refusedTokens));
        }
        await pendingRefreshes.get(refusedTokens);
    }

    async function sendAuthenticated(method, path, options = {}) {
        const { tokens, organisationId } = getCredentials();

        function sendWithTokens(currentTokens) {
            // openapi-fetch omits a header whose value is null.
            const headers = {
                Authorization: currentTokens && `Bearer ${currentTokens.access_token}`,
                'Organisation-Id': organisationId,
                ...options.headers,
            };
            return sendInSession(method, path, { ...options, headers });
        }

        try {
            return await sendWithTokens(tokens);
        } catch (error) {
            if (!tokens || !isTokenRefusal(error)) {
                throw error;
            }
            await refreshTokens(tokens);
            return sendWithTokens(getCredentials().tokens);
        }
    }

    return {
        GET: (path, options) => sendAuthenticated('GET', path, options),
        POST: (path, options) => sendAuthenticated('POST', path, options),
        PUT: (path, options) => sendAuthenticated('PUT', path, options),
        PATCH: (path, options) => sendAuthenticated('PATCH', path, options),
        DELETE: (path, options) => sendAuthenticated('DELETE', path, options),
        refreshTokens,
    };
}

function isTokenRefusal(error) {
    return error.status === 401 && !['invalid_credentials', 'session_ended'].includes(error.code);
}
