/** Matches with any query string. */
function matchPath(server, path) {
    return (url) => url.origin + url.pathname === server.url + path;
}

/** The API's answers to `path`, such as /sites, never arrive. */
export function stallRequests(page, { server }, path) {
    return page.route(matchPath(server, path), () => {});
}

/** Requests to `path` get an internal server error. */
export function failRequests(page, { server }, path) {
    return page.route(matchPath(server, path), (route) =>
        route.fulfill({
            status: 500,
            contentType: 'application/problem+json',
            json: { status: 500, code: 'internal', title: 'Something went wrong on our side.' },
        }),
    );
}
