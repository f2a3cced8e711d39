import { expect, test } from 'vitest';
import { createMember, createSiteFixture } from '../support/fixtures.js';
import { connectLive } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('sends the rows of a site that is assigned while the phone is connected', async () => {
    const { admin, site, unit, bridge } = await createSiteFixture(server);
    const viewer = await createMember(server, site.org_id, 'viewer', []);
    const live = await connectLive(server, viewer, { site_ids: [site.id] });
    await admin.put(`/users/${viewer.memberId}`, { role: 'viewer', site_ids: [site.id] });

    await bridge.sendReport([{ setpoint: 21 }]);

    expect((await live.takeMessage('units')).items).toMatchObject([{ id: unit.id, setpoint: 21 }]);
});
