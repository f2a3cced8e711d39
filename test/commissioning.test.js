import { fireEvent, screen } from '@testing-library/react-native';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { createNameSeries } from '../features/commissioning/unitNames';
import { advanceTime } from './support/renderApp';
import { findUnit, longPressUnit, renderSite, replaceUnits } from './support/siteUnits';
import { fillField, pressButton } from './support/userActions';

const UPDATE_ROUTE = 'PATCH /sites/{siteId}/units';

async function renderFirstUnnamedUnit() {
    const app = await renderSite({ arrange: (arrangedApp) => replaceUnits(arrangedApp, 4) });
    await pressButton('Name units');
    await pressButton(/L1\.100/);
    return app;
}

async function renderUnitForm(options) {
    const app = await renderSite({ route: ({ unit }) => `/units/${unit.id}`, ...options });
    await pressButton('Name and zone');
    return app;
}

async function openZoneSheet(unitName) {
    await longPressUnit(unitName);
    await pressButton('Zone');
}

test.each([
    ['Room 101', 3, ['Room 101', 'Room 102', 'Room 103']],
    ['Desk 09', 2, ['Desk 09', 'Desk 10']],
    ['Level 2 bay 7a', 2, ['Level 2 bay 7a', 'Level 2 bay 8a']],
    ['Office ', 2, ['Office 1', 'Office 2']],
    ['Office', 1, ['Office']],
])('numbers %j for %i units', (firstName, count, expectedNames) => {
    expect(createNameSeries(firstName, count)).toEqual(expectedNames);
});

test('renames a unit and shows the name on Unit Detail', async () => {
    await renderUnitForm();

    await fillField('Name', 'Reception');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Reception' })).toBeOnTheScreen();
});

test('refuses a blank name', async () => {
    await renderUnitForm();

    await fillField('Name', '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('asks before discarding a typed name', async () => {
    await renderUnitForm();

    await fillField('Name', 'Reception');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('names and zones a series of units in one request', async () => {
    const { fakeApi } = await renderFirstUnnamedUnit();

    await fillField('Name', 'Room 101');
    await fillField('Zone', 'First floor');
    await fillField('Units to name', '3');
    await pressButton('Save');

    expect(fakeApi.getRequests(UPDATE_ROUTE)).toHaveLength(1);
    expect(fakeApi.state.units.map(({ name, zone }) => [name, zone])).toEqual([
        ['Room 101', 'First floor'],
        ['Room 102', 'First floor'],
        ['Room 103', 'First floor'],
        ['L1.103', null],
    ]);
});

test('suggests the next number and the same zone after "Save and next"', async () => {
    await renderFirstUnnamedUnit();
    await fillField('Name', 'Room 101');
    await fillField('Zone', 'First floor');

    await pressButton('Save and next');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Room 102');
    expect(screen.getByLabelText('Zone')).toHaveDisplayValue('First floor');
});

test('offers no next unit after a series that reaches the last', async () => {
    await renderFirstUnnamedUnit();

    await fillField('Units to name', '4');

    expect(screen.queryByRole('button', { name: 'Save and next' })).toBeNull();
});

test('refuses a series longer than the remaining units', async () => {
    await renderFirstUnnamedUnit();

    await fillField('Units to name', '5');
    await pressButton('Save');

    expect(screen.getByText('Enter a number from 1 to 4.')).toBeOnTheScreen();
});

test('warns that a series replaces existing names', async () => {
    await renderSite({ route: ({ site }) => `/sites/${site.id}/units` });
    await pressButton(/Lobby/);

    await fillField('Units to name', '3');

    expect(screen.getByText(/replaces the name of 2 other units/)).toBeOnTheScreen();
});

test('denies a viewer the commissioning screen', async () => {
    await renderSite({ role: 'viewer', route: ({ site }) => `/sites/${site.id}/units` });

    expect(screen.queryByText('Lobby')).toBeNull();
});

test('moves the selection to an offered zone', async () => {
    await renderSite();
    await openZoneSheet('Room 201');

    await pressButton('Ground floor');
    await pressButton('Move 1 unit');

    expect(screen.getByText('Ground floor · 3')).toBeOnTheScreen();
});

test('recognises an existing zone typed in another case', async () => {
    await renderSite();
    await openZoneSheet('Room 201');

    fireEvent.changeText(screen.getByPlaceholderText('Floor, wing or tenant'), 'ground floor ');
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Ground floor' })).toBeSelected();
});

test('removes the selection from its zone', async () => {
    const app = await renderSite();
    await openZoneSheet('Room 201');

    await pressButton('Remove from zone');

    expect(findUnit(app, 'Room 201').zone).toBeNull();
});

test('shows a failed move inside the sheet', async () => {
    await renderSite({ arrange: ({ fakeApi }) => fakeApi.failRoute(UPDATE_ROUTE, PROBLEMS.denied) });
    await openZoneSheet('Room 201');

    await pressButton('Remove from zone');

    expect(screen.getByRole('alert')).toHaveTextContent(/role/);
});
