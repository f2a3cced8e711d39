import { times } from 'lodash-es';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { MAX_SITES_PER_ORGANISATION } from '../../src/sites/sites.js';
import { MINUTE_MS } from '../../src/time.js';
import {
    createAdmin,
    createClaimedGateway,
    createSite,
    createSiteFixture,
    listAuditEntries,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('stores a name as text', async () => {
    const name = `Büro "Süd"'; DROP TABLE sites; --`;

    expect((await createSite(await createAdmin(server), { name })).name).toBe(name);
});

test('accepts a time zone as people type it', async () => {
    const site = await createSite(await createAdmin(server), { timezone: ' america/new york ' });

    expect(site.timezone).toBe('America/New_York');
});

test('stores CET as a zone for which PostgreSQL observes summer time', async () => {
    const site = await createSite(await createAdmin(server), { timezone: 'cet' });

    expect(site.timezone).toBe('Europe/Brussels');
});

test.each([
    [
        { timezone: 'Mars/Olympus' },
        { field: 'timezone', message: 'Choose a time zone such as Europe/Berlin.' },
    ],
    [{ name: '   ' }, { field: 'name', message: 'Use at least 2 characters.' }],
    [{ name: undefined }, { field: 'name', message: 'This is required.' }],
])('refuses %j with a field error', async (overrides, expectedError) => {
    const admin = await createAdmin(server);

    const response = await admin.post('/sites', { name: 'Library', timezone: 'Europe/Berlin', ...overrides });

    expect(response.body.errors).toEqual([expectedError]);
});

test('audits an edit with before and after', async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin, { name: 'Library' });

    await admin.put(`/sites/${site.id}`, { name: 'Archive', timezone: site.timezone }).expect(200);

    expect(await listAuditEntries(admin, 'site.update')).toMatchObject([
        { before: { name: 'Library' }, after: { name: 'Archive' } },
    ]);
});

test('deletes a site that has no gateway', async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin);

    await admin.delete(`/sites/${site.id}`).expect(204);

    expect((await admin.get('/sites')).body.items).toEqual([]);
});

test('refuses to delete a site with a gateway', async () => {
    const { admin, site } = await createSiteFixture(server);

    expect((await admin.delete(`/sites/${site.id}`)).body.code).toBe('site_has_gateways');
});

test('counts online units, and running units by mode', async () => {
    const { viewer, bridge } = await createSiteFixture(server, { unitCount: 4 });

    await bridge.sendReport([
        { address: 'L1.101', mode: 'heat' },
        { address: 'L1.102', power: false },
        { address: 'L1.103', reachable: false },
    ]);

    expect((await viewer.get('/sites')).body.items).toMatchObject([
        { unit_count: 4, online_unit_count: 3, running_unit_counts: { cool: 1, heat: 1 } },
    ]);
});

test('counts no unit of an offline gateway as online', async () => {
    const { viewer } = await createSiteFixture(server);

    await server.advanceTime(3 * MINUTE_MS);

    expect((await viewer.get('/sites')).body.items).toMatchObject([{ unit_count: 1, online_unit_count: 0 }]);
});

test('finds a unit by words in any case and order', async () => {
    const { viewer, unit } = await createSiteFixture(server, { definition: { name: 'Server room' } });

    const { body } = await viewer.get('/units', { search: ' ROOM  server' });

    expect(body.items).toMatchObject([{ id: unit.id }]);
});

test('ranks a match by name above a match by address', async () => {
    const { admin, site } = await createSiteFixture(server, { definition: { name: 'Annex room' } });
    await createClaimedGateway(server, admin, site, { definition: { name: 'Room 100' } });

    const { body } = await admin.get('/units', { search: 'room 100', limit: 1 });

    expect(body.items).toMatchObject([{ name: 'Room 100' }]);
});

test('finds a unit by a word of two characters', async () => {
    const { viewer, unit } = await createSiteFixture(server, { definition: { name: 'Lobby B2' } });

    expect((await viewer.get('/units', { search: 'b2' })).body.items).toMatchObject([{ id: unit.id }]);
});

test('treats an underscore in a long search word as text', async () => {
    const { viewer } = await createSiteFixture(server, { definition: { name: 'Lobby' } });

    expect((await viewer.get('/units', { search: 'lob_y' })).body.items).toEqual([]);
});

test('treats a percent sign in a search as text', async () => {
    const { viewer } = await createSiteFixture(server);

    expect((await viewer.get('/units', { search: '%' })).body.items).toEqual([]);
});

test('creates 200 sites requested at once', async () => {
    const admin = await createAdmin(server);

    await Promise.all(times(200, (index) => createSite(admin, { name: `Site ${index}` })));

    expect((await admin.get('/sites')).body.items).toHaveLength(200);
});

test('gives the last site of the limit to one of two simultaneous requests', async () => {
    const admin = await createAdmin(server);
    await server.database.query(sql`
        INSERT INTO sites (org_id, name, timezone, created_at)
        SELECT ${admin.orgId}, 'Site', 'UTC', now() FROM generate_series(2, ${MAX_SITES_PER_ORGANISATION})`);

    const responses = await Promise.all(
        times(2, () => admin.post('/sites', { name: 'Annex', timezone: 'UTC' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
});
