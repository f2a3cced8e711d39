import { clearAlert, raiseAlert } from './alerts';
import { CLOSE_CODE_TOKEN_REFUSED, createFakeLive } from './createFakeLive';
import { createState } from './createState';
import { advanceEquipment, updateUnit } from './equipment';
import { ProblemError, PROBLEMS } from './replies';
import { ROUTES } from './routes';
import { findUserByAccessToken } from './tokens';

const EQUIPMENT_INTERVAL_MS = 500;

/** Finds the key of ROUTES, such as "GET /sites/{siteId}", that matches. The first match wins. */
function matchRoute(method, pathname) {
    for (const route of Object.keys(ROUTES)) {
        const parameterNames = [...route.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);
        const match = new RegExp(`^${route.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(`${method} ${pathname}`);
        if (match) {
            return {
                route,
                params: Object.fromEntries(parameterNames.map((name, index) => [name, match[index + 1]])),
            };
        }
    }
    throw new Error(`dev/fakeApi/routes has no handler for ${method} ${pathname}`);
}

async function parseRequest(request) {
    const url = new URL(request.url);
    const text = await request.text();
    return {
        ...matchRoute(request.method, url.pathname),
        url: request.url,
        query: Object.fromEntries(url.searchParams),
        body: text ? JSON.parse(text) : undefined,
        headers: request.headers,
    };
}

/** The routes of signed-out users get no `user`. Any other route gives 401 without one. */
function createContext(state, live, request) {
    const user = findUserByAccessToken(state, request.headers.get('Authorization')?.replace('Bearer ', ''));
    const isPublic = /^GET \/health|^POST \/auth\/(?!signout)/.test(request.route);
    if (!user && !isPublic) {
        throw new ProblemError(PROBLEMS.unauthenticated);
    }
    const organisationId = request.headers.get('Organisation-Id') ?? user?.memberships[0]?.org_id;
    return { ...request, state, live, user, organisationId };
}

function createResponse({ status, body }) {
    return new Response(typeof body === 'object' ? JSON.stringify(body) : body, { status });
}

function rejectOnAbort(signal) {
    return new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
    });
}

/**
 * An in-memory API with no role or policy logic: `failRoute` tells it when to refuse.
 *
 * @param {{ onReply?: (request: object, reply: object) => void, onError?: (error: Error) => void }} [options]
 */
export function createFakeApi({ onReply, onError = console.error } = {}) {
    const state = createState();
    const live = createFakeLive(state);
    const overrides = new Map();
    const requests = [];
    let equipmentTimer;
    let isReachable = true;

    function startEquipment() {
        clearInterval(equipmentTimer);
        equipmentTimer = setInterval(() => advanceEquipment({ state, live }), EQUIPMENT_INTERVAL_MS);
    }

    async function createReply(request) {
        try {
            const handler = overrides.get(request.route) ?? ROUTES[request.route];
            return await handler(createContext(state, live, request));
        } catch (error) {
            if (error instanceof ProblemError) {
                return { status: error.problem.status, body: error.problem };
            }
            throw error;
        }
    }

    async function handleRequest(fetchRequest) {
        try {
            const request = await parseRequest(fetchRequest);
            requests.push(request);
            const reply = await createReply(request);
            onReply?.(request, reply);
            return createResponse(reply);
        } catch (error) {
            onError(error);
            return createResponse({ status: 500, body: PROBLEMS.internal });
        }
    }

    async function fetch(request) {
        if (!isReachable) {
            throw new TypeError('Network request failed');
        }
        return Promise.race([handleRequest(request), rejectOnAbort(request.signal)]);
    }

    /** Replaces the handler of `route`, and returns a function that restores it. */
    function overrideRoute(route, handler) {
        overrides.set(route, handler);
        return () => overrides.delete(route);
    }

    function expireAccessTokens() {
        state.accessTokens.clear();
        live.closeAll(CLOSE_CODE_TOKEN_REFUSED);
    }

    startEquipment();

    return {
        services: { fetch, createWebSocket: live.createWebSocket },
        state,
        live,
        overrideRoute,
        expireAccessTokens,
        failRoute: (route, problem) =>
            overrideRoute(route, () => ({ status: problem.status, body: problem })),
        /** Requests to `route` get no reply. */
        stallRoute: (route) => overrideRoute(route, () => new Promise(() => {})),
        getRequests: (route) => requests.filter((request) => !route || request.route === route),
        updateUnit: (unit, changes) => updateUnit({ live }, unit, changes),
        raiseAlert: (fields) => raiseAlert({ state, live }, fields),
        clearAlert: (alert) => clearAlert({ state, live }, alert),
        startEquipment,
        stop: () => clearInterval(equipmentTimer),

        expireSessions() {
            state.refreshTokens.clear();
            expireAccessTokens();
        },

        setReachable(value) {
            isReachable = value;
            live.setAvailable(value);
        },
    };
}
