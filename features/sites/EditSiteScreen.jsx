import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { DeniedState } from '../../components/DeniedState';
import { FormSkeleton } from '../../components/FormSkeleton';
import { usePermission } from '../../hooks/usePermission';
import { navigateBack } from '../../utils/navigation';
import { SiteFormScreen } from './SiteFormScreen';
import { useSite } from './useSites';

export function EditSiteScreen({ siteId }) {
    const site = useSite(siteId);
    const canUpdate = usePermission('site.update');

    if (site.data && canUpdate) {
        return <SiteFormScreen site={site.data} onSaved={navigateBack} />;
    }
    return (
        <ConnectedScreen
            resource={site}
            subject="site"
            header={<BackHeader title="Edit site" />}
            skeleton={<FormSkeleton fieldCount={3} />}
        >
            {() => <DeniedState message="Only admins can edit sites." />}
        </ConnectedScreen>
    );
}
