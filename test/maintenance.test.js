import { screen } from '@testing-library/react-native';

import { formatEndTime } from '../features/maintenance/maintenanceTexts';
import { renderSite } from './support/siteUnits';
import { pressButton } from './support/userActions';

const START_ROUTE = 'PUT /units/{unitId}/maintenance';
const getUnitRoute = ({ unit }) => `/units/${unit.id}`;

function startMaintenance({ unit }) {
    Object.assign(unit, {
        maintenance_until: new Date(Date.now() + 3_600_000).toISOString(),
        maintenance_by_name: 'technician@example.com',
    });
}

test('warns before starting that it is not electrical isolation', async () => {
    await renderSite({ route: getUnitRoute });

    await pressButton(/Maintenance mode/);

    expect(screen.getByText(/not electrical isolation/)).toBeOnTheScreen();
});

test('starts for the chosen duration', async () => {
    const { fakeApi } = await renderSite({ route: getUnitRoute });
    await pressButton(/Maintenance mode/);

    await pressButton('4 h', 'radio');
    await pressButton('Start maintenance');

    expect(fakeApi.getRequests(START_ROUTE)).toMatchObject([{ body: { minutes: 240 } }]);
    expect(screen.getByText(/^Maintenance until/)).toBeOnTheScreen();
});

test('shows a viewer who set it', async () => {
    await renderSite({ role: 'viewer', route: getUnitRoute, arrange: startMaintenance });

    expect(screen.getByText('Set by technician@example.com')).toBeOnTheScreen();
});

test('warns that it is not electrical isolation', async () => {
    await renderSite({ role: 'viewer', route: getUnitRoute, arrange: startMaintenance });

    expect(screen.getByText(/are paused.*not electrical isolation/)).toBeOnTheScreen();
});

test('offers a viewer no way to end it', async () => {
    await renderSite({ role: 'viewer', route: getUnitRoute, arrange: startMaintenance });

    expect(screen.getByText('Set by technician@example.com')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End maintenance' })).toBeNull();
});

test("shows on the unit's row", async () => {
    await renderSite({ role: 'viewer', arrange: startMaintenance });

    expect(screen.getByRole('button', { name: /Lobby/ })).toHaveTextContent(/Maintenance/);
});

test('ends from its notice', async () => {
    await renderSite({ route: getUnitRoute, arrange: startMaintenance });

    await pressButton('End maintenance');

    expect(screen.queryByText(/^Maintenance until/)).toBeNull();
});

test('cannot be started offline', async () => {
    const app = await renderSite({ route: getUnitRoute });

    await app.setNetwork(false);

    expect(screen.getByRole('button', { name: /Maintenance mode/ })).toBeDisabled();
});

test.each([
    ['2026-03-02T15:30:00Z', '16:30'],
    ['2026-03-02T23:30:00Z', 'Tue 00:30'],
])("shows the end time %s in the site's zone as %s", (endTime, expectedText) => {
    expect(formatEndTime(endTime, '2026-03-02T09:00:00Z', 'Europe/Berlin')).toBe(expectedText);
});
