import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import { requireApiError } from './api/ApiError';
import { REQUEST_TIMEOUT_MS } from './api/createTransport';

const HEARTBEAT_TIMEOUT_MS = 45_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const MAX_SITE_COUNT = 20;
const MAX_PARAMETER_UNIT_COUNT = 5;
const CLOSE_CODE_TOKEN_REFUSED = 4401;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount) {
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    return delayMs * (0.5 + Math.random() / 2);
}

function createSubscribeMessage(subscriptions) {
    const getLatestIds = (field, maxCount) =>
        uniq(compact([...subscriptions].map((subscription) => subscription[field]))).slice(-maxCount);
    return {
        type: 'subscribe',
        site_ids: getLatestIds('siteId', MAX_SITE_COUNT),
        parameter_unit_ids: getLatestIds('parameterUnitId', MAX_PARAMETER_UNIT_COUNT),
    };
}

/**
 * The WebSocket at /live. Between `start` and `stop` it reconnects by itself.
 *
 * @param {object} options
 * @param {(message: import('./api/schema').components['schemas']['LiveServerMessage']) => void} options.onMessage
 * @param {() => void} options.onDisconnect
 */
export function createLiveConnection({
    apiUrl,
    createWebSocket,
    getCredentials,
    refreshTokens,
    onMessage,
    onDisconnect,
}) {
    const subscriptions = new Set();
    let socket = null;
    let isAuthenticated = false;
    let sentSubscription = null;
    let failureCount = 0;
    // The reply deadline while `socket` is set, and the reconnect delay otherwise.
    let timer;

    function setTimer(callback, delayMs) {
        clearTimeout(timer);
        timer = setTimeout(callback, delayMs);
    }

    function sendSubscription() {
        const message = createSubscribeMessage(subscriptions);
        if (isAuthenticated && !isEqual(message, sentSubscription)) {
            sentSubscription = message;
            socket.send(JSON.stringify(message));
        }
    }

    function handleMessage(message) {
        setTimer(reconnect, HEARTBEAT_TIMEOUT_MS);
        if (message.type === 'ready') {
            isAuthenticated = true;
            sendSubscription();
        } else if (message.type === 'subscribed') {
            failureCount = 0;
        }
        onMessage(message);
    }

    function start() {
        const { tokens, organisationId } = getCredentials();
        const authentication = {
            type: 'authenticate',
            access_token: tokens.access_token,
            org_id: organisationId,
        };

        socket = createWebSocket(`${apiUrl.replace(/^http/i, 'ws')}/live`);
        socket.onopen = () => socket.send(JSON.stringify(authentication));
        socket.onmessage = (event) => handleMessage(JSON.parse(event.data));
        socket.onclose = (event) => {
            reconnect();
            if (event.code === CLOSE_CODE_TOKEN_REFUSED) {
                // After a failed refresh the next attempt is refused again, which repeats the refresh.
                refreshTokens(tokens).catch(requireApiError);
            }
        };
        setTimer(reconnect, REQUEST_TIMEOUT_MS);
    }

    function stop() {
        clearTimeout(timer);
        if (socket) {
            socket.onopen = socket.onmessage = socket.onclose = null;
            socket.close();
            socket = null;
            isAuthenticated = false;
            sentSubscription = null;
            onDisconnect();
        }
    }

    function reconnect() {
        stop();
        setTimer(start, getReconnectDelayMs(failureCount));
        failureCount += 1;
    }

    /**
     * @param {{ siteId?: string, parameterUnitId?: string }} subscription
     * @returns {() => void} Unsubscribes.
     */
    function subscribe(subscription) {
        subscriptions.add(subscription);
        sendSubscription();
        return () => {
            subscriptions.delete(subscription);
            sendSubscription();
        };
    }

    return { start, stop, subscribe };
}
