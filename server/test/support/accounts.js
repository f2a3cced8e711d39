import { randomInt } from 'node:crypto';
import pg from 'pg';
import { createApiClient } from './apiClient.js';
import { createEmail, PASSWORD } from './fixtures.js';
import { takeMail } from './mail.js';

export const WRONG_CODE = '00000-00000';

/** Returns the header that makes a request come from its own address, so that tests share no rate limit. */
export function createIpHeader() {
    return { 'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` };
}

export function signIn(server, email, password = PASSWORD) {
    return createApiClient(server).post('/auth/signin', { email, password }).set(createIpHeader());
}

export async function takeMailedCode(server, email) {
    const { text } = await takeMail(server, email);
    return /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/.exec(text)[0];
}

/** Invites a viewer, and resolves to the invited member and the code that they were mailed. */
export async function createInvite(server, admin, overrides) {
    const { body: member } = await admin
        .post('/users', { email: createEmail(), role: 'viewer', site_ids: [], ...overrides })
        .expect(201);
    return { member, email: member.email, code: await takeMailedCode(server, member.email) };
}

/** Resolves to the body that resets the password, apart from `new_password`. */
export async function requestPasswordReset(server, email) {
    const response = await createApiClient(server)
        .post('/auth/forgot-password', { email })
        .set(createIpHeader())
        .expect(202);
    return { reset_id: response.body.reset_id, code: await takeMailedCode(server, email) };
}

export async function getProfile(client) {
    const response = await client.get('/me').expect(200);
    return response.body;
}

export async function getOwnMemberId(client) {
    const { memberships } = await getProfile(client);
    return memberships.find((membership) => membership.org_id === client.orgId).id;
}

/** Searches every row of every table in every schema, ignoring case. */
export async function listTablesContaining({ database: { pool } }, text) {
    const { rows: tables } = await pool.query(`
        SELECT schemaname, tablename FROM pg_tables
        WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1, 2`);
    const tableNames = [];
    for (const { schemaname, tablename } of tables) {
        const { rowCount } = await pool.query(
            `SELECT FROM ${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)} AS searched_row
            WHERE strpos(lower(searched_row::text), lower($1)) > 0 LIMIT 1`,
            [text],
        );
        if (rowCount > 0) {
            tableNames.push(tablename);
        }
    }
    return tableNames;
}
