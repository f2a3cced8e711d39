import countBy from 'lodash/countBy';
import filter from 'lodash/filter';
import pick from 'lodash/pick';
import times from 'lodash/times';

import { addDays, countDays } from '../../../utils/calendarDate';
import { getCalendarDate } from '../../../utils/time';
import { publishAlertChange } from '../alerts';
import { createTimestamp } from '../factories';
import { findOrFail, replyWithPage } from '../replies';

function listAlerts({ state, organisationId }, query = {}) {
    const fields = { org_id: organisationId, ...pick(query, 'site_id', 'unit_id', 'severity') };
    return filter(state.alerts, fields).filter((alert) => {
        const date = getCalendarDate(alert.raised_at, alert.timezone);
        const states = query.state === 'active' ? ['open', 'acknowledged'] : [query.state ?? alert.state];
        return states.includes(alert.state) && date >= (query.from ?? date) && date <= (query.to ?? date);
    });
}

function replyWithDetail(alert) {
    const timeline = [
        { type: 'raised', at: alert.raised_at },
        { type: 'acknowledged', at: alert.ack_at },
        { type: 'cleared', at: alert.cleared_at },
    ];
    return { status: 200, body: { ...alert, timeline: filter(timeline, 'at') } };
}

export const ALERT_ROUTES = {
    'GET /alerts': (context) => replyWithPage(listAlerts(context, context.query), context.query),

    'GET /alerts/count': (context) => ({
        status: 200,
        body: { open_alert_count: listAlerts(context, { ...context.query, state: 'active' }).length },
    }),

    'GET /alerts/trend': ({ query, ...context }) => {
        const days = times(countDays(query.from, query.to), (dayIndex) => {
            const date = addDays(query.from, dayIndex);
            const alerts = listAlerts(context, { ...query, from: date, to: date });
            return { date, critical: 0, warning: 0, info: 0, ...countBy(alerts, 'severity') };
        });
        return { status: 200, body: { days } };
    },

    'GET /alerts/{alertId}': (context) =>
        replyWithDetail(findOrFail(listAlerts(context), context.params.alertId)),

    'POST /alerts/{alertId}/ack': (context) => {
        const { user, body, params } = context;
        const alert = Object.assign(findOrFail(listAlerts(context), params.alertId), {
            state: 'acknowledged',
            ack_at: createTimestamp(),
            ack_by: user.id,
            ack_by_name: user.name ?? user.email,
            ack_note: body?.note?.trim() || null,
        });
        publishAlertChange(context, alert);
        return replyWithDetail(alert);
    },
};
