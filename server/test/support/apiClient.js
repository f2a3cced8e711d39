import supertest from 'supertest';

/** Each method returns a supertest request, so a test can add headers with `.set` before awaiting it. */
export function createApiClient(server, { accessToken, orgId } = {}) {
    const headers = {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(orgId && { 'Organisation-Id': orgId }),
    };
    const createRequest = (method, path) => supertest(server.url)[method](path).set(headers);

    return {
        accessToken,
        orgId,
        get: (path, query = {}) => createRequest('get', path).query(query),
        post: (path, body) => createRequest('post', path).send(body),
        put: (path, body) => createRequest('put', path).send(body),
        patch: (path, body) => createRequest('patch', path).send(body),
        delete: (path, body) => createRequest('delete', path).send(body),
    };
}
