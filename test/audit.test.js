import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { createAuditEntry } from '../dev/fakeApi/routes/audit';
import { MAX_PDF_ENTRY_COUNT } from '../features/audit/fetchPrintableEntries';
import { advanceTime, renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;
const POLICY_ENTRY = {
    action_type: 'policy',
    unit_id: null,
    unit_name: null,
    text: { title: 'Policy edited' },
};

/** Each of `entries` holds what differs from a setpoint change in the Lobby. */
function renderAudit(entries = [{}], { arrange, ...options } = {}) {
    return renderApp({
        role: 'manager',
        route: '/audit',
        ...options,
        arrange: (app) => {
            app.fakeApi.state.auditEntries = entries.map((fields) => createAuditEntry(app, fields));
            arrange?.(app);
        },
    });
}

function getLastQuery({ fakeApi }, route = 'GET /audit') {
    return fakeApi.getRequests(route).at(-1).query;
}

async function chooseOption(chipLabel, optionLabel) {
    await pressButton(chipLabel);
    await pressButton(optionLabel, 'radio');
    await advanceTime(1000);
}

async function exportAs(format) {
    await pressButton('Export');
    await pressButton(new RegExp(format));
    await advanceTime(1000);
}

test('shows the action, before → after, user, unit, site and result', async () => {
    await renderAudit();

    expect(screen.getByRole('button', { name: /Setpoint changed/ })).toHaveTextContent(
        /OK24.0 °C → 23.5 °Cmanager@example.comLobby · Harbour Hotel/,
    );
});

test('groups entries by day', async () => {
    await renderAudit([{}, {}, { at: new Date(Date.now() - DAY_MS).toISOString() }]);

    expect(screen.getAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(2);
});

test("asks for the user's temperature unit", async () => {
    const app = await renderAudit([{}], {
        arrange: ({ runtime }) => runtime.settingsStore.setState({ temperatureUnit: 'F' }),
    });

    expect(getLastQuery(app).temperature_unit).toBe('F');
});

test('loads the next page at the end of the list', async () => {
    const app = await renderAudit(times(60, () => ({})));

    fireEvent(screen.getByText('Today'), 'endReached');
    await advanceTime(250);

    expect(getLastQuery(app).cursor).toBe('50');
});

test('filters by action type', async () => {
    await renderAudit([{}, POLICY_ENTRY]);

    await chooseOption('Action', 'Policies');

    expect(screen.queryByText('Setpoint changed')).toBeNull();
    expect(screen.getByText('Policy edited')).toBeOnTheScreen();
});

test('filters by date', async () => {
    await renderAudit([{ at: new Date(Date.now() - 20 * DAY_MS).toISOString() }, POLICY_ENTRY]);

    await pressButton('Date');
    await pressButton('7 days');
    await advanceTime(1000);

    expect(screen.queryByText('Setpoint changed')).toBeNull();
});

test("filters by an entry's unit", async () => {
    const app = await renderAudit();

    await pressButton(/Setpoint changed/);
    await pressButton('Show only this unit');
    await advanceTime(1000);

    expect(getLastQuery(app).unit_id).toBe(app.unit.id);
});

test('offers to clear filters that match nothing', async () => {
    await renderAudit();
    await chooseOption('User', 'viewer@example.com');

    await pressButton('Clear filters');

    expect(screen.getByText('Setpoint changed')).toBeOnTheScreen();
});

test('shows the changes that do not fit a row in its sheet', async () => {
    const changes = ['Name', 'Minimum', 'Maximum'].map((label) => ({
        label,
        before: 'old',
        after: `new ${label}`,
    }));
    await renderAudit([{ text: { changes } }]);

    await pressButton(/1 more detail/);

    expect(screen.getByText('old → new Maximum')).toBeOnTheScreen();
});

test('opens from Settings', async () => {
    const app = await renderAudit([], { route: '/settings' });

    await pressButton('Audit trail');

    expect(app.getPathname()).toBe('/audit');
});

test('opens from Site Detail, filtered to the site', async () => {
    const app = await renderAudit([], { route: ({ site }) => `/sites/${site.id}` });

    await pressButton('Audit');

    expect(getLastQuery(app).site_id).toBe(app.site.id);
});

test('is not offered to a technician', async () => {
    await renderAudit([], { role: 'technician', route: '/settings' });

    expect(screen.queryByText('Audit trail')).toBeNull();
});

test('says when nothing is recorded', async () => {
    await renderAudit([]);

    expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
});

test('offers a retry after a server error', async () => {
    await renderAudit([], { arrange: ({ fakeApi }) => fakeApi.failRoute('GET /audit', PROBLEMS.internal) });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('keeps the entries while offline', async () => {
    const app = await renderAudit();

    await app.setNetwork(false);

    expect(screen.getByText('Setpoint changed')).toBeOnTheScreen();
});

test('disables the export while offline', async () => {
    const app = await renderAudit();

    await app.setNetwork(false);

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test.each(['CSV', 'PDF'])('exports only the filtered entries as %s', async (format) => {
    const { device } = await renderAudit([{}, POLICY_ENTRY]);
    await chooseOption('Action', 'Policies');

    await exportAs(format);

    expect(device.sharedFiles[0].content).toContain('Policy edited');
    expect(device.sharedFiles[0].content).not.toContain('Setpoint changed');
});

test('escapes text in the PDF', async () => {
    const { device } = await renderAudit([{ unit_name: '<b>Bar & Grill</b>' }]);

    await exportAs('PDF');

    expect(device.sharedFiles[0].content).toContain('&lt;b&gt;Bar &amp; Grill&lt;/b&gt;');
});

test('puts every page into the PDF', async () => {
    const { device } = await renderAudit(times(MAX_PDF_ENTRY_COUNT, () => ({})));

    await exportAs('PDF');

    expect(device.sharedFiles[0].content.match(/Setpoint changed/g)).toHaveLength(MAX_PDF_ENTRY_COUNT);
});

test('offers the CSV when a PDF would be too long', async () => {
    const { device } = await renderAudit(times(MAX_PDF_ENTRY_COUNT + 1, () => ({})));
    await exportAs('PDF');

    await pressButton('Export CSV');
    await advanceTime(1000);

    expect(device.sharedFiles).toMatchObject([{ name: expect.stringMatching(/\.csv$/) }]);
});

test('deletes exported files on sign-out', async () => {
    const { device, runtime } = await renderAudit();
    await exportAs('CSV');

    act(() => runtime.endSession('signed_out'));
    await advanceTime(250);

    expect(device.sharedFiles).toEqual([]);
});
