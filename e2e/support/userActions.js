// Screens further down the navigation stack stay in the page, hidden, so every locator keeps to visible elements.

export function getText(page, text) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getLabelled(page, label) {
    return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** `name` is the whole accessible name, or a regular expression. */
export function getControl(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true });
}

export function fillField(page, label, text) {
    return getLabelled(page, label).fill(text);
}

export function pressButton(page, name, role = 'button') {
    return getControl(page, name, role).click();
}

export async function submitSignIn(page, { email, password }) {
    await fillField(page, 'E-mail', email);
    await fillField(page, 'Password', password);
    await pressButton(page, 'Sign in');
}

export async function signUp(page, { email, password }) {
    await page.goto('/');
    await pressButton(page, /Create an account/);
    await fillField(page, 'E-mail', email);
    await fillField(page, 'Password', password);
    await pressButton(page, 'Create account');
}

export async function createOrganisation(page, name) {
    await fillField(page, 'Organisation name', name);
    await pressButton(page, 'Create organisation');
}

/** Fills in and submits the open Claim Gateway screen. */
export async function submitClaim(page, { serial, claim_code }) {
    await fillField(page, 'Serial', serial);
    await fillField(page, 'Claim code', claim_code);
    await pressButton(page, 'Claim gateway');
}

/** Moves the app to the background, as a phone does before it ends one, then starts it on the same route. */
export async function restartApp(page) {
    await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
    });
    await page.reload();
}

/** Chooses °F in Settings, then opens `route`. */
export async function openInFahrenheit(page, route) {
    await page.goto('/settings');
    await pressButton(page, '°F', 'radio');
    await page.goto(route);
}
