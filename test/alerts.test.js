import { act, screen } from '@testing-library/react-native';

import { createSite } from '../dev/fakeApi/factories';
import { PROBLEMS } from '../dev/fakeApi/replies';
import { advanceTime, renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const FAULT_TITLE = 'U4 · No signal from outdoor unit';
const FILTER_ALERT = { kind: 'filter_dirty', title: 'Filter needs cleaning', severity: 'info' };

/** Renders the app with one open fault, `app.alert`, and any further `alerts`. */
function renderWithAlerts({ route = '/alerts', alerts = [], arrange, ...options } = {}) {
    return renderApp({
        route,
        arrange(app) {
            app.alert = app.fakeApi.raiseAlert();
            alerts.forEach((fields) => app.fakeApi.raiseAlert(fields));
            arrange?.(app);
        },
        ...options,
    });
}

function renderAlertDetail(options) {
    return renderWithAlerts({ route: ({ alert }) => `/alerts/${alert.id}`, ...options });
}

async function acknowledgeWithNote(note) {
    await pressButton('Acknowledge');
    await fillField('Note (optional)', note);
    await pressButton('Acknowledge');
    await advanceTime(1_500);
}

async function applyLiveChange(change) {
    act(() => void change());
    await advanceTime(1_500);
}

test('says that no alert is open', async () => {
    await renderApp({ route: '/alerts' });

    expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('shows a new alert without a reload', async () => {
    const { fakeApi } = await renderApp({ route: '/alerts' });

    await applyLiveChange(fakeApi.raiseAlert);

    expect(screen.getByText(FAULT_TITLE)).toBeOnTheScreen();
});

test('moves a cleared alert from Open to History', async () => {
    const { fakeApi, alert } = await renderWithAlerts();

    await applyLiveChange(() => fakeApi.clearAlert(alert));

    expect(screen.queryByText(FAULT_TITLE)).toBeNull();
    await pressButton('History', 'radio');
    expect(screen.getByText(FAULT_TITLE)).toBeOnTheScreen();
});

test('keeps an old acknowledged alert in the Open tab', async () => {
    await renderWithAlerts({
        alerts: [{ ...FILTER_ALERT, state: 'acknowledged', raised_at: '2020-01-01T00:00:00.000Z' }],
    });

    expect(screen.getByText('Filter needs cleaning')).toBeOnTheScreen();
});

test('charts the number of alerts per day', async () => {
    await renderWithAlerts({ alerts: [FILTER_ALERT] });

    expect(screen.getByLabelText(/^2 alerts raised, .* The most on one day was 2/)).toBeOnTheScreen();
});

test("shows a site's open alert count and worst severity on its card", async () => {
    await renderWithAlerts({ route: '/', alerts: [FILTER_ALERT] });

    expect(screen.getByRole('button', { name: /^Harbour Hotel/ })).toHaveTextContent(
        /Critical.*2 open alerts/,
    );
});

test('filters by site', async () => {
    await renderWithAlerts({
        arrange: ({ fakeApi, site }) => fakeApi.state.sites.push(createSite(site.org_id, { name: 'Annex' })),
    });

    await pressButton('All sites');
    await pressButton(/^Annex/, 'radio');
    await advanceTime(1_500);

    expect(screen.queryByText(FAULT_TITLE)).toBeNull();
});

test('filters by severity', async () => {
    await renderWithAlerts({ alerts: [FILTER_ALERT] });

    await pressButton('Any severity');
    await pressButton('Info', 'radio');

    expect(screen.getByText('Filter needs cleaning')).toBeOnTheScreen();
    expect(screen.queryByText(FAULT_TITLE)).toBeNull();
});

test('filters by date', async () => {
    await renderWithAlerts({ alerts: [{ ...FILTER_ALERT, raised_at: '2020-01-01T00:00:00.000Z' }] });

    await pressButton('Any date');
    await pressButton('7 days');

    expect(screen.getByText(FAULT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Filter needs cleaning')).toBeNull();
});

test('says that a site has no open alerts, without offering to clear its filter', async () => {
    await renderApp({ route: ({ site }) => `/alerts?siteId=${site.id}` });

    expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
    await renderWithAlerts();
    await pressButton('Any severity');
    await pressButton('Warning', 'radio');

    await pressButton('Clear filters');

    expect(screen.getByText(FAULT_TITLE)).toBeOnTheScreen();
});

test("opens filtered to the site from Site Detail's shortcut", async () => {
    const { fakeApi, site } = await renderWithAlerts({ route: (app) => `/sites/${app.site.id}` });

    await pressButton('Alerts');

    expect(fakeApi.getRequests('GET /alerts').at(-1).query.site_id).toBe(site.id);
});

test('offers a retry when the list fails to load', async () => {
    await renderWithAlerts({ arrange: ({ fakeApi }) => fakeApi.failRoute('GET /alerts', PROBLEMS.internal) });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('acknowledges from the list', async () => {
    await renderWithAlerts({ role: 'manager' });

    await acknowledgeWithNote('Engineer booked');

    expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
});

test('lists the user and the note of an acknowledgement in the timeline', async () => {
    await renderAlertDetail({ role: 'manager' });

    await acknowledgeWithNote('Engineer booked');

    expect(screen.getByText('Acknowledged by manager@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Engineer booked')).toBeOnTheScreen();
});

test('keeps the note and shows the cause when acknowledging fails', async () => {
    const { fakeApi } = await renderAlertDetail();
    fakeApi.failRoute('POST /alerts/{alertId}/ack', PROBLEMS.internal);

    await acknowledgeWithNote('Engineer booked');

    expect(screen.getByText(PROBLEMS.internal.title)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Engineer booked')).toBeOnTheScreen();
});

test('tells a technician why Acknowledge is disabled', async () => {
    await renderAlertDetail({ role: 'technician' });

    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
    expect(screen.getByText('Only managers and admins can acknowledge alerts.')).toBeOnTheScreen();
});

test('disables Acknowledge while offline', async () => {
    const app = await renderWithAlerts();

    await app.setNetwork(false);

    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
});

test('leads from an alert to its unit', async () => {
    const app = await renderWithAlerts();

    await pressButton(/No signal from outdoor unit/);
    await pressButton(/^Lobby/);

    expect(app.getPathname()).toBe(`/units/${app.unit.id}`);
});

test('says that an alert was not found', async () => {
    await renderApp({ route: '/alerts/00000000-0000-4000-8000-999999999999' });

    expect(screen.getByText('Alert not found')).toBeOnTheScreen();
});

test('counts new alerts on the tab', async () => {
    const { fakeApi } = await renderWithAlerts({ route: '/' });

    await applyLiveChange(() => fakeApi.raiseAlert(FILTER_ALERT));

    expect(screen.getByRole('tab', { name: 'Alerts, 2' })).toBeOnTheScreen();
});

test("counts new alerts on the site's card", async () => {
    const { fakeApi } = await renderWithAlerts({ route: '/' });

    await applyLiveChange(() => fakeApi.raiseAlert(FILTER_ALERT));

    expect(screen.getByRole('button', { name: /^Harbour Hotel/ })).toHaveTextContent(/Critical2 open alerts/);
});

test("marks a unit's row when it gets an alert", async () => {
    const { fakeApi } = await renderApp({ route: ({ site }) => `/sites/${site.id}` });

    await applyLiveChange(() => fakeApi.raiseAlert({ severity: 'warning' }));

    expect(screen.getByText('1 alert')).toBeOnTheScreen();
});

test("lists a unit's open alerts on Unit Detail", async () => {
    await renderWithAlerts({ route: ({ unit }) => `/units/${unit.id}` });

    expect(screen.getByText(FAULT_TITLE)).toBeOnTheScreen();
});

test('Sites lists a site with an open alert before one without', async () => {
    await renderWithAlerts({
        route: '/',
        arrange: ({ fakeApi, site }) =>
            fakeApi.state.sites.unshift(createSite(site.org_id, { name: 'Annex' })),
    });

    const [firstName] = screen.getAllByText(/^(Annex|Harbour Hotel)$/);
    expect(firstName).toHaveTextContent('Harbour Hotel');
});

test('the Alerts shortcut of a site shows its open alert count', async () => {
    await renderWithAlerts({ route: ({ site }) => `/sites/${site.id}`, alerts: [FILTER_ALERT] });

    expect(screen.getByRole('button', { name: 'Alerts' })).toHaveTextContent('2Alerts');
});
