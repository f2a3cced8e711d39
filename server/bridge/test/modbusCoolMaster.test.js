import { expect, test } from 'vitest';
import { pollModbusPeer } from './support/modbusPeer.js';

// The virtual address 2, its service block at 40, and the outdoor system at 1026.
const ADDRESS = '1.2';
const SETTINGS = { brand: 'Daikin', virtual_address: 2, service_address: 40, outdoor_address: 1026 };
const HOLDING = { 32: [1, 2, 215, 1, 1, 5, 198, 0, 0x0002, 0x4020] };
const INPUT = {
    32: [0x1101, 198, 0x4f4b, 0x2020, 215],
    640: [198, 0xffe7, 123, 480],
    16464: [8, 1, 20, 154, 60, 46],
};

function pollCoolMaster({ holding, input, discrete, settings = SETTINGS } = {}) {
    const registers = { holding: { ...HOLDING, ...holding }, input: { ...INPUT, ...input }, discrete };
    return pollModbusPeer(registers, { profile: 'coolmaster-modbus', settings });
}

test('reads the status', async () => {
    const { reading } = await pollCoolMaster();

    expect(reading).toEqual({
        address: ADDRESS,
        reachable: true,
        power: true,
        mode: 'heat',
        setpoint: 21.5,
        room_temp: 19.8,
        fan: 'high',
        error_code: null,
        filter_dirty: true,
    });
});

test.each([
    ['a fault of four characters', { input: { 34: [0x3636, 0x3038] } }, { error_code: '6608' }],
    ['0xFFFF as no room temperature', { input: { 33: 0xffff } }, { room_temp: null }],
    ['the fault 0xFFFF as a lost unit', { holding: { 39: 0xffff } }, { reachable: false }],
    ['the disconnected input as a lost unit', { discrete: [33] }, { reachable: false }],
])('reads %s', async (description, registers, expected) => {
    const { reading } = await pollCoolMaster(registers);

    expect(reading).toMatchObject(expected);
});

test('reads the service values of a Daikin system', async () => {
    const { driver } = await pollCoolMaster({ discrete: [32] });

    expect(await driver.readParameters(ADDRESS)).toMatchObject({
        demand: 'true',
        louvre: 'Swing',
        lock_mode: 'true',
        setpoint_min: '16',
        setpoint_max: '32',
        cool_min: null,
        liquid_pipe_temp: '-2.5',
        gas_pipe_temp: '12.3',
        valve_opening: '480',
        system_current: '15.4',
        target_evaporating_temp: '6',
        target_condensing_temp: '46',
    });
});

test("reads an LG unit's service block by LG's table", async () => {
    const settings = { ...SETTINGS, brand: 'LG' };
    const { driver } = await pollCoolMaster({ settings, input: { 640: [0, 310, 85, 131] } });

    expect(await driver.readParameters(ADDRESS)).toMatchObject({
        valve_opening: '310',
        pipe_in_temp: '8.5',
        pipe_out_temp: '13.1',
    });
});

test('has no service values without service_address', async () => {
    const { driver } = await pollCoolMaster({ settings: { brand: 'Daikin', virtual_address: 2 } });

    expect(await driver.readParameters(ADDRESS)).not.toHaveProperty('valve_opening');
});

test('writes the highest setpoint and keeps the lowest', async () => {
    const { driver, peer } = await pollCoolMaster();

    await driver.writeParameter(ADDRESS, 'setpoint_max', '26.5');

    expect(peer.getHoldingWord(41)).toBe(0x3520);
});

test('holds a unit off through its coil', async () => {
    const { driver, peer } = await pollCoolMaster();

    await driver.writeParameter(ADDRESS, 'inhibit', 'true');

    expect(peer.getCoil(35)).toBe(1);
});

test('refuses to switch the filter sign on', async () => {
    const { driver } = await pollCoolMaster();

    await expect(driver.writeParameter(ADDRESS, 'filter_sign', 'true')).rejects.toThrow(
        'does not support this value',
    );
});
