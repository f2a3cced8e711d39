/** A route handler returns `{ status, body }`, or throws one of these. */
export class ProblemError extends Error {
    constructor(problem) {
        super(problem.title);
        this.problem = problem;
    }
}

export const PROBLEMS = {
    unauthenticated: { status: 401, code: 'unauthenticated', title: 'Sign in to continue.' },
    denied: { status: 403, code: 'forbidden', title: "Your role doesn't allow this." },
    notFound: { status: 404, code: 'not_found', title: 'This no longer exists.' },
    editConflict: { status: 409, code: 'edit_conflict', title: 'Someone else changed this.' },
    internal: { status: 500, code: 'internal_error', title: 'Something went wrong on the server.' },
};

const DEFAULT_PAGE_SIZE = 50;

export function createFieldProblem(field, message, code = 'invalid_request') {
    return { status: 400, code, title: message, errors: [{ field, message }] };
}

export function findOrFail(rows, id) {
    const row = rows.find((candidate) => candidate.id === id);
    if (!row) {
        throw new ProblemError(PROBLEMS.notFound);
    }
    return row;
}

/** Saves `body` into `row`, unless it started from an outdated `version`. */
export function replyWithNextVersion(row, body) {
    if (body.version !== undefined && body.version !== row.version) {
        throw new ProblemError(PROBLEMS.editConflict);
    }
    return { status: 200, body: Object.assign(row, body, { version: row.version + 1 }) };
}

export function replyWithList(items) {
    return { status: 200, body: { items, next_cursor: null } };
}

export function replyWithPage(items, { cursor = 0, limit = DEFAULT_PAGE_SIZE }) {
    const endIndex = Number(cursor) + Number(limit);
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return { status: 200, body: { items: items.slice(Number(cursor), endIndex), next_cursor: nextCursor } };
}
