import { expect, test } from '../support/fixtures.js';
import { expectUnitControlsDisabled } from '../support/unitControls.js';
import { getControl, getLabelled, getText, restartApp } from '../support/userActions.js';

const BANNER_TEXT = 'No internet – read-only cached view';

test('acceptance check 10: opened without a network, a unit shows the banner, cached values and disabled controls', async ({
    page,
    context,
    unit,
    signIn,
}) => {
    await signIn('manager', `/units/${unit.id}`);
    await expect(getControl(page, 'Power', 'switch')).toBeEnabled();

    await context.setOffline(true);
    await restartApp(page);

    await expect(getText(page, BANNER_TEXT)).toBeVisible();
    await expect(getLabelled(page, 'Setpoint 24.0 °C')).toBeVisible();
    await expectUnitControlsDisabled(page);
});

test('acceptance check 10: opened without a network, Sites shows the banner and disables "Add a site"', async ({
    page,
    context,
    site,
    signIn,
}) => {
    await signIn('admin');
    await expect(getText(page, site.name)).toBeVisible();

    await context.setOffline(true);
    await restartApp(page);

    await expect(getText(page, BANNER_TEXT)).toBeVisible();
    await expect(getText(page, site.name)).toBeVisible();
    await expect(getControl(page, 'Add a site')).toBeDisabled();
});
