import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { FormSkeleton } from '../../components/FormSkeleton';
import { useResource } from '../../hooks/useResource';
import { useSite } from '../sites/useSites';
import { PolicyFormScreen } from './PolicyFormScreen';

export function EditPolicyScreen({ policyId }) {
    const policy = useResource('/policies/{policyId}', {
        params: { path: { policyId } },
        topics: ['policies'],
    });
    return policy.data ? <LoadedPolicyScreen policy={policy} /> : <PlaceholderScreen resource={policy} />;
}

function LoadedPolicyScreen({ policy }) {
    const site = useSite(policy.data.site_id);
    if (!site.data) {
        return <PlaceholderScreen resource={site} />;
    }
    return (
        <PolicyFormScreen
            site={site.data}
            policy={policy.data}
            updatedAt={policy.updatedAt}
            onReload={policy.refresh}
        />
    );
}

function PlaceholderScreen({ resource }) {
    return (
        <ConnectedScreen
            resource={resource}
            subject="policy"
            header={<BackHeader title="Policy" />}
            skeleton={<FormSkeleton fieldCount={4} />}
        />
    );
}
