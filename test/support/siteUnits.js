import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createUnit } from '../../dev/fakeApi/factories';
import { advanceTime, renderApp } from './renderApp';

/** Opens Site Detail as a manager. The default units are Lobby and Spa (Ground floor) and Room 201 (Second floor). */
export function renderSite(options) {
    return renderApp({ role: 'manager', route: ({ site }) => `/sites/${site.id}`, ...options });
}

export function findUnit({ fakeApi }, name) {
    return fakeApi.state.units.find((unit) => unit.name === name);
}

/** Replaces the site's units with `unitCount` that have no zone and are named by their addresses, L1.100 onwards. */
export function replaceUnits({ fakeApi, gateway }, unitCount) {
    fakeApi.state.units = times(unitCount, (index) => {
        const address = `L1.${100 + index}`;
        return createUnit(gateway, { address, name: address, zone: null });
    });
}

export async function longPressUnit(name) {
    fireEvent(screen.getByText(name), 'longPress');
    await advanceTime(1);
}
