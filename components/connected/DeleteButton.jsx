import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMutation } from '../../hooks/useMutation';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { useSheet } from '../useSheet';

/** An icon button that asks before it deletes the item called `name` through `sendRequest(api)`. */
export function DeleteButton({ label, name, message, sendRequest, onDeleted }) {
    const sheet = useSheet();
    const deletion = useMutation(sendRequest, { onSuccess: onDeleted });

    return (
        <>
            <IconButton
                icon={Trash2}
                label={label}
                variant="danger"
                disabled={deletion.isDisabled || deletion.isPending}
                onPress={sheet.open}
            />
            <ConfirmationSheet
                {...sheet.props}
                danger
                title={`Delete ${name}?`}
                message={message}
                confirmLabel="Delete"
                confirmDisabled={deletion.isDisabled}
                // The deletion unmounts this button, so the sheet has to be gone first.
                onConfirm={() => sheet.closeThen(() => deletion.mutate())}
            />
        </>
    );
}
