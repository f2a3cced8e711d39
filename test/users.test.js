import { screen } from '@testing-library/react-native';

import { createSite, createMembership } from '../dev/fakeApi/factories';
import { createFieldProblem } from '../dev/fakeApi/replies';
import { createInvite } from '../dev/fakeApi/routes/members';
import { renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const DAY_MS = 86_400_000;

function findUser({ state }, role) {
    return state.users.find((user) => user.email === `${role}@example.com`);
}

function addInvite({ fakeApi, site }, fields) {
    fakeApi.state.invites.push(createInvite(site.org_id, fields));
}

function addSecondAdmin({ fakeApi }) {
    findUser(fakeApi, 'manager').memberships = [createMembership(fakeApi.state.organisations[0], 'admin')];
}

async function openMember(name, arrange) {
    const app = await renderApp({ route: '/users', arrange });
    await pressButton(new RegExp(`${name}@example.com`));
    return app;
}

test('lists each member with role and sites', async () => {
    await renderApp({ route: '/users', arrange: addInvite });

    expect(screen.getByText('4 members · 1 invited')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /manager@example.com/ })).toHaveTextContent(
        /Harbour Hotel.*Manager/,
    );
    expect(screen.getByRole('button', { name: /invited@example.com/ })).toHaveTextContent(
        /Expires in 7 days/,
    );
});

test('searches by role', async () => {
    await renderApp({ route: '/users' });

    await fillField('Search people', ' TECH');

    expect(screen.getByText('technician@example.com')).toBeOnTheScreen();
    expect(screen.queryByText('viewer@example.com')).not.toBeOnTheScreen();
});

test('denies the screen to a manager', async () => {
    await renderApp({ role: 'manager', route: '/users' });

    expect(screen.getByText('Only admins can manage users.')).toBeOnTheScreen();
});

test('disables inviting while offline', async () => {
    const app = await renderApp({ route: '/users' });

    await app.setNetwork(false);

    expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});

test("starts an invite with the organisation's only site", async () => {
    await renderApp({ route: '/users' });

    await pressButton('Invite someone');

    expect(screen.getByRole('button', { name: 'Sites: Harbour Hotel' })).toBeOnTheScreen();
});

test('invites with the chosen role and sites, and lists the invite', async () => {
    const { fakeApi, site } = await renderApp({
        route: '/users',
        arrange: (app) => app.fakeApi.state.sites.push(createSite(app.site.org_id, { name: 'Depot' })),
    });
    await pressButton('Invite someone');
    await fillField('E-mail', ' new@example.com ');
    await pressButton(/^Technician/, 'radio');
    await pressButton('Sites: No sites');
    await pressButton('Harbour Hotel', 'checkbox');
    await pressButton('Done');

    await pressButton('Send invite');

    expect(fakeApi.getRequests('POST /users')).toMatchObject([
        { body: { email: 'new@example.com', role: 'technician', site_ids: [site.id] } },
    ]);
    expect(screen.getByText('new@example.com')).toBeOnTheScreen();
});

test('shows a refused address beside its field', async () => {
    const message = 'This person is already a member or invited.';
    const { fakeApi } = await renderApp({ route: '/users/invite' });
    fakeApi.failRoute('POST /users', createFieldProblem('email', message, 'member_exists'));
    await fillField('E-mail', 'viewer@example.com');

    await pressButton('Send invite');

    expect(screen.getByText(message)).toBeOnTheScreen();
});

test("changes a member's role", async () => {
    await openMember('viewer');
    await pressButton(/^Manager/, 'radio');

    await pressButton('Save changes');

    expect(screen.getByRole('button', { name: /viewer@example.com/ })).toHaveTextContent(/Manager/);
});

test("changes a member's sites", async () => {
    await openMember('viewer', ({ fakeApi, site }) =>
        fakeApi.state.sites.push(createSite(site.org_id, { name: 'Annex' })),
    );
    await pressButton(/^Sites/);
    await pressButton(/^Annex/, 'checkbox');
    await pressButton('Done');

    await pressButton('Save changes');

    expect(screen.getByRole('button', { name: /viewer@example.com/ })).toHaveTextContent(/2 sites/);
});

test('removes a member after a confirmation', async () => {
    await openMember('viewer');

    await pressButton('Remove member');
    await pressButton('Remove');

    expect(screen.getByText('3 members')).toBeOnTheScreen();
});

test('blocks removing the only admin, with an explanation', async () => {
    await openMember('admin');

    await pressButton('Remove member');

    expect(screen.getByText(/An organisation needs at least one admin/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
});

test("shows the server's refusal when the other admin has just left", async () => {
    const { fakeApi } = await openMember('admin', addSecondAdmin);
    fakeApi.failRoute('DELETE /users/{memberId}', {
        status: 409,
        code: 'last_admin',
        title: 'Make someone else an admin first.',
    });

    await pressButton('Remove member');
    await pressButton('Remove');

    expect(screen.getByText('Make someone else an admin first.')).toBeOnTheScreen();
});

test('leads an admin who leaves their only organisation to Create Organisation', async () => {
    const app = await openMember('admin', addSecondAdmin);

    await pressButton('Remove member');
    await pressButton('Remove');

    expect(app.getPathname()).toBe('/create-organisation');
});

test('renews an expired invite by resending it', async () => {
    await openMember('invited', (app) =>
        addInvite(app, { invite_expires_at: new Date(Date.now() - DAY_MS).toISOString() }),
    );
    expect(screen.getByText('Expired')).toBeOnTheScreen();

    await pressButton('Resend');

    expect(screen.getByText('Expires in 7 days')).toBeOnTheScreen();
});

test('revokes an invite', async () => {
    await openMember('invited', addInvite);

    await pressButton('Revoke invite');
    await pressButton('Revoke');

    expect(screen.getByText('4 members')).toBeOnTheScreen();
});
