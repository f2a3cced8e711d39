import { fireEvent, screen } from '@testing-library/react-native';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { advanceTime } from './support/renderApp';
import { longPressUnit, renderSite } from './support/siteUnits';
import { pressButton } from './support/userActions';

const PREVIEW_ROUTE = 'POST /sites/{siteId}/zones/preview';

function replyWithPreview(preview) {
    const body = { renamed_zone: null, exited_rule_names: [], ...preview };
    return ({ fakeApi }) => fakeApi.overrideRoute(PREVIEW_ROUTE, () => ({ status: 200, body }));
}

async function typeZone(text, arrange) {
    const app = await renderSite({ arrange });
    await longPressUnit('Lobby');
    await pressButton('Zone');
    fireEvent.changeText(screen.getByPlaceholderText('Floor, wing or tenant'), text);
    await advanceTime(1000);
    await advanceTime(1);
    return app;
}

test('asks the server about the selected units and the typed zone', async () => {
    const { fakeApi } = await typeZone(' Entrance ');
    const lobby = fakeApi.state.units.find((unit) => unit.name === 'Lobby');

    expect(fakeApi.getRequests(PREVIEW_ROUTE).at(-1).body).toEqual({
        unit_ids: [lobby.id],
        zone: 'Entrance',
    });
});

test.each([
    [{ exited_rule_names: ['Guests'] }, 'This move takes the unit out of “Guests”.'],
    [{ renamed_zone: 'Ground floor' }, /This renames “Ground floor”/],
])('shows %j', async (preview, expectedText) => {
    await typeZone('Entrance', replyWithPreview(preview));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('gives no warning for a move that leaves no policy', async () => {
    await typeZone('Entrance', replyWithPreview());

    expect(screen.queryByText(/takes the unit out/)).toBeNull();
});

test('says so when the check fails', async () => {
    await typeZone('Entrance', ({ fakeApi }) => fakeApi.failRoute(PREVIEW_ROUTE, PROBLEMS.internal));

    expect(screen.getByText(/Couldn’t check which policies/)).toBeOnTheScreen();
});
