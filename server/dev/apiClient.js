/** Signs in on first use and after a 401. Each method resolves to the body, and throws on an error status. */
export function createApiClient(server, credentials) {
    let accessToken;

    function sendRequest(method, path, body) {
        return fetch(server.url + path, {
            method,
            headers: {
                Authorization: `Bearer ${accessToken}`,
                ...(body && { 'Content-Type': 'application/json' }),
            },
            body: JSON.stringify(body),
        });
    }

    async function callApi(method, path, body) {
        let response = accessToken && (await sendRequest(method, path, body));
        if (!response || response.status === 401) {
            const tokens = await readBody(await sendRequest('POST', '/auth/signin', credentials));
            accessToken = tokens.access_token;
            response = await sendRequest(method, path, body);
        }
        return readBody(response);
    }

    return {
        signUp: async () => readBody(await sendRequest('POST', '/auth/signup', credentials)),
        get: (path, query) => callApi('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
        post: (path, body) => callApi('POST', path, body),
        put: (path, body) => callApi('PUT', path, body),
        patch: (path, body) => callApi('PATCH', path, body),
        delete: (path, body) => callApi('DELETE', path, body),
    };
}

async function readBody(response) {
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`${response.url} answered ${response.status}: ${text}`);
    }
    return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
}
