import Cpu from 'lucide-react-native/icons/cpu';
import Package from 'lucide-react-native/icons/package';
import Router from 'lucide-react-native/icons/router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { describeLastSeen } from '../units/unitDescriptions';
import { GatewayStateBadge } from './GatewayStateBadge';

const UNREPORTED = 'Not reported';

export function GatewayInformation({ gateway }) {
    const currentTime = useCurrentTime();
    const isOffline = useIsOffline();

    return (
        <>
            {!gateway.online && !isOffline && (
                <Notice
                    tone="warning"
                    message="Check the gateway’s power and network. If it is broken, replace it to keep its units."
                />
            )}
            <ListGroup>
                <ListRow
                    icon={Router}
                    title="Connection"
                    subtitle={describeLastSeen(gateway.last_seen, currentTime)}
                    trailing={<GatewayStateBadge gateway={gateway} />}
                />
                <ListRow icon={ScanBarcode} title="Serial" value={gateway.serial} />
                <ListRow icon={Package} title="Model" value={gateway.model ?? UNREPORTED} />
                <ListRow icon={Cpu} title="Firmware" value={gateway.firmware ?? UNREPORTED} />
            </ListGroup>
        </>
    );
}
