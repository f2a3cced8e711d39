import { times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { removeUnitsFromPolicies } from '../../src/policies/policies.js';
import { postCommand } from '../support/commands.js';
import {
    createClaimedGateway,
    createSite,
    createSiteFixture,
    listAuditEntries,
} from '../support/fixtures.js';
import { createPolicy, LIMITS, postPolicy } from '../support/policyFixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const ENTRY = { weekdays: [1], time: '07:00', action: { power: true } };

test('lists the policies of a site for a viewer', async () => {
    const { manager, viewer, site } = await createSiteFixture(server, { unitCount: 2 });
    await createPolicy(manager, site);

    const { body } = await viewer.get('/policies', { site_id: site.id }).expect(200);

    expect(body.items).toMatchObject([
        { ...LIMITS, enabled: true, unit_count: 2, updated_by: manager.user.id },
    ]);
});

test('hides the policies of other sites', async () => {
    const { admin, manager } = await createSiteFixture(server);
    const policy = await createPolicy(admin, await createSite(admin));

    expect((await manager.get('/policies')).body.items).toEqual([]);
    await manager.get(`/policies/${policy.id}`).expect(404);
    await manager.delete(`/policies/${policy.id}`).expect(404);
});

test.each(['viewer', 'technician'])('refuses a policy from a %s', async (role) => {
    const fixture = await createSiteFixture(server);

    await postPolicy(fixture[role], fixture.site).expect(403);
});

test.each(['viewer', 'technician'])("audits a %s's policy as denied", async (role) => {
    const fixture = await createSiteFixture(server);

    await postPolicy(fixture[role], fixture.site);

    expect(await listAuditEntries(fixture.admin, 'policy.create')).toMatchObject([{ result: 'denied' }]);
});

test("keeps unknown fields of a denied policy's config out of the audit", async () => {
    const { admin, viewer, site } = await createSiteFixture(server);

    await postPolicy(viewer, site, { config: { ...LIMITS.config, '\ud800': 'text' } }).expect(403);

    const [entry] = await listAuditEntries(admin, 'policy.create');
    expect(entry.after.config).toEqual(LIMITS.config);
});

test('gives 404 for a target at another site', async () => {
    const { admin, manager, site } = await createSiteFixture(server);
    const { unit } = await createClaimedGateway(server, admin, await createSite(admin));

    await postPolicy(manager, site, { unit_ids: [unit.id] }).expect(404);
});

test.each([
    ['a minimum at the maximum', { config: { min: 24, max: 24 } }, 'config.min'],
    ['a minimum below 16', { config: { min: 15.5, max: 24 } }, 'config.min'],
    ['a maximum above 32', { config: { min: 20, max: 32.5 } }, 'config.max'],
    ['a missing maximum', { config: { min: 20 } }, 'config.max'],
    ['no target', { unit_ids: [] }, 'unit_ids'],
    ['a lock without modes', { type: 'mode_lock', config: { modes: [] } }, 'config.modes'],
    ['an auto-off without minutes', { type: 'auto_off', config: {} }, 'config.minutes'],
    ['21 entries', { type: 'schedule', config: { entries: times(21, () => ENTRY) } }, 'config.entries'],
    [
        'two entries at one time',
        { type: 'schedule', config: { entries: [ENTRY, ENTRY] } },
        'config.entries.1.time',
    ],
    [
        'an entry that sets nothing',
        { type: 'schedule', config: { entries: [{ ...ENTRY, action: {} }] } },
        'config.entries.0.action',
    ],
])('refuses %s with a field error', async (description, overrides, expectedField) => {
    const { manager, site } = await createSiteFixture(server);

    const response = await postPolicy(manager, site, overrides).expect(400);

    expect(response.body.errors[0].field).toBe(expectedField);
});

test('edits a policy that is sent back to /policies with its id', async () => {
    const { manager, site } = await createSiteFixture(server);
    const policy = await createPolicy(manager, site);

    const response = await manager.put('/policies', { ...policy, enabled: false });

    expect(response.body).toMatchObject({ id: policy.id, enabled: false });
});

test('keeps the targets when an edit gives none', async () => {
    const { manager, site } = await createSiteFixture(server);
    const policy = await createPolicy(manager, site, { zones: ['Floor 1'] });

    const { body } = await manager.put(`/policies/${policy.id}`, { ...LIMITS, unit_ids: [] }).expect(200);

    expect(body).toMatchObject({ scope: 'zones', zones: ['Floor 1'] });
});

test("gives 409 for an edit over someone's newer one", async () => {
    const { admin, manager, site } = await createSiteFixture(server);
    const policy = await createPolicy(manager, site);
    await admin.put(`/policies/${policy.id}`, { ...policy, name: 'First edit' }).expect(200);

    const response = await manager.put(`/policies/${policy.id}`, { ...policy, name: 'Second edit' });

    expect(response.body).toMatchObject({ status: 409, code: 'edit_conflict' });
});

test('audits an edit with before and after', async () => {
    const { manager, site } = await createSiteFixture(server);
    const policy = await createPolicy(manager, site);

    await manager.put(`/policies/${policy.id}`, { ...policy, config: { min: 21, max: 26 } }).expect(200);

    expect(await listAuditEntries(manager, 'policy.update')).toMatchObject([
        { before: { config: { min: 20 } }, after: { config: { min: 21 } } },
    ]);
});

test('stops enforcing a deleted policy', async () => {
    const { manager, site, unit } = await createSiteFixture(server);
    const policy = await createPolicy(manager, site);

    await manager.delete(`/policies/${policy.id}`).expect(204);

    await postCommand(manager, unit, 'setpoint', '28').expect(201);
});

test('announces a change on /live', async () => {
    const { manager, viewer, site } = await createSiteFixture(server);
    const live = await connectLive(server, viewer, { site_ids: [] });

    await createPolicy(manager, site);

    const message = await live.takeMessage('invalidate', ({ topic }) => topic === 'policies');
    expect(message.site_id).toBe(site.id);
});

test('takes departing units out of the targets', async () => {
    const { admin, site, units } = await createSiteFixture(server, { unitCount: 2 });
    const policy = await createPolicy(admin, site, { unit_ids: units.map((unit) => unit.id) });
    const context = { clock: server.clock, user: admin.user, member: { org_id: site.org_id } };

    await server.database.runTransaction((transaction) =>
        removeUnitsFromPolicies(transaction, context, site.id, [units[0].id]),
    );

    expect((await admin.get(`/policies/${policy.id}`)).body.unit_ids).toEqual([units[1].id]);
});

describe('conflicts', () => {
    const COLD_LIMITS = { name: 'Server room', config: { min: 16, max: 19 } };
    const createLock = (name, modes) => ({ name, type: 'mode_lock', config: { modes } });

    test('refuses limits with an empty intersection, naming the other policy', async () => {
        const { manager, site, unit } = await createSiteFixture(server);
        await createPolicy(manager, site);

        const response = await postPolicy(manager, site, { ...COLD_LIMITS, unit_ids: [unit.id] });

        expect(response.body).toMatchObject({ status: 422, code: 'policy_conflict', policy_name: 'Offices' });
    });

    test('accepts those limits on different units', async () => {
        const { manager, site, units } = await createSiteFixture(server, { unitCount: 2 });
        await createPolicy(manager, site, { unit_ids: [units[0].id] });

        await postPolicy(manager, site, { ...COLD_LIMITS, unit_ids: [units[1].id] }).expect(201);
    });

    test('refuses those limits on a zone that has no unit yet', async () => {
        const { manager, site } = await createSiteFixture(server);
        await createPolicy(manager, site);

        await postPolicy(manager, site, { ...COLD_LIMITS, zones: ['Basement'] }).expect(422);
    });

    test('refuses to enable a conflicting policy', async () => {
        const { manager, site } = await createSiteFixture(server);
        await createPolicy(manager, site);
        const policy = await createPolicy(manager, site, { ...COLD_LIMITS, enabled: false });

        await manager.put(`/policies/${policy.id}`, { ...policy, enabled: true }).expect(422);
    });

    test('refuses a third lock that leaves no mode', async () => {
        const { manager, site } = await createSiteFixture(server);
        await createPolicy(manager, site, createLock('First', ['cool', 'heat']));
        await createPolicy(manager, site, createLock('Second', ['heat', 'fan']));

        await postPolicy(manager, site, createLock('Third', ['cool', 'fan'])).expect(422);
    });

    test('lets only one of two simultaneous conflicting locks through', async () => {
        const { admin, manager, site } = await createSiteFixture(server);

        const responses = await Promise.all([
            postPolicy(admin, site, createLock('Summer', ['cool'])),
            postPolicy(manager, site, createLock('Winter', ['heat'])),
        ]);

        expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
    });
});
