import AirVent from 'lucide-react-native/icons/air-vent';
import Router from 'lucide-react-native/icons/router';
import Unplug from 'lucide-react-native/icons/unplug';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { FormSkeleton } from '../../components/FormSkeleton';
import { Notice } from '../../components/Notice';
import { ClaimFormScreen } from './ClaimFormScreen';
import { ConsequenceList } from './ConsequenceList';
import { GatewayLabelFields } from './GatewayLabelFields';
import { useGatewayDetail } from './useGatewayDetail';

function listConsequences(gateway) {
    return [
        { icon: AirVent, text: 'Units with the same address keep their names, policies and history.' },
        { icon: Unplug, text: `The old gateway, ${gateway.serial}, will be released.` },
    ];
}

export function ReplaceGatewayScreen({ gatewayId }) {
    const { resource, gateway } = useGatewayDetail(gatewayId);
    const header = <BackHeader title="Replace gateway" subtitle={gateway?.name} />;

    if (!resource.data) {
        return (
            <ConnectedScreen
                resource={resource}
                subject="gateway"
                header={header}
                skeleton={<FormSkeleton fieldCount={3} />}
            />
        );
    }
    return (
        <ClaimFormScreen
            header={header}
            submitLabel="Replace gateway"
            sendRequest={(api, body) =>
                api.POST('/gateways/{gatewayId}/replace', { params: { path: { gatewayId } }, body })
            }
        >
            {(form) => (
                <>
                    <Notice
                        tone="accent"
                        icon={Router}
                        message="Connect the new gateway to the same equipment, then copy its label."
                    />
                    <GatewayLabelFields form={form} />
                    <ConsequenceList items={listConsequences(gateway)} />
                </>
            )}
        </ClaimFormScreen>
    );
}
