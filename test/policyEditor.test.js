import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createPolicy, createPolicyPreview } from '../dev/fakeApi/routes/policies';
import { renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const MORNING_ENTRY = { weekdays: [1, 2, 3, 4, 5], time: '07:00', action: { power: true } };

async function openNewPolicy(typeLabel) {
    const app = await renderApp({ role: 'manager', route: '/policies' });
    await pressButton('Add a policy');
    await fillField('Name', ' Offices ');
    if (typeLabel) {
        await pressButton(typeLabel, 'radio');
    }
    return app;
}

async function openPolicy(policyFields, { role = 'manager', preview } = {}) {
    const app = await renderApp({
        role,
        route: '/policies',
        arrange: ({ fakeApi, site }) => {
            fakeApi.state.policies.push(createPolicy(site, policyFields));
            fakeApi.overrideRoute('POST /policies/preview', () => ({
                status: 200,
                body: createPolicyPreview(preview),
            }));
        },
    });
    await pressButton(/^Public areas/);
    return { ...app, policy: app.fakeApi.state.policies[0] };
}

function openSchedule(entries) {
    return openPolicy({ type: 'schedule', config: { entries } });
}

async function saveNewPolicy({ fakeApi }) {
    await pressButton('Save policy');
    return fakeApi.state.policies[0];
}

describe('a new policy', () => {
    test('saves limits for the whole site', async () => {
        const app = await openNewPolicy();

        await pressButton('Increase minimum');

        expect(await saveNewPolicy(app)).toMatchObject({
            name: 'Offices',
            scope: 'site',
            config: { min: 20.5, max: 26 },
        });
    });

    test('shows in the list once it is saved', async () => {
        await saveNewPolicy(await openNewPolicy());

        expect(screen.getByRole('switch', { name: 'Offices enabled' })).toBeChecked();
    });

    test('saves a mode lock', async () => {
        const app = await openNewPolicy('Mode lock');

        await pressButton('Heat', 'checkbox');

        expect((await saveNewPolicy(app)).config).toEqual({ modes: ['heat'] });
    });

    test('saves an auto-off', async () => {
        const app = await openNewPolicy('Auto-off');

        await fillField('Switch off after', ' 45 ');

        expect((await saveNewPolicy(app)).config).toEqual({ minutes: 45 });
    });

    test('saves a schedule', async () => {
        const app = await openNewPolicy('Schedule');

        await pressButton('Add an entry');
        await fillField('Time', '6.30');
        await pressButton('Fri', 'checkbox');
        await pressButton('Heat', 'radio');
        await pressButton('Done');

        expect((await saveNewPolicy(app)).config.entries).toEqual([
            { weekdays: [1, 2, 3, 4], time: '06:30', action: { power: true, mode: 'heat' } },
        ]);
    });

    test('targets chosen units', async () => {
        const app = await openNewPolicy();

        await pressButton('Units', 'radio');
        await pressButton('Choose units');
        await pressButton(/^Lobby/, 'checkbox');
        await pressButton('Done');

        expect(await saveNewPolicy(app)).toMatchObject({ scope: 'units', unit_ids: [app.unit.id] });
    });

    test('targets chosen zones', async () => {
        const app = await openNewPolicy();

        await pressButton('Zones', 'radio');
        await pressButton('Choose zones');
        await pressButton(/^Second floor/, 'checkbox');
        await pressButton('Done');

        expect(await saveNewPolicy(app)).toMatchObject({ scope: 'zones', zones: ['Second floor'] });
    });

    test.each([
        ['Mode lock', 'Allow at least one mode.'],
        ['Schedule', 'Add at least one entry.'],
        ['Units', 'Choose at least one unit.'],
    ])('is not saved after choosing only %s', async (choice, expectedMessage) => {
        const app = await openNewPolicy(choice);

        expect(await saveNewPolicy(app)).toBeUndefined();
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('is denied to a viewer', async () => {
        await renderApp({ role: 'viewer', route: ({ site }) => `/policies/new?siteId=${site.id}` });

        expect(screen.getByText('Only managers and admins can add policies.')).toBeOnTheScreen();
    });
});

describe('an existing policy', () => {
    test('marks a maximum that has reached the minimum', async () => {
        await openPolicy({ config: { min: 22, max: 22.5 } });

        await pressButton('Decrease maximum');

        expect(screen.getByText('The minimum must be below the maximum.')).toBeOnTheScreen();
    });

    test('asks before discarding changes', async () => {
        await openPolicy();

        await pressButton('Increase minimum');
        await pressButton('Back');

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });

    test('closes without a question when nothing has changed', async () => {
        const app = await openPolicy();

        await pressButton('Back');

        expect(app.getPathname()).toBe('/policies');
    });

    test('is deleted after a confirmation', async () => {
        await openPolicy();

        await pressButton('Delete policy');
        await pressButton('Delete');

        expect(screen.getByText('No policies yet')).toBeOnTheScreen();
    });

    test('is read-only for a viewer', async () => {
        await openPolicy({}, { role: 'viewer' });

        expect(screen.getByRole('button', { name: 'Increase minimum' })).toBeDisabled();
        expect(screen.queryByRole('button', { name: /Save policy|Delete policy/ })).toBeNull();
    });
});

describe("saving over someone's newer edit", () => {
    async function saveOverNewerEdit() {
        const app = await openPolicy();
        await fillField('Name', 'My name');
        Object.assign(app.policy, { name: 'Their name', version: 2 });
        await pressButton('Save policy');
        return app;
    }

    test('asks what to do', async () => {
        const { policy } = await saveOverNewerEdit();

        expect(screen.getByText('Someone else changed this policy')).toBeOnTheScreen();
        expect(policy.name).toBe('Their name');
    });

    test('loads their version on request', async () => {
        await saveOverNewerEdit();

        await pressButton('Load theirs');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Their name');
    });

    test('overwrites their version on request', async () => {
        const { policy } = await saveOverNewerEdit();

        await pressButton('Save mine instead');

        expect(policy.name).toBe('My name');
    });
});

describe('schedule entries', () => {
    test('show as a week at a glance', async () => {
        await openSchedule([MORNING_ENTRY, { ...MORNING_ENTRY, time: '18:30', action: { power: false } }]);

        expect(screen.getByLabelText(/Fri on for 11 h 30 min, Sat not switched on/)).toBeOnTheScreen();
    });

    test('refuse a second entry at the same time', async () => {
        await openSchedule([MORNING_ENTRY]);

        await pressButton('Add an entry');
        await fillField('Time', '7');
        await pressButton('Done');

        expect(screen.getByText('Another entry runs at 07:00 on the same day.')).toBeOnTheScreen();
    });

    test('can be removed', async () => {
        await openSchedule([MORNING_ENTRY]);

        await pressButton(/^07:00/);
        await pressButton('Remove');

        expect(screen.getByText('Entries · 0 of 20')).toBeOnTheScreen();
    });

    test('stop at 20', async () => {
        await openSchedule(times(20, (index) => ({ ...MORNING_ENTRY, time: `07:${10 + index}` })));

        expect(screen.getByRole('button', { name: 'Add an entry' })).toBeDisabled();
    });
});

describe('the preview', () => {
    test('lists the units that saving changes', async () => {
        const change = {
            unit_id: createPolicy({}).id,
            unit_name: 'Spa',
            before: { setpoint: 18 },
            after: { setpoint: 20 },
        };
        await openPolicy({}, { preview: { changes: [change] } });

        await pressButton('Show');

        expect(screen.getByText('18.0 °C → 20.0 °C')).toBeOnTheScreen();
    });

    test.each([
        [{ conflict: 'This conflicts with “Archive”.' }, 'This conflicts with “Archive”.'],
        [{ warnings: ['The 07:00 entry is overridden.'] }, 'The 07:00 entry is overridden.'],
    ])('shows %j', async (preview, expectedText) => {
        await openPolicy({}, { preview });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});
