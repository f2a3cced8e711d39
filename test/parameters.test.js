import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createParameter, setParameterValue } from '../dev/fakeApi/parameters';
import { PROBLEMS } from '../dev/fakeApi/replies';
import { formatParameterValue } from '../features/parameters/parameterValues';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

// Each render of a row formats its value once, which lets a test count renders.
jest.mock('../features/parameters/parameterValues', () => {
    const original = jest.requireActual('../features/parameters/parameterValues');
    return { ...original, formatParameterValue: jest.fn(original.formatParameterValue) };
});

const COMMAND_ROUTE = 'POST /units/{unitId}/commands';
const LIST_ROUTE = 'GET /units/{unitId}/parameters';

/** Opens the sample parameters of dev/fakeApi/parameters.js. */
function renderParameters(arrange) {
    return renderApp({ role: 'technician', route: ({ unit }) => `/units/${unit.id}/parameters`, arrange });
}

function selectFahrenheit({ runtime }) {
    runtime.settingsStore.setState({ temperatureUnit: 'F' });
}

async function reportValue({ fakeApi, unit }, code, value) {
    act(() => setParameterValue(fakeApi, { unit_id: unit.id, code }, value));
    await advanceTime(1);
}

async function typeValue(label, text) {
    await pressButton(new RegExp(label));
    await fillField('New value', text);
}

async function confirmChange() {
    await pressButton('Review change');
    await pressButton('Write to unit');
}

function getSentCommands({ fakeApi }) {
    return fakeApi.getRequests(COMMAND_ROUTE).map(({ body }) => `${body.param_code}=${body.value}`);
}

describe('the list', () => {
    test('opens from the wrench on Unit Detail', async () => {
        await renderApp({ role: 'technician', route: ({ unit }) => `/units/${unit.id}` });

        await pressButton('Service parameters');

        expect(screen.getByText('EEV · Read-only')).toBeOnTheScreen();
        expect(screen.getByText('312 pls')).toBeOnTheScreen();
    });

    test('is not offered to a manager', async () => {
        await renderApp({ role: 'manager', route: ({ unit }) => `/units/${unit.id}` });

        expect(screen.queryByRole('button', { name: 'Service parameters' })).toBeNull();
    });

    test('finds a parameter by its code', async () => {
        await renderParameters();

        await fillField('Search code or label', 'eev');

        expect(screen.getByText('Expansion valve opening')).toBeOnTheScreen();
        expect(screen.queryByText('Superheat')).toBeNull();
    });

    test.each(['suction-temp', 'suction_temp'])(
        'finds a snake_case code as %s, and prints it in capitals',
        async (query) => {
            await renderParameters(({ fakeApi, unit }) =>
                fakeApi.state.parameters.push(
                    createParameter(unit, { code: 'suction_temp', label: 'Intake', value: '9' }),
                ),
            );

            await fillField('Search code or label', query);

            expect(screen.getByText('SUCTION-TEMP · Read-only')).toBeOnTheScreen();
        },
    );

    test('narrows to the writable parameters', async () => {
        await renderParameters();

        await pressButton('Writable 5');

        expect(screen.getByText('Louvre position')).toBeOnTheScreen();
        expect(screen.queryByText('Superheat')).toBeNull();
    });

    test('offers to lift a filter that hides the search result', async () => {
        await renderParameters();
        await pressButton('Writable 5');
        await fillField('Search code or label', 'superheat');

        await pressButton('Show all');

        expect(screen.getByText('Superheat')).toBeOnTheScreen();
    });

    test('shows temperatures and differences in °F', async () => {
        await renderParameters(selectFahrenheit);

        expect(screen.getByText('47.1 °F')).toBeOnTheScreen();
        expect(screen.getByText('9.0 °F')).toBeOnTheScreen();
    });

    test('says when a unit has no parameters', async () => {
        await renderParameters(({ fakeApi }) => (fakeApi.state.parameters = []));

        expect(screen.getByText('No service parameters')).toBeOnTheScreen();
    });

    test('shows no parameters when the server refuses the role', async () => {
        await renderParameters(({ fakeApi }) => fakeApi.failRoute(LIST_ROUTE, PROBLEMS.denied));

        expect(screen.getByRole('heading', { name: /access/i })).toBeOnTheScreen();
    });
});

describe('live rows', () => {
    test('subscribes to the unit while the screen is open', async () => {
        const { fakeApi, unit } = await renderParameters();

        expect(fakeApi.live.getConnections()[0].subscription.parameter_unit_ids).toEqual([unit.id]);
    });

    test('shows a value as it is reported', async () => {
        const app = await renderParameters();

        await reportValue(app, 'EEV', '340');

        expect(screen.getByText('340 pls')).toBeOnTheScreen();
    });

    describe('with 300 parameters', () => {
        function addManyParameters({ fakeApi, unit }) {
            fakeApi.state.parameters = times(300, (index) =>
                createParameter(unit, { code: `P${index}`, label: `Sensor ${index}`, value: '1' }),
            );
        }

        test('mounts only the rows near the viewport', async () => {
            await renderParameters(addManyParameters);

            expect(screen.getAllByText(/^Sensor/).length).toBeLessThan(40);
        });

        test('renders one row for an update', async () => {
            const app = await renderParameters(addManyParameters);
            formatParameterValue.mockClear();

            await reportValue(app, 'P3', '2');

            expect(formatParameterValue.mock.calls.map(([parameter]) => parameter.code)).toEqual(['P3']);
        });
    });
});

describe('editing', () => {
    test('blocks a value above the maximum with a field error', async () => {
        await renderParameters();

        await typeValue('Filter reminder interval', '12000');

        expect(screen.getByText('Enter a value from 100 to 10000 h.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Review change' })).toBeDisabled();
    });

    test('ignores the return key while the value is invalid', async () => {
        await renderParameters();
        await typeValue('Filter reminder interval', '12000');

        fireEvent(screen.getByLabelText('New value'), 'submitEditing');

        expect(screen.queryByRole('button', { name: 'Write to unit' })).toBeNull();
    });

    test('shows the old and the new value before it sends anything', async () => {
        const app = await renderParameters();
        await typeValue('Filter reminder interval', '3000');

        await pressButton('Review change');

        expect(screen.getByLabelText('From 2500 h to 3000 h')).toBeOnTheScreen();
        expect(getSentCommands(app)).toEqual([]);
    });

    test('keeps the typed value on the way back from the confirmation', async () => {
        await renderParameters();
        await typeValue('Filter reminder interval', '3000');
        await pressButton('Review change');

        await pressButton('Edit');

        expect(screen.getByLabelText('New value')).toHaveDisplayValue('3000');
    });

    test("starts from a parameter's own value after another was cancelled", async () => {
        await renderParameters();
        await typeValue('Filter reminder interval', '3000');
        await pressButton('Cancel');

        await pressButton(/Highest setpoint/);

        expect(screen.getByLabelText('New value')).toHaveDisplayValue('30.0');
    });

    test('writes a temperature typed in °F as °C', async () => {
        const app = await renderParameters(selectFahrenheit);
        await typeValue('Highest setpoint', '77');

        await confirmChange();

        expect(getSentCommands(app)).toEqual(['F20=25']);
    });

    test.each([
        ['an option', /Louvre position/, 'Vertical', 'F22=Vertical'],
        ['a boolean', /Wall controller locked/, 'On', 'F23=true'],
    ])('writes %s', async (_name, rowName, choice, expected) => {
        const app = await renderParameters();
        await pressButton(rowName);
        await pressButton(choice, 'radio');

        await confirmChange();

        expect(getSentCommands(app)).toEqual([expected]);
    });

    test('writes text', async () => {
        const app = await renderParameters();
        await typeValue('Service contact', ' Roof ');

        await confirmChange();

        expect(getSentCommands(app)).toEqual(['F24=Roof']);
    });

    test('is disabled while the phone is offline', async () => {
        const app = await renderParameters();

        await app.setNetwork(false);

        expect(screen.getByRole('button', { name: /Louvre position/ })).toBeDisabled();
        expect(screen.queryByText('Live')).toBeNull();
    });

    test('cannot be confirmed once the unit stops answering', async () => {
        const { fakeApi, unit } = await renderParameters();
        await typeValue('Filter reminder interval', '3000');
        await pressButton('Review change');

        fakeApi.updateUnit(unit, { online: false });
        await advanceTime(1);

        expect(screen.getByRole('button', { name: 'Write to unit' })).toBeDisabled();
    });
});

describe('the life cycle of a write', () => {
    function disconnectGateway({ fakeApi, gateway }) {
        fakeApi.state.disconnectedGatewayIds.add(gateway.id);
    }

    async function writeInterval() {
        await typeValue('Filter reminder interval', '3000');
        await confirmChange();
    }

    test('keeps the reported value while sending', async () => {
        await renderParameters(disconnectGateway);

        await writeInterval();

        expect(screen.getByText('Sending…')).toBeOnTheScreen();
        expect(screen.getByText('2500 h')).toBeOnTheScreen();
    });

    test('shows "Applied" with the new value', async () => {
        await renderParameters();

        await writeInterval();

        expect(screen.getByText('Applied')).toBeOnTheScreen();
        expect(screen.getByText('3000 h')).toBeOnTheScreen();
    });

    test('shows an expired write as failed', async () => {
        await renderParameters(disconnectGateway);
        await writeInterval();

        await advanceTime(31_000);

        expect(screen.getByText('Failed: no reply from the gateway')).toBeOnTheScreen();
    });

    test('follows writes to two parameters at once', async () => {
        await renderParameters(disconnectGateway);
        await writeInterval();

        await typeValue('Highest setpoint', '28');
        await confirmChange();

        expect(screen.getAllByText('Sending…')).toHaveLength(2);
    });
});
