import { screen } from '@testing-library/react-native';

import { Button } from '../components/Button';
import { createMembership, createOrganisation } from '../dev/fakeApi/factories';
import { useSwitchOrganisation } from '../features/organisations/useSwitchOrganisation';
import { renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

const otherOrganisation = createOrganisation({ name: 'South Campus' });

function SwitchProbe() {
    const switchOrganisation = useSwitchOrganisation();
    return <Button label="Switch" onPress={() => switchOrganisation(otherOrganisation.id)} />;
}

async function renderAndSwitch(routeFile = '(member)/switch-probe') {
    const app = await renderApp({
        route: `/${routeFile}`,
        extraRoutes: { [routeFile]: SwitchProbe },
        arrange: ({ user }) => user.memberships.push(createMembership(otherOrganisation, 'viewer')),
    });
    await pressButton('Switch');
    return app;
}

test.each(['(member)/switch-probe', '(member)/(tabs)/settings'])(
    "opens the other organisation's sites from %s",
    async (routeFile) => {
        const app = await renderAndSwitch(routeFile);

        expect(app.getPathname()).toBe('/');
        expect(screen.getByText('South Campus')).toBeOnTheScreen();
    },
);

test('reconnects /live for the other organisation', async () => {
    const { fakeApi } = await renderAndSwitch();

    expect(fakeApi.live.getConnections()).toMatchObject([{ organisationId: otherOrganisation.id }]);
});
