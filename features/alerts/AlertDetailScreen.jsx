import CheckCheck from 'lucide-react-native/icons/check-check';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { SkeletonList } from '../../components/SkeletonList';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { AcknowledgeSheet } from './AcknowledgeSheet';
import { AlertEvidence } from './AlertEvidence';
import { AlertSnapshot } from './AlertSnapshot';
import { AlertSource } from './AlertSource';
import { AlertSummary } from './AlertSummary';
import { AlertTimeline } from './AlertTimeline';
import { useAlert } from './useAlerts';

function AcknowledgeButton({ onPress }) {
    const canAcknowledge = usePermission('alert.acknowledge');
    const isOffline = useIsOffline();
    return (
        <>
            {!canAcknowledge && (
                <Text variant="caption" align="center">
                    Only managers and admins can acknowledge alerts.
                </Text>
            )}
            <Button
                label="Acknowledge"
                icon={CheckCheck}
                disabled={!canAcknowledge || isOffline}
                onPress={onPress}
            />
        </>
    );
}

export function AlertDetailScreen({ alertId }) {
    const resource = useAlert(alertId);
    const acknowledgeSheet = useSheet();

    return (
        <>
            <ConnectedScreen
                resource={resource}
                subject="alert"
                header={<BackHeader title="Alert" subtitle={resource.data?.site_name} />}
                skeleton={<SkeletonList rowCount={3} rowHeight={150} />}
                footer={
                    resource.data?.state === 'open' && <AcknowledgeButton onPress={acknowledgeSheet.open} />
                }
            >
                {(alert) => (
                    <>
                        <AlertSummary alert={alert} />
                        <AlertEvidence alert={alert} />
                        <AlertSource alert={alert} />
                        <AlertTimeline alert={alert} />
                        {alert.snapshot && <AlertSnapshot snapshot={alert.snapshot} />}
                    </>
                )}
            </ConnectedScreen>
            <AcknowledgeSheet sheet={acknowledgeSheet} alert={resource.data} />
        </>
    );
}
