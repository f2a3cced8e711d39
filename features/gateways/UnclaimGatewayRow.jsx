import AirVent from 'lucide-react-native/icons/air-vent';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import { formatCount } from '../../utils/numbers';
import { RemovalRow } from './RemovalRow';

export function UnclaimGatewayRow({ gateway, site, unitCount }) {
    const consequences = [
        {
            icon: AirVent,
            text: `${formatCount(unitCount, 'unit')} will be retired for good. The equipment keeps running as it is set now.`,
        },
        { icon: ChartColumn, text: `Past usage and alerts stay with ${site.name}.` },
        {
            icon: KeyRound,
            text: 'Anyone with the code on its label can claim it, and sees none of your history.',
        },
    ];
    return (
        <RemovalRow
            icon={Unplug}
            title="Release gateway"
            subtitle="Remove it from your organisation"
            question={`Release ${gateway.name}?`}
            consequences={consequences}
            confirmLabel="Release"
            siteId={site.id}
            sendRequest={(api) =>
                api.DELETE('/gateways/{gatewayId}', { params: { path: { gatewayId: gateway.id } } })
            }
        />
    );
}
