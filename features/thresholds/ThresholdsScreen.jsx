import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SkeletonList } from '../../components/SkeletonList';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { ReadOnlyNotice } from '../policies/ReadOnlyNotice';
import { useSite } from '../sites/useSites';
import { ThresholdCard } from './ThresholdCard';
import { useThresholds } from './useThresholds';

/** With `unitId`, lists only the thresholds that apply to that unit. */
export function ThresholdsScreen({ siteId, unitId }) {
    const thresholds = useThresholds(siteId, unitId);
    const site = useSite(siteId);
    const canWrite = usePermission('threshold.write');
    const isOffline = useIsOffline();
    const unit = site.data?.units.find(({ id }) => id === unitId);
    const path = `/sites/${siteId}/thresholds`;
    const openAddThreshold = () => router.push({ pathname: `${path}/new`, params: unitId && { unitId } });

    const header = (
        <BackHeader
            title="Thresholds"
            subtitle={[unit?.name, site.data?.name].filter(Boolean).join(' · ')}
            actions={
                canWrite &&
                thresholds.data?.items.length > 0 && (
                    <IconButton
                        icon={Plus}
                        label="Add a threshold"
                        variant="primary"
                        disabled={isOffline}
                        onPress={openAddThreshold}
                    />
                )
            }
        />
    );

    return (
        <ConnectedScreen
            resource={site.data ? thresholds : site}
            subject="site"
            header={header}
            skeleton={<SkeletonList rowCount={3} rowHeight={124} />}
        >
            {({ items }) =>
                items.length > 0 ? (
                    <>
                        {!canWrite && <ReadOnlyNotice subject="thresholds" />}
                        {items.map((threshold) => (
                            <ThresholdCard
                                key={threshold.id}
                                threshold={threshold}
                                siteUnits={site.data.units}
                                onPress={canWrite ? () => router.push(`${path}/${threshold.id}`) : undefined}
                            />
                        ))}
                    </>
                ) : (
                    <EmptyState
                        icon={Thermometer}
                        title="No thresholds yet"
                        message={
                            canWrite
                                ? 'Get an alert when a room stays too warm or too cold, whether its unit is on or off.'
                                : 'A manager or an admin can add an alert for a room that is too warm or too cold.'
                        }
                        actionLabel="Add a threshold"
                        actionIcon={Plus}
                        actionDisabled={isOffline}
                        onAction={canWrite ? openAddThreshold : undefined}
                    />
                )
            }
        </ConnectedScreen>
    );
}
