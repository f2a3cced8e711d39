import { screen } from '@testing-library/react-native';

import { createMembership, createOrganisation, createSite } from '../dev/fakeApi/factories';
import { MAILED_CODE } from '../dev/fakeApi/mailedCodes';
import { createInvite } from '../dev/fakeApi/routes/members';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const FIRST_ORGANISATION_PATTERN = /Harbour Hotel|viewer@example/;

function addOrganisation({ state }) {
    const organisation = createOrganisation({ name: 'South Campus' });
    state.organisations.push(organisation);
    state.sites.push(createSite(organisation.id, { name: 'Sports Hall' }));
    return organisation;
}

function addSecondMembership({ fakeApi, user }) {
    user.memberships.push(createMembership(addOrganisation(fakeApi), 'admin'));
}

function inviteUser({ fakeApi, user }) {
    fakeApi.state.invites.push(createInvite(addOrganisation(fakeApi).id, { email: user.email }));
}

async function enterInviteCode() {
    await pressButton('Enter invite code');
    await fillField('Invite code', MAILED_CODE);
    await pressButton('Join organisation');
}

async function switchToSouthCampus() {
    await pressButton('North Campus, switch organisation');
    await pressButton(/South Campus/, 'radio');
}

async function deleteOrganisation(typedName) {
    await pressButton('Settings', 'tab');
    await pressButton('Delete organisation');
    await fillField('Type its name to confirm', typedName);
    await pressButton('Delete for everyone');
}

test('joins a first organisation from Create Organisation', async () => {
    const app = await renderApp({
        arrange: (fixture) => {
            fixture.user.memberships = [];
            inviteUser(fixture);
        },
    });

    await enterInviteCode();

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Sports Hall')).toBeOnTheScreen();
});

test('joins a further organisation from the switcher', async () => {
    await renderApp({ arrange: inviteUser });
    await pressButton('North Campus, switch organisation');

    await enterInviteCode();

    expect(screen.getByRole('button', { name: 'South Campus, switch organisation' })).toBeOnTheScreen();
});

test("shows only the selected organisation's sites", async () => {
    await renderApp({ arrange: addSecondMembership });

    await switchToSouthCampus();

    expect(screen.getByText('Sports Hall')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_ORGANISATION_PATTERN, { includeHiddenElements: true })).toBeNull();
});

test("shows none of one organisation's cached data in another", async () => {
    const app = await renderApp({ route: '/settings', arrange: addSecondMembership });
    await pressButton('Users');
    await pressButton('Back');
    await app.setNetwork(false);

    await switchToSouthCampus();
    await pressButton('Settings', 'tab');
    await pressButton('Users');

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_ORGANISATION_PATTERN, { includeHiddenElements: true })).toBeNull();
});

test('shows the new name after a rename', async () => {
    await renderApp({ route: '/settings' });
    await pressButton('Rename organisation');
    await fillField('Organisation name', 'Main Campus');

    await pressButton('Save name');

    expect(screen.getByRole('button', { name: 'Main Campus, switch organisation' })).toBeOnTheScreen();
});

test("offers a manager none of the admin's settings", async () => {
    await renderApp({ role: 'manager', route: '/settings' });

    expect(screen.queryByText(/^(Users|Rename organisation|Delete organisation)$/)).toBeNull();
});

test('shows a mistyped name beside its field', async () => {
    await renderApp();

    await deleteOrganisation('North');

    expect(screen.getByText("This isn't the organisation's name.")).toBeOnTheScreen();
});

test('opens the remaining organisation after a deletion', async () => {
    const app = await renderApp({ arrange: addSecondMembership });

    await deleteOrganisation('North Campus');

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Sports Hall')).toBeOnTheScreen();
});

test("removes a deleted organisation's data from the stored cache", async () => {
    const { device } = await renderApp({ arrange: addSecondMembership });

    await deleteOrganisation('North Campus');
    await advanceTime(5_000);

    expect([...device.services.storage.items.values()].join()).not.toMatch(FIRST_ORGANISATION_PATTERN);
});

test('blocks deletion while there is another admin', async () => {
    await renderApp({
        route: '/organisation/delete',
        arrange: ({ fakeApi: { state } }) => {
            state.users[1].memberships = [createMembership(state.organisations[0], 'admin')];
        },
    });

    expect(screen.getByText('This organisation has 1 other admin')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
});
