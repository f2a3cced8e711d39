import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldProblem } from '../http/problems.js';
import { hashSecret } from '../secrets.js';

const MIN_DISTINCT_CHARACTERS = 4;

/** Hashes a password that a user has chosen, or throws an error on `field` when it is easy to guess. */
export function hashNewPassword(password, field) {
    const isCommon = dictionary['passwords-common'].includes(password.toLowerCase());
    if (isCommon || new Set(password).size < MIN_DISTINCT_CHARACTERS) {
        throw createFieldProblem(field, 'This password is too easy to guess. Choose another.');
    }
    return hashSecret(password);
}
