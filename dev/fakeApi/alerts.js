import { updateUnit } from './equipment';
import { createId, createTimestamp } from './factories';

const SEVERITIES_WORST_FIRST = ['critical', 'warning', 'info'];

/** The counts of a site or a unit, among the alerts for which `isIncluded` holds. */
export function summariseAlerts(state, isIncluded) {
    const severities = state.alerts
        .filter((alert) => alert.state !== 'cleared' && isIncluded(alert))
        .map((alert) => alert.severity);
    return {
        open_alert_count: severities.length,
        worst_alert_severity:
            SEVERITIES_WORST_FIRST.find((severity) => severities.includes(severity)) ?? null,
    };
}

export function publishAlertChange({ state, live }, alert) {
    const unit = state.units.find(({ id }) => id === alert.unit_id);
    if (unit) {
        updateUnit(
            { live },
            unit,
            summariseAlerts(state, ({ unit_id: unitId }) => unitId === unit.id),
        );
    }
    for (const topic of ['alerts', 'site_summaries']) {
        live.publish({ type: 'invalidate', topic, site_id: alert.site_id });
    }
}

/** Raises an alert, by default a critical fault of the first unit. */
export function raiseAlert(context, { unit = context.state.units[0], ...fields } = {}) {
    const site = context.state.sites.find(({ id }) => id === unit.site_id);
    const alert = {
        id: createId(),
        org_id: site.org_id,
        site_id: site.id,
        site_name: site.name,
        timezone: site.timezone,
        unit_id: unit.id,
        gateway_id: unit.gateway_id,
        source_name: unit.name,
        has_unit: true,
        kind: 'unit_fault',
        code: 'U4',
        title: 'U4 · No signal from outdoor unit',
        description: 'The unit reports fault code U4.',
        severity: 'critical',
        state: 'open',
        evidence: {},
        occurrence_count: 1,
        raised_at: createTimestamp(),
        ack_at: null,
        ack_by: null,
        ack_by_name: null,
        ack_note: null,
        cleared_at: null,
        ...fields,
    };
    context.state.alerts.unshift(alert);
    publishAlertChange(context, alert);
    return alert;
}

export function clearAlert(context, alert) {
    Object.assign(alert, { state: 'cleared', cleared_at: createTimestamp() });
    publishAlertChange(context, alert);
}
