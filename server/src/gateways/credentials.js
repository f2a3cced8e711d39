import sql from 'sql-template-tag';
import { Problem } from '../http/problems.js';
import { generateCharacters, generateToken, hashSecret, hashToken } from '../secrets.js';

// Without I, L, O, 0 and 1, which are misread on a label.
const SERIAL_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Removes the case, spaces and dashes with which people copy a serial or a code. */
export function normaliseLabelText(text) {
    return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Registers an unclaimed gateway. Only hashes are stored, so the result is the only copy of its code and secret. */
export async function provisionGateway(database) {
    const serial = `PL${generateCharacters(SERIAL_ALPHABET, 10)}`;
    const claimCode = generateCharacters('0123456789', 6);
    const secret = generateToken();
    const { id } = await database.queryOne(sql`
        INSERT INTO gateways (serial, claim_code_hash, secret_hash)
        VALUES (${serial}, ${await hashSecret(claimCode)}, ${hashToken(secret)})
        RETURNING id`);
    return { id, serial, claim_code: claimCode, secret };
}

/** Checks `Authorization: Basic base64(serial:secret)`, and resolves to the gateway's `id` and `secret_hash`. */
export async function authenticateGateway(database, authorizationHeader = '') {
    const credentials = Buffer.from(authorizationHeader.replace(/^Basic /i, ''), 'base64').toString();
    const [, serial = '', secret = ''] = /^([\w -]+):(.*)$/.exec(credentials) ?? [];
    const gateway = await database.queryOne(sql`
        SELECT id, secret_hash FROM gateways
        WHERE serial = ${normaliseLabelText(serial)} AND secret_hash = ${hashToken(secret)}`);
    if (!gateway) {
        throw new Problem('unauthenticated');
    }
    return gateway;
}
