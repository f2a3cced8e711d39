import { expect, test } from '../support/fixtures.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

test('acceptance check 8: an acknowledged alert lists the note and the user', async ({
    page,
    backend,
    unit,
    signIn,
}) => {
    await signIn('manager', '/alerts');
    await backend.updateUnit(unit.name, { errorCode: 'A3' });

    await pressButton(page, 'Acknowledge');
    await fillField(page, 'Note (optional)', 'Engineer booked for 14:00');
    await getControl(page.getByRole('dialog').last(), 'Acknowledge').click();

    await expect(getText(page, 'Acknowledged')).toBeVisible();
    await pressButton(page, /Condensate not draining/);
    await expect(getText(page, 'Acknowledged by manager@example.com')).toBeVisible();
    await expect(getText(page, 'Engineer booked for 14:00')).toBeVisible();
});
