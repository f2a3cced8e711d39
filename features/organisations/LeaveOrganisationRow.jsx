import DoorOpen from 'lucide-react-native/icons/door-open';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useMembership } from '../../hooks/useMembership';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { useExitOrganisation } from './useExitOrganisation';

export function LeaveOrganisationRow() {
    const sheet = useSheet();
    const exitOrganisation = useExitOrganisation();
    const { org_name: organisationName } = useMembership();
    const removal = useSheetMutation(sheet.props.visible, async (api) => {
        await api.POST('/organisation/leave');
        sheet.close();
        await exitOrganisation();
    });

    return (
        <>
            <ListRow
                icon={DoorOpen}
                title="Leave organisation"
                showChevron={false}
                disabled={removal.isDisabled}
                onPress={sheet.open}
            />
            <ConfirmationSheet
                {...sheet.props}
                danger
                title={`Leave ${organisationName}?`}
                message="You lose access to its sites and alerts at once, and need a new invite to come back. You keep your account."
                confirmLabel="Leave"
                confirmDisabled={removal.isDisabled}
                loading={removal.isPending}
                error={removal.errorMessage}
                onConfirm={() => removal.mutate()}
            />
        </>
    );
}
