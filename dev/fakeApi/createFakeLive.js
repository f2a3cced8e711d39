import { findUserByAccessToken } from './tokens';

const CLOSE_CODE_ABNORMAL = 1006;
const HEARTBEAT_INTERVAL_MS = 30_000;
export const CLOSE_CODE_TOKEN_REFUSED = 4401;

/** /live. It sends every message to every authenticated socket, whatever its subscription. */
export function createFakeLive(state) {
    const connections = new Set();
    let isAvailable = true;

    function sendMessage({ socket }, message) {
        const data = JSON.stringify(message);
        setTimeout(() => socket.onmessage?.({ data }));
    }

    function closeConnection(connection, code) {
        clearInterval(connection.heartbeatTimer);
        if (connections.delete(connection)) {
            setTimeout(() => connection.socket.onclose?.({ code }));
        }
    }

    function handleMessage(connection, message) {
        if (message.type === 'subscribe') {
            connection.subscription = message;
            sendMessage(connection, { type: 'subscribed' });
        } else if (findUserByAccessToken(state, message.access_token)) {
            connection.organisationId = message.org_id;
            connection.heartbeatTimer = setInterval(
                () => sendMessage(connection, { type: 'heartbeat' }),
                HEARTBEAT_INTERVAL_MS,
            );
            sendMessage(connection, { type: 'ready' });
        } else {
            closeConnection(connection, CLOSE_CODE_TOKEN_REFUSED);
        }
    }

    function createWebSocket(url) {
        const socket = {
            send: (data) => handleMessage(connection, JSON.parse(data)),
            close: () => closeConnection(connection),
        };
        const connection = { url, socket };
        connections.add(connection);
        setTimeout(() =>
            isAvailable ? socket.onopen?.() : closeConnection(connection, CLOSE_CODE_ABNORMAL),
        );
        return socket;
    }

    function closeAll(code) {
        connections.forEach((connection) => closeConnection(connection, code));
    }

    return {
        createWebSocket,
        closeAll,
        /** @returns {{ url: string, organisationId?: string, subscription?: object }[]} */
        getConnections: () => [...connections],

        publish(message) {
            connections.forEach((connection) => connection.subscription && sendMessage(connection, message));
        },

        setAvailable(value) {
            isAvailable = value;
            if (!isAvailable) {
                closeAll(CLOSE_CODE_ABNORMAL);
            }
        },
    };
}
