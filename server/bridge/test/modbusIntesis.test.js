import { expect, test } from 'vitest';
import { startTestBridge } from './support/fixtures.js';
import { createModbusTestDriver, pollModbusPeer, startModbusPeer } from './support/modbusPeer.js';
import { startScriptedServer } from './support/scriptedServer.js';

const SETTINGS = { brand: 'Mitsubishi Electric', fan_steps: 4 };
// On, cool, high, louvre 2, 22.0 °C, room 24.6 °C; 1234 running hours; window delay 15 min.
const HOLDING = { 0: [1, 4, 4, 2, 220, 246], 9: 1234, 13: 15, 22: 0x8000, 49: 0x0500 };

function pollIntesis(holding = {}, settings = {}) {
    const configuration = { profile: 'intesis', settings: { ...SETTINGS, ...settings } };
    return pollModbusPeer({ holding: { ...HOLDING, ...holding } }, configuration);
}

test('reads the status', async () => {
    const { reading } = await pollIntesis();

    expect(reading).toEqual({
        address: '1',
        reachable: true,
        power: true,
        mode: 'cool',
        setpoint: 22,
        room_temp: 24.6,
        fan: 'high',
        error_code: null,
        filter_dirty: null,
    });
});

test.each([
    ['0x8000 as no room temperature', { 5: 0x8000 }, { room_temp: null }],
    ['an impossible room temperature as null', { 5: 6550 }, { room_temp: null }],
    ['a negative room temperature', { 5: 0xffe7 }, { room_temp: -2.5 }],
    ['a setpoint below the range without clamping it', { 4: 100 }, { setpoint: 10 }],
    ['an unknown mode as reported', { 1: 9 }, { mode: '9', reachable: true }],
    ['a fault number', { 11: 6608 }, { error_code: '6608' }],
    ['the fault 0xFFFF as a lost unit', { 11: 0xffff }, { reachable: false }],
])('reads %s', async (description, holding, expected) => {
    const { reading } = await pollIntesis(holding);

    expect(reading).toMatchObject(expected);
});

test('converts both ways for an interface set to °F', async () => {
    const { reading, driver, peer } = await pollIntesis(
        { 4: 72, 5: 77 },
        { temperature_format: 'fahrenheit' },
    );

    await driver.writeControl('1', 'setpoint', '20');

    expect(reading).toMatchObject({ setpoint: 22.2, room_temp: 25 });
    expect(peer.getHoldingWord(4)).toBe(68);
});

test.each([
    ['power', 'off', 0, 0],
    ['mode', 'heat', 1, 1],
    ['fan', 'low', 2, 1],
    ['setpoint', '23.5', 4, 235],
])('writes %s %s to its register', async (kind, value, address, word) => {
    const { driver, peer } = await pollIntesis();

    await driver.writeControl('1', kind, value);

    expect(peer.writes).toEqual([{ function: 6, address, word }]);
});

test('reads the parameters', async () => {
    const { driver } = await pollIntesis();

    expect(await driver.readParameters('1')).toMatchObject({
        running_hours: '1234',
        window_delay: '15',
        external_temp: null,
        lock_all: 'false',
        device_id: '0500',
    });
});

test("changes the register for the server's parameter command", async () => {
    const peer = await startModbusPeer({ holding: HOLDING });
    const server = await startScriptedServer();
    await startTestBridge({
        server,
        driver: createModbusTestDriver(peer, { profile: 'intesis', settings: SETTINGS }),
    });
    await server.waitForMessage('report');

    const result = await server.executeCommand({
        address: '1',
        kind: 'parameter',
        param_code: 'window_delay',
        value: '20',
    });

    expect(result).toMatchObject({ outcome: 'applied', value: '20' });
    expect(peer.getHoldingWord(13)).toBe(20);
});
