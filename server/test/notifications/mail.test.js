import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createSiteFixture, createUser } from '../support/fixtures.js';
import { takeMail } from '../support/mail.js';
import { reportAndDeliver } from '../support/notifications.js';
import { setUpTestServer } from '../support/testServer.js';

// This server has no push relay.
const server = setUpTestServer();

function listSubjects({ user }) {
    return server.mailServer.messages.filter(({ to }) => to === user.email).map(({ subject }) => subject);
}

test('mails a critical alert by default', async () => {
    const { viewer, bridge } = await createSiteFixture(server);

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(listSubjects(viewer)).toEqual(['Critical: Fault U4 – L1.100, Library']);
});

test("gives the time in the site's zone", async () => {
    const { viewer, bridge } = await createSiteFixture(server, { timezone: 'Asia/Kolkata' });

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect((await takeMail(server, viewer.user.email)).text).toMatch(/Raised: 2 Mar 2026, 14:\d\d site time/);
});

test('mails an info alert only to those who chose it', async () => {
    const { viewer, manager, bridge } = await createSiteFixture(server);
    await manager.put('/me/notifications', { email_min_severity: 'info' }).expect(200);

    await reportAndDeliver(server, bridge, [{ filter_dirty: true }]);

    expect(listSubjects(manager)).toHaveLength(1);
    expect(listSubjects(viewer)).toEqual([]);
});

test('sends one mail for many alerts at one site', async () => {
    const { viewer, units, bridge } = await createSiteFixture(server, { unitCount: 25 });

    await reportAndDeliver(
        server,
        bridge,
        units.map(({ address }) => ({ address, error_code: 'U4' })),
    );

    expect(listSubjects(viewer)).toEqual(['Critical: 25 alerts at Library']);
});

test('mails nothing to an unconfirmed address', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await server.database.query(sql`UPDATE users SET email_confirmed = false WHERE id = ${viewer.user.id}`);

    await reportAndDeliver(server, bridge, [{ error_code: 'U4' }]);

    expect(listSubjects(viewer)).toEqual([]);
});

test('mails nothing for a fault that cleared while alerts were being collected', async () => {
    const { viewer, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ error_code: 'U4' }]);

    await reportAndDeliver(server, bridge, [{}]);

    expect(listSubjects(viewer)).toEqual([]);
});

test('says that push is unavailable without a relay', async () => {
    const client = await createUser(server);

    const response = await client.get('/me/notifications');

    expect(response.body).toEqual({ email_min_severity: 'critical', push_available: false });
});

test('mails a test notification', async () => {
    const client = await createUser(server);

    await client.post('/me/notifications/test').expect(202, { push: false, email: true });

    expect((await takeMail(server, client.user.email)).subject).toBe('Test notification from Plenum');
});

test('refuses a test when every channel is off', async () => {
    const client = await createUser(server);
    await client.put('/me/notifications', { email_min_severity: null }).expect(200);

    const response = await client.post('/me/notifications/test');

    expect(response.body.code).toBe('notifications_disabled');
});

test('limits test notifications to 10 an hour', async () => {
    const client = await createUser(server);
    for (let attempt = 0; attempt < 10; attempt += 1) {
        await client.post('/me/notifications/test').expect(202);
    }

    await client.post('/me/notifications/test').expect(429);
});
