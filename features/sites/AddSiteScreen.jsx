import { router } from 'expo-router';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { usePermission } from '../../hooks/usePermission';
import { SiteFormScreen } from './SiteFormScreen';

export function AddSiteScreen() {
    if (!usePermission('site.create')) {
        return <DeniedScreen title="Add site" message="Only admins can add sites." />;
    }
    return <SiteFormScreen onSaved={(site) => router.replace(`/sites/${site.id}`)} />;
}
