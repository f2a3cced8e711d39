import { BackHeader } from '../../components/BackHeader';
import { useDerivedRows } from '../../hooks/useRow';
import { formatCount } from '../../utils/numbers';
import { SiteMenu } from './SiteMenu';

/** `site` can be undefined. `action` takes the place of the site's menu. */
export function SiteHeader({ site, action }) {
    const unitIds = site?.units.map((unit) => unit.id) ?? [];
    const onlineCount = useDerivedRows(unitIds, (units) => units.filter((unit) => unit.online).length);
    return (
        <BackHeader
            title={site?.name ?? 'Site'}
            subtitle={
                unitIds.length > 0 ? `${onlineCount} of ${formatCount(unitIds.length, 'unit')} online` : null
            }
            actions={action || (site && <SiteMenu site={site} />)}
        />
    );
}
