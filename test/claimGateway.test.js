import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const CLAIM_ROUTE = 'POST /gateways/claim';

function renderClaimScreen(options) {
    return renderApp({
        route: ({ site }) => `/gateways/claim?siteId=${site.id}`,
        arrange: ({ fakeApi }) =>
            fakeApi.state.unclaimedGateways.push({ serial: 'AB12CD34', claim_code: '246810' }),
        ...options,
    });
}

async function submitClaim(serial, claimCode) {
    await fillField('Serial', serial);
    await fillField('Claim code', claimCode);
    await pressButton('Claim gateway');
}

test('opens the site with the claimed gateway', async () => {
    const app = await renderClaimScreen();

    await submitClaim('ab12-cd34', '246 810');

    expect(app.getPathname()).toBe(`/sites/${app.site.id}`);
    expect(screen.getByText('AB12CD34')).toBeOnTheScreen();
});

test.each([
    { status: 400, code: 'code_invalid', title: 'Code invalid' },
    { status: 409, code: 'already_claimed', title: 'Already claimed' },
    { status: 409, code: 'gateway_offline', title: 'Gateway offline' },
])('shows "$title" when the server refuses with $code', async (problem) => {
    const { fakeApi } = await renderClaimScreen();
    fakeApi.failRoute(CLAIM_ROUTE, problem);

    await submitClaim('AB12CD34', '246810');

    expect(screen.getByText(problem.title)).toBeOnTheScreen();
});

test('refuses a short serial', async () => {
    await renderClaimScreen();

    await submitClaim('AB12', '246810');

    expect(screen.getByText('A serial has 8 to 20 letters or digits.')).toBeOnTheScreen();
});

test('refuses a claim code of five digits', async () => {
    await renderClaimScreen();

    await submitClaim('AB12CD34', '24681');

    expect(screen.getByText('A claim code has 6 digits.')).toBeOnTheScreen();
});

test('asks for the site when the route names none', async () => {
    await renderClaimScreen({ route: '/gateways/claim' });

    await submitClaim('AB12CD34', '246810');

    expect(screen.getByText('Choose a site.')).toBeOnTheScreen();
});

test('is denied to a technician', async () => {
    await renderClaimScreen({ role: 'technician' });

    expect(screen.getByText('Only admins can claim gateways.')).toBeOnTheScreen();
});
