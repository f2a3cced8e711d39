import { expect, test } from 'vitest';
import { pollModbusPeer } from './support/modbusPeer.js';

// The unit 2-01, whose index is 17.
const ADDRESS = '1.17';
const INPUT = {
    0: 0x0001,
    2: 0x0002,
    // Three fan steps and a louvre; fan, cool, heat and dry; cooling 18-32 °C, heating 16-30 °C.
    1051: [0xb817, 0x1220, 0x101e],
    // On, fan running, demand, louvre swing, medium speed; master, filter sign, cool; 22.0 °C; room 24.6 °C.
    2102: [0x37a1, 0x82f2, 220, 0, 246],
    3634: 0x3030,
};
const SYNCHRONIZED_HOLDING = { 2051: [0x3761, 0x0002, 220] };

function pollDaikin({ input, holding = SYNCHRONIZED_HOLDING } = {}) {
    const configuration = { profile: 'daikin-ekmbdxb', units: [{ settings: { index: 17 } }] };
    return pollModbusPeer({ input: { ...INPUT, ...input }, holding }, configuration);
}

test('reads the status', async () => {
    const { reading } = await pollDaikin();

    expect(reading).toEqual({
        address: ADDRESS,
        reachable: true,
        power: true,
        mode: 'cool',
        setpoint: 22,
        room_temp: 24.6,
        fan: 'med',
        error_code: null,
        filter_dirty: true,
    });
});

test('reads a fault as two characters', async () => {
    const { reading } = await pollDaikin({ input: { 3634: 0x4337 } });

    expect(reading.error_code).toBe('C7');
});

test.each([
    ['the interface is not ready', { 0: 0 }],
    ['the unit is not connected', { 2: 0x0001 }],
    ['the unit has a communication error', { 6: 0x0002 }],
])('reports the unit as unreachable when %s', async (description, input) => {
    const { reading } = await pollDaikin({ input });

    expect(reading).toEqual({ address: ADDRESS, reachable: false });
});

test('offers only what the capability registers list', async () => {
    const { driver } = await pollDaikin({ input: { 1051: [0xa003, 0x1220, 0x0000] } });

    expect(await driver.describeUnit(ADDRESS)).toMatchObject({
        modes: ['cool', 'fan'],
        fan_speeds: ['low', 'high', 'auto'],
        setpoint_min: 18,
        setpoint_max: 32,
    });
});

test('keeps the fan and louvre of the status when it writes the power', async () => {
    const { driver, peer } = await pollDaikin({ holding: { 2051: 0x1061 } });

    await driver.writeControl(ADDRESS, 'power', 'off');

    expect(peer.writes).toEqual([{ function: 16, address: 2051, word: 0x3760 }]);
});

test('copies the status first when the holding register already has the target', async () => {
    const { driver, peer } = await pollDaikin({ holding: { 2051: [0x3761, 0x0002, 240] } });

    await driver.writeControl(ADDRESS, 'setpoint', '24');

    expect(peer.writes).toMatchObject([
        { address: 2053, word: 220 },
        { address: 2053, word: 240 },
    ]);
});

test('copies an externally changed mode before it writes the setpoint', async () => {
    const { driver, peer } = await pollDaikin({ holding: { 2051: [0x3761, 0x0001, 220] } });

    await driver.writeControl(ADDRESS, 'setpoint', '24');

    expect(peer.writes).toMatchObject([
        { address: 2052, word: 0x0002 },
        { address: 2053, word: 240 },
    ]);
});

test('tells a unit that is not the master to follow it', async () => {
    const { driver, peer } = await pollDaikin({ input: { 2103: 0x4000 } });

    await driver.writeControl(ADDRESS, 'mode', 'cool');

    expect(peer.getHoldingWord(2052)).toBe(6);
});

test('resets the filter sign with 15 and then 0', async () => {
    const { driver, peer } = await pollDaikin();

    await driver.writeParameter(ADDRESS, 'filter_sign', 'false');

    expect(peer.writes.map(({ word }) => word)).toEqual([0x00f2, 0x0002]);
});

test('sets one lock and keeps the others', async () => {
    const { driver, peer } = await pollDaikin({ holding: { 2817: 0x0008 } });

    await driver.writeParameter(ADDRESS, 'lock_setpoint', 'true');

    expect(peer.getHoldingWord(2817)).toBe(0x000c);
});

test('has no locks beside another central controller', async () => {
    const { driver } = await pollDaikin({ input: { 0: 0x0003 } });

    expect(await driver.readParameters(ADDRESS)).not.toHaveProperty('lock_setpoint');
});
