import { Router } from 'express';
import { requirePermission, requireSiteAccess } from '../access/authorisation.js';
import { requireValidDateRange } from '../http/dateRanges.js';
import { getAccessibleSite } from '../sites/siteQueries.js';
import { getAccessibleUnit } from '../units/unitQueries.js';
import { acknowledgeAlert, describeAcknowledgement } from './acknowledgeAlert.js';
import { countOpenAlerts, getAlertTrend, getOrganisationAlert, listAlerts } from './alertQueries.js';
import { findSnapshot } from './snapshots.js';
import { addTimeline } from './timeline.js';

const MAX_TREND_DAY_COUNT = 366;

export function createAlertRouter() {
    const router = Router();

    router.get('/alerts', async ({ context, query }, response) => {
        await requireValidFilters(context, query);
        response.json(await listAlerts(context, query));
    });

    router.get('/alerts/count', async ({ context, query }, response) => {
        await requireValidFilters(context, query);
        response.json(await countOpenAlerts(context, query));
    });

    router.get('/alerts/trend', async ({ context, query }, response) => {
        await requireValidFilters(context, query, { maxDayCount: MAX_TREND_DAY_COUNT });
        response.json({ days: await getAlertTrend(context, query) });
    });

    router.get('/alerts/:alertId', async ({ context, params }, response) => {
        const alert = await getOrganisationAlert(context, params.alertId);
        requireSiteAccess(context, alert.site_id);
        response.json(await addDetails(context, alert));
    });

    router.post('/alerts/:alertId/ack', async ({ context, params, body }, response) => {
        const alert = await getOrganisationAlert(context, params.alertId);
        const note = body?.note || body?.ack_note || null;
        await requirePermission(context, 'alert.acknowledge', describeAcknowledgement(alert, note));
        await acknowledgeAlert(context, alert, note);
        response.json(await addDetails(context, await getOrganisationAlert(context, alert.id)));
    });

    return router;
}

async function addDetails(context, alert) {
    return { ...(await addTimeline(context, alert)), snapshot: await findSnapshot(context, alert.id) };
}

async function requireValidFilters(context, { site_id, unit_id, from, to }, rangeOptions) {
    if (site_id) {
        await getAccessibleSite(context, site_id);
    }
    if (unit_id) {
        await getAccessibleUnit(context, unit_id);
    }
    requireValidDateRange(from, to, rangeOptions);
}
