import { router } from 'expo-router';
import { BackHeader } from '../../components/BackHeader';
import { DeniedState } from '../../components/DeniedState';
import { Screen } from '../../components/Screen';
import { usePermission } from '../../hooks/usePermission';
import { SiteFormScreen } from './SiteFormScreen';

export function AddSiteScreen() {
    if (!usePermission('site.create')) {
        return (
            <Screen header={<BackHeader title="Add site" />}>
                <DeniedState message="Only admins can add sites." />
            </Screen>
        );
    }
    return <SiteFormScreen onSaved={(site) => router.replace(`/sites/${site.id}`)} />;
}
