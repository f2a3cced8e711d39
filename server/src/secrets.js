import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { times } from 'lodash-es';

export function generateToken() {
    return randomBytes(32).toString('base64url');
}

export function generateCharacters(alphabet, length) {
    return times(length, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** For values with too much entropy to guess. Passwords and short codes use `hashSecret`. */
export function hashToken(token) {
    return createHash('sha256').update(token).digest('base64url');
}

/** Argon2id with the library's default cost: 19 MiB and two passes. */
export function hashSecret(secret) {
    return hash(secret.normalize('NFKC'));
}

/** Takes the same time when `secretHash` is undefined, so that timing does not reveal whether a record exists. */
export async function verifySecret(secretHash, secret) {
    if (secretHash === undefined) {
        await hashSecret(secret);
        return false;
    }
    return verify(secretHash, secret.normalize('NFKC'));
}
