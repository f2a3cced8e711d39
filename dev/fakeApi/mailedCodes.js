import { createFieldProblem, ProblemError } from './replies';

/** The fake sends no mail. This stands for every code that the server would have mailed. */
export const MAILED_CODE = 'ABCDE-12345';

export const INVALID_CODE = createFieldProblem(
    'code',
    'This code is wrong or no longer valid. After five tries you need a new one.',
    'code_invalid',
);

export function requireMailedCode(code) {
    if (code.trim().toUpperCase() !== MAILED_CODE) {
        throw new ProblemError(INVALID_CODE);
    }
}
