import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import sql from 'sql-template-tag';
import { createSession } from '../../src/accounts/sessions.js';
import { provisionGateway } from '../../src/gateways/credentials.js';
import { hashSecret } from '../../src/secrets.js';
import { createApiClient } from './apiClient.js';
import { connectFakeBridge } from './fakeBridge.js';

export const PASSWORD = 'correct horse battery';
const passwordHash = await hashSecret(PASSWORD);

export function createEmail() {
    return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns an API client with `user`. Its token never expires, so tests can move the clock freely. */
export function createUser(server, { email = createEmail(), name = null, isEmailConfirmed = true } = {}) {
    const currentTime = server.clock.getCurrentTime();
    return server.database.runTransaction(async (transaction) => {
        const user = await transaction.queryOne(sql`
            INSERT INTO users (email, email_confirmed, name, password_hash, created_at)
            VALUES (${email}, ${isEmailConfirmed}, ${name}, ${passwordHash}, ${currentTime})
            RETURNING id, email, name`);
        const tokens = await createSession(transaction, user.id, currentTime);
        await transaction.query(sql`
            UPDATE session_tokens SET access_expires_at = 'infinity'
            WHERE session_id IN (SELECT id FROM sessions WHERE user_id = ${user.id})`);
        return { ...createApiClient(server, { accessToken: tokens.access_token }), user };
    });
}

/** Returns the API client of a new organisation's admin. */
export async function createAdmin(server) {
    const { user, accessToken, post } = await createUser(server);
    const { body: organisation } = await post('/organisations', { name: 'North Campus' }).expect(201);
    return { ...createApiClient(server, { accessToken, orgId: organisation.id }), user };
}

/** Returns the API client of a new member, with `user` and `memberId`. */
export async function createMember(server, orgId, role, siteIds) {
    const { user, accessToken } = await createUser(server);
    const member = await server.database.queryOne(sql`
        INSERT INTO members (org_id, user_id, email, role, site_ids, status, created_at)
        VALUES (${orgId}, ${user.id}, ${user.email}, ${role}, ${siteIds}, 'active', ${server.clock.getCurrentTime()})
        RETURNING id`);
    return { ...createApiClient(server, { accessToken, orgId }), user, memberId: member.id };
}

export async function createSite(admin, overrides) {
    const response = await admin
        .post('/sites', { name: 'Library', timezone: 'Europe/Berlin', ...overrides })
        .expect(201);
    return response.body;
}

/** Provisions a gateway and brings it online. */
export async function createUnclaimedGateway(server) {
    const gateway = await provisionGateway(server.database);
    return { gateway, bridge: await connectFakeBridge(server, gateway) };
}

export function claimGateway(admin, site, { serial, claim_code }) {
    return admin.post('/gateways/claim', { serial, claim_code, site_id: site.id });
}

/** Claims a gateway whose units, L1.100 onwards, have each sent the default of `createReading`. */
export async function createClaimedGateway(server, admin, site, { unitCount = 1, definition } = {}) {
    const { gateway } = await createUnclaimedGateway(server);
    await claimGateway(admin, site, gateway).expect(201);
    const bridge = await connectFakeBridge(server, gateway);
    const addresses = times(unitCount, (index) => ({ address: `L1.${100 + index}` }));
    bridge.sendInventory(addresses.map((address) => ({ ...address, ...definition })));
    await bridge.sendReport(addresses);

    const { body } = await admin.get(`/sites/${site.id}`).expect(200);
    const units = body.units.filter((unit) => unit.gateway_id === gateway.id);
    return { gateway, bridge, units, unit: units[0] };
}

/** An organisation with one site, one online gateway, and a member of each role at that site. */
export async function createSiteFixture(server, { timezone = 'Europe/Berlin', ...gatewayOptions } = {}) {
    const admin = await createAdmin(server);
    const site = await createSite(admin, { timezone });
    const [manager, technician, viewer] = await Promise.all(
        ['manager', 'technician', 'viewer'].map((role) => createMember(server, site.org_id, role, [site.id])),
    );
    const equipment = await createClaimedGateway(server, admin, site, gatewayOptions);
    return { admin, manager, technician, viewer, site, ...equipment };
}

export async function getUnit(member, unit) {
    const response = await member.get(`/units/${unit.id}`).expect(200);
    return response.body;
}

/** Lists the newest entries first, optionally only those of one action. */
export async function listAuditEntries(member, action) {
    const response = await member.get('/audit', { limit: 200 }).expect(200);
    return response.body.items.filter((entry) => action === undefined || entry.action === action);
}
