import { expect, test } from '../support/fixtures.js';
import { expectUnitControlsDisabled } from '../support/unitControls.js';
import { getText } from '../support/userActions.js';

test("acceptance check 6: all of a unit's controls are disabled for a viewer", async ({
    page,
    unit,
    signIn,
}) => {
    await signIn('viewer', `/units/${unit.id}`);

    await expect(getText(page, /^View only/)).toBeVisible();
    await expectUnitControlsDisabled(page);
});
