import { usePagedResource } from '../../hooks/usePagedResource';
import { useResource } from '../../hooks/useResource';

// Alerts show the names of sites, and a change of membership changes which are visible.
const TOPICS = ['alerts', 'sites', 'members'];

export function useAlertList(query, options) {
    return usePagedResource('/alerts', { params: { query }, topics: TOPICS, ...options });
}

/** The number of open and acknowledged alerts, or undefined while it is unknown. */
export function useOpenAlertCount(query = {}) {
    return useResource('/alerts/count', { params: { query }, topics: TOPICS }).data?.open_alert_count;
}

export function useAlertTrend(query) {
    return useResource('/alerts/trend', { params: { query }, topics: TOPICS });
}

export function useAlert(alertId) {
    return useResource('/alerts/{alertId}', { params: { path: { alertId } }, topics: TOPICS });
}
