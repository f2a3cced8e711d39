import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { loadConfiguration } from '../src/configuration.js';
import { createDriver } from '../src/drivers/createDriver.js';
import { writeYamlFile } from './support/fixtures.js';

const COOLMASTER = {
    server_url: 'wss://plenum.example.com/gateway',
    serial: 'PLN12345678',
    secret: 'test-secret',
    data_directory: 'data',
    driver: 'coolmaster',
    host: '127.0.0.1',
};
const MODBUS = {
    ...COOLMASTER,
    driver: 'modbus',
    profile: 'intesis',
    settings: { brand: 'Daikin', fan_steps: 5 },
    units: [{ slave_id: 1 }],
};

function loadDriver(configuration) {
    const file = writeYamlFile(configuration);
    return createDriver(loadConfiguration(file), file);
}

test.each([
    [{ secret: undefined }, 'secret is required'],
    [{ hots: 'x' }, 'hots is not a known key'],
    [{ port: 70000 }, 'port must be <= 65535'],
    [{ driver: 'bacnet' }, 'driver must be one of coolmaster, modbus'],
    [{ serial: 'short' }, 'serial must be 8 to 20 letters or digits'],
    [{ server_url: 'ws://plenum.example.com/gateway' }, 'server_url must have the form wss://'],
    [{ server_url: 'ws://127.0.0.1.example.com/gateway' }, 'server_url must have the form wss://'],
    [{ server_url: 'plenum.example.com' }, 'server_url must have the form wss://'],
])('names the key of %j', (changes, expectedMessage) => {
    expect(() => loadDriver({ ...COOLMASTER, ...changes })).toThrow(expectedMessage);
});

test.each([
    [{ serial_port: '/dev/ttyUSB0' }, 'host or serial_port is required, and not both'],
    [{ profile: 'intesys' }, 'profile must be one of coolmaster-modbus, daikin-ekmbdxb, intesis'],
    [{ units: [{}] }, 'units.0.slave_id is required'],
    [{ settings: { brand: 'Daikin' } }, 'units.0.settings.fan_steps is required'],
    [{ settings: { ...MODBUS.settings, index: 1 } }, "settings.index is not a setting of any unit's profile"],
    [{ units: [{ slave_id: 1, settings: { brand: 'LG' } }] }, 'units.0.settings.brand must be one of Daikin'],
    [{ units: [{ slave_id: 1 }, { slave_id: 1 }] }, 'units.1.address 1 is already used'],
])('names the key of %j for the Modbus driver', (changes, expectedMessage) => {
    expect(() => loadDriver({ ...MODBUS, ...changes })).toThrow(expectedMessage);
});

test('accepts a setting in any case', async () => {
    const driver = loadDriver({ ...MODBUS, settings: { brand: 'daikin', fan_steps: 5 } });

    expect(await driver.describeUnit('1')).toMatchObject({ brand: 'Daikin' });
});

test.each(['localhost', '127.0.0.1:3000', '[::1]:3000'])('accepts ws:// for %s', (host) => {
    expect(() => loadDriver({ ...COOLMASTER, server_url: `ws://${host}/gateway` })).not.toThrow();
});

test('keeps the leading zeros of a numeric serial', () => {
    const file = writeYamlFile(JSON.stringify(COOLMASTER).replace('"PLN12345678"', ' 00123456'));

    expect(loadConfiguration(file).serial).toBe('00123456');
});

test("resolves data_directory against the file's directory", () => {
    const file = writeYamlFile(COOLMASTER);

    expect(loadConfiguration(file).data_directory).toBe(join(dirname(file), 'data'));
});

test('gives the line of a syntax error without quoting it', () => {
    const file = writeYamlFile('driver: coolmaster\nsecret: top: secret\n');

    expect(() => loadConfiguration(file)).toThrow(/line 2, column \d+$/);
});
