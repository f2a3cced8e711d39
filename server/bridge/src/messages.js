import { WebSocket } from 'ws';

export function sendMessage(session, message) {
    if (session.socket.readyState === WebSocket.OPEN) {
        session.socket.send(JSON.stringify(message));
    }
}

/** Returns the session once it has carried the inventory and a full report, and null before that. */
export function getSynchronizedSession(bridge) {
    return bridge.session?.isSynchronized ? bridge.session : null;
}
