import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { describeHolidayDates } from './policyDescriptions';

export function HolidayRow({ exception, today }) {
    const canWrite = usePermission('policy.write');
    const sheet = useSheet();
    const deletion = useMutation((api) =>
        api.DELETE('/schedule-exceptions/{exceptionId}', { params: { path: { exceptionId: exception.id } } }),
    );

    const deleteButton = canWrite && (
        <IconButton
            icon={Trash2}
            label={`Delete ${exception.name}`}
            variant="danger"
            disabled={deletion.isDisabled || deletion.isPending}
            onPress={sheet.open}
        />
    );

    return (
        <>
            <ListRow
                title={exception.name}
                subtitle={describeHolidayDates({ from: exception.start_date, to: exception.end_date }, today)}
                trailing={deleteButton}
            />
            <ConfirmationSheet
                {...sheet.props}
                danger
                title={`Delete ${exception.name}?`}
                message="Schedules will switch units on as usual on these days."
                confirmLabel="Delete"
                // The deletion unmounts this row, so its sheet has to be gone first.
                onConfirm={() => sheet.closeThen(() => deletion.mutate())}
            />
        </>
    );
}
