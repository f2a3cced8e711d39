import { router } from 'expo-router';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { ConsequenceList } from './ConsequenceList';

/**
 * A row that removes equipment from the site `siteId` after a confirmation, then returns to that site.
 * `sendRequest` is as for `useMutation`. The other props are the ListRow's.
 */
export function RemovalRow({ siteId, sendRequest, question, consequences, confirmLabel, ...rowProps }) {
    const sheet = useSheet();
    const removal = useSheetMutation(sheet.props.visible, sendRequest, {
        // Waiting for the sheet to close would let the reload of the removed equipment unmount it first.
        onSuccess: () => router.dismissTo(`/sites/${siteId}`),
    });

    return (
        <>
            <ListRow danger disabled={removal.isDisabled} onPress={sheet.open} {...rowProps} />
            <ConfirmationSheet
                {...sheet.props}
                danger
                title={question}
                confirmLabel={confirmLabel}
                confirmDisabled={removal.isDisabled}
                loading={removal.isPending}
                error={removal.errorMessage}
                onConfirm={() => removal.mutate()}
            >
                <ConsequenceList items={consequences} />
            </ConfirmationSheet>
        </>
    );
}
