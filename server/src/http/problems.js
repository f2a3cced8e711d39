// Every error that the API can return, by its stable code. Titles are read by the app's users.
const PROBLEMS = {
    invalid_request: { status: 400, title: 'Some of the details are not valid.' },
    code_invalid: { status: 400, title: 'Code invalid' },
    organisation_required: { status: 400, title: 'Choose an organisation.' },

    unauthenticated: { status: 401, title: 'Your session has ended. Sign in again.' },
    invalid_credentials: { status: 401, title: 'The e-mail or password is wrong.' },

    forbidden: { status: 403, title: "Your role doesn't allow this." },
    not_a_member: { status: 403, title: 'You are not a member of this organisation.' },
    tls_required: { status: 403, title: 'This server accepts only encrypted connections.' },

    not_found: { status: 404, title: "This doesn't exist, or you don't have access to it." },
    method_not_allowed: { status: 405, title: 'This method is not supported here.' },

    email_taken: { status: 409, title: 'An account with this e-mail already exists.' },
    member_exists: { status: 409, title: 'This person is already a member or invited.' },
    invite_closed: { status: 409, title: 'This invite has already been accepted or revoked.' },
    last_admin: {
        status: 409,
        title: 'An organisation needs at least one admin. Make someone else an admin first.',
    },
    other_admins: {
        status: 409,
        title: 'Only the last admin can delete an organisation. Remove the other admins first.',
    },
    site_has_gateways: { status: 409, title: "Move or release this site's gateways before deleting it." },
    already_claimed: { status: 409, title: 'Already claimed' },
    gateway_offline: { status: 409, title: 'Gateway offline' },
    unit_unreachable: { status: 409, title: "The unit isn't answering." },
    alert_acknowledged: { status: 409, title: 'This alert has already been acknowledged.' },
    alert_cleared: { status: 409, title: 'This alert has already cleared.' },
    edit_conflict: { status: 409, title: 'Someone else changed this while you were editing it.' },
    notifications_disabled: { status: 409, title: 'Switch on push or e-mail notifications first.' },
    unit_online: { status: 409, title: "This unit is answering, so it can't be retired." },
    idempotency_conflict: { status: 409, title: 'This Idempotency-Key was used for a different request.' },

    payload_too_large: { status: 413, title: 'The request is too large.' },
    unsupported_media_type: { status: 415, title: 'The request must be JSON.' },
    policy_violation: { status: 422, title: "A policy doesn't allow this." },
    policy_conflict: { status: 422, title: 'This conflicts with another policy.' },
    rate_limited: { status: 429, title: 'Too many attempts. Try again later.' },
    too_many_exports: { status: 429, title: 'Your other exports are still running. Try again in a moment.' },

    internal_error: { status: 500, title: 'Something went wrong on the server.' },
    database_unavailable: { status: 503, title: 'The server is temporarily unavailable.' },
};

export class Problem extends Error {
    /** @param {object} [details] Further members of the response body. A `title` replaces the catalogue's. */
    constructor(code, details) {
        super(code);
        this.body = { code, ...PROBLEMS[code], ...details };
    }
}

export function createFieldProblem(field, message, code = 'invalid_request') {
    return new Problem(code, { title: message, errors: [{ field, message }] });
}

/** Lets a parser refuse a value inside an expression. */
export function throwFieldProblem(field, message) {
    throw createFieldProblem(field, message);
}

/** Returns `row`, or throws not_found when a query found none. */
export function requireFound(row) {
    if (row === undefined) {
        throw new Problem('not_found');
    }
    return row;
}
