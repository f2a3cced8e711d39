import AirVent from 'lucide-react-native/icons/air-vent';
import Building2 from 'lucide-react-native/icons/building-2';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useSheet } from '../../components/useSheet';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { useToast } from '../../hooks/useToast';
import { formatCount } from '../../utils/numbers';
import { createSiteOptions } from '../sites/createSiteOptions';
import { useSites } from '../sites/useSites';
import { ConsequenceList } from './ConsequenceList';

function listConsequences({ oldSite, newSite }, unitCount) {
    return [
        {
            icon: AirVent,
            text: `${formatCount(unitCount, 'unit')} will move with it, keeping names and zones.`,
        },
        {
            icon: ShieldCheck,
            text: `They leave the policies of ${oldSite.name}, and follow those of ${newSite.name}.`,
        },
        { icon: ChartColumn, text: `Past usage and alerts stay with ${oldSite.name}.` },
    ];
}

export function MoveGatewayRow({ gateway, site, unitCount }) {
    const sites = useSites().data?.items;
    const otherSites = sites?.filter(({ id }) => id !== site.id) ?? [];
    const siteSheet = useSheet();
    const confirmationSheet = useSheet();
    const { showToast } = useToast();
    // Holds the old site too, because `site` changes while the confirmation is closing.
    const [plannedMove, setPlannedMove] = useState(null);

    const move = useSheetMutation(
        confirmationSheet.props.visible,
        (api, newSite) =>
            api.POST('/gateways/{gatewayId}/move', {
                params: { path: { gatewayId: gateway.id } },
                body: { site_id: newSite.id },
            }),
        {
            onSuccess: (_gateway, newSite) =>
                confirmationSheet.closeThen(() =>
                    showToast({ message: `Moved to ${newSite.name}`, tone: 'success' }),
                ),
        },
    );

    function planMove(siteId) {
        setPlannedMove({ oldSite: site, newSite: otherSites.find(({ id }) => id === siteId) });
        siteSheet.closeThen(confirmationSheet.open);
    }

    return (
        <>
            <ListRow
                icon={Building2}
                title="Move to another site"
                subtitle={sites?.length === 1 ? 'Add a second site first' : 'Its units move with it'}
                disabled={move.isDisabled || otherSites.length === 0}
                onPress={siteSheet.open}
            />
            <OptionSheet
                {...siteSheet.props}
                title="Move to"
                searchPlaceholder="Search sites"
                options={createSiteOptions(otherSites)}
                onChange={planMove}
            />
            {plannedMove && (
                <ConfirmationSheet
                    {...confirmationSheet.props}
                    title={`Move ${gateway.name} to ${plannedMove.newSite.name}?`}
                    confirmLabel="Move"
                    confirmDisabled={move.isDisabled}
                    loading={move.isPending}
                    error={move.errorMessage}
                    onConfirm={() => move.mutate(plannedMove.newSite)}
                >
                    <ConsequenceList items={listConsequences(plannedMove, unitCount)} />
                </ConfirmationSheet>
            )}
        </>
    );
}
