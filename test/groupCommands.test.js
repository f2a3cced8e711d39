import { act, screen } from '@testing-library/react-native';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { advanceTime } from './support/renderApp';
import { findUnit, renderSite } from './support/siteUnits';
import { pressButton } from './support/userActions';

const GROUP_ROUTE = 'POST /sites/{siteId}/command-groups';
const DENIAL = { outcome: 'denied', reason: 'not allowed by the policy “Offices”', policy_name: 'Offices' };

async function renderSelectedSite(arrange) {
    const app = await renderSite({ arrange });
    await pressButton('Select units');
    await pressButton('Select all units');
    return app;
}

async function applyToAll() {
    await pressButton('Apply to 3 units');
    await advanceTime(2_000);
}

async function switchAllOff() {
    await pressButton('Power');
    await pressButton('Off', 'radio');
    await applyToAll();
}

function expectSummary(text) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

function disconnectGateway({ fakeApi, gateway }) {
    fakeApi.state.disconnectedGatewayIds.add(gateway.id);
}

test.each([
    ['Power', 'Off', { kind: 'power', value: 'off' }],
    ['Mode', 'Heat', { kind: 'mode', value: 'heat' }],
    ['Fan', 'Low', { kind: 'fan', value: 'low' }],
])('sends %s %s to the selection in one request', async (actionName, optionName, expectedBody) => {
    const { fakeApi } = await renderSelectedSite();

    await pressButton(actionName);
    await pressButton(optionName, 'radio');
    await applyToAll();

    const unitIds = fakeApi.state.units.map((unit) => unit.id);
    expect(fakeApi.getRequests(GROUP_ROUTE)).toMatchObject([
        { body: { ...expectedBody, unit_ids: unitIds } },
    ]);
});

test('steps the setpoint from the value that the units share', async () => {
    const { fakeApi } = await renderSelectedSite((app) =>
        Object.assign(findUnit(app, 'Spa'), { setpoint: 24 }),
    );

    await pressButton('Setpoint');
    await pressButton('Decrease setpoint');
    await applyToAll();

    expect(fakeApi.getRequests(GROUP_ROUTE)).toMatchObject([{ body: { kind: 'setpoint', value: '23.5' } }]);
});

test('offers only the modes that a selected unit has', async () => {
    await renderSelectedSite(({ fakeApi }) =>
        fakeApi.state.units.forEach((unit) => Object.assign(unit, { modes: ['cool'] })),
    );

    await pressButton('Mode');

    expect(screen.queryByRole('radio', { name: 'Heat' })).toBeNull();
});

test('sums up the results', async () => {
    await renderSelectedSite((app) => {
        app.fakeApi.state.groupRefusals.set(findUnit(app, 'Lobby').id, DENIAL);
        findUnit(app, 'Spa').online = false;
    });

    await switchAllOff();

    expectSummary('1 applied, 1 denied, 1 offline');
});

test('names the denying policy', async () => {
    await renderSelectedSite((app) => {
        app.fakeApi.state.groupRefusals.set(findUnit(app, 'Lobby').id, DENIAL);
    });

    await switchAllOff();

    expect(screen.getByText('Not allowed by the policy “Offices”')).toBeOnTheScreen();
});

test('shows expired commands as failed', async () => {
    await renderSelectedSite(disconnectGateway);
    await switchAllOff();
    expectSummary('3 sending');

    await advanceTime(30_000);

    expect(screen.getAllByText('No reply from the gateway')).toHaveLength(3);
});

test('retries the offline unit, not the denied one, and keeps the other results', async () => {
    const app = await renderSelectedSite((arrangedApp) => {
        arrangedApp.fakeApi.state.groupRefusals.set(findUnit(arrangedApp, 'Lobby').id, DENIAL);
        findUnit(arrangedApp, 'Spa').online = false;
    });
    await switchAllOff();
    act(() => app.fakeApi.updateUnit(findUnit(app, 'Spa'), { online: true }));

    await pressButton('Retry 1 unit');
    await advanceTime(2_000);

    expect(app.fakeApi.getRequests(GROUP_ROUTE)[1].body.unit_ids).toEqual([findUnit(app, 'Spa').id]);
    expectSummary('2 applied, 1 denied');
});

test('polls the group while /live delivers nothing', async () => {
    const app = await renderSelectedSite(disconnectGateway);
    await switchAllOff();

    act(() => app.fakeApi.live.setAvailable(false));
    app.fakeApi.state.disconnectedGatewayIds.clear();
    await advanceTime(7_000);

    expectSummary('3 applied');
});

test('keeps showing progress after the sheet is hidden and the selection ended', async () => {
    await renderSelectedSite(disconnectGateway);
    await switchAllOff();

    await pressButton('Hide');
    await pressButton(/^End selection/);

    expect(screen.getByRole('button', { name: 'Power off: 3 sending' })).toBeOnTheScreen();
});

test('keeps the selection for the next command', async () => {
    await renderSelectedSite();
    await switchAllOff();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'End selection, 3 selected' })).toBeOnTheScreen();
});

test('shows a refused request inside the sheet', async () => {
    await renderSelectedSite(({ fakeApi }) => fakeApi.failRoute(GROUP_ROUTE, PROBLEMS.denied));

    await switchAllOff();

    expect(screen.getByRole('alert')).toHaveTextContent(/role/);
});

test('repeats the Idempotency-Key when a failed request is sent again', async () => {
    const { fakeApi } = await renderSelectedSite((app) =>
        app.fakeApi.failRoute(GROUP_ROUTE, PROBLEMS.internal),
    );
    await switchAllOff();

    await applyToAll();

    const [firstKey, secondKey] = fakeApi
        .getRequests(GROUP_ROUTE)
        .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(secondKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
});
