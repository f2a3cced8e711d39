import { screen } from '@testing-library/react-native';

import { createSite } from '../dev/fakeApi/factories';
import { PROBLEMS } from '../dev/fakeApi/replies';
import { createPolicy } from '../dev/fakeApi/routes/policies';
import { addDays, formatWeekday } from '../utils/calendarDate';
import { getCalendarDate } from '../utils/time';
import { renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

function renderPolicies(policyFields, options) {
    return renderApp({
        role: 'manager',
        route: '/policies',
        arrange: ({ fakeApi, site }) => fakeApi.state.policies.push(createPolicy(site, policyFields)),
        ...options,
    });
}

function renderUnit(policies) {
    return renderApp({
        role: 'manager',
        route: ({ unit }) => `/units/${unit.id}`,
        arrange: ({ unit }) => {
            unit.policies = { setpoint_limits: null, mode_lock: null, next_action: null, ...policies };
        },
    });
}

function createPlannedAction(at, action) {
    return { at, action, policy_id: createPolicy({}).id, policy_name: 'Opening hours' };
}

function getSwitch() {
    return screen.getByRole('switch', { name: 'Public areas enabled' });
}

describe('the Policies tab', () => {
    test('shows what a policy does and has done', async () => {
        await renderPolicies({
            scope: 'zones',
            zones: ['Ground floor'],
            unit_count: 14,
            correction_count: 3,
        });

        expect(screen.getByText('Setpoint 20–26 °C')).toBeOnTheScreen();
        expect(screen.getByText('14 units · 3 corrections in the last 24 h')).toBeOnTheScreen();
    });

    test('shows limits in °F', async () => {
        await renderPolicies({}, { route: '/settings' });

        await pressButton('°F', 'radio');
        await pressButton('Policies', 'tab');

        expect(screen.getByText('Setpoint 68–78.8 °F')).toBeOnTheScreen();
    });

    test('shows the time until the next auto-off', async () => {
        const at = new Date(Date.now() + 25 * 60_000).toISOString();
        await renderPolicies({
            type: 'auto_off',
            config: { minutes: 120 },
            next_action: createPlannedAction(at, { power: false }),
        });

        expect(screen.getByText('All units · next switch-off in 25 min')).toBeOnTheScreen();
    });

    test('switches a policy off', async () => {
        const { fakeApi } = await renderPolicies();

        await pressButton('Public areas enabled', 'switch');

        expect(fakeApi.state.policies[0].enabled).toBe(false);
        expect(screen.getByText('All units · switched off')).toBeOnTheScreen();
    });

    test('leaves a policy off, naming the other, when enabling it conflicts', async () => {
        const { fakeApi } = await renderPolicies({ enabled: false });
        const problem = { status: 422, code: 'policy_conflict', title: 'This conflicts with “Archive”.' };
        fakeApi.failRoute('PUT /policies/{policyId}', problem);

        await pressButton('Public areas enabled', 'switch');

        expect(getSwitch()).not.toBeChecked();
        expect(screen.getByText(problem.title)).toBeOnTheScreen();
    });

    test.each(['viewer', 'technician'])('is read-only for a %s', async (role) => {
        await renderPolicies({}, { role });

        expect(getSwitch()).toBeDisabled();
        expect(screen.queryByRole('button', { name: 'Add a policy' })).toBeNull();
    });

    test('disables writes while offline', async () => {
        const app = await renderPolicies();

        await app.setNetwork(false);

        expect(getSwitch()).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Add a policy' })).toBeDisabled();
    });

    test('offers a retry when the list fails to load', async () => {
        await renderPolicies(
            {},
            { arrange: ({ fakeApi }) => fakeApi.failRoute('GET /policies', PROBLEMS.internal) },
        );

        expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    });

    test("opens from Site Detail on that site's policies", async () => {
        await renderApp({
            route: ({ fakeApi }) => `/sites/${fakeApi.state.sites[1].id}`,
            arrange: ({ fakeApi, site }) => {
                const secondSite = createSite(site.org_id, { name: 'Library' });
                fakeApi.state.sites.push(secondSite);
                fakeApi.state.policies.push(createPolicy(secondSite, { name: 'Reading rooms' }));
            },
        });

        await pressButton('Policies');

        expect(screen.getByText('Reading rooms')).toBeOnTheScreen();
    });
});

describe('schedule exceptions', () => {
    function renderScheduleExceptions(options) {
        return renderApp({
            role: 'manager',
            route: ({ site }) => `/sites/${site.id}/holidays`,
            arrange: ({ fakeApi, site }) =>
                fakeApi.state.scheduleExceptions.push({
                    id: site.id,
                    site_id: site.id,
                    name: 'Winter closure',
                    start_date: '2099-12-24',
                    end_date: '2099-12-26',
                }),
            ...options,
        });
    }

    test('lists an exception with its dates', async () => {
        await renderScheduleExceptions();

        expect(screen.getByText('24–26 Dec 2099 · 3 days')).toBeOnTheScreen();
    });

    test('adds an exception of one day', async () => {
        const { fakeApi, site } = await renderScheduleExceptions({ arrange: undefined });
        const today = getCalendarDate(Date.now(), site.timezone);

        await pressButton('Add a holiday');
        await pressButton(new RegExp(`\\b${Number(today.slice(8))} [A-Z]`));
        await pressButton('Apply');
        await fillField('Name', 'Stocktaking');
        await pressButton('Add holiday');

        expect(fakeApi.state.scheduleExceptions).toMatchObject([
            { name: 'Stocktaking', start_date: today, end_date: today },
        ]);
    });

    test('deletes an exception after a confirmation', async () => {
        await renderScheduleExceptions();

        await pressButton('Delete Winter closure');
        await pressButton('Delete');

        expect(screen.getByText('No holidays ahead')).toBeOnTheScreen();
    });

    test('offers a viewer no change', async () => {
        await renderScheduleExceptions({ role: 'viewer' });

        expect(screen.queryByRole('button', { name: /Add|Delete/ })).toBeNull();
    });
});

describe('Unit Detail', () => {
    test('names the policy behind the limits', async () => {
        await renderUnit({ setpoint_limits: { min: 20, max: 26, policy_names: ['Public areas'] } });

        expect(screen.getByText('“Public areas” allows 20–26 °C')).toBeOnTheScreen();
    });

    test('names the modes that locks allow', async () => {
        await renderUnit({ mode_lock: { modes: ['fan', 'cool'], policy_names: ['Summer', 'Offices'] } });

        expect(screen.getByText('“Summer” and “Offices” allow only Cool or Fan')).toBeOnTheScreen();
    });

    test('shows the next action', async () => {
        const date = addDays(getCalendarDate(Date.now(), 'Europe/London'), 3);
        await renderUnit({
            next_action: createPlannedAction(`${date}T12:00:00Z`, { power: true, setpoint: 22 }),
        });

        expect(
            screen.getByText(new RegExp(`^Next: on, 22.0 °C ${formatWeekday(date)} at`)),
        ).toBeOnTheScreen();
    });
});
