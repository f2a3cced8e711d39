import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { connectFakeBridge } from '../support/fakeBridge.js';
import { createSiteFixture, getUnit } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** xmin changes when a row is written, and xmax when it is locked. */
function getRowVersion(unit) {
    return server.database.queryOne(sql`SELECT xmin::text, xmax::text FROM units WHERE id = ${unit.id}`);
}

test('writes nothing for an inventory that a new connection repeats', async () => {
    const { unit, gateway } = await createSiteFixture(server);
    const rowVersion = await getRowVersion(unit);
    const bridge = await connectFakeBridge(server, gateway);

    bridge.sendInventory([{ address: unit.address }]);
    await bridge.sendReport([{}]);

    expect(await getRowVersion(unit)).toEqual(rowVersion);
});

test('stores a definition that changes back within one connection', async () => {
    const { viewer, unit, bridge } = await createSiteFixture(server);

    bridge.sendInventory([{ address: unit.address, modes: ['cool'] }]);
    bridge.sendInventory([{ address: unit.address }]);
    await bridge.sendReport([{}]);

    expect((await getUnit(viewer, unit)).modes).toEqual(unit.modes);
});
