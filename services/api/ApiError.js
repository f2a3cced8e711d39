const FALLBACK_MESSAGE = 'Something went wrong on the server.';
const CONNECTION_MESSAGES = {
    offline: 'You are offline. Nothing was changed.',
    timeout: 'The server took too long to answer.',
    unreachable: 'The server can’t be reached.',
};

/** A failed request. `message` is fit for users, and `status` is 0 when no response arrived. */
export class ApiError extends Error {
    /** @param {import('./schema').components['schemas']['Problem']} problem */
    constructor(problem, options) {
        super(formatProblem(problem), options);
        this.name = 'ApiError';
        this.status = problem.status;
        this.code = problem.code;
        this.problem = problem;
        this.isRetryable = problem.status === 0 || problem.status >= 500;
    }
}

function formatProblem({ title, policy_name: policyName }) {
    return policyName && !title.includes(policyName) ? `Refused by “${policyName}”. ${title}` : title;
}

/** @param {keyof typeof CONNECTION_MESSAGES} code */
export function createConnectionError(code, cause) {
    return new ApiError({ status: 0, code, title: CONNECTION_MESSAGES[code] }, { cause });
}

export function createResponseError(status, body) {
    if (body?.code && body.title) {
        return new ApiError({ ...body, status });
    }
    // Without problem details, these statuses come from a proxy that cannot reach the server.
    if ([502, 503, 504].includes(status)) {
        return createConnectionError('unreachable');
    }
    return new ApiError({ status, code: 'unexpected_response', title: FALLBACK_MESSAGE });
}

export function createSessionEndedError() {
    return new ApiError({ status: 401, code: 'session_ended', title: 'Your session has ended.' });
}

/** Returns `error` if it is a failed request, and rethrows anything else, which is a programming error. */
export function requireApiError(error) {
    if (error instanceof ApiError) {
        return error;
    }
    throw error;
}
