import { expect, test } from 'vitest';
import { startSystem } from './support/fixtures.js';

async function startReportedSystem(options) {
    const system = await startSystem(options);
    await system.server.waitForMessageCount('parameter_report', 2);
    return system;
}

test('sends all values after connecting', async () => {
    const { server } = await startReportedSystem();

    expect(server.listMessages('parameter_report')[0].values).toEqual({
        room_temp: '24',
        demand: 'true',
        fault_code: 'None',
        filter_sign: 'false',
        louvre: 'Horizontal',
        lock_power: 'false',
        lock_mode: 'false',
        lock_setpoint: 'false',
        lock_switch_on: 'false',
    });
});

test('sends only the changed values of subscribed units', async () => {
    const { server, emulator } = await startReportedSystem();
    server.send({ type: 'parameter_subscription', addresses: ['L1.101', 'unknown'] });

    emulator.updateUnit('L1.100', { louvre: 'v' });
    emulator.updateUnit('L1.101', { louvre: 'a' });

    await server.waitForMessageCount('parameter_report', 3);
    expect(server.listMessages('parameter_report').slice(2)).toEqual([
        { type: 'parameter_report', address: 'L1.101', values: { louvre: 'Swing' } },
    ]);
});

test('polls units without a subscription at the slow interval', async () => {
    const { server, emulator } = await startReportedSystem({ timing: { allParameterIntervalMs: 50 } });

    emulator.updateUnit('L1.100', { louvre: 'v' });

    await server.waitForMessage('parameter_report', ({ values }) => values.louvre === 'Vertical');
});

test('clears the values of a unit that stops answering', async () => {
    const { server, emulator } = await startReportedSystem();

    emulator.updateUnit('L1.100', { reachable: false });

    await server.waitForMessage('parameter_report', ({ values }) => values.room_temp === null);
});

test.each([
    ['louvre', '45°', 'swing L1.100 4'],
    ['filter_sign', 'false', 'filt L1.100'],
    ['lock_mode', 'true', 'lock L1.100 +m'],
])('writes %s and reports the new value', async (code, value, expectedCommand) => {
    const units = [{ address: 'L1.100', filterDirty: true }, { address: 'L1.101' }];
    const { server, emulator } = await startReportedSystem({ emulatorOptions: { units } });

    const result = await server.executeCommand({
        address: 'L1.100',
        kind: 'parameter',
        param_code: code,
        value,
    });

    expect(emulator.writeCommands).toEqual([expectedCommand]);
    expect(result).toMatchObject({ outcome: 'applied', value });
    expect(server.listMessages('parameter_report').at(-1).values).toEqual({ [code]: value });
});
