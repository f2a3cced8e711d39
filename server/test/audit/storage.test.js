import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createAdmin, createSite, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test.each([
    ['UPDATE', sql`UPDATE audit_entries SET result = 'failed'`],
    ['DELETE', sql`DELETE FROM audit_entries`],
    ['TRUNCATE', sql`TRUNCATE audit_entries`],
])('the database refuses %s', async (operation, statement) => {
    await createAdmin(server);

    await expect(server.database.query(statement)).rejects.toThrow(`${operation} refused`);
});

test("keeps a deleted site's name", async () => {
    const admin = await createAdmin(server);
    const site = await createSite(admin, { name: 'Annex' });

    await admin.delete(`/sites/${site.id}`);

    expect(await listAuditEntries(admin, 'site.delete')).toMatchObject([{ site_name: 'Annex' }]);
});

test('pages through entries of the same instant, newest first', async () => {
    const admin = await createAdmin(server);
    await createSite(admin, { name: 'First' });
    await createSite(admin, { name: 'Second' });

    const { body: firstPage } = await admin.get('/audit', { limit: 2 });
    const { body: secondPage } = await admin.get('/audit', { limit: 2, cursor: firstPage.next_cursor });

    expect(firstPage.items).toMatchObject([{ site_name: 'Second' }, { site_name: 'First' }]);
    expect(secondPage).toMatchObject({ items: [{ action: 'organisation.create' }], next_cursor: null });
});
