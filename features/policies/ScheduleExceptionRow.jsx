import { DeleteButton } from '../../components/connected/DeleteButton';
import { ListRow } from '../../components/ListRow';
import { usePermission } from '../../hooks/usePermission';
import { describeExceptionDates } from './policyDescriptions';

export function ScheduleExceptionRow({ exception, today }) {
    const canWrite = usePermission('policy.write');
    const deleteButton = canWrite && (
        <DeleteButton
            label={`Delete ${exception.name}`}
            name={exception.name}
            message="Schedules will switch units on as usual on these days."
            sendRequest={(api) =>
                api.DELETE('/schedule-exceptions/{exceptionId}', {
                    params: { path: { exceptionId: exception.id } },
                })
            }
        />
    );

    return (
        <ListRow
            title={exception.name}
            subtitle={describeExceptionDates({ from: exception.start_date, to: exception.end_date }, today)}
            trailing={deleteButton}
        />
    );
}
