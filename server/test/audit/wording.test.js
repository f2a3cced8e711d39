import { readdir, readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { difference } from 'lodash-es';
import { expect, test } from 'vitest';
import { PERMISSIONS_BY_ROLE } from '../../src/access/roles.js';
import { ACTION_TYPE_LABELS, getActionType } from '../../src/audit/actionTypes.js';
import { ACTION_WORDINGS } from '../../src/audit/wording/actions.js';
import { createEntryText } from '../../src/audit/wording/createEntryText.js';
import { loadApiDocument } from '../../src/http/apiDocument.js';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);
// A quoted `noun.verb` that is neither a file name nor the path of a policy's field.
const ACTION_PATTERN = /(?<=')(?!config\.)[a-z_]+\.(?!(?:js|yaml|csv)')[a-z_]+(?=')/g;

function createText(entry, options) {
    return createEntryText(
        {
            actor_type: 'system',
            result: 'ok',
            before: null,
            after: null,
            policy_name: null,
            reason: null,
            ...entry,
        },
        { timezone: 'UTC', temperatureUnit: 'C', usersById: {}, membersById: {}, unitsById: {}, ...options },
    );
}

async function listSourceActions() {
    const paths = await readdir(SOURCE_DIRECTORY, { recursive: true });
    const sources = await Promise.all(
        paths
            .filter((path) => path.endsWith('.js'))
            .map((path) => readFile(new URL(path, SOURCE_DIRECTORY), 'utf8')),
    );
    // A permission becomes an action only in a denied entry, whose wording the access matrix checks.
    return difference(sources.join('\n').match(ACTION_PATTERN), PERMISSIONS_BY_ROLE.admin);
}

test('has wording for every action in the source', async () => {
    expect(difference(await listSourceActions(), Object.keys(ACTION_WORDINGS))).toEqual([]);
});

test('has wording for every kind of command', async () => {
    const { paths } = await loadApiDocument();
    const { schema } = paths['/units/{unitId}/commands'].post.requestBody.content['application/json'];

    const actions = schema.properties.kind.enum.map((kind) => `command.${kind}`);

    expect(difference(actions, Object.keys(ACTION_WORDINGS))).toEqual([]);
});

test('gives every action a type to filter by', () => {
    const actions = Object.keys(ACTION_WORDINGS);

    expect(actions.filter((action) => !ACTION_TYPE_LABELS[getActionType({ action })])).toEqual([]);
});

test.each([
    ['command.power', { power: false }, { power: true }, [null, 'Off', 'On']],
    ['command.fan', { fan: 'low' }, { fan: 'med' }, [null, 'Low', 'Medium']],
    ['command.setpoint', { setpoint: 24 }, { setpoint: 24 }, [null, '24.0 °C', '24.0 °C']],
    ['command.setpoint', { setpoint: null }, { setpoint: 'warm' }, [null, null, 'warm']],
    ['unit.external_change', { mode: 'cool' }, { mode: 'heat' }, ['Mode', 'Cool', 'Heat']],
    [
        'site.update',
        { name: 'Annex', notes: 'Key' },
        { name: 'Annex', notes: null },
        ['Notes', 'Key', 'None'],
    ],
    ['policy.update', { config: { minutes: 30 } }, { config: {} }, ['Switch off after', '30 min', 'None']],
    ['gateway.update', { name: 'Roof' }, { name: 'Attic' }, ['Name', 'Roof', 'Attic']],
    ['policy.update', { config: { max: 27 } }, { config: { max: 26 } }, ['Maximum', '27.0 °C', '26.0 °C']],
    [
        'unit.maintenance_start',
        null,
        { maintenance_until: '2026-09-10T14:00:00Z' },
        ['Until', null, '10 Sep 2026, 14:00'],
    ],
])('words %s from %j to %j', (action, before, after, [label, beforeText, afterText]) => {
    expect(createText({ action, before, after }).changes).toEqual([
        { label, before: beforeText, after: afterText },
    ]);
});

test.each([
    [{ quantity: 'temperature', value: '8' }, '46.4 °F'],
    [{ quantity: 'temperature_difference', value: '5' }, '9.0 °F'],
    [{ value_type: 'bool', value: 'true' }, 'On'],
    [{ unit: 'h', value: '2500' }, '2500 h'],
])('words the parameter %j as %s', (parameter, expectedText) => {
    const entry = { action: 'command.parameter', after: { code: 'p1', label: 'Target', ...parameter } };

    expect(createText(entry, { temperatureUnit: 'F' })).toMatchObject({
        subject: 'Target',
        changes: [{ after: expectedText }],
    });
});

test('words a schedule and its units', () => {
    const entries = [
        { weekdays: [1, 2, 3, 4, 5], time: '07:30', action: { power: true, setpoint: 21 } },
        { weekdays: [6, 7], time: '18:00', action: { power: false } },
    ];
    const after = { name: 'Hours', scope: 'units', unit_ids: ['a'], zones: [], config: { entries } };

    const text = createText({ action: 'policy.create', after }, { unitsById: { a: { name: 'Lobby' } } });

    expect(text.changes).toMatchObject([
        { label: 'Schedule', after: 'Mon–Fri 07:30 On, 21.0 °C; Sat, Sun 18:00 Off' },
        { label: 'Applies to', after: 'Lobby' },
    ]);
});

test('names the policy that refused a command', () => {
    const text = createText({ action: 'command.setpoint', result: 'denied', policy_name: 'Offices' });

    expect(text.title).toBe('Setpoint refused by Offices');
});

test('does not word a denied action as done', () => {
    expect(createText({ action: 'site.delete', result: 'denied' }).title).toBe('Tried to delete a site');
});

test('shows the value that was asked for when the equipment took another', () => {
    const after = { setpoint: 18, requested: { setpoint: 16 } };

    expect(createText({ action: 'command.setpoint', result: 'failed', after }).changes).toMatchObject([
        { after: '18.0 °C' },
        { label: 'Asked for', after: '16.0 °C' },
    ]);
});

test('words an unknown action from its key and fields, without ids', () => {
    const text = createText({ action: 'meter.read_out', after: { meter_id: 'm1', daily_total: 12 } });

    expect(text).toMatchObject({ title: 'Meter read out', changes: [{ label: 'Daily total', after: '12' }] });
});

test('words any value of a denied command as text', () => {
    const kinds = fc.constantFrom('power', 'mode', 'setpoint', 'fan');

    fc.assert(
        fc.property(kinds, fc.string(), (kind, value) => {
            const { changes } = createText({
                action: `command.${kind}`,
                result: 'denied',
                after: { [kind]: value },
            });

            expect(changes).toMatchObject([{ after: expect.any(String) }]);
        }),
    );
});

test("ignores unknown fields in a denied policy's config", () => {
    const after = { config: { min: 20, scope: 'units', unit_ids: 5 } };

    const { changes } = createText({ action: 'policy.create', result: 'denied', after });

    expect(changes).toEqual([{ label: 'Minimum', before: null, after: '20.0 °C' }]);
});
