import { describe, expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { getCommand, postCommand } from '../support/commands.js';
import { createSiteFixture, getUnit, listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function sendSetpoint(member, unit, value) {
    const response = await postCommand(member, unit, 'setpoint', value).expect(201);
    return response.body;
}

test('creates a command as pending', async () => {
    const { manager, unit } = await createSiteFixture(server);

    const command = await sendSetpoint(manager, unit, '23.5');

    expect(command).toMatchObject({ state: 'pending', value: '23.5', user_id: manager.user.id });
});

test('marks a command sent before the gateway receives it', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    await sendSetpoint(manager, unit, '23.5');

    const command = await bridge.takeCommand();

    expect(await getCommand(manager, command)).toMatchObject({ state: 'sent' });
});

test('gives the gateway a deadline 30 s after creation', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);

    const command = await sendSetpoint(manager, unit, '23.5');

    expect((await bridge.takeCommand()).deadline).toBe(Date.parse(command.created_at) + 30 * SECOND_MS);
});

test('leaves the unit unchanged until the gateway reads the value back', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);

    await sendSetpoint(manager, unit, '23.5');
    await bridge.takeCommand();

    expect((await getUnit(manager, unit)).setpoint).toBe(24);
});

test('applies a command together with the reading taken afterwards', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    const command = await sendSetpoint(manager, unit, '23.5');

    await bridge.sendResult(await bridge.takeCommand());

    expect((await getCommand(manager, command)).state).toBe('applied');
    expect((await getUnit(manager, unit)).setpoint).toBe(23.5);
});

test('audits an applied command once, with before and after', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    await sendSetpoint(manager, unit, '23.5');
    const command = await bridge.takeCommand();

    await bridge.sendResult(command);
    await bridge.sendResult(command);

    expect(await listAuditEntries(manager, 'command.setpoint')).toMatchObject([
        { user_id: manager.user.id, before: { setpoint: 24 }, after: { setpoint: 23.5 }, result: 'ok' },
    ]);
});

test('audits the value that the equipment took instead of the target', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    await sendSetpoint(manager, unit, '17');

    await bridge.sendResult(await bridge.takeCommand(), {
        outcome: 'failed',
        reason: 'the unit took 18 °C',
        value: '18',
        reading: { setpoint: 18 },
    });

    expect(await listAuditEntries(manager, 'command.setpoint')).toMatchObject([
        {
            after: { setpoint: 18, requested: { setpoint: 17 } },
            result: 'failed',
            reason: 'the unit took 18 °C',
        },
    ]);
});

test('expires a command that has no reply after 30 s', async () => {
    const { manager, unit } = await createSiteFixture(server);
    const command = await sendSetpoint(manager, unit, '23.5');

    await server.advanceTime(30 * SECOND_MS);

    await expect
        .poll(() => getCommand(manager, command))
        .toMatchObject({ state: 'expired', reason: 'no reply from the gateway' });
});

test('keeps a command open until 30 s have passed', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    const command = await sendSetpoint(manager, unit, '23.5');
    await bridge.takeCommand();

    await server.advanceTime(29 * SECOND_MS);

    expect((await getCommand(manager, command)).state).toBe('sent');
});

describe('a late reply', () => {
    async function createLateReplyFixture() {
        const { manager, unit, bridge } = await createSiteFixture(server);
        await sendSetpoint(manager, unit, '23.5');
        const command = await bridge.takeCommand();
        await server.advanceTime(31 * SECOND_MS);
        await bridge.sendResult(command);
        return { manager, unit, command };
    }

    test('leaves the command expired', async () => {
        const { manager, command } = await createLateReplyFixture();

        expect((await getCommand(manager, command)).state).toBe('expired');
    });

    test('updates the unit', async () => {
        const { manager, unit } = await createLateReplyFixture();

        expect((await getUnit(manager, unit)).setpoint).toBe(23.5);
    });

    test('appends an audit entry', async () => {
        const { manager } = await createLateReplyFixture();

        expect(await listAuditEntries(manager, 'command.setpoint')).toMatchObject([
            { result: 'ok' },
            { result: 'failed' },
        ]);
    });
});

test("ignores a result for another gateway's command", async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    const { bridge: otherBridge } = await createSiteFixture(server);
    await sendSetpoint(manager, unit, '23.5');
    const command = await bridge.takeCommand();

    await otherBridge.sendResult(command);

    expect((await getCommand(manager, command)).state).toBe('sent');
});

test('sends a command although the unit already shows its value', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);

    await sendSetpoint(manager, unit, '24');

    expect(await bridge.takeCommand()).toMatchObject({ kind: 'setpoint', value: '24' });
});

test('refuses a command while the gateway is offline', async () => {
    const { manager, unit } = await createSiteFixture(server);
    await server.advanceTime(3 * MINUTE_MS);

    const response = await postCommand(manager, unit, 'power', 'off');

    expect(response.body).toMatchObject({ status: 409, code: 'gateway_offline' });
});

test('refuses a command to a unit that does not answer', async () => {
    const { manager, unit, bridge } = await createSiteFixture(server);
    await bridge.sendReport([{ reachable: false }]);

    const response = await postCommand(manager, unit, 'power', 'off');

    expect(response.body).toMatchObject({ status: 409, code: 'unit_unreachable' });
});
