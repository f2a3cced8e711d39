import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { SEVERITIES } from '../alerts/alertAppearance';
import { getModeOption } from '../units/unitSettings';

/** Worst open alert first. Sites of equal severity keep their order. */
export function sortSitesBySeverity(sites) {
    const severityOrder = [...SEVERITIES.map(({ value }) => value), null];
    return sortBy(sites, (site) => severityOrder.indexOf(site.worst_alert_severity));
}

export function countRunningUnits(site) {
    return sum(Object.values(site.running_unit_counts));
}

/** The modes that are running at `site`, each with its `unitCount`, commonest first. */
export function getRunningModes(site) {
    const modes = Object.entries(site.running_unit_counts).map(([mode, unitCount]) => ({
        ...getModeOption(mode),
        unitCount,
    }));
    return orderBy(modes, 'unitCount', 'desc');
}

/** "31 cooling · 3 heating", or "31 cooling · 5 other" where more than two modes are running. */
export function describeRunningUnits(site) {
    const modes = getRunningModes(site);
    if (modes.length === 0) {
        return 'None running';
    }
    if (modes.length > 2) {
        const [commonestMode, ...otherModes] = modes;
        return `${describeMode(commonestMode)} · ${sumBy(otherModes, 'unitCount')} other`;
    }
    return modes.map(describeMode).join(' · ');
}

function describeMode({ unitCount, activity }) {
    return `${unitCount} ${activity.toLowerCase()}`;
}
