import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { useSheet } from '../../components/useSheet';
import { useMutation } from '../../hooks/useMutation';

export function DeletePolicyButton({ policy, onDeleted }) {
    const sheet = useSheet();
    const deletion = useMutation(
        (api) => api.DELETE('/policies/{policyId}', { params: { path: { policyId: policy.id } } }),
        { onSuccess: onDeleted },
    );

    return (
        <>
            <IconButton
                icon={Trash2}
                label="Delete policy"
                variant="danger"
                disabled={deletion.isDisabled || deletion.isPending}
                onPress={sheet.open}
            />
            <ConfirmationSheet
                {...sheet.props}
                danger
                title={`Delete ${policy.name}?`}
                message="Its units keep their current settings. To pause the policy instead, switch it off."
                confirmLabel="Delete"
                // The deletion unmounts this screen, so the sheet has to be gone first.
                onConfirm={() => sheet.closeThen(() => deletion.mutate())}
            />
        </>
    );
}
