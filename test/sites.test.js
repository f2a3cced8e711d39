import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createGateway, createSite, createUnit } from '../dev/fakeApi/factories';
import { getDeviceTimeZone } from '../utils/time';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

function removeSites({ fakeApi }) {
    fakeApi.state.sites.length = 0;
}

function removeEquipment({ fakeApi }) {
    fakeApi.state.gateways.length = 0;
    fakeApi.state.units.length = 0;
}

function getSiteRoute({ site }) {
    return `/sites/${site.id}`;
}

function getEditRoute({ site }) {
    return `/sites/${site.id}/edit`;
}

async function searchSites(query) {
    await fillField('Search sites and units', query);
    await advanceTime(1_000);
}

describe('Sites', () => {
    test('shows how many units of a site are online', async () => {
        await renderApp({
            arrange: ({ fakeApi, gateway }) => {
                fakeApi.state.units = [createUnit(gateway), createUnit(gateway, { online: false })];
            },
        });

        expect(screen.getByText('1 of 2 units online')).toBeOnTheScreen();
    });

    test('reloads on a pull to refresh', async () => {
        const { site } = await renderApp();
        site.name = 'Harbour Inn';

        fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
        await advanceTime(1_000);

        expect(screen.getByText('Harbour Inn')).toBeOnTheScreen();
    });

    test('offers an admin without sites to add one', async () => {
        await renderApp({ arrange: removeSites });

        expect(screen.getByRole('button', { name: 'Add a site' })).toBeEnabled();
    });

    test('tells another role without sites that none are assigned', async () => {
        await renderApp({ role: 'viewer', arrange: removeSites });

        expect(screen.getByText('No sites assigned')).toBeOnTheScreen();
    });

    test('offers no manager to add a site', async () => {
        await renderApp({ role: 'manager' });

        expect(screen.queryByRole('button', { name: 'Add a site' })).toBeNull();
    });

    test('keeps only the sites that match the search', async () => {
        await renderApp({
            arrange: ({ fakeApi, site }) =>
                fakeApi.state.sites.push(createSite(site.org_id, { name: 'Büro Süd' })),
        });

        await searchSites(' buro ');

        expect(screen.getByText('Büro Süd')).toBeOnTheScreen();
        expect(screen.queryByText('Harbour Hotel')).toBeNull();
    });

    test('opens a unit found by the search', async () => {
        const app = await renderApp();

        await searchSites('lobby');
        await pressButton(/Lobby/);

        expect(app.getPathname()).toBe(`/units/${app.unit.id}`);
    });

    test('says when nothing matches the search', async () => {
        await renderApp();

        await searchSites('warehouse');

        expect(screen.getByText('No results')).toBeOnTheScreen();
    });
});

describe('Add site', () => {
    test('saves the site in the time zone of the phone', async () => {
        const { fakeApi } = await renderApp({ route: '/sites/new' });

        await fillField('Name', ' Warehouse ');
        await pressButton('Save site');

        expect(fakeApi.state.sites.at(-1)).toMatchObject({
            name: 'Warehouse',
            timezone: getDeviceTimeZone(),
        });
    });

    test('saves the notes', async () => {
        const { fakeApi } = await renderApp({ route: '/sites/new' });

        await fillField('Name', 'Warehouse');
        await fillField('Notes (optional)', 'Key at reception');
        await pressButton('Save site');

        expect(fakeApi.state.sites.at(-1).notes).toBe('Key at reception');
    });

    test('opens the new site', async () => {
        await renderApp({ route: '/sites/new' });

        await fillField('Name', 'Warehouse');
        await pressButton('Save site');

        expect(screen.getByRole('button', { name: 'Claim a gateway' })).toBeOnTheScreen();
    });

    test('saves a time zone found by its country', async () => {
        const { fakeApi } = await renderApp({ route: '/sites/new' });

        await fillField('Name', 'Warehouse');
        await pressButton(/^Time zone/);
        await fillField('Search city or country', 'japan');
        await pressButton(/Tokyo/, 'radio');
        await pressButton('Save site');

        expect(fakeApi.state.sites.at(-1).timezone).toBe('Asia/Tokyo');
    });

    test('refuses a blank name', async () => {
        await renderApp({ route: '/sites/new' });

        await fillField('Name', '   ');
        await pressButton('Save site');

        expect(screen.getByText('Enter a name of 2 to 60 characters.')).toBeOnTheScreen();
    });

    test('stays open until the user agrees to discard typed text', async () => {
        const app = await renderApp();
        await pressButton('Add a site');
        await fillField('Name', 'Warehouse');

        await pressButton('Back');
        expect(app.getPathname()).toBe('/sites/new');

        await pressButton('Discard');
        expect(app.getPathname()).toBe('/');
    });

    test('is denied to a manager', async () => {
        await renderApp({ route: '/sites/new', role: 'manager' });

        expect(screen.getByText('Only admins can add sites.')).toBeOnTheScreen();
    });

    test('cannot be saved offline', async () => {
        const app = await renderApp({ route: '/sites/new' });

        await app.setNetwork(false);

        expect(screen.getByRole('button', { name: 'Save site' })).toBeDisabled();
    });
});

describe('Edit site', () => {
    test('returns to the site under its new name', async () => {
        await renderApp({ route: getSiteRoute });
        await pressButton('Site options');
        await pressButton('Edit site');

        await fillField('Name', 'Harbour Suites');
        await pressButton('Save site');

        expect(screen.getByRole('heading', { name: 'Harbour Suites' })).toBeOnTheScreen();
    });

    test('blocks deletion while a gateway is attached', async () => {
        await renderApp({ route: getEditRoute });

        await pressButton('Delete site');

        expect(screen.getByText(/still attached/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    });

    test('returns to a list without the deleted site', async () => {
        const app = await renderApp({ route: getEditRoute, arrange: removeEquipment });

        await pressButton('Delete site');
        await pressButton('Delete');

        expect(app.getPathname()).toBe('/');
        expect(screen.queryByText('Harbour Hotel')).toBeNull();
    });
});

describe('Site Detail', () => {
    test('heads each zone with its unit count', async () => {
        await renderApp({
            route: getSiteRoute,
            arrange: ({ fakeApi, gateway }) => {
                fakeApi.state.units = [
                    createUnit(gateway, { zone: 'Annex' }),
                    createUnit(gateway, { zone: 'Annex' }),
                ];
            },
        });

        expect(screen.getByRole('heading', { name: 'Annex · 2' })).toBeOnTheScreen();
    });

    test('shows a live change in the row of its unit', async () => {
        const { fakeApi, unit } = await renderApp({ route: getSiteRoute });

        fakeApi.updateUnit(unit, { mode: 'heat', setpoint: 27.5, fan: 'low' });
        await advanceTime(500);

        expect(screen.getByText('Heat to 27.5° · Fan low')).toBeOnTheScreen();
    });

    test('shows the age of an unreachable unit', async () => {
        await renderApp({
            route: getSiteRoute,
            arrange: ({ unit }) =>
                Object.assign(unit, {
                    online: false,
                    last_seen: new Date(Date.now() - 12 * 60_000).toISOString(),
                }),
        });

        expect(screen.getByText('Last seen 12 min ago')).toBeOnTheScreen();
    });

    describe('with many gateways', () => {
        function addGateways({ fakeApi, site }) {
            const onlineGateways = [1, 2, 3].map((number) =>
                createGateway(site, { name: `Riser ${number}` }),
            );
            const offlineGateway = createGateway(site, {
                name: 'Riser 4',
                online: false,
                last_seen: new Date(0).toISOString(),
            });
            fakeApi.state.gateways.push(...onlineGateways, offlineGateway);
            fakeApi.state.disconnectedGatewayIds.add(offlineGateway.id);
        }

        test('lists the first ones and those that are offline', async () => {
            await renderApp({ route: getSiteRoute, arrange: addGateways });

            expect(screen.getByText('Riser 4')).toBeOnTheScreen();
            expect(screen.queryByText('Riser 3')).toBeNull();
        });

        test('lists the others on request', async () => {
            await renderApp({ route: getSiteRoute, arrange: addGateways });

            await pressButton('Show 2 more gateways');

            expect(screen.getByText('Riser 3')).toBeOnTheScreen();
        });
    });

    test('does not show a cached gateway as online', async () => {
        const app = await renderApp({ route: getSiteRoute });

        await app.setNetwork(false);

        expect(screen.queryByText('Online')).toBeNull();
    });

    test('says when the site does not exist', async () => {
        await renderApp({ route: getSiteRoute, arrange: removeSites });

        expect(screen.getByText('Site not found')).toBeOnTheScreen();
    });
});
