import sql from 'sql-template-tag';
import { matchIds, prepareStatement } from '../database/statements.js';
import { Problem } from '../http/problems.js';
import { generateToken, hashToken } from '../secrets.js';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../time.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

/** Resolves to the new session's tokens. */
export async function createSession(transaction, userId, currentTime) {
    const session = await transaction.queryOne(sql`
        INSERT INTO sessions (user_id, created_at) VALUES (${userId}, ${currentTime}) RETURNING id`);
    return issueTokens(transaction, { sessionId: session.id, parentId: null }, currentTime);
}

/** The presented token stays valid until a successor is presented, so a client whose reply was lost can retry. */
export function refreshSession({ database, clock }, refreshToken) {
    const currentTime = clock.getCurrentTime();
    return database.runTransaction(async (transaction) => {
        const pair = await transaction.queryOne(sql`
            SELECT session_tokens.id, session_id
            FROM session_tokens JOIN sessions ON sessions.id = session_id
            WHERE refresh_token_hash = ${hashToken(refreshToken)} AND refresh_expires_at > ${currentTime}
            FOR UPDATE OF sessions`);
        if (!pair) {
            throw new Problem('unauthenticated');
        }
        await transaction.query(sql`
            DELETE FROM session_tokens
            WHERE session_id = ${pair.session_id} AND id <> ${pair.id} AND parent_id IS DISTINCT FROM ${pair.id}`);
        return issueTokens(transaction, { sessionId: pair.session_id, parentId: pair.id }, currentTime);
    });
}

export async function deleteSession({ database, sessionId }) {
    await database.query(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

/** A session with a push token stays, so that a phone whose app is not opened for a month still gets alerts. */
export async function deleteExpiredSessions({ database, clock }) {
    await database.query(sql`
        DELETE FROM sessions
        WHERE NOT EXISTS (SELECT FROM push_tokens WHERE session_id = sessions.id)
            AND NOT EXISTS (
                SELECT FROM session_tokens
                WHERE session_id = sessions.id
                    AND greatest(access_expires_at, refresh_expires_at) > ${clock.getCurrentTime()}
            )`);
}

/** Finds the sessions of unexpired access tokens, each with its user and the user's active memberships. */
export function findSessions({ database, clock }, accessTokenHashes) {
    return database.query(
        prepareStatement(sql`
        SELECT sessions.id, access_token_hash,
            json_build_object(
                'id', users.id, 'email', users.email, 'email_confirmed', email_confirmed, 'name', users.name
            ) AS user,
            ARRAY(
                SELECT json_build_object('id', id, 'org_id', org_id, 'role', role, 'site_ids', site_ids)
                FROM members WHERE user_id = users.id AND status = 'active'
            ) AS members
        FROM session_tokens
        JOIN sessions ON sessions.id = session_id
        JOIN users ON users.id = sessions.user_id
        WHERE ${matchIds(sql`access_token_hash`, accessTokenHashes, 'text')}
            AND access_expires_at > ${clock.getCurrentTime()}`),
    );
}

async function issueTokens(transaction, { sessionId, parentId }, currentTime) {
    const accessToken = generateToken();
    const refreshToken = generateToken();
    await transaction.query(sql`
        INSERT INTO session_tokens
            (session_id, parent_id, access_token_hash, access_expires_at, refresh_token_hash, refresh_expires_at)
        VALUES (
            ${sessionId}, ${parentId},
            ${hashToken(accessToken)}, ${addMilliseconds(currentTime, ACCESS_TOKEN_LIFETIME_MS)},
            ${hashToken(refreshToken)}, ${addMilliseconds(currentTime, REFRESH_TOKEN_LIFETIME_MS)}
        )`);
    return {
        access_token: accessToken,
        refresh_token: refreshToken,
        expires_in: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
    };
}
