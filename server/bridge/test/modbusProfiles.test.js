import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeField, encodeField } from '../src/drivers/modbus/fieldCodec.js';
import { planReads } from '../src/drivers/modbus/fieldReads.js';
import { listBuiltInProfiles, loadProfile } from '../src/drivers/modbus/profiles.js';
import { createUnitDefinition } from '../src/drivers/modbus/unitDefinition.js';
import { createUnitMap } from '../src/drivers/modbus/unitMap.js';
import { createMessageParser } from '../src/protocol.js';
import { writeYamlFile } from './support/fixtures.js';
import { pollModbusPeer } from './support/modbusPeer.js';

const PROPERTY_OPTIONS = { seed: 20260101, numRuns: 200 };
const parseBridgeMessage = createMessageParser('BridgeMessage');

const MINIMAL_PROFILE = {
    model: 'Fan coil',
    blocks: { unit: { table: 'holding', start: 100 }, sensors: { table: 'input', start: 0 } },
    setpoint_range: [{ min: 18, max: 28, step: 0.5 }],
    status: { power: [{ block: 'unit' }] },
};

function createSettingsArbitrary(profile) {
    const configuredSettings = Object.entries(profile.settings).map(([name, { options, min, max }]) => [
        name,
        options ? fc.constantFrom(...options) : fc.integer({ min, max }),
    ]);
    const detectedSettings = Object.entries(profile.detected_settings).map(([name, field]) => [
        name,
        fc.nat(0xffff).map((word) => decodeField(field, [word])),
    ]);
    return fc.record(Object.fromEntries([...configuredSettings, ...detectedSettings]));
}

function listWritableValues({ value_type, options, min, max }) {
    return { bool: ['true', 'false'], enum: options, number: [min, max].map(String) }[value_type];
}

describe.each(listBuiltInProfiles())('the profile %s', (name) => {
    const profile = loadProfile(name);

    function assertForAllSettings(assertion) {
        const property = fc.property(createSettingsArbitrary(profile), (settings) => {
            const map = createUnitMap(profile, settings);
            assertion(map, createUnitDefinition({ address: '1', profile }, map));
        });
        fc.assert(property, PROPERTY_OPTIONS);
    }

    test('gives a valid inventory', () => {
        assertForAllSettings((map, definition) => {
            expect(() =>
                parseBridgeMessage(JSON.stringify({ type: 'inventory', units: [definition] })),
            ).not.toThrow();
        });
    });

    test("reads within the address space and the device's request limit", () => {
        assertForAllSettings((map) => {
            const spans = planReads([...map.statusFields, ...map.parameters], profile.max_read_count);
            expect(Math.max(...spans.map(({ count }) => count))).toBeLessThanOrEqual(profile.max_read_count);
            expect(Math.max(...spans.map(({ address, count }) => address + count))).toBeLessThanOrEqual(
                0x10000,
            );
        });
    });

    test('decodes each writable parameter value as it was encoded', () => {
        assertForAllSettings((map, definition) => {
            for (const field of map.parameters.filter(({ writable, write }) => writable && !write.values)) {
                const values = listWritableValues(
                    definition.parameters.find(({ code }) => code === field.code),
                );
                expect(values.map((value) => String(decodeField(field, encodeField(field, value))))).toEqual(
                    values,
                );
            }
        });
    });

    test('has no parameter that writes the bits of a control, which would bypass policies', () => {
        assertForAllSettings((map) => {
            const controls = map.statusFields.filter(({ code }) =>
                ['power', 'mode', 'setpoint'].includes(code),
            );
            const getKey = ({ write, bits }) => [write.table, write.address, bits].join();
            const parameterKeys = map.parameters.filter(({ writable }) => writable).map(getKey);
            expect(controls.map(getKey).filter((key) => parameterKeys.includes(key))).toEqual([]);
        });
    });
});

test("reads a device through an installer's own profile file", async () => {
    const energy = {
        code: 'energy',
        label: 'Energy',
        type: 'number',
        block: 'sensors',
        words: 2,
        scale: 0.1,
    };
    const profile = writeYamlFile({ ...MINIMAL_PROFILE, parameters: [energy] });

    const { driver, reading } = await pollModbusPeer(
        { holding: { 100: 1 }, input: { 0: [1, 4] } },
        { profile },
    );

    expect(reading).toMatchObject({ power: true, mode: null });
    expect(await driver.readParameters('1')).toEqual({ energy: '6554' });
});

test('writes text across registers', async () => {
    const tag = {
        code: 'tag',
        label: 'Tag',
        type: 'text',
        format: 'ascii',
        block: 'unit',
        offset: 4,
        words: 2,
    };
    const profile = writeYamlFile({ ...MINIMAL_PROFILE, parameters: [{ ...tag, writable: true }] });
    const { driver, peer } = await pollModbusPeer({}, { profile });

    await driver.writeParameter('1', 'tag', 'FC1');

    expect([104, 105].map(peer.getHoldingWord)).toEqual([0x4643, 0x3120]);
});

test.each([
    [{ block: 'missing' }, 'parameters.0.block names no entry of blocks'],
    [{ ofset: 1 }, 'parameters.0.ofset is not a known key'],
    [{ type: 'enum' }, 'parameters.0.values is required'],
    [{ writable: true }, 'parameters.0.min and max are required'],
    [{ writable: true, type: 'bool', block: 'sensors' }, 'parameters.0.block is read-only'],
    [{ when: { size: 1 } }, 'parameters.0 refers to the undeclared setting size'],
])('names the key of the profile fault %j', (changes, expectedMessage) => {
    const parameter = { code: 'flow', label: 'Flow', type: 'number', block: 'unit', ...changes };
    const file = writeYamlFile({ ...MINIMAL_PROFILE, parameters: [parameter] });

    expect(() => loadProfile(file)).toThrow(expectedMessage);
});
