import { expect, test } from 'vitest';
import { listAuditEntries } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createParameterFixture, FILTER_INTERVAL } from './fixtures.js';

const server = setUpTestServer();
const OFFSET = {
    code: 'F30',
    label: 'Sensor offset',
    value_type: 'number',
    min: -5,
    max: 5,
    step: 0.1,
    writable: true,
};
const LOUVRE = {
    code: 'F22',
    label: 'Louvre',
    value_type: 'enum',
    options: ['Swing', 'Fixed'],
    writable: true,
};
const LOCK = { code: 'F23', label: 'Lock', value_type: 'bool', writable: true };
const TAG = { code: 'F24', label: 'Tag', value_type: 'text', writable: true };
const SETPOINT = {
    code: 'SP',
    label: 'Setpoint',
    value_type: 'number',
    controls: 'setpoint',
    writable: true,
};

function writeParameter(member, unit, { code }, value) {
    return member.post(`/units/${unit.id}/commands`, { kind: 'parameter', param_code: code, value });
}

async function writeNewParameter(parameter, value) {
    const { technician, unit } = await createParameterFixture(server, [parameter]);
    const response = await writeParameter(technician, unit, parameter, value);
    return response.body;
}

async function limitSetpoints(manager, { site, unit }) {
    const policy = { name: 'Offices', type: 'setpoint_limits', config: { min: 20, max: 26 }, enabled: true };
    await manager.post('/policies', { ...policy, site_id: site.id, unit_ids: [unit.id] }).expect(201);
}

test.each([
    [' -1,5 ', '-1.5', OFFSET],
    ['0.31', '0.3', OFFSET],
    ['swing', 'Swing', LOUVRE],
    ['On', 'true', LOCK],
    ['Büro "Süd"', 'Büro "Süd"', TAG],
])('reads %j as %j', async (value, expectedValue, parameter) => {
    expect((await writeNewParameter(parameter, value)).value).toBe(expectedValue);
});

test.each([
    ['12000', 'Enter 10000 or less.', FILTER_INTERVAL],
    ['99', 'Enter 100 or more.', FILTER_INTERVAL],
    ['', 'Enter a number.', FILTER_INTERVAL],
    ['NaN', 'Enter a number.', FILTER_INTERVAL],
    ['1,000', '"1,000" can mean two numbers. Leave out the comma, or use a decimal point.', FILTER_INTERVAL],
    ['Sideways', 'Choose one of the listed options.', LOUVRE],
    ['maybe', 'Choose on or off.', LOCK],
    ['a\r\noff', 'Enter one line of text.', TAG],
    ['35', 'Choose a setpoint from 16 to 32 °C.', SETPOINT],
])('refuses %j with %j', async (value, message, parameter) => {
    expect((await writeNewParameter(parameter, value)).errors).toEqual([{ field: 'value', message }]);
});

test('refuses to write a read-only parameter', async () => {
    const problem = await writeNewParameter({ ...FILTER_INTERVAL, writable: false }, '2000');

    expect(problem.title).toBe('This parameter is read-only.');
});

test('sends the code and the value to the gateway', async () => {
    const { technician, unit, bridge } = await createParameterFixture(server);

    await writeParameter(technician, unit, FILTER_INTERVAL, '3000');

    expect(await bridge.takeCommand()).toMatchObject({ kind: 'parameter', param_code: 'F21', value: '3000' });
});

test('audits an applied write with before and after', async () => {
    const { admin, technician, unit, bridge, reportValues } = await createParameterFixture(server);
    await reportValues({ F21: '2500' });
    await writeParameter(technician, unit, FILTER_INTERVAL, '3000');

    await bridge.sendResult(await bridge.takeCommand());

    expect(await listAuditEntries(admin, 'command.parameter')).toMatchObject([
        {
            result: 'ok',
            before: { code: 'F21', unit: 'h', value: '2500' },
            after: { code: 'F21', value: '3000' },
        },
    ]);
});

test("refuses a manager's write", async () => {
    const { manager, unit } = await createParameterFixture(server);

    await writeParameter(manager, unit, FILTER_INTERVAL, '3000').expect(403);
});

test("audits a manager's write as denied", async () => {
    const { admin, manager, unit } = await createParameterFixture(server);

    await writeParameter(manager, unit, FILTER_INTERVAL, '3000');

    expect(await listAuditEntries(admin, 'command.parameter')).toMatchObject([{ result: 'denied' }]);
});

test('applies setpoint limits to a parameter that controls the setpoint', async () => {
    const fixture = await createParameterFixture(server, [SETPOINT]);
    await limitSetpoints(fixture.manager, fixture);

    const response = await writeParameter(fixture.technician, fixture.unit, SETPOINT, '28');

    expect(response.body).toMatchObject({ status: 422, policy_name: 'Offices' });
});

test('does not apply setpoint limits to other parameters', async () => {
    const fixture = await createParameterFixture(server);
    await limitSetpoints(fixture.manager, fixture);

    expect((await writeParameter(fixture.technician, fixture.unit, FILTER_INTERVAL, '3000')).status).toBe(
        201,
    );
});
