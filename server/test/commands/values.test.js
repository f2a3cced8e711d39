import { expect, test } from 'vitest';
import { createSiteFixture } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function sendCommand(input, definition) {
    const { manager, unit } = await createSiteFixture(server, { definition });
    const response = await manager.post(`/units/${unit.id}/commands`, input);
    return response.body;
}

test.each([
    ['26.2', '26'],
    ['23.25', '23.5'],
    [' 23,5 ', '23.5'],
    ['16', '16'],
    ['32', '32'],
])('snaps setpoint %j to %s', async (value, expectedValue) => {
    expect((await sendCommand({ kind: 'setpoint', value })).value).toBe(expectedValue);
});

test("snaps a setpoint to the unit's coarser step, halves up", async () => {
    expect((await sendCommand({ kind: 'setpoint', value: '23.5' }, { setpoint_step: 1 })).value).toBe('24');
});

test.each(['15.9', '32.1', '', 'NaN', '2e1', '23\r\noff'])('refuses setpoint %j', async (value) => {
    expect((await sendCommand({ kind: 'setpoint', value })).errors).toEqual([
        { field: 'value', message: 'Choose a setpoint from 16 to 32 °C.' },
    ]);
});

test("refuses a setpoint outside the unit's own range", async () => {
    const problem = await sendCommand(
        { kind: 'setpoint', value: '17' },
        { setpoint_min: 18, setpoint_max: 30 },
    );

    expect(problem.title).toBe('Choose a setpoint from 18 to 30 °C.');
});

test('accepts a mode in any case', async () => {
    expect((await sendCommand({ kind: 'mode', value: 'Heat' })).value).toBe('heat');
});

test('refuses a mode that the unit lacks', async () => {
    expect((await sendCommand({ kind: 'mode', value: 'heat' }, { modes: ['cool'] })).status).toBe(400);
});

test('refuses a fan speed that the unit lacks', async () => {
    expect((await sendCommand({ kind: 'fan', value: 'med' }, { fan_speeds: ['low', 'high'] })).status).toBe(
        400,
    );
});
