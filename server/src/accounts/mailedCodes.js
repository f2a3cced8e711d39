import { createHash, randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import sql, { empty } from 'sql-template-tag';
import { createFieldProblem } from '../http/problems.js';
import { limitFailedAttempts } from '../http/rateLimits.js';
import { generateCharacters } from '../secrets.js';
import { MINUTE_MS } from '../time.js';

/** The lifetime of every code except an invite's. */
export const CODE_LIFETIME_MS = 30 * MINUTE_MS;

// Crockford's base32, which leaves out the letters that readers mistake for digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Records that a code is to be mailed, and resolves to its id. The mail job draws the code with `issueCode`. */
export async function createCodeRequest(transaction, { purpose, email, memberId = null, expiresAt }) {
    const id = randomUUID();
    await transaction.query(sql`
        INSERT INTO mailed_codes (id, purpose, email, member_id, expires_at)
        VALUES (${id}, ${purpose}, ${email}, ${memberId}, ${expiresAt})`);
    return id;
}

/** Resolves to `{ code, email, member_id }`, or to undefined if the request has been withdrawn or has expired. */
export async function issueCode({ database, clock }, codeId) {
    const request = await database.queryOne(sql`
        SELECT email, member_id FROM mailed_codes WHERE id = ${codeId} AND expires_at > ${clock.getCurrentTime()}`);
    if (!request) {
        return undefined;
    }
    const code = generateCharacters(ALPHABET, CODE_LENGTH);
    await database.query(sql`
        UPDATE mailed_codes SET code_hash = ${await hashCode(code, request.email)}, attempt_count = 0
        WHERE id = ${codeId}`);
    return { ...request, code: `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}` };
}

/**
 * Counts an attempt against each valid code of `purpose` and `email`, and resolves to the id of the one that
 * matches. The count must survive a failure, so call this outside the change's transaction.
 * @param {string} [attempt.codeId] Narrows the attempt to one request.
 */
export async function verifyCode(context, { purpose, email, codeId, code }, ipAddress) {
    const { database, clock } = context;
    const match = await limitFailedAttempts(context, { codePerIp: ipAddress }, async () => {
        const codeHash = await hashCode(normaliseCode(code), email);
        const candidates = await database.query(sql`
            UPDATE mailed_codes SET attempt_count = attempt_count + 1
            WHERE email = ${email} AND purpose = ${purpose} ${codeId ? sql`AND id = ${codeId}` : empty}
                AND attempt_count < ${MAX_ATTEMPT_COUNT} AND expires_at > ${clock.getCurrentTime()}
            RETURNING id, code_hash`);
        return candidates.find((candidate) => candidate.code_hash === codeHash);
    });
    if (!match) {
        throw createInvalidCodeProblem();
    }
    return match.id;
}

/** Deletes a verified code and resolves to its row. Of two requests with the same code, the second fails here. */
export async function consumeCode(transaction, codeId) {
    const row = await transaction.queryOne(
        sql`DELETE FROM mailed_codes WHERE id = ${codeId} RETURNING member_id`,
    );
    if (!row) {
        throw createInvalidCodeProblem();
    }
    return row;
}

export async function deleteCodes(transaction, email, purpose) {
    await transaction.query(sql`DELETE FROM mailed_codes WHERE email = ${email} AND purpose = ${purpose}`);
}

export async function deleteExpiredCodes({ database, clock }) {
    await database.query(sql`DELETE FROM mailed_codes WHERE expires_at <= ${clock.getCurrentTime()}`);
}

function createInvalidCodeProblem() {
    return createFieldProblem(
        'code',
        'This code is wrong or no longer valid. After five tries you need a new one.',
        'code_invalid',
    );
}

function normaliseCode(text) {
    return text
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[\s\p{Dash}]/gu, '')
        .replaceAll('O', '0')
        .replace(/[IL]/g, '1');
}

/** Salted by address, so an attempt costs one hash however many invites the address has, and timing reveals none. */
function hashCode(code, email) {
    return hash(code, { salt: createHash('sha256').update(email).digest() });
}
