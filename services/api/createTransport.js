import createClient from 'openapi-fetch';

import { createConnectionError, createResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Returns a function that sends one request without credentials, and resolves to its body or throws an ApiError. */
export function createTransport({ apiUrl, fetch }) {
    /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
    const client = createClient({ baseUrl: apiUrl, fetch });

    return async function sendRequest(method, path, options) {
        const controller = new AbortController();
        const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

        const { data, error, response } = await client
            .request(method, path, { ...options, signal: controller.signal })
            .catch((cause) => {
                throw createConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable', cause);
            })
            .finally(() => clearTimeout(timer));

        if (!response.ok) {
            throw createResponseError(response.status, error);
        }
        return data;
    };
}
