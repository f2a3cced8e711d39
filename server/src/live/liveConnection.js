import { findMember } from '../access/middleware.js';
import { findSessions } from '../accounts/sessions.js';
import { closeSocket, sendFrame } from '../http/socketServer.js';

export const LIVE_CLOSE_CODES = {
    invalidMessage: 4400,
    unauthenticated: 4401,
    notAMember: 4403,
};

export function sendMessage({ socket }, message) {
    sendFrame(socket, JSON.stringify(message));
}

/**
 * Checks the token and the membership of each connection, and closes those that have lost either.
 * Resolves to `{ connection, user, member }` for the others.
 */
export async function authoriseConnections(runtime, connections) {
    if (connections.length === 0) {
        return [];
    }
    const sessions = await findSessions(
        runtime,
        connections.map((connection) => connection.accessTokenHash),
    );
    const sessionsByTokenHash = new Map(sessions.map((session) => [session.access_token_hash, session]));

    const recipients = [];
    for (const connection of connections) {
        const session = sessionsByTokenHash.get(connection.accessTokenHash);
        const member = session && findMember(session.members, connection.orgId);
        if (member) {
            connection.lastKnownMember = member;
            recipients.push({ connection, user: session.user, member });
        } else if (session) {
            closeSocket(connection.socket, LIVE_CLOSE_CODES.notAMember, 'not a member of the organisation');
        } else {
            closeSocket(connection.socket, LIVE_CLOSE_CODES.unauthenticated, 'access token is not valid');
        }
    }
    return recipients;
}
