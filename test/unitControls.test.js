import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

const COMMAND_ROUTE = 'POST /units/{unitId}/commands';

/** Opens a unit that is on and cooling to 24 °C, with `unitFields` changed. */
function renderUnit(unitFields, options) {
    return renderApp({
        role: 'manager',
        route: ({ unit }) => `/units/${unit.id}`,
        arrange: ({ unit }) => Object.assign(unit, { power: true, mode: 'cool', setpoint: 24 }, unitFields),
        ...options,
    });
}

function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
}

function getSentCommands({ fakeApi }) {
    return fakeApi.getRequests(COMMAND_ROUTE).map(({ body }) => `${body.kind} ${body.value}`);
}

function disconnectGateway({ fakeApi, gateway }) {
    fakeApi.state.disconnectedGatewayIds.add(gateway.id);
}

function expectControlsDisabled() {
    const controls = [
        screen.getByRole('switch', { name: 'Power' }),
        screen.getByRole('slider'),
        ...screen.getAllByRole('button', { name: /setpoint$/ }),
        ...screen.getAllByRole('radio'),
    ];
    controls.forEach((control) => expect(control).toBeDisabled());
}

describe('command life cycle', () => {
    test('shows "Applied" and the new setpoint once the unit has taken it', async () => {
        await renderUnit();

        pressControl('button', 'Decrease setpoint');
        await advanceTime(2_000);

        expect(screen.getByText('Applied')).toBeOnTheScreen();
        expect(screen.getByLabelText('Setpoint 23.5 °C')).toBeOnTheScreen();
    });

    test('keeps the setpoint of the unit record while sending', async () => {
        disconnectGateway(await renderUnit());

        await pressButton('Decrease setpoint');

        expect(screen.getByText('Sending…')).toBeOnTheScreen();
        expect(screen.getByText('Changing to 23.5 °C')).toBeOnTheScreen();
        expect(screen.getByLabelText('Setpoint 24.0 °C')).toBeOnTheScreen();
    });

    test('keeps the mode of the unit record while sending', async () => {
        disconnectGateway(await renderUnit());

        await pressButton('Heat', 'radio');

        expect(screen.getByRole('radio', { name: 'Cool' })).toBeChecked();
    });

    test('shows an expired command as failed', async () => {
        disconnectGateway(await renderUnit());

        pressControl('switch', 'Power');
        await advanceTime(32_000);

        expect(screen.getByText('Failed: no reply from the gateway')).toBeOnTheScreen();
    });

    test('names the policy that refused a command', async () => {
        const { fakeApi } = await renderUnit();
        fakeApi.failRoute(COMMAND_ROUTE, {
            status: 422,
            code: 'policy_violation',
            title: 'This mode is locked.',
            policy_name: 'Offices',
        });

        await pressButton('Heat', 'radio');

        expect(screen.getByText(/^Failed: .*Offices/)).toBeOnTheScreen();
    });

    test('learns the outcome by polling when there is no live connection', async () => {
        const { fakeApi } = await renderUnit();
        act(() => fakeApi.live.setAvailable(false));

        pressControl('radio', 'Fan high');
        await advanceTime(7_000);

        expect(screen.getByText('Applied')).toBeOnTheScreen();
    });

    test('repeats the idempotency key on a retry', async () => {
        const { fakeApi } = await renderUnit();
        const restoreRoute = fakeApi.failRoute(COMMAND_ROUTE, {
            status: 500,
            code: 'internal',
            title: 'Error.',
        });
        await pressButton('Heat', 'radio');
        restoreRoute();

        await pressButton('Retry');

        const keys = fakeApi.getRequests(COMMAND_ROUTE).map(({ headers }) => headers.get('Idempotency-Key'));
        expect(keys).toEqual([expect.any(String), keys[0]]);
    });

    test('sends quick changes in the order of the taps', async () => {
        const app = await renderUnit({ power: false });

        pressControl('switch', 'Power');
        pressControl('button', 'Decrease setpoint');
        pressControl('radio', 'Heat');
        await advanceTime(2_000);

        expect(getSentCommands(app)).toEqual(['power on', 'setpoint 23.5', 'mode heat']);
    });
});

describe('setpoint', () => {
    test('makes one command of quick taps', async () => {
        const app = await renderUnit();

        pressControl('button', 'Increase setpoint');
        pressControl('button', 'Increase setpoint');
        pressControl('button', 'Increase setpoint');
        await advanceTime(2_000);

        expect(getSentCommands(app)).toEqual(['setpoint 25.5']);
    });

    test('sends a chosen value when the user leaves at once', async () => {
        const app = await renderUnit();

        pressControl('button', 'Increase setpoint');
        await pressButton('Back');

        expect(getSentCommands(app)).toEqual(['setpoint 24.5']);
    });

    test('sends the value at which a drag ends', async () => {
        const app = await renderUnit();
        fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 300 } } });
        await advanceTime(1);

        act(() =>
            fireGestureHandler(getByGestureTestId('Setpoint slider'), [{ x: 150 }, { x: 80 }, { x: 0 }]),
        );
        await advanceTime(2_000);

        expect(getSentCommands(app)).toEqual(['setpoint 16']);
    });

    test('sends nothing when the system interrupts a drag', async () => {
        const app = await renderUnit();
        fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 300 } } });
        await advanceTime(1);

        act(() =>
            fireGestureHandler(getByGestureTestId('Setpoint slider'), [
                { state: State.BEGAN, x: 150 },
                { state: State.ACTIVE, x: 150 },
                { x: 80 },
                { state: State.CANCELLED, x: 80 },
            ]),
        );
        await advanceTime(2_000);

        expect(getSentCommands(app)).toEqual([]);
    });

    test('uses the coarser step of a unit', async () => {
        const app = await renderUnit({ setpoint_step: 1 });

        await pressButton('Increase setpoint');

        expect(getSentCommands(app)).toEqual(['setpoint 25']);
    });

    test('shows a reported value below the range unclamped', async () => {
        await renderUnit({ mode: 'heat', setpoint: 10 });

        expect(screen.getByLabelText('Setpoint 10.0 °C')).toBeOnTheScreen();
    });

    test('walks the Celsius steps in Fahrenheit', async () => {
        const app = await renderUnit();
        await act(async () => app.runtime.settingsStore.getState().setTemperatureUnit('F'));

        pressControl('button', 'Decrease setpoint');
        await advanceTime(2_000);

        expect(getSentCommands(app)).toEqual(['setpoint 23.5']);
        expect(screen.getByLabelText('Setpoint 74.3 °F')).toBeOnTheScreen();
    });
});

describe('available controls', () => {
    test('offers only the modes that the unit supports', async () => {
        await renderUnit({ modes: ['cool', 'fan'] });

        expect(screen.queryByRole('radio', { name: 'Heat' })).toBeNull();
    });

    test('shows an unknown mode as reported', async () => {
        await renderUnit({ mode: 'defrost' });

        expect(screen.getByText('On · Defrost')).toBeOnTheScreen();
    });

    test('disables every control for a viewer, with the reason', async () => {
        await renderUnit({}, { role: 'viewer' });

        expectControlsDisabled();
        expect(screen.getByText(/^View only/)).toBeOnTheScreen();
    });

    test('disables every control while the gateway is offline, with the reason', async () => {
        await renderUnit({ online: false, gateway_online: false });

        expectControlsDisabled();
        expect(screen.getByText('Gateway offline')).toBeOnTheScreen();
    });

    test('disables every control while the phone is offline', async () => {
        const app = await renderUnit();

        await app.setNetwork(false);

        expectControlsDisabled();
    });
});
