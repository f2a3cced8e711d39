import { uniqBy } from 'lodash-es';
import { isConnectionError } from '../database/connectionErrors.js';
import { Problem } from './problems.js';

// Express's body parser and the OpenAPI validator signal their errors by status alone.
const CODES_BY_STATUS = {
    400: 'invalid_request',
    401: 'unauthenticated',
    404: 'not_found',
    405: 'method_not_allowed',
    413: 'payload_too_large',
    415: 'unsupported_media_type',
};

// PostgreSQL's answers to a NUL character in text and in JSON.
const INVALID_TEXT_SQL_STATES = ['22021', '22P05'];
// A foreign key violation: another request has deleted the row that this one had loaded.
const MISSING_REFERENCE_SQL_STATE = '23503';

const MAX_FIELD_ERROR_COUNT = 100;

const MESSAGES_BY_KEYWORD = {
    required: () => 'This is required.',
    minLength: (limit) => (limit === '1' ? 'This is required.' : `Use at least ${limit} characters.`),
    maxLength: (limit) => `Use at most ${limit} characters.`,
    minItems: (limit) => `Choose at least ${limit}.`,
    maxItems: (limit) => `At most ${limit} are allowed.`,
    minimum: (limit) => `Enter ${limit} or more.`,
    maximum: (limit) => `Enter ${limit} or less.`,
    pattern: () => "This doesn't have the expected format.",
};

export function handleError(error, request, response, next) {
    if (response.headersSent) {
        next(error);
        return;
    }
    const { body } = convertToProblem(error);
    if (body.status >= 500) {
        // pino-http logs this property with the request.
        response.err = error;
    }
    if (body.retry_after) {
        response.set('Retry-After', String(body.retry_after));
    }
    response.status(body.status).type('application/problem+json').json(body);
}

function convertToProblem(error) {
    if (error instanceof Problem) {
        return error;
    }
    if (INVALID_TEXT_SQL_STATES.includes(error.code)) {
        return new Problem('invalid_request', {
            title: 'The text contains a character that cannot be stored.',
        });
    }
    if (error.code === MISSING_REFERENCE_SQL_STATE) {
        return new Problem('not_found');
    }
    if (error.status === 400 && error.errors) {
        return new Problem('invalid_request', {
            errors: uniqBy(error.errors.slice(0, MAX_FIELD_ERROR_COUNT).map(createFieldError), 'field'),
        });
    }
    if (error.status in CODES_BY_STATUS) {
        return new Problem(CODES_BY_STATUS[error.status]);
    }
    // PostgreSQL is the only service that a request waits for.
    return new Problem(isConnectionError(error) ? 'database_unavailable' : 'internal_error');
}

function createFieldError({ path, message, errorCode = '' }) {
    const [keyword] = errorCode.split('.');
    const [limit] = /-?[\d.]+/.exec(message) ?? [];
    return {
        // The validator's paths start with the part of the request, as in /body/config/min.
        field: path.split('/').slice(2).join('.'),
        message: MESSAGES_BY_KEYWORD[keyword]?.(limit) ?? `This ${message}.`,
    };
}
