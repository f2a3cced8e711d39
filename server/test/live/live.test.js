import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { createClaimedGateway, createMember, createSite, createSiteFixture } from '../support/fixtures.js';
import { connectLive, openSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const hasRow = (fields) => (message) =>
    message.items.some((row) => Object.entries(fields).every(([name, value]) => row[name] === value));

/** Reports a setpoint and waits until the admin has it, by when every other connection would have it too. */
async function deliverSetpoint({ admin, site, bridge }, setpoint, liveConnection) {
    const adminLive = await connectLive(server, admin, { site_ids: [site.id] });
    await bridge.sendReport([{ setpoint }]);
    await adminLive.takeMessage('units', hasRow({ setpoint }));
    liveConnection.send({ type: 'subscribe', site_ids: [] });
    await liveConnection.takeMessage('subscribed');
    return liveConnection.messages.filter(
        (message) => message.type === 'units' && hasRow({ setpoint })(message),
    );
}

test('sends only the changed unit of a report', async () => {
    const { viewer, site, units, bridge } = await createSiteFixture(server, { unitCount: 2 });
    const live = await connectLive(server, viewer, { site_ids: [site.id] });

    await bridge.sendReport([{ address: units[0].address }, { address: units[1].address, room_temp: 22.5 }]);

    const { items } = await live.takeMessage('units', hasRow({ room_temp: 22.5 }));
    expect(items).toMatchObject([{ id: units[1].id }]);
});

test('sends a unit as the site route serves it', async () => {
    const { admin, site, unit, bridge } = await createSiteFixture(server);
    await admin.put(`/units/${unit.id}/maintenance`, { minutes: 60 }).expect(200);
    const live = await connectLive(server, admin, { site_ids: [site.id] });

    await bridge.sendReport([{ room_temp: 22.3, error_code: 'U4' }]);

    const { items } = await live.takeMessage('units', hasRow({ room_temp: 22.3 }));
    const { body } = await admin.get(`/sites/${site.id}`);
    expect(items).toEqual([{ ...body.units[0], revision: expect.any(Number) }]);
});

test("sends a command's state to its user", async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    const live = await connectLive(server, manager, { site_ids: [] });
    const { body: command } = await manager.post(`/units/${unit.id}/commands`, {
        kind: 'power',
        value: 'off',
    });

    await bridge.sendResult(await bridge.takeCommand());

    const { items } = await live.takeMessage('commands', hasRow({ state: 'applied' }));
    expect(items).toMatchObject([{ id: command.id }]);
});

test('sends the units of a gateway that goes offline', async () => {
    const { viewer, site, unit } = await createSiteFixture(server);
    const live = await connectLive(server, viewer, { site_ids: [site.id] });

    await server.advanceTime(3 * MINUTE_MS);

    expect((await live.takeMessage('units', hasRow({ online: false }))).items).toMatchObject([
        { id: unit.id },
    ]);
});

test('invalidates a site that gains a gateway', async () => {
    const { admin, viewer, site } = await createSiteFixture(server);
    const live = await connectLive(server, viewer, { site_ids: [] });

    await createClaimedGateway(server, admin, site);

    expect(await live.takeMessage('invalidate', ({ topic }) => topic === 'sites')).toMatchObject({
        site_id: site.id,
    });
});

test('sends no rows of a site that is not subscribed', async () => {
    const fixture = await createSiteFixture(server);
    const otherSite = await createSite(fixture.admin);
    const live = await connectLive(server, fixture.admin, { site_ids: [otherSite.id] });

    expect(await deliverSetpoint(fixture, 19, live)).toEqual([]);
});

test('sends no rows of an unassigned site', async () => {
    const fixture = await createSiteFixture(server);
    const viewer = await createMember(server, fixture.site.org_id, 'viewer', []);
    const live = await connectLive(server, viewer, { site_ids: [fixture.site.id] });

    expect(await deliverSetpoint(fixture, 19, live)).toEqual([]);
});

test('sends no further rows once site access is removed', async () => {
    const fixture = await createSiteFixture(server);
    const live = await connectLive(server, fixture.viewer, { site_ids: [fixture.site.id] });

    await server.database.query(
        sql`UPDATE members SET site_ids = '{}' WHERE id = ${fixture.viewer.memberId}`,
    );

    expect(await deliverSetpoint(fixture, 19, live)).toEqual([]);
});

test('closes with 4401 at the next change after sign-out', async () => {
    const { viewer, site, bridge } = await createSiteFixture(server);
    const live = await connectLive(server, viewer, { site_ids: [site.id] });
    await viewer.post('/auth/signout');

    await bridge.sendReport([{ setpoint: 19 }]);

    expect((await live.closed).code).toBe(4401);
});

test('closes with 4401 for an unknown token', async () => {
    const live = await openSocket(server, '/live');

    live.send({ type: 'authenticate', access_token: 'unknown' });

    expect((await live.closed).code).toBe(4401);
});

test('closes with 4400 for a subscription before authentication', async () => {
    const live = await openSocket(server, '/live');

    live.send({ type: 'subscribe', site_ids: [] });

    expect((await live.closed).code).toBe(4400);
});
