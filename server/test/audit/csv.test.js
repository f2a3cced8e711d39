import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { iterateAuditEntries } from '../../src/audit/listAuditEntries.js';
import { writeAuditEntries } from '../../src/audit/writeAuditEntries.js';
import { createAdmin, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createHistory(entries, siteOverrides) {
    const admin = await createAdmin(server);
    const site = await createSite(admin, siteOverrides);
    const defaults = { actor_type: 'system', action: 'command.setpoint', at: '2026-02-10T13:51:07Z' };
    await writeAuditEntries(
        server.database,
        entries.map((entry) => ({ org_id: site.org_id, site_id: site.id, ...defaults, ...entry })),
    );
    return { admin, site };
}

async function exportLines(member, query) {
    const response = await member.get('/audit.csv', query).expect(200);
    return response.text.trimEnd().split('\r\n');
}

test("words an entry in the site's time and the user's temperature unit", async () => {
    const { admin, site } = await createHistory([{ before: { setpoint: 24 }, after: { setpoint: 23.5 } }]);

    const lines = await exportLines(admin, {
        site_id: site.id,
        action_type: 'automation',
        temperature_unit: 'F',
    });

    expect(lines).toEqual([
        '\uFEFFTime (Europe/Berlin),UTC offset (hours),User,E-mail,Site,Unit,Action,Concerns,Before,After,Result,Reason',
        '2026-02-10 14:51:07,1,System,,Library,,Setpoint changed,,75.2 °F,74.3 °F,OK,',
    ]);
});

test.each([
    ['Büro, "Süd"', '"Büro, ""Süd"""'],
    ['=1+1', "'=1+1"],
])('keeps the name %s as text', async (name, expectedCell) => {
    const { admin } = await createHistory([{}], { name });

    const [, line] = await exportLines(admin, { action_type: 'automation' });

    expect(line).toContain(`,${expectedCell},`);
});

test('keeps a negative value a number', async () => {
    const { admin } = await createHistory([
        { action: 'command.parameter', after: { label: 'Offset', value_type: 'number', value: '-5' } },
    ]);

    const [, line] = await exportLines(admin, { action_type: 'automation' });

    expect(line).toContain(',Offset,,-5,');
});

test('exports each entry of several batches once', async () => {
    const { admin } = await createHistory(times(600, (index) => ({ reason: `entry ${index}` })));

    const [, ...lines] = await exportLines(admin, { action_type: 'automation' });

    expect(lines.map((line) => line.split(',').at(-1))).toEqual(
        times(600, (index) => `Entry ${599 - index}`),
    );
});

test('holds no database connection while a download is stalled', async () => {
    const { site } = await createHistory(times(600, () => ({})));
    const { database } = server;
    const context = { database, member: { org_id: site.org_id, role: 'admin' } };

    await iterateAuditEntries(context, { timezone: 'UTC', temperature_unit: 'C' }).next();

    await expect.poll(() => database.pool.totalCount - database.pool.idleCount).toBe(0);
});
