import { expect, test } from '../support/fixtures.js';
import { getControl, getText, pressButton } from '../support/userActions.js';

const MINUTE_MS = 60_000;

test('acceptance check 7: a gateway silent for 5 min opens a critical alert and a push', async ({
    page,
    backend,
    gateway,
    signIn,
    advanceTime,
}) => {
    await signIn('manager', '/alerts');
    const registration = page.waitForResponse((response) => response.url().endsWith('/me/push-token'));
    await pressButton(page, 'Turn on');
    await registration;

    await gateway.powerOff();
    await advanceTime(4 * MINUTE_MS);
    expect((await backend.clients.manager.get('/alerts')).items).toEqual([]);
    await advanceTime(MINUTE_MS);

    await expect(getText(page, 'Main building · Library')).toBeVisible();
    await advanceTime(10_000);
    await pressButton(page, 'Push: Gateway offline');
    await expect(getControl(page, 'Gateway offline', 'heading')).toBeVisible();
    await expect(getText(page, 'Critical')).toBeVisible();
});
