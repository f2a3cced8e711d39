import { screen } from '@testing-library/react-native';

import { createId } from '../dev/fakeApi/factories';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const CREATE_ROUTE = 'POST /sites/{siteId}/thresholds';

function selectFahrenheit({ runtime }) {
    runtime.settingsStore.setState({ temperatureUnit: 'F' });
}

function addThreshold({ fakeApi, site }) {
    fakeApi.state.thresholds.push({
        id: createId(),
        site_id: site.id,
        name: 'Frost',
        scope: 'site',
        unit_ids: [],
        zones: [],
        direction: 'below',
        temperature: 8,
        delay_minutes: 30,
        severity: 'warning',
        enabled: true,
        version: 1,
    });
}

function renderNewThreshold(arrange) {
    const route = ({ site, unit }) => `/sites/${site.id}/thresholds/new?unitId=${unit.id}`;
    return renderApp({ role: 'manager', route, arrange });
}

function renderThresholds(role) {
    return renderApp({ role, route: ({ site }) => `/sites/${site.id}/thresholds`, arrange: addThreshold });
}

function renderAlert(fields) {
    const id = createId();
    return renderApp({
        role: 'technician',
        route: () => `/alerts/${id}`,
        arrange: (app) => {
            selectFahrenheit(app);
            app.fakeApi.raiseAlert({ id, ...fields });
        },
    });
}

test('a manager adds a threshold from Unit Detail', async () => {
    await renderApp({ role: 'manager', route: ({ unit }) => `/units/${unit.id}` });

    await pressButton(/Temperature thresholds/);
    await pressButton('Add a threshold');
    await fillField('Temperature', ' 26,5');
    await pressButton('Save threshold');

    expect(await screen.findByText('Above 26.5 °C for 10 min')).toBeOnTheScreen();
});

test('a threshold typed in °F is saved in °C', async () => {
    const { fakeApi, unit } = await renderNewThreshold(selectFahrenheit);

    await fillField('Temperature', '86');
    await pressButton('Save threshold');

    expect(fakeApi.getRequests(CREATE_ROUTE)[0].body).toMatchObject({ temperature: 30, unit_ids: [unit.id] });
});

test('a temperature outside the range blocks saving', async () => {
    const { fakeApi } = await renderNewThreshold();

    await fillField('Temperature', '82');
    await pressButton('Save threshold');

    expect(screen.getByText('Enter a temperature from -20 to 60 °C.')).toBeOnTheScreen();
    expect(fakeApi.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a deleted threshold leaves the list', async () => {
    await renderThresholds('manager');

    await pressButton(/Frost/);
    await pressButton('Delete threshold');
    await pressButton('Delete');
    await advanceTime(1000);

    expect(await screen.findByText('No thresholds yet')).toBeOnTheScreen();
});

describe("saving a threshold over someone's newer edit", () => {
    async function saveOverNewerEdit() {
        const { fakeApi } = await renderThresholds('manager');
        const [threshold] = fakeApi.state.thresholds;
        await pressButton(/Frost/);
        await fillField('Name', 'My name');
        Object.assign(threshold, { name: 'Their name', version: 2 });
        await pressButton('Save threshold');
        return threshold;
    }

    test('asks what to do', async () => {
        const threshold = await saveOverNewerEdit();

        expect(screen.getByText('Someone else changed this threshold')).toBeOnTheScreen();
        expect(threshold.name).toBe('Their name');
    });

    test('loads their version on request', async () => {
        await saveOverNewerEdit();

        await pressButton('Load theirs');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Their name');
    });

    test('overwrites their version on request', async () => {
        const threshold = await saveOverNewerEdit();

        await pressButton('Save mine instead');

        expect(threshold.name).toBe('My name');
    });
});

test('a technician reads thresholds but is offered no change', async () => {
    await renderThresholds('technician');

    expect(await screen.findByText('Below 8.0 °C for 30 min')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add a threshold|Frost/ })).toBeNull();
});

test('a numeric parameter opens its history in the chosen unit', async () => {
    const route = ({ unit }) => `/units/${unit.id}/parameters`;
    await renderApp({ role: 'technician', route, arrange: selectFahrenheit });

    await pressButton(/Superheat/);

    expect(await screen.findByLabelText('Highest: 10.8 °F')).toBeOnTheScreen();
});

test('a parameter’s history does not call a cached value current', async () => {
    const route = ({ unit }) => `/units/${unit.id}/parameter-history?code=SH`;
    const app = await renderApp({ role: 'technician', route });

    await app.setNetwork(false);

    expect(screen.getByText('Last known')).toBeOnTheScreen();
});

test('an alert words its evidence in the chosen unit', async () => {
    const points = [{ time: '2026-03-02T09:00:00Z', room_temp: 25, setpoint: 22 }];

    await renderAlert({ kind: 'setpoint_not_reached', evidence: { points } });

    expect(await screen.findByText('The room was at 77.0 °F, 5.4 °F above its setpoint.')).toBeOnTheScreen();
});

test('an alert shows the parameters of its snapshot', async () => {
    const state = { reachable: true, power: true, mode: 'cool', setpoint: 22, room_temp: 25, fan: null };
    const parameter = { code: 'EEV', label: 'Valve', value: '480', value_type: 'number', unit: 'pls' };

    await renderAlert({
        snapshot: { state: { ...state, error_code: 'U4' }, parameters: [{ ...parameter, quantity: null }] },
    });

    expect(await screen.findByText('480 pls')).toBeOnTheScreen();
});
