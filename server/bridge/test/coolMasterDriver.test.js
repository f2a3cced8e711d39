import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startTcpServer } from '../../dev/emulators/tcpServer.js';
import { DeviceError } from '../src/drivers/errors.js';
import { createTestDriver, pollReadings, startEmulator } from './support/fixtures.js';

const FIRST_LINE = 'L1.100 ON  21.0C 24.0C Low  Cool OK   - 0\r\n';
const SECOND_LINE = 'L1.101 ON  23.0C 24.0C Low  Cool OK   - 0\r\n';

/** Answers each command with the next of `replies`: text, or a function that gets the socket. */
async function startScriptedDevice(replies) {
    const sockets = [];
    const device = await startTcpServer({
        handleConnection(socket) {
            sockets.push(socket);
            socket.on('data', () => {
                const reply = replies.shift() ?? 'Unknown Command\r\n>';
                return typeof reply === 'function' ? reply(socket) : socket.write(reply);
            });
        },
    });
    onTestFinished(device.stop);
    return { sockets, driver: createTestDriver(device, { timeoutMs: 300 }) };
}

test('describes a unit from the line and property tables', async () => {
    const units = [{ address: 'L2.003', name: 'Büro Süd', modes: ['cool', 'fan'], setpointLimits: [18, 28] }];
    const driver = createTestDriver(await startEmulator({ units, brandCode: 'HT' }));

    expect(await driver.describeUnit('L2.003')).toMatchObject({
        name: 'Büro Süd',
        brand: 'Hitachi',
        modes: ['cool', 'fan'],
        setpoint_min: 18,
        setpoint_max: 28,
        setpoint_step: 1,
    });
});

test('describes a unit of a device that knows only ls2', async () => {
    const { driver } = await startScriptedDevice([null, null, `${FIRST_LINE}OK\r\n>`]);

    const { setpoint_step, parameters } = await driver.describeUnit('L1.100');

    expect(setpoint_step).toBe(0.5);
    expect(parameters.map(({ code }) => code)).toEqual(['room_temp', 'demand', 'fault_code', 'filter_sign']);
});

test('uses one connection for all commands', async () => {
    const { driver, sockets } = await startScriptedDevice([`${FIRST_LINE}OK\r\n>`, 'OK\r\n>']);

    await pollReadings(driver);
    await driver.writeControl('L1.100', 'power', 'off');

    expect(sockets).toHaveLength(1);
});

test.each(['', 'L1', 'L1.1*', '100', 'L1.100\n'])('builds no command for the address %j', async (address) => {
    const emulator = await startEmulator();

    await expect(createTestDriver(emulator).writeControl(address, 'power', 'off')).rejects.toThrow(
        'address must match',
    );
});

test('asks again when lines are missing from the reply', async () => {
    const { driver } = await startScriptedDevice([
        `${FIRST_LINE}...Missing data...\r\nOK\r\n>`,
        `${FIRST_LINE}${SECOND_LINE}OK\r\n>`,
    ]);

    expect(await pollReadings(driver)).toHaveLength(2);
});

test('keeps the other units when one line stays garbled', async () => {
    const reply = `L1.100 O#  2\r\n${SECOND_LINE}OK\r\n>`;
    const { driver } = await startScriptedDevice([reply, reply]);

    expect(await pollReadings(driver)).toMatchObject([{ address: 'L1.101' }]);
});

test('does not take a late reply for that of the next command', async () => {
    const { driver, sockets } = await startScriptedDevice([
        '',
        (socket) => {
            sockets[0].write('OK\r\n>');
            socket.write('Failed\r\n>');
        },
    ]);
    await expect(driver.writeControl('L1.100', 'power', 'off')).rejects.toThrow('timeout');

    await expect(driver.writeControl('L1.101', 'power', 'off')).rejects.toThrow('refused');
});

test("rejects another unit's status line", async () => {
    const { driver } = await startScriptedDevice([`${SECOND_LINE}OK\r\n>`]);

    await expect(driver.readUnit('L1.100')).rejects.toThrow(DeviceError);
});

test('gives each unit its own values or none, whatever lies between the lines of a reply', async () => {
    const replies = [];
    const { driver } = await startScriptedDevice(replies);
    const noiseArbitrary = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('OK\r\n', '>', '\r\n', 'L1.101 '),
    );

    const property = fc.asyncProperty(fc.array(noiseArbitrary, { maxLength: 4 }), async (noise) => {
        const reply = `${FIRST_LINE}${noise.join('')}${SECOND_LINE}OK\r\n>`;
        replies.splice(0, replies.length, reply, reply);

        for (const { address, setpoint } of await pollReadings(driver)) {
            expect(setpoint).toBe({ 'L1.100': 21, 'L1.101': 23 }[address]);
        }
    });
    await fc.assert(property, { seed: 20260101, numRuns: 200 });
});
