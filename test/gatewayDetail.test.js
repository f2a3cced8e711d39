import { screen } from '@testing-library/react-native';

import { createSite } from '../dev/fakeApi/factories';
import { PROBLEMS } from '../dev/fakeApi/replies';
import { REQUEST_TIMEOUT_MS } from '../services/api/createTransport';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

function renderGateway(arrange) {
    return renderApp({ role: 'admin', route: ({ gateway }) => `/gateways/${gateway.id}`, arrange });
}

function renderUnit(role, unitFields) {
    return renderApp({
        role,
        route: ({ unit }) => `/units/${unit.id}`,
        arrange: ({ unit }) => Object.assign(unit, unitFields),
    });
}

function addSecondSite({ fakeApi, site }) {
    fakeApi.state.sites.push(createSite(site.org_id, { name: 'Library' }));
}

async function submitReplacement(claimCode) {
    await pressButton(/Replace gateway/);
    await fillField('Serial', 'pln-0000-0002');
    await fillField('Claim code', claimCode);
    await pressButton('Replace gateway');
}

describe('Gateway Detail', () => {
    test("opens from the site's gateway row, with model, firmware and units", async () => {
        await renderApp({ role: 'admin', route: ({ site }) => `/sites/${site.id}` });

        await pressButton(/Main building/);

        expect(screen.getByText('CoolMasterNet')).toBeOnTheScreen();
        expect(screen.getByText('1.0.0')).toBeOnTheScreen();
        expect(screen.getByText('Units · 3')).toBeOnTheScreen();
    });

    test('is not offered to a manager', async () => {
        await renderApp({ role: 'manager', route: ({ site }) => `/sites/${site.id}` });

        expect(screen.queryByRole('button', { name: /Main building/ })).toBeNull();
    });

    test('says when the gateway no longer exists', async () => {
        await renderGateway(({ fakeApi }) => (fakeApi.state.gateways = []));

        expect(screen.getByText('Gateway not found')).toBeOnTheScreen();
    });

    test('disables every change while offline', async () => {
        const app = await renderGateway(addSecondSite);

        await app.setNetwork(false);

        for (const name of [/Rename/, /Move/, /Replace/, /Release/]) {
            expect(screen.getByRole('button', { name })).toBeDisabled();
        }
    });
});

describe('renaming', () => {
    async function renameGateway(name) {
        await pressButton('Rename gateway');
        await fillField('Name', name);
        await pressButton('Save');
    }

    test('shows the new name', async () => {
        await renderGateway();

        await renameGateway('Roof');

        expect(screen.getByRole('heading', { name: 'Roof' })).toBeOnTheScreen();
    });

    test('refuses a blank name', async () => {
        await renderGateway();

        await renameGateway('   ');

        expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
    });
});

describe('moving', () => {
    test('moves the gateway after a confirmation', async () => {
        await renderGateway(addSecondSite);
        await pressButton(/Move to another site/);
        await pressButton('Library', 'radio');

        await pressButton('Move');

        expect(screen.getByText('Moved to Library')).toBeOnTheScreen();
        expect(screen.getByText('Library')).toBeOnTheScreen();
    });

    test('needs a second site', async () => {
        await renderGateway();

        expect(screen.getByRole('button', { name: /Add a second site first/ })).toBeDisabled();
    });
});

describe('replacing', () => {
    test('returns to the site, which keeps its units', async () => {
        const app = await renderGateway();

        await submitReplacement('123456');

        expect(app.getPathname()).toBe(`/sites/${app.site.id}`);
        expect(screen.getByText('Lobby')).toBeOnTheScreen();
    });

    test('shows "Code invalid" for a wrong code', async () => {
        await renderGateway();

        await submitReplacement('654321');

        expect(screen.getByText('Code invalid')).toBeOnTheScreen();
    });
});

describe('releasing', () => {
    test('returns to the site without the gateway', async () => {
        const app = await renderGateway();
        await pressButton(/Release gateway/);

        await pressButton('Release');

        expect(app.getPathname()).toBe(`/sites/${app.site.id}`);
        expect(screen.queryByText('Main building')).toBeNull();
    });

    test('shows a failure in the confirmation', async () => {
        await renderGateway(({ fakeApi }) =>
            fakeApi.failRoute('DELETE /gateways/{gatewayId}', PROBLEMS.internal),
        );
        await pressButton(/Release gateway/);

        await pressButton('Release');

        expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
    });

    test('clears the failure when the confirmation is opened again', async () => {
        await renderGateway(({ fakeApi }) =>
            fakeApi.failRoute('DELETE /gateways/{gatewayId}', PROBLEMS.internal),
        );
        await pressButton(/Release gateway/);
        await pressButton('Release');
        await pressButton('Cancel');

        await pressButton(/Release gateway/);

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('shows a failure in a toast once the confirmation is closed', async () => {
        await renderGateway(({ fakeApi }) => fakeApi.stallRoute('DELETE /gateways/{gatewayId}'));
        await pressButton(/Release gateway/);
        await pressButton('Release');
        await pressButton('Cancel');

        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    });
});

describe('retiring a unit', () => {
    test('removes a unit that is not answering from its site', async () => {
        const app = await renderUnit('admin', { online: false });
        await pressButton(/Retire unit/);

        await pressButton('Retire');

        expect(app.getPathname()).toBe(`/sites/${app.site.id}`);
        expect(screen.queryByText('Lobby')).toBeNull();
    });

    test.each([
        ['while the unit answers', 'admin', true],
        ['to a technician', 'technician', false],
    ])('is not offered %s', async (_name, role, online) => {
        await renderUnit(role, { online });

        expect(screen.queryByText('Retire unit')).toBeNull();
    });
});
