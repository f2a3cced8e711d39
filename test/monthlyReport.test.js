import times from 'lodash/times';

import { renderMonthlyReport } from '../features/reports/renderMonthlyReport';
import { listReportMonths } from '../features/reports/reportMonths';

function createUsage({ from = '2026-09-01', to = '2026-09-30', hours = 110, unitNames = ['Lobby'] } = {}) {
    const figures = { operating_hours: hours, avg_setpoint: 24, avg_room_temp: 25, coverage: 0.96 };
    return {
        from,
        to,
        totals: figures,
        periods: [{ from, to: from, ...figures }],
        units: unitNames.map((name) => ({ unit_id: name, name, zone: null, is_active: true, ...figures })),
    };
}

function renderReport(overrides, temperatureUnit = 'C') {
    const report = {
        org_name: 'North Campus',
        site_name: 'Library',
        timezone: 'Europe/Berlin',
        created_at: '2026-10-02T08:00:00Z',
        is_complete: true,
        usage: createUsage(),
        previous_usage: createUsage({ from: '2026-08-01', to: '2026-08-31', hours: 100 }),
        alert_summaries: [],
        alerts: [],
        policies: [],
        ...overrides,
    };
    return renderMonthlyReport(report, temperatureUnit);
}

test('compares the operating hours with the month before', () => {
    expect(renderReport()).toContain('+10% against 100.0 h in August 2026');
});

test('makes no comparison with a month without data', () => {
    const previousUsage = createUsage({ from: '2026-08-01', hours: null });

    expect(renderReport({ previous_usage: previousUsage })).toContain('No data for August 2026');
});

test('marks a month in progress', () => {
    const markup = renderReport({ is_complete: false, usage: createUsage({ to: '2026-09-10' }) });

    expect(markup).toContain('September 2026, so far (1–10 Sep)');
});

test('writes temperatures in °F', () => {
    const markup = renderReport({}, 'F');

    expect(markup).toContain('75.2 °F');
    expect(markup).not.toContain('°C');
});

test('escapes every name', () => {
    const name = '<b>R&D</b>';

    const markup = renderReport({
        org_name: name,
        site_name: name,
        usage: createUsage({ unitNames: [name] }),
        policies: [{ name, type: null, applied_count: 1, refused_count: 0 }],
    });

    expect(markup).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
    expect(markup).not.toContain('<b>');
});

test('lists every unit of a large site', () => {
    const unitNames = times(200, (index) => `Room ${index + 1}`);

    expect(renderReport({ usage: createUsage({ unitNames }) })).toContain('Room 200');
});

test('offers the months since the site was added', () => {
    const site = { created_at: '2026-11-20T10:00:00Z', timezone: 'UTC' };

    const months = listReportMonths(site, '2027-01-10');

    expect(months.map((month) => month.label)).toEqual(['January 2027', 'December 2026', 'November 2026']);
});
