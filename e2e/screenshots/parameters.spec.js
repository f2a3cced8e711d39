import { failRequests, stallRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { confirmParameterChange, openParameterEditor, typeParameterValue } from '../support/parameters.js';
import { fillField, getControl, getText, pressButton } from '../support/userActions.js';

const UNIT_NAME = 'Spa lounge';

/** The path of both the screen and its API route. */
async function getParametersPath(backend) {
    const unit = await backend.getUnit(UNIT_NAME);
    return `/units/${unit.id}/parameters`;
}

async function openParameters({ page, backend, signIn }) {
    await signIn('technician', await getParametersPath(backend));
    await expect(getText(page, 'Live')).toBeVisible();
}

test('list', async ({ page, backend, signIn, capture }) => {
    await openParameters({ page, backend, signIn });
    await capture('list');

    await pressButton(page, /^Read-only \d+$/);
    await capture('read-only');

    await pressButton(page, /^All \d+$/);
    await fillField(page, 'Search code or label', 'compressor oil');
    await capture('no-results');
});

test('writing a number', async ({ page, backend, signIn, capture }) => {
    await openParameters({ page, backend, signIn });
    await typeParameterValue(page, 'Highest setpoint', '40');
    await capture('field-error');

    await fillField(page, 'New value', '26');
    await pressButton(page, 'Review change');
    await capture('confirmation');

    await backend.updateUnit(UNIT_NAME, { refusal: true });
    await pressButton(page, 'Write to unit');
    await expect(getText(page, /^Failed: /)).toBeVisible();
    await capture('failed');

    await backend.updateUnit(UNIT_NAME, { refusal: false, writeDelayMs: 5000 });
    await typeParameterValue(page, 'Highest setpoint', '26');
    await confirmParameterChange(page);
    await capture('sending');
    await expect(getText(page, 'Applied')).toBeVisible();
    await capture('applied');
});

test('the confirmation while it closes', async ({ page, backend, signIn, capture }) => {
    await page.clock.install();
    await openParameters({ page, backend, signIn });
    await typeParameterValue(page, 'Highest setpoint', '26');
    await pressButton(page, 'Review change');
    await getControl(page, 'Write to unit').hover();

    // The paused clock holds the sheet at the start of its animation, while the unit reports the new value.
    await page.clock.pauseAt(Date.now() + 1_000);
    await page.mouse.down();
    await page.mouse.up();
    await capture('confirmation-closing');
});

test('other editors', async ({ page, backend, signIn, capture }) => {
    await openParameters({ page, backend, signIn });
    await openParameterEditor(page, 'Louvre');
    await capture('options');

    await pressButton(page, 'Cancel');
    await openParameterEditor(page, 'Wall controller: mode locked');
    await pressButton(page, 'On', 'radio');
    await capture('boolean');
});

test('text editor', async ({ page, backend, signIn, capture }) => {
    // No shipped profile has a writable text, so the reply is altered.
    const path = await getParametersPath(backend);
    const json = await backend.clients.technician.get(path);
    const louvre = json.items.find(({ code }) => code === 'louvre');
    Object.assign(louvre, {
        code: 'contact',
        label: 'Service contact',
        value_type: 'text',
        value: 'Front desk',
    });
    await page.route(backend.server.url + path, (route) => route.fulfill({ json }));
    await openParameters({ page, backend, signIn });
    await typeParameterValue(page, 'Service contact', 'Facilities office, extension 4410');
    await capture('text');

    await pressButton(page, 'Review change');
    await capture('text-confirmation');
});

test('old values', async ({ page, context, backend, signIn, capture }) => {
    await openParameters({ page, backend, signIn });
    await context.setOffline(true);
    await capture('offline');

    await context.setOffline(false);
    await backend.updateUnit(UNIT_NAME, { reachable: false });
    await expect(getText(page, 'The unit isn’t answering')).toBeVisible();
    await capture('unreachable');
});

test('states without a list', async ({ page, backend, signIn, capture }) => {
    const path = await getParametersPath(backend);
    await stallRequests(page, backend, path);
    await signIn('technician', path);
    await capture('loading');

    await failRequests(page, backend, path);
    await page.reload();
    await expect(getText(page, 'Try again')).toBeVisible();
    await capture('error');

    await page.route(backend.server.url + path, (route) =>
        route.fulfill({ json: { items: [], next_cursor: null } }),
    );
    await page.reload();
    await expect(getText(page, 'No service parameters')).toBeVisible();
    await capture('empty');
});

test('denied', async ({ page, backend, signIn, capture }) => {
    await signIn('manager', await getParametersPath(backend));
    await expect(getText(page, 'No access')).toBeVisible();
    await capture('denied');
});
