import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { DeniedState } from '../../components/DeniedState';
import { Notice } from '../../components/Notice';
import { RowGap } from '../../components/RowGap';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { usePermission } from '../../hooks/usePermission';
import { formatCount } from '../../utils/numbers';
import { NoUnitsState } from '../sites/NoUnitsState';
import { useSite } from '../sites/useSites';
import { CommissioningRow } from './CommissioningRow';
import { isUnnamed, sortUnitsByAddress } from './unitNames';

const HINT = 'Not sure which is which? Switch a unit on or off at the wall and watch its row.';

function createItems(site) {
    return sortUnitsByAddress(site).flatMap((unit, index, units) => {
        const unitItem = { type: 'unit', id: unit.id };
        if (unit.gateway_id === units[index - 1]?.gateway_id) {
            return [unitItem];
        }
        const { id, name } = site.gateways.find((gateway) => gateway.id === unit.gateway_id);
        return [{ type: 'gateway', id, name }, unitItem];
    });
}

function renderItem({ item }) {
    return item.type === 'gateway' ? (
        <SectionLabel>{item.name}</SectionLabel>
    ) : (
        <CommissioningRow unitId={item.id} />
    );
}

function describeProgress({ name, units }) {
    const namedCount = units.filter((unit) => !isUnnamed(unit)).length;
    return units.length > 0 ? `${namedCount} of ${formatCount(units.length, 'unit')} named` : name;
}

/** A site's units by gateway and address. */
export function CommissioningScreen({ siteId }) {
    const resource = useSite(siteId);
    const canUpdate = usePermission('unit.update');

    return (
        <ConnectedScreen
            resource={resource}
            subject="site"
            scrollable={!canUpdate}
            header={
                <BackHeader
                    title="Names and zones"
                    subtitle={resource.data && describeProgress(resource.data)}
                />
            }
            skeleton={<SkeletonList rowCount={8} rowHeight={62} hasIcons={false} />}
        >
            {(site) =>
                canUpdate ? (
                    <ScreenList
                        data={createItems(site)}
                        renderItem={renderItem}
                        keyExtractor={(item) => item.id}
                        getItemType={(item) => item.type}
                        ItemSeparatorComponent={RowGap}
                        refreshing={resource.isRefreshing}
                        onRefresh={resource.refresh}
                        ListHeaderComponent={site.units.length > 0 ? <Notice message={HINT} /> : null}
                        ListEmptyComponent={<NoUnitsState site={site} />}
                    />
                ) : (
                    <DeniedState />
                )
            }
        </ConnectedScreen>
    );
}
