import { router } from 'expo-router';
import AirVent from 'lucide-react-native/icons/air-vent';
import Plus from 'lucide-react-native/icons/plus';
import Router from 'lucide-react-native/icons/router';
import { EmptyState } from '../../components/EmptyState';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';

export function NoUnitsState({ site }) {
    const canClaim = usePermission('gateway.claim');
    const isOffline = useIsOffline();

    if (site.gateways.length > 0) {
        return (
            <EmptyState
                icon={AirVent}
                title="Waiting for units"
                message="They appear here as the gateway finds them, usually within a minute."
            />
        );
    }
    return (
        <EmptyState
            icon={Router}
            title="No gateway yet"
            message={
                canClaim
                    ? 'A gateway connects this site’s air conditioning. Have its label to hand.'
                    : 'Units appear here once an admin has claimed this site’s gateway.'
            }
            actionLabel="Claim a gateway"
            actionIcon={Plus}
            actionDisabled={isOffline}
            onAction={canClaim ? () => router.push(`/gateways/claim?siteId=${site.id}`) : undefined}
        />
    );
}
