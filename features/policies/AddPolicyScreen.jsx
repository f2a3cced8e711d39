import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { DeniedState } from '../../components/DeniedState';
import { FormSkeleton } from '../../components/FormSkeleton';
import { usePermission } from '../../hooks/usePermission';
import { useSite } from '../sites/useSites';
import { PolicyFormScreen } from './PolicyFormScreen';

export function AddPolicyScreen({ siteId }) {
    const site = useSite(siteId);
    const canWrite = usePermission('policy.write');

    if (site.data && canWrite) {
        return <PolicyFormScreen site={site.data} />;
    }
    return (
        <ConnectedScreen
            resource={site}
            subject="site"
            header={<BackHeader title="New policy" />}
            skeleton={<FormSkeleton fieldCount={4} />}
        >
            {() => <DeniedState message="Only managers and admins can add policies." />}
        </ConnectedScreen>
    );
}
