import { fireEvent, screen } from '@testing-library/react-native';

import { createPolicy } from '../dev/fakeApi/routes/policies';
import { advanceTime } from './support/renderApp';
import { longPressUnit, renderSite } from './support/siteUnits';
import { pressButton } from './support/userActions';

/** Lobby shares "Ground floor" with Spa, and Room 201 is all of "Second floor". */
async function typeZone({ unitName, text, policyZones }) {
    await renderSite({
        arrange: ({ fakeApi, site }) =>
            fakeApi.state.policies.push(
                createPolicy(site, { name: 'Guests', scope: 'zones', zones: policyZones }),
            ),
    });
    await longPressUnit(unitName);
    await pressButton('Zone');
    fireEvent.changeText(screen.getByPlaceholderText('Floor, wing or tenant'), text);
    await advanceTime(1);
}

test.each([
    ['part of a zone gets a new name', 'Lobby', 'Entrance', ['Ground floor']],
    ['a whole zone joins another', 'Room 201', 'ground floor', ['Second floor']],
])('names the policy that a unit leaves when %s', async (description, unitName, text, policyZones) => {
    await typeZone({ unitName, text, policyZones });

    expect(screen.getByText('This move takes the unit out of “Guests”.')).toBeOnTheScreen();
});

test('gives no warning when the policy also targets the new zone', async () => {
    await typeZone({
        unitName: 'Lobby',
        text: 'second floor',
        policyZones: ['Ground floor', 'Second floor'],
    });

    expect(screen.queryByText(/takes the unit out/)).toBeNull();
});

test('says that a new name for a whole zone renames it', async () => {
    await typeZone({ unitName: 'Room 201', text: 'Level 2', policyZones: ['Second floor'] });

    expect(screen.getByText(/This renames “Second floor”/)).toBeOnTheScreen();
});
