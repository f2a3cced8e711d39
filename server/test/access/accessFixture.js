import { uniqueId } from 'lodash-es';
import { createSession } from '../../src/accounts/sessions.js';
import { raiseAlerts } from '../../src/alerts/alerts.js';
import { createThreshold } from '../diagnostics/fixtures.js';
import { createParameterFixture } from '../parameters/fixtures.js';
import { createApiClient } from '../support/apiClient.js';
import {
    createAdmin,
    createEmail,
    createMember,
    createSite,
    createUnclaimedGateway,
} from '../support/fixtures.js';
import { createPolicy } from '../support/policyFixtures.js';

export const SCHEDULE_EXCEPTION = { name: 'Spring break', start_date: '2026-04-06' };

/**
 * An organisation whose site has one of everything. `callers` are in calling order: the site's admin comes last,
 * since some of its calls remove what the others ask for.
 */
export async function createAccessFixture(server) {
    const fixture = { server, ...(await createParameterFixture(server)) };
    const { admin, manager, technician, viewer, site, gateway, unit } = fixture;
    const otherSite = await createSite(admin, { name: 'Depot' });
    const [otherSiteTechnician, otherSiteManager, otherAdmin, ...createdIds] = await Promise.all([
        createMember(server, site.org_id, 'technician', [otherSite.id]),
        createMember(server, site.org_id, 'manager', [otherSite.id]),
        createAdmin(server),
        ...[addAlert, addCommands, addException, addInvite, addPolicy].map((addTarget) => addTarget(fixture)),
    ]);
    const crossOrganisationClient = createApiClient(server, {
        accessToken: otherAdmin.accessToken,
        orgId: site.org_id,
    });

    return {
        ...fixture,
        ids: Object.assign(
            {
                orgId: site.org_id,
                siteId: site.id,
                otherSiteId: otherSite.id,
                gatewayId: gateway.id,
                unitId: unit.id,
                email: viewer.user.email,
            },
            ...createdIds,
        ),
        callers: [
            { name: 'no token', access: 'none', client: createApiClient(server) },
            {
                name: 'other admin naming this organisation',
                access: 'account',
                client: crossOrganisationClient,
            },
            { name: 'other admin', access: 'other_organisation', role: 'admin', client: otherAdmin },
            {
                name: 'technician elsewhere',
                access: 'other_site',
                role: 'technician',
                client: otherSiteTechnician,
            },
            { name: 'manager elsewhere', access: 'other_site', role: 'manager', client: otherSiteManager },
            { name: 'viewer', access: 'site', role: 'viewer', client: viewer },
            { name: 'technician', access: 'site', role: 'technician', client: technician },
            { name: 'manager', access: 'site', role: 'manager', client: manager },
            { name: 'admin', access: 'site', role: 'admin', client: admin },
        ],
    };
}

export async function addAlert({ server, unit }) {
    const condition = { kind: 'unit_fault', unit_id: unit.id, code: uniqueId('E') };
    const [alert] = await server.database.runTransaction((transaction) =>
        raiseAlerts(transaction, [condition], server.clock.getCurrentTime()),
    );
    return { alertId: alert.id };
}

export async function addException({ admin, site }) {
    const { body } = await admin
        .post(`/sites/${site.id}/schedule-exceptions`, SCHEDULE_EXCEPTION)
        .expect(201);
    return { exceptionId: body.id };
}

export async function addPolicy({ admin, site }) {
    return { policyId: (await createPolicy(admin, site)).id };
}

export async function addThreshold({ admin, site }) {
    return { thresholdId: (await createThreshold(admin, site)).id };
}

/** No caller is then the only admin of their organisation. */
export async function addSecondAdmins({ server, callers }) {
    const admins = callers.filter(({ role }) => role === 'admin');
    await Promise.all(admins.map(({ client }) => createMember(server, client.orgId, 'admin', [])));
}

export function addSession({ server, viewer }) {
    return server.database.runTransaction((transaction) =>
        createSession(transaction, viewer.user.id, server.clock.getCurrentTime()),
    );
}

export async function addUnclaimedGateway({ server }) {
    const { serial, claim_code } = (await createUnclaimedGateway(server)).gateway;
    return { label: { serial, claim_code } };
}

async function addCommands({ admin, site, unit }) {
    const command = await admin.post(`/units/${unit.id}/commands`, { kind: 'fan', value: 'low' }).expect(201);
    const group = await admin
        .post(`/sites/${site.id}/command-groups`, { unit_ids: [unit.id], kind: 'mode', value: 'cool' })
        .expect(201);
    return { commandId: command.body.id, groupId: group.body.id };
}

async function addInvite({ admin }) {
    const { body } = await admin
        .post('/users', { email: createEmail(), role: 'viewer', site_ids: [] })
        .expect(201);
    return { memberId: body.id };
}
