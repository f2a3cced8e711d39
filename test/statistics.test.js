import { screen } from '@testing-library/react-native';

import { createGateway, createSite, createUnit } from '../dev/fakeApi/factories';
import { PROBLEMS } from '../dev/fakeApi/replies';
import { addDays, formatLongMonth } from '../utils/calendarDate';
import { getCalendarDate } from '../utils/time';
import { advanceTime, renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

function getToday(site) {
    return getCalendarDate(Date.now(), site.timezone);
}

/** Each of `days` is `{ daysAgo, hours, unitIndex?, setpoint? }`. */
function arrangeUsage(days) {
    return ({ fakeApi: { state }, site }) => {
        state.usageDays = days.map(({ daysAgo, hours, unitIndex = 0, setpoint = 24 }) => ({
            unit_id: state.units[unitIndex].id,
            date: addDays(getToday(site), -daysAgo),
            hours,
            setpoint,
        }));
    };
}

const TWO_UNITS = arrangeUsage([
    { daysAgo: 0, hours: 4 },
    { daysAgo: 1, hours: 6.5, unitIndex: 1 },
]);

function renderStatistics(options) {
    return renderApp({ role: 'viewer', route: '/statistics', arrange: TWO_UNITS, ...options });
}

function getLastUsageQuery(fakeApi) {
    return fakeApi.getRequests('GET /usage').at(-1).query;
}

function getUnitRoute({ unit }) {
    return `/units/${unit.id}`;
}

describe('Statistics', () => {
    test("shows the site's operating hours and average setpoint", async () => {
        await renderStatistics();

        expect(screen.getByText('10.5 h')).toBeOnTheScreen();
        expect(screen.getByText('24.0 °C')).toBeOnTheScreen();
    });

    test('counts the days without data', async () => {
        await renderStatistics();

        expect(screen.getByText('12 days without data')).toBeOnTheScreen();
    });

    test('shows the average setpoint in °F', async () => {
        await renderStatistics({ route: '/settings' });
        await pressButton(/°F/, 'radio');

        await pressButton('Statistics', 'tab');

        expect(screen.getByText('75.2 °F')).toBeOnTheScreen();
    });

    test('says when a period has no data', async () => {
        await renderStatistics({ arrange: arrangeUsage([{ daysAgo: 40, hours: 4 }]) });

        expect(screen.getByText('No data for this period')).toBeOnTheScreen();
    });

    test('loads the dates of a preset', async () => {
        await renderStatistics({ arrange: arrangeUsage([{ daysAgo: 40, hours: 4 }]) });
        await pressButton('Change dates');

        await pressButton('90 days');

        expect(screen.getByRole('button', { name: 'Lobby, 4.0 h' })).toBeOnTheScreen();
    });

    test('groups by week', async () => {
        await renderStatistics({ arrange: arrangeUsage([{ daysAgo: 0, hours: 4 }]) });

        await pressButton('Week', 'radio');

        expect(screen.getByText('11 weeks without data')).toBeOnTheScreen();
    });

    test('shows the cached figures offline on the next day', async () => {
        const app = await renderStatistics();
        await app.setNetwork(false);

        jest.setSystemTime(Date.now() + DAY_MS);
        await advanceTime(30_000);

        expect(screen.getByText('10.5 h')).toBeOnTheScreen();
    });

    test('keeps chosen dates when the grouping changes', async () => {
        const { fakeApi, site } = await renderStatistics();
        await pressButton('14 days');
        await pressButton('7 days');

        await pressButton('Month', 'radio');

        expect(getLastUsageQuery(fakeApi).from).toBe(addDays(getToday(site), -6));
    });

    test('opens a unit from the most used ones', async () => {
        await renderStatistics();

        await pressButton('Spa, 6.5 h');

        expect(screen.getByRole('button', { name: 'Spa' })).toBeOnTheScreen();
        expect(screen.getByText('6.5 h')).toBeOnTheScreen();
    });

    test('drops the unit when another site is chosen', async () => {
        const { fakeApi } = await renderStatistics({
            route: ({ site, unit }) => `/statistics?siteId=${site.id}&unitId=${unit.id}`,
            arrange: ({ fakeApi: { state }, site }) =>
                state.sites.push(createSite(site.org_id, { name: 'Annex' })),
        });
        await pressButton('Harbour Hotel');

        await pressButton('Annex', 'radio');

        expect(getLastUsageQuery(fakeApi).site_id).toBe(fakeApi.state.sites[1].id);
        expect(screen.getByRole('button', { name: 'All units' })).toBeOnTheScreen();
    });

    test('finds the site of a link that names only a unit', async () => {
        await renderStatistics({
            route: ({ fakeApi }) => `/statistics?unitId=${fakeApi.state.units.at(-1).id}`,
            arrange: ({ fakeApi: { state }, site }) => {
                state.sites.push(createSite(site.org_id, { name: 'Riverside' }));
                state.units.push(createUnit(createGateway(state.sites[1]), { name: 'Canteen' }));
            },
        });

        expect(screen.getByRole('button', { name: 'Riverside' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Canteen' })).toBeOnTheScreen();
    });

    test('explains itself to a member without sites', async () => {
        await renderStatistics({ arrange: ({ fakeApi }) => fakeApi.state.sites.pop() });

        expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
    });

    test('keeps the filters when loading fails', async () => {
        await renderStatistics({
            arrange: ({ fakeApi }) => fakeApi.failRoute('GET /usage', PROBLEMS.internal),
        });

        expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Harbour Hotel' })).toBeOnTheScreen();
    });

    test('shows the cached figures offline, without export', async () => {
        const app = await renderStatistics();

        await app.setNetwork(false);

        expect(screen.getByText('10.5 h')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    });

    test('opens from Site Detail with that site', async () => {
        const app = await renderStatistics({ route: ({ site }) => `/sites/${site.id}` });

        await pressButton('Statistics');

        expect(app.getUrl()).toBe(`/site/statistics?siteId=${app.site.id}`);
    });

    test('leads back to the site that it was opened from', async () => {
        const app = await renderStatistics({ route: ({ site }) => `/sites/${site.id}` });
        await pressButton('Statistics');

        await pressButton('Back');

        expect(app.getPathname()).toBe(`/sites/${app.site.id}`);
    });

    test('opens from Unit Detail with that unit', async () => {
        await renderStatistics({ route: getUnitRoute });

        await pressButton('Statistics');

        expect(screen.getByText('4.0 h')).toBeOnTheScreen();
    });
});

describe('export', () => {
    test('shares the usage on screen as CSV', async () => {
        const { device, site } = await renderStatistics();
        await pressButton('Export');

        await pressButton(/Spreadsheet/);

        expect(device.sharedFiles).toEqual([
            {
                name: `Harbour-Hotel-usage-${addDays(getToday(site), -13)}-to-${getToday(site)}.csv`,
                content: expect.stringContaining(`${getToday(site)},4`),
            },
        ]);
    });

    test('shares the report of a month as PDF', async () => {
        const { device, site } = await renderStatistics();
        await pressButton('Export');
        await pressButton(/Monthly report/);
        await advanceTime(1_000);

        await pressButton(new RegExp(formatLongMonth(getToday(site))), 'radio');

        expect(device.sharedFiles).toEqual([
            {
                name: `Harbour-Hotel-report-${getToday(site).slice(0, 7)}.pdf`,
                content: expect.stringContaining('<h1>Harbour Hotel</h1>'),
            },
        ]);
    });
});

describe('24 h chart', () => {
    test('summarises the room temperature', async () => {
        await renderApp({
            route: getUnitRoute,
            arrange: ({ unit }) => Object.assign(unit, { room_temp: 24.1 }),
        });

        expect(screen.getByRole('img', { name: /between 24.1 °C and 24.1 °C/ })).toBeOnTheScreen();
    });

    test('says when there are no temperatures', async () => {
        await renderApp({
            route: getUnitRoute,
            arrange: ({ unit }) => Object.assign(unit, { room_temp: null, power: false }),
        });

        expect(screen.getByText(/No temperatures yet/)).toBeOnTheScreen();
    });
});
