import { expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { postCommand } from '../support/commands.js';
import { createSiteFixture, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function listExternalChanges(member) {
    return listAuditEntries(member, 'unit.external_change');
}

async function sendCommand({ manager, unit, bridge }, kind, value) {
    await postCommand(manager, unit, kind, value).expect(201);
    return bridge.takeCommand();
}

test('audits a change that nobody commanded as made at the unit', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ setpoint: 22, fan: 'high', room_temp: 26 }]);

    const [{ unit_id, actor_type, before, after }] = await listExternalChanges(manager);
    expect({ unit_id, actor_type, before, after }).toEqual({
        unit_id: unit.id,
        actor_type: 'external',
        before: { setpoint: 24, fan: 'auto' },
        after: { setpoint: 22, fan: 'high' },
    });
});

test('audits nothing for a first reading', async () => {
    const { manager } = await createSiteFixture(server);

    expect(await listExternalChanges(manager)).toEqual([]);
});

test.each([
    ['rounding', { setpoint: 23.9 }],
    ['a setpoint that is no longer reported', { setpoint: null }],
    ['a new room temperature', { room_temp: 27 }],
])('audits nothing for %s', async (description, reading) => {
    const { manager, bridge } = await createSiteFixture(server);

    await bridge.sendReport([reading]);

    expect(await listExternalChanges(manager)).toEqual([]);
});

test('audits nothing for an earlier reading that arrives late', async () => {
    const { manager, bridge } = await createSiteFixture(server);

    await bridge.sendReport([{ setpoint: 22 }], { sequence: 1 });

    expect(await listExternalChanges(manager)).toEqual([]);
});

test('audits nothing for the value that the unit took for a command', async () => {
    const fixture = await createSiteFixture(server);
    const command = await sendCommand(fixture, 'setpoint', '18');

    await fixture.bridge.sendResult(command, { outcome: 'failed', value: '19', reading: { setpoint: 19 } });

    expect(await listExternalChanges(fixture.manager)).toEqual([]);
});

test('audits nothing for the setpoint that follows a commanded mode', async () => {
    const fixture = await createSiteFixture(server);
    const command = await sendCommand(fixture, 'mode', 'heat');

    await fixture.bridge.sendResult(command, { reading: { mode: 'heat', setpoint: 20 } });

    expect(await listExternalChanges(fixture.manager)).toEqual([]);
});

test.each([
    [2 * MINUTE_MS, 0],
    [2 * MINUTE_MS + SECOND_MS, 1],
])('counts a commanded value that shows %i ms later as %i changes', async (delayMs, expectedCount) => {
    const fixture = await createSiteFixture(server);
    const command = await sendCommand(fixture, 'setpoint', '21');
    await fixture.bridge.sendResult(command, { outcome: 'failed', value: '24', reading: {} });

    server.clock.advance(delayMs);
    await fixture.bridge.sendReport([{ setpoint: 21 }]);

    expect(await listExternalChanges(fixture.manager)).toHaveLength(expectedCount);
});

test('audits another value just after a command', async () => {
    const fixture = await createSiteFixture(server);
    await fixture.bridge.sendResult(await sendCommand(fixture, 'setpoint', '21'));

    await fixture.bridge.sendReport([{ setpoint: 25 }]);

    expect(await listExternalChanges(fixture.manager)).toMatchObject([{ after: { setpoint: 25 } }]);
});
