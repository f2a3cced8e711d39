import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './support/renderApp';
import { findUnit, longPressUnit, renderSite } from './support/siteUnits';
import { fillField, pressButton } from './support/userActions';

function querySelectionBar(selectedCount = '\\d+') {
    return screen.queryByRole('button', { name: new RegExp(`^End selection, ${selectedCount} selected`) });
}

function listShownUnits() {
    return ['Lobby', 'Spa', 'Room 201'].filter((name) => screen.queryByText(name));
}

async function searchUnits(text) {
    await fillField('Search units', text);
    await advanceTime(500);
}

describe('selection', () => {
    test('starts with a long press, which selects that unit', async () => {
        await renderSite();

        await longPressUnit('Lobby');

        expect(screen.getByRole('checkbox', { name: /Lobby/ })).toBeChecked();
        expect(querySelectionBar(1)).toBeOnTheScreen();
    });

    test('starts empty from its button, with the actions disabled', async () => {
        await renderSite();

        await pressButton('Select units');

        expect(screen.getByRole('button', { name: 'Power' })).toBeDisabled();
    });

    test('adds a tapped unit instead of opening it', async () => {
        await renderSite();
        await longPressUnit('Lobby');

        await pressButton(/Spa/, 'checkbox');

        expect(querySelectionBar(2)).toBeOnTheScreen();
    });

    test('takes a whole zone', async () => {
        await renderSite();

        await pressButton('Select all in Ground floor');

        expect(querySelectionBar(2)).toBeOnTheScreen();
    });

    test('takes only the units that the filter shows for "Select all"', async () => {
        await renderSite();
        await pressButton('Running 2');
        await pressButton('Select units');

        await pressButton('Select all units');

        expect(querySelectionBar(2)).toBeOnTheScreen();
    });

    test('keeps a unit that a later search hides', async () => {
        await renderSite();
        await longPressUnit('Lobby');

        await searchUnits('spa');

        expect(querySelectionBar(1)).toBeOnTheScreen();
    });

    test('ends on going back, which stays on the site', async () => {
        const app = await renderSite({ route: '/' });
        await pressButton(/Harbour Hotel/);
        await longPressUnit('Lobby');

        act(() => router.back());
        await advanceTime(500);

        expect(querySelectionBar()).toBeNull();
        expect(app.getPathname()).toBe(`/sites/${app.site.id}`);
    });

    test('does not block a shortcut that leaves the site', async () => {
        const app = await renderSite({ route: '/' });
        await pressButton(/Harbour Hotel/);
        await longPressUnit('Lobby');

        await pressButton('Policies');

        expect(app.getPathname()).toBe('/site/policies');
    });

    test('ends when the bar is dragged down', async () => {
        await renderSite();
        await longPressUnit('Lobby');

        act(() => fireGestureHandler(getByGestureTestId('selection bar'), [{ translationY: 60 }]));

        expect(querySelectionBar()).toBeNull();
    });

    test('is not offered to a viewer', async () => {
        await renderSite({ role: 'viewer' });

        await longPressUnit('Lobby');

        expect(querySelectionBar()).toBeNull();
        expect(screen.queryByRole('button', { name: /^Select/ })).toBeNull();
    });

    test('has disabled actions while offline', async () => {
        const app = await renderSite();
        await longPressUnit('Lobby');

        await app.setNetwork(false);

        expect(screen.getByRole('button', { name: 'Power' })).toBeDisabled();
    });
});

describe('search and filters', () => {
    test.each([
        [' LOBBY ', ['Lobby']],
        ['ground', ['Lobby', 'Spa']],
        ['l1.201', ['Room 201']],
    ])('finds %j', async (text, expectedNames) => {
        await renderSite();

        await searchUnits(text);

        expect(listShownUnits()).toEqual(expectedNames);
    });

    test('says when nothing matches', async () => {
        await renderSite();

        await searchUnits('greenhouse');

        expect(screen.getByText('No results')).toBeOnTheScreen();
    });

    test.each([
        ['Alert 1', { open_alert_count: 1, worst_alert_severity: 'warning' }],
        ['Offline 1', { online: false }],
    ])('shows only the matching unit for %s', async (chipName, fields) => {
        await renderSite({ arrange: (app) => Object.assign(findUnit(app, 'Spa'), fields) });

        await pressButton(chipName);

        expect(listShownUnits()).toEqual(['Spa']);
    });

    test('drops a unit from Running when it is switched off', async () => {
        const app = await renderSite();
        await pressButton('Running 2');

        act(() => app.fakeApi.updateUnit(findUnit(app, 'Spa'), { power: false }));
        await advanceTime(500);

        expect(listShownUnits()).toEqual(['Lobby']);
    });

    test('offers to clear a filter that matches nothing', async () => {
        await renderSite();
        await pressButton('Offline 0');

        await pressButton('Clear filter');

        expect(listShownUnits()).toHaveLength(3);
    });
});
