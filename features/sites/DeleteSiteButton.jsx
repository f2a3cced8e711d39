import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useSheet } from '../../components/useSheet';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { formatCount } from '../../utils/numbers';

export function DeleteSiteButton({ site, onBeforeLeave }) {
    const sheet = useSheet();
    const deletion = useSheetMutation(
        sheet.props.visible,
        (api) => api.DELETE('/sites/{siteId}', { params: { path: { siteId: site.id } } }),
        {
            // Waiting for the sheet to close would let the reload of the deleted site unmount it first.
            onSuccess: () => {
                onBeforeLeave();
                router.dismissTo('/');
            },
        },
    );
    const gatewayCount = site.gateways.length;

    return (
        <>
            <IconButton
                icon={Trash2}
                label="Delete site"
                variant="danger"
                disabled={deletion.isDisabled}
                onPress={sheet.open}
            />
            <ConfirmationSheet
                {...sheet.props}
                danger
                title={`Delete ${site.name}?`}
                message="The site and its history are deleted for everyone, and can’t be restored. Its audit entries stay."
                confirmLabel="Delete"
                confirmDisabled={gatewayCount > 0 || deletion.isDisabled}
                loading={deletion.isPending}
                error={deletion.errorMessage}
                onConfirm={() => deletion.mutate()}
            >
                {gatewayCount > 0 && (
                    <Notice
                        tone="warning"
                        title={`${formatCount(gatewayCount, 'gateway')} still attached`}
                        message="Move or release the site’s gateways before you delete it."
                    />
                )}
            </ConfirmationSheet>
        </>
    );
}
