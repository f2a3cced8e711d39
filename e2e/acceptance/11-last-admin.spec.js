import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

test('acceptance check 11: removing the only admin is blocked with an explanation', async ({
    page,
    backend,
    site,
    signIn,
}) => {
    await signIn('admin', '/settings');
    await pressButton(page, 'Users');
    await pressButton(page, /^admin@example.com/);

    await pressButton(page, 'Remove member');

    await expect(
        getText(page, 'An organisation needs at least one admin. Make someone else an admin first.'),
    ).toBeVisible();
    await expect(getControl(page, 'Remove')).toBeDisabled();
    const [membership] = (await backend.clients.admin.get('/me')).memberships;
    expect(membership.org_id).toBe(site.org_id);
    await expect(backend.clients.admin.delete(`/users/${membership.id}`)).rejects.toThrow(/409/);
});
