import { difference, isFunction } from 'lodash-es';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { ACTION_WORDINGS } from '../../src/audit/wording/actions.js';
import { loadApiDocument } from '../../src/http/apiDocument.js';
import { LIVE_CLOSE_CODES } from '../../src/live/liveConnection.js';
import { createIpHeader } from '../support/accounts.js';
import { openSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAccessFixture } from './accessFixture.js';
import { ACCESS_TABLE } from './accessTable.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const ROWS = Object.entries(ACCESS_TABLE).flatMap(([scope, rows]) =>
    rows.map(([operation, roles, options]) => {
        const [method, path] = operation.split(' ');
        return {
            operation,
            scope,
            roles,
            method: method.toLowerCase(),
            path,
            isRead: method === 'GET',
            ...options,
        };
    }),
);

const server = setUpTestServer();
let readFixture;

/** Reads change nothing, so they share one fixture. */
async function getFixture({ isRead }) {
    return isRead ? (readFixture ??= await createAccessFixture(server)) : createAccessFixture(server);
}

/** Returns the statuses with which `caller` may be refused, or none when the call is allowed. */
function listRefusalStatuses({ scope, roles, isRead }, { access, role }) {
    if (scope === 'public') {
        return [];
    }
    if (access === 'none') {
        return [401];
    }
    if (scope === 'account') {
        return [];
    }
    if (access === 'other_organisation' && scope !== 'organisation') {
        return [404];
    }
    if (access === 'other_site' && scope === 'site') {
        // A read may check the role first, which reveals nothing about the id.
        return isRead && !roles.includes(role) ? [403, 404] : [404];
    }
    return roles.includes(role) ? [] : [403];
}

function sendRequest({ method, path, input }, client, ids) {
    const url = path.replace(/\{(\w+)\}/g, (placeholder, name) => ids[name]);
    return client[method](url, isFunction(input) ? input(ids, client) : input).set(createIpHeader());
}

function listCallerEntries({ ids }, { client }) {
    return server.database.query(sql`
        SELECT action, result FROM audit_entries WHERE org_id = ${ids.orgId} AND user_id = ${client.user?.id}`);
}

async function checkCaller(row, fixture, caller) {
    const ids = { ...fixture.ids, ...(await row.arrange?.(fixture)) };
    const refusalStatuses = listRefusalStatuses(row, caller);

    const { status, text } = await sendRequest(row, caller.client, ids);

    const message = `${caller.name} got ${status} ${text.slice(0, 200)}`;
    if (refusalStatuses.length === 0) {
        expect.soft(status, message).toBeOneOf(row.status ? [row.status] : [200, 201, 202, 204]);
    } else {
        expect.soft(status, message).toBeOneOf(refusalStatuses);
        const isAudited = !row.isRead && ['site', 'other_site'].includes(caller.access);
        const deniedEntry = { result: 'denied', action: expect.toBeOneOf(Object.keys(ACTION_WORDINGS)) };
        expect
            .soft(await listCallerEntries(fixture, caller), message)
            .toEqual(isAudited ? [deniedEntry] : []);
    }
    if (caller.access !== 'site') {
        expect
            .soft(text, message)
            .not.toMatch(new RegExp([ids.siteId, ids.unitId, fixture.site.name].join('|')));
    }
}

test('has a row for every operation', async () => {
    const { paths } = await loadApiDocument();

    const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
        METHODS.filter((method) => pathItem[method]).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(
        difference(
            operations,
            ROWS.map((row) => row.operation),
        ),
    ).toEqual([]);
});

test.each(ROWS)('$operation ($scope) is limited to $roles', async (row) => {
    const fixture = await getFixture(row);
    // The two other admins are one account, which a call such as sign-out can use only once.
    const callers = fixture.callers.filter(({ access }) => row.scope !== 'account' || access !== 'account');

    for (const caller of callers) {
        await checkCaller(row, fixture, caller);
    }
});

describe('/live', () => {
    async function authenticate({ accessToken = '', orgId }) {
        const live = await openSocket(server, '/live');
        live.send({ type: 'authenticate', access_token: accessToken, org_id: orgId });
        return live;
    }

    /** The answer also shows that everything sent to this connection earlier has arrived. */
    function subscribe(live, { siteId, unitId }) {
        live.send({ type: 'subscribe', site_ids: [siteId], parameter_unit_ids: [unitId] });
        return live.takeMessage('subscribed');
    }

    test.each([
        ['no token', LIVE_CLOSE_CODES.unauthenticated],
        ['other admin naming this organisation', LIVE_CLOSE_CODES.notAMember],
    ])('closes for %s', async (callerName, code) => {
        const { callers } = await getFixture({ isRead: true });

        const live = await authenticate(callers.find(({ name }) => name === callerName).client);

        expect(await live.closed).toMatchObject({ code });
    });

    test("sends a site's rows only to those who may read them", async () => {
        const { callers, ids, bridge, reportValues } = await createAccessFixture(server);
        const connections = new Map();
        for (const { name, client } of callers.filter(({ role }) => role)) {
            connections.set(name, await authenticate(client));
            await subscribe(connections.get(name), ids);
        }
        const listRowTypes = (name) =>
            ['units', 'parameters'].filter((type) =>
                connections.get(name).messages.some((message) => message.type === type),
            );

        await bridge.sendReport([{ room_temp: 27 }]);
        await reportValues({ F21: '500' });
        await expect.poll(() => listRowTypes('admin')).toHaveLength(2);
        await Promise.all([...connections.values()].map((live) => subscribe(live, ids)));

        expect(Object.fromEntries([...connections.keys()].map((name) => [name, listRowTypes(name)]))).toEqual(
            {
                'other admin': [],
                'technician elsewhere': [],
                'manager elsewhere': [],
                viewer: ['units'],
                technician: ['units', 'parameters'],
                manager: ['units'],
                admin: ['units', 'parameters'],
            },
        );
    });
});
