import { act, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import {
    createGateway,
    createMembership,
    createOrganisation,
    createSite,
    createUnit,
} from '../dev/fakeApi/factories';
import { PROBLEMS } from '../dev/fakeApi/replies';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

/** Renders the app on a phone that has allowed notifications. */
function renderWithPermission({ route = '/settings', arrange } = {}) {
    return renderApp({
        route,
        arrange(app) {
            app.device.push.state.permission = 'granted';
            return arrange?.(app);
        },
    });
}

function createPush({ org_id, site_id, id }) {
    return { data: { org_id, site_id, alert_id: id } };
}

async function tapPush({ device }, push) {
    act(() => device.push.tapNotification(push));
    await advanceTime(1_500);
}

async function raiseAlertInOtherOrganisation({ fakeApi, user, runtime }) {
    const organisation = createOrganisation({ name: 'South Campus' });
    const site = createSite(organisation.id, { name: 'Boathouse' });
    user.memberships.push(createMembership(organisation, 'viewer', [site.id]));
    fakeApi.state.sites.push(site);
    await runtime.loadProfile();
    return fakeApi.raiseAlert({ unit: createUnit(createGateway(site), { name: 'Workshop' }) });
}

function getSwitch(name) {
    return screen.getByRole('switch', { name });
}

test('asks for no permission at launch', async () => {
    const { device } = await renderApp();

    expect(device.push.state.permission).toBe('undetermined');
});

test('registers for critical alerts once the prompt on the Alerts tab is accepted', async () => {
    const { fakeApi, device } = await renderApp({ route: '/alerts' });

    await pressButton('Turn on');

    expect(fakeApi.state.pushRegistration).toMatchObject({
        token: device.push.state.token,
        min_severity: 'critical',
    });
});

test('registers once at launch', async () => {
    const { fakeApi } = await renderWithPermission();

    expect(fakeApi.getRequests('PUT /me/push-token')).toHaveLength(1);
});

test("leads to the phone's settings after a refusal", async () => {
    const { device } = await renderApp({ route: '/settings' });
    device.push.state.promptAnswer = 'denied';
    await pressButton('Allow');

    await pressButton('Open phone settings');

    expect(device.push.state.areSettingsOpen).toBe(true);
});

test("registers after the permission was granted in the phone's settings", async () => {
    const app = await renderApp();
    await app.setForeground(false);
    app.device.push.state.permission = 'granted';

    await app.setForeground(true);

    expect(app.fakeApi.state.pushRegistration).not.toBeNull();
});

test('retries a failed registration at the next launch', async () => {
    let restoreRoute;
    const app = await renderWithPermission({
        arrange: ({ fakeApi }) => {
            restoreRoute = fakeApi.failRoute('PUT /me/push-token', PROBLEMS.internal);
        },
    });
    expect(screen.getByText(/couldn’t be set up for pushes/)).toBeOnTheScreen();
    restoreRoute();

    await app.restart();

    expect(app.fakeApi.state.pushRegistration).not.toBeNull();
});

test('registers a token that the platform replaced', async () => {
    const { fakeApi, device } = await renderWithPermission();

    act(() => device.push.changeToken('new-token'));
    await advanceTime(250);

    expect(fakeApi.state.pushRegistration.token).toBe('new-token');
});

test('switching info on includes warnings', async () => {
    const { fakeApi } = await renderWithPermission();

    await pressButton('Info alerts by push', 'switch');

    expect(getSwitch('Warning alerts by push')).toBeChecked();
    expect(fakeApi.state.pushRegistration.min_severity).toBe('info');
});

test('switching critical off switches every push off', async () => {
    const { fakeApi } = await renderWithPermission();
    await pressButton('Warning alerts by push', 'switch');

    await pressButton('Critical alerts by push', 'switch');

    expect(getSwitch('Warning alerts by push')).not.toBeChecked();
    expect(fakeApi.state.pushRegistration.min_severity).toBeNull();
});

test('deletes the token of an offline sign-out once the phone is online', async () => {
    const app = await renderWithPermission();
    await app.setNetwork(false);
    await pressButton('Sign out');
    await pressButton('Sign out');

    await app.setNetwork(true);

    expect(app.device.push.state.isTokenDeleted).toBe(true);
});

test('keeps the token when the session expires', async () => {
    const { fakeApi, device } = await renderWithPermission();

    act(fakeApi.expireSessions);
    await advanceTime(3_000);

    expect(device.push.state.isTokenDeleted).toBe(false);
});

test('explains that the server sends no pushes', async () => {
    await renderWithPermission({
        arrange: ({ fakeApi, user }) => {
            fakeApi.state.notificationSettings[user.id] = { push_available: false };
        },
    });

    expect(screen.getByText(/isn’t set up to send pushes/)).toBeOnTheScreen();
});

test('saves the severities for e-mail', async () => {
    const app = await renderApp({ route: '/settings' });
    await pressButton('Warning alerts by e-mail', 'switch');

    await app.restart();

    expect(getSwitch('Warning alerts by e-mail')).toBeChecked();
});

test('reverts an e-mail switch that could not be saved', async () => {
    const { fakeApi } = await renderApp({ route: '/settings' });
    fakeApi.failRoute('PUT /me/notifications', PROBLEMS.internal);

    await pressButton('Warning alerts by e-mail', 'switch');

    expect(getSwitch('Warning alerts by e-mail')).not.toBeChecked();
});

test('leads to the confirmation of an unconfirmed address', async () => {
    await renderApp({
        route: '/settings',
        arrange: ({ user }) => void (user.email_confirmed = false),
    });

    await pressButton('Confirm');

    expect(screen.getByText('Is this your address?')).toBeOnTheScreen();
});

test('says where a test notification goes', async () => {
    await renderWithPermission();

    await pressButton('Send a test notification');

    expect(screen.getByText('A test is on its way to this phone and your e-mail address.')).toBeOnTheScreen();
});

test('opens the alert of a tapped push', async () => {
    const app = await renderApp();
    const alert = await act(async () => app.fakeApi.raiseAlert());

    await tapPush(app, createPush(alert));

    expect(app.getPathname()).toBe(`/alerts/${alert.id}`);
});

test("opens the site's list for a push about many alerts", async () => {
    const app = await renderApp({ route: ({ unit }) => `/units/${unit.id}` });

    await tapPush(app, { data: { org_id: app.site.org_id, site_id: app.site.id } });

    expect(app.getPathname()).toBe('/alerts');
    expect(screen.getByRole('button', { name: 'Harbour Hotel' })).toBeSelected();
});

test('opens the alert of the push that launched the app', async () => {
    await renderApp({
        arrange: ({ fakeApi, device }) => device.push.tapNotification(createPush(fakeApi.raiseAlert())),
    });

    expect(screen.getByText('The unit reports fault code U4.')).toBeOnTheScreen();
});

test("switches to the organisation of a push's alert", async () => {
    const app = await renderApp({
        route: ({ unit }) => `/units/${unit.id}`,
        arrange: async (context) => void (context.alert = await raiseAlertInOtherOrganisation(context)),
    });

    await tapPush(app, createPush(app.alert));

    expect(screen.getByText('Workshop')).toBeOnTheScreen();
});

describe('a push of another organisation, tapped over unsaved input', () => {
    async function tapPushOverInput({ route, enterInput }) {
        const showDialog = jest.spyOn(Alert, 'alert').mockClear();
        const app = await renderApp({
            route,
            arrange: async (context) => void (context.alert = await raiseAlertInOtherOrganisation(context)),
        });
        await enterInput();
        await tapPush(app, createPush(app.alert));
        return showDialog.mock.lastCall[2];
    }

    const SITE_FORM = { route: '/sites/new', enterInput: () => fillField('Name', 'Depot') };

    test('keeps a form until the user answers', async () => {
        await tapPushOverInput(SITE_FORM);

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot');
    });

    test("keeps an acknowledgement's note until the user answers", async () => {
        await tapPushOverInput({
            route: ({ fakeApi }) => `/alerts/${fakeApi.raiseAlert().id}`,
            async enterInput() {
                await pressButton('Acknowledge');
                await fillField('Note (optional)', 'On my way');
            },
        });

        expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('On my way');
    });

    test('opens the alert after Discard', async () => {
        const buttons = await tapPushOverInput(SITE_FORM);

        act(() => buttons.find(({ text }) => text === 'Discard').onPress());
        await advanceTime(1_500);

        expect(screen.getByText('Workshop')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
    });
});

test("switches to the push's organisation from a cold start", async () => {
    await renderApp({
        arrange: async (app) =>
            app.device.push.tapNotification(createPush(await raiseAlertInOtherOrganisation(app))),
    });

    expect(screen.getByText('Workshop')).toBeOnTheScreen();
});

test('stays on the screen when a push arrives without a tap', async () => {
    const app = await renderApp();

    act(() => app.device.push.emitNotification(createPush(app.fakeApi.raiseAlert())));
    await advanceTime(1_500);

    expect(app.getPathname()).toBe('/');
});
