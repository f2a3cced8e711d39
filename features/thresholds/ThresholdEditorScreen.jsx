import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { FormSkeleton } from '../../components/FormSkeleton';
import { NotFoundState } from '../../components/NotFoundState';
import { usePermission } from '../../hooks/usePermission';
import { useSite } from '../sites/useSites';
import { ThresholdForm } from './ThresholdForm';
import { createDefaultThreshold } from './thresholdFormValues';
import { useThresholds } from './useThresholds';

/** Edits `thresholdId`. Without it, adds a threshold, which starts as one for `unitId`. */
export function ThresholdEditorScreen({ siteId, thresholdId, unitId }) {
    const site = useSite(siteId);
    const thresholds = useThresholds(siteId);
    const canWrite = usePermission('threshold.write');
    const title = thresholdId ? 'Edit threshold' : 'New threshold';
    const threshold = thresholdId
        ? thresholds.data?.items.find(({ id }) => id === thresholdId)
        : createDefaultThreshold(site.data?.units.find(({ id }) => id === unitId));

    if (!canWrite) {
        return <DeniedScreen title={title} message="Only managers and admins can change thresholds." />;
    }
    if (site.data && threshold) {
        return (
            <ThresholdForm
                title={title}
                site={site.data}
                threshold={threshold}
                onReload={thresholds.refresh}
            />
        );
    }
    return (
        <ConnectedScreen
            resource={site.data ? thresholds : site}
            subject="site"
            header={<BackHeader title={title} />}
            skeleton={<FormSkeleton fieldCount={4} />}
        >
            {() => <NotFoundState title="Threshold not found" />}
        </ConnectedScreen>
    );
}
