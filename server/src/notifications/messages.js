import { capitalize, sortBy } from 'lodash-es';
import { DateTime } from 'luxon';

const SEVERITIES_WORST_FIRST = ['critical', 'warning', 'info'];
const MAX_PUSH_LINE_COUNT = 3;
const MAX_MAIL_LINE_COUNT = 20;
const MAIL_FOOTER = 'You can choose which alerts you get by e-mail in the Plenum app, under Settings.';

export const TEST_PUSH = {
    title: 'Test notification',
    body: 'Alerts from Plenum reach this phone.',
    severity: 'critical',
    data: {},
};

export const TEST_MAIL = {
    subject: 'Test notification from Plenum',
    heading: 'Test notification',
    paragraphs: ['Alerts from Plenum reach this address.'],
    footer: MAIL_FOOTER,
};

/** `alerts` are at one site. The push opens the alert if there is one, and otherwise the site's list. */
export function createAlertPush(alerts) {
    const sortedAlerts = sortWorstFirst(alerts);
    const [{ id, org_id, site_id, site_name, source_name, title, severity }] = sortedAlerts;
    if (alerts.length === 1) {
        return {
            title,
            body: `${source_name} · ${site_name}`,
            severity,
            data: { org_id, site_id, alert_id: id },
        };
    }
    const lines = sortedAlerts
        .slice(0, MAX_PUSH_LINE_COUNT)
        .map((alert) => `${alert.source_name}: ${alert.title}`);
    if (alerts.length > lines.length) {
        lines.push(`and ${alerts.length - lines.length} more`);
    }
    return {
        title: `${alerts.length} alerts at ${site_name}`,
        body: lines.join('\n'),
        severity,
        data: { org_id, site_id },
    };
}

/** Returns the content for `renderMail`. `alerts` are at one site. */
export function createAlertMail(alerts) {
    const sortedAlerts = sortWorstFirst(alerts);
    const [worstAlert] = sortedAlerts;
    const severityLabel = capitalize(worstAlert.severity);
    if (alerts.length === 1) {
        return {
            subject: `${severityLabel}: ${worstAlert.title} – ${worstAlert.source_name}, ${worstAlert.site_name}`,
            heading: worstAlert.title,
            paragraphs: [worstAlert.description],
            details: [
                { label: 'Site', value: worstAlert.site_name },
                { label: worstAlert.unit_id ? 'Unit' : 'Gateway', value: worstAlert.source_name },
                { label: 'Severity', value: severityLabel },
                { label: 'Raised', value: formatSiteTime(worstAlert) },
            ],
            footer: MAIL_FOOTER,
        };
    }
    const heading = `${alerts.length} alerts at ${worstAlert.site_name}`;
    const listedAlerts = sortedAlerts.slice(0, MAX_MAIL_LINE_COUNT);
    return {
        subject: `${severityLabel}: ${heading}`,
        heading,
        paragraphs: [
            `Raised around ${formatSiteTime(worstAlert)}.` +
                (alerts.length > listedAlerts.length
                    ? ` These are the first ${listedAlerts.length}; the Plenum app lists them all.`
                    : ''),
        ],
        details: listedAlerts.map((alert) => ({
            label: alert.source_name,
            value: `${alert.title} (${alert.severity})`,
        })),
        footer: MAIL_FOOTER,
    };
}

function sortWorstFirst(alerts) {
    return sortBy(alerts, [(alert) => SEVERITIES_WORST_FIRST.indexOf(alert.severity), 'source_name']);
}

function formatSiteTime({ raised_at, timezone }) {
    const time = DateTime.fromJSDate(raised_at, { zone: timezone, locale: 'en' });
    return `${time.toFormat('d MMM yyyy, HH:mm')} site time`;
}
