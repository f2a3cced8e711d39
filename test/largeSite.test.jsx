import { act, screen } from '@testing-library/react-native';

import { findUnit, renderSite, replaceUnits } from './support/siteUnits';
import { pressButton } from './support/userActions';

// Text is not memoised, so each render of a row, a label or the header renders one.
const mockRecordRender = jest.fn();
jest.mock('../components/Text', () => {
    const { Text: ActualText } = jest.requireActual('../components/Text');
    return {
        Text: function Text(props) {
            mockRecordRender(props);
            return <ActualText {...props} />;
        },
    };
});

const UNIT_COUNT = 500;
const UPDATES_PER_SECOND = 50;

async function renderLargeSite() {
    const app = await renderSite({ arrange: (arrangedApp) => replaceUnits(arrangedApp, UNIT_COUNT) });
    expect(screen.getByText(`Units · ${UNIT_COUNT}`)).toBeOnTheScreen();
    mockRecordRender.mockClear();
    return app;
}

/** Sends one message for each of `units`, at UPDATES_PER_SECOND. */
async function streamUpdates({ fakeApi }, units) {
    for (const unit of units) {
        await act(async () => {
            fakeApi.updateUnit(unit, { room_temp: unit.room_temp + 0.1 });
            await jest.advanceTimersByTimeAsync(1_000 / UPDATES_PER_SECOND);
        });
    }
}

function listRenderedTexts() {
    return mockRecordRender.mock.calls.map(([props]) => props.children);
}

function listRenderedUnitNames() {
    return listRenderedTexts().filter((text) => /^L1\.\d+$/.test(text));
}

test('mounts only the rows near the screen', async () => {
    await renderLargeSite();

    expect(screen.getAllByText(/^L1\.\d+$/).length).toBeLessThan(40);
});

test('renders each changed row once, and no other row', async () => {
    const app = await renderLargeSite();
    const { units } = app.fakeApi.state;

    await streamUpdates(app, [units[0], units[2], ...units.slice(100, 198)]);

    expect(listRenderedUnitNames()).toEqual(['L1.100', 'L1.102']);
});

test('renders nothing for updates of rows that are off screen', async () => {
    const app = await renderLargeSite();

    await streamUpdates(app, app.fakeApi.state.units.slice(100, 200));

    expect(listRenderedTexts()).toEqual([]);
});

test('renders only the changed row while a filter and a selection are active', async () => {
    const app = await renderLargeSite();
    await pressButton('Running 500');
    await pressButton('Select all in Units');
    mockRecordRender.mockClear();

    await streamUpdates(app, [findUnit(app, 'L1.101'), ...app.fakeApi.state.units.slice(100, 149)]);

    expect(listRenderedUnitNames()).toEqual(['L1.101']);
});

test('renders one row when a unit joins the selection', async () => {
    await renderLargeSite();
    await pressButton('Select units');
    mockRecordRender.mockClear();

    await pressButton(/L1\.101/, 'checkbox');

    expect(listRenderedUnitNames()).toEqual(['L1.101']);
});

test('persists the cache at most every 5 s during 500 updates in 10 s', async () => {
    const app = await renderLargeSite();
    const setItem = jest.spyOn(app.device.services.storage, 'setItem');

    await streamUpdates(app, app.fakeApi.state.units);

    expect(setItem.mock.calls.filter(([key]) => key === 'plenum.cache')).toHaveLength(2);
});
