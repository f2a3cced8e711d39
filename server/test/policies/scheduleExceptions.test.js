import { expect, test } from 'vitest';
import { createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

// The test server's clock stands at 2026-03-02.
const server = setUpTestServer();

function postException(member, site, overrides) {
    const exception = { name: 'May Day', start_date: '2026-05-01', ...overrides };
    return member.post(`/sites/${site.id}/schedule-exceptions`, exception);
}

async function listExceptions(member, site) {
    return (await member.get(`/sites/${site.id}/schedule-exceptions`).expect(200)).body.items;
}

test('stores a single date as a range of one day', async () => {
    const { manager, viewer, site } = await createSiteFixture(server);

    await postException(manager, site).expect(201);

    expect(await listExceptions(viewer, site)).toMatchObject([
        { start_date: '2026-05-01', end_date: '2026-05-01' },
    ]);
});

test('deletes a schedule exception with an audit entry', async () => {
    const { manager, site } = await createSiteFixture(server);
    const { body } = await postException(manager, site).expect(201);

    await manager.delete(`/schedule-exceptions/${body.id}`).expect(204);

    expect(await listExceptions(manager, site)).toEqual([]);
    expect(await listAuditEntries(manager, 'schedule_exception.delete')).toMatchObject([
        { before: { name: 'May Day' } },
    ]);
});

test('refuses a schedule exception from a technician', async () => {
    const { technician, site } = await createSiteFixture(server);

    await postException(technician, site).expect(403);
});

test.each([
    [{ start_date: '2026-02-30' }, '2026-02-30 is not a date.'],
    [{ end_date: '2026-04-30' }, 'The last day is before the first.'],
    [{ start_date: '2026-03-01' }, 'This holiday is already over.'],
    [{ end_date: '2027-05-02' }, 'Choose a period of at most 366 days.'],
])('refuses %o', async (overrides, expectedMessage) => {
    const { manager, site } = await createSiteFixture(server);

    const response = await postException(manager, site, overrides).expect(400);

    expect(response.body.title).toBe(expectedMessage);
});
