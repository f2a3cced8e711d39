import { Notice } from '../../components/Notice';
import { joinNames } from '../../utils/joinNames';
import { useSitePolicies } from '../policies/usePolicies';
import { useThresholds } from '../thresholds/useThresholds';
import { findRenamedZone, listExitedRules } from './zoneChanges';

/** Says what giving `units` the zone `text` does to the policies and thresholds that target their zones. */
export function ZoneChangeNotice({ site, units, text }) {
    const policies = useSitePolicies(site.id).data?.items ?? [];
    const thresholds = useThresholds(site.id).data?.items ?? [];
    const rules = [...policies, ...thresholds];
    const renamedZone = findRenamedZone(units, text, { siteUnits: site.units, rules });
    if (renamedZone) {
        return <Notice message={`This renames “${renamedZone}”, which keeps its policies and thresholds.`} />;
    }

    const names = listExitedRules(units, text, rules).map(({ name }) => `“${name}”`);
    if (names.length === 0) {
        return null;
    }
    const cause = text.trim() === '' ? 'Removing the zone' : 'This move';
    const subject = units.length === 1 ? 'the unit' : 'units';
    return <Notice tone="warning" message={`${cause} takes ${subject} out of ${joinNames(names)}.`} />;
}
