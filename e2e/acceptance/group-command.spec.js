import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

const LONG_PRESS_MS = 1_000;

function expectSummary(page, text) {
    return expect(getText(page, text).last()).toBeVisible();
}

function listSetpoints({ emulator }) {
    return emulator.listUnits().map((unit) => unit.setpoint);
}

test('a group command reaches the equipment, except the unit whose policy denies it', async ({
    page,
    backend,
    site,
    gateway,
    unit,
    signIn,
}) => {
    await backend.clients.manager.post('/policies', {
        site_id: site.id,
        name: 'Quiet study',
        type: 'setpoint_limits',
        unit_ids: [unit.id],
        config: { min: 23, max: 26 },
    });
    await signIn('manager', `/sites/${site.id}`);

    await getText(page, 'Archive').click({ delay: LONG_PRESS_MS });
    await expect(getControl(page, 'End selection, 1 selected')).toBeVisible();
    await pressButton(page, 'Select all units');
    await pressButton(page, 'Setpoint');
    await pressButton(page, 'Decrease setpoint');
    await pressButton(page, 'Apply to 3 units');

    await expectSummary(page, '2 applied, 1 denied');
    await expect(getText(page, 'Not allowed by the policy “Quiet study”')).toBeVisible();
    expect(listSetpoints(gateway)).toEqual([24, 21.5, 21.5]);
});

test('a retry applies a group command to the unit that refused it', async ({
    page,
    backend,
    site,
    gateway,
    signIn,
}) => {
    await backend.updateUnit('Archive', { refusal: 'Unsupported Feature' });
    await signIn('manager', `/sites/${site.id}`);
    await pressButton(page, 'Select units');
    await pressButton(page, 'Select all units');
    await pressButton(page, 'Power');
    await pressButton(page, 'Off', 'radio');
    await pressButton(page, 'Apply to 3 units');
    await expectSummary(page, '2 applied, 1 failed');

    await backend.updateUnit('Archive', { refusal: null });
    await pressButton(page, 'Retry 1 unit');

    await expectSummary(page, '3 applied');
    expect(gateway.emulator.listUnits().map((unit) => unit.power)).toEqual([false, false, false]);
});
