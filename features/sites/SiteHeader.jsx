import { BackHeader } from '../../components/BackHeader';
import { useRows } from '../../hooks/useRow';
import { formatCount } from '../../utils/numbers';
import { SiteMenu } from './SiteMenu';

/** Counts the live units itself, so that an update renders the header and not the screen. `site` can be undefined. */
export function SiteHeader({ site }) {
    const units = useRows(site?.units.map((unit) => unit.id) ?? []);
    const onlineCount = units.filter((unit) => unit.online).length;
    return (
        <BackHeader
            title={site?.name ?? 'Site'}
            subtitle={
                units.length > 0 ? `${onlineCount} of ${formatCount(units.length, 'unit')} online` : null
            }
            actions={site && <SiteMenu site={site} />}
        />
    );
}
