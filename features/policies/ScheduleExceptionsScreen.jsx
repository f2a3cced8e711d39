import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/SkeletonList';
import { useSheet } from '../../components/useSheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { getCalendarDate } from '../../utils/time';
import { useSites } from '../sites/useSites';
import { AddScheduleExceptionSheets } from './AddScheduleExceptionSheets';
import { ScheduleExceptionRow } from './ScheduleExceptionRow';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useScheduleExceptions } from './usePolicies';

const EXPLANATION = 'On a holiday, schedules don’t switch units on. They still switch them off.';

export function ScheduleExceptionsScreen({ siteId }) {
    const exceptions = useScheduleExceptions(siteId);
    const site = useSites().data?.items.find(({ id }) => id === siteId);
    const today = getCalendarDate(useCurrentTime(), site?.timezone);
    const canWrite = usePermission('policy.write');
    const isOffline = useIsOffline();
    const dateSheet = useSheet();

    const addButton = canWrite && exceptions.data?.items.length > 0 && (
        <IconButton
            icon={Plus}
            label="Add a holiday"
            variant="primary"
            disabled={isOffline}
            onPress={dateSheet.open}
        />
    );

    return (
        <ConnectedScreen
            resource={exceptions}
            subject="site"
            header={<BackHeader title="Holidays" subtitle={site?.name} actions={addButton} />}
            skeleton={<SkeletonList rowCount={3} />}
        >
            {({ items }) => (
                <>
                    {items.length > 0 ? (
                        <>
                            {!canWrite && <ReadOnlyNotice subject="holidays" />}
                            <ListGroup>
                                {items.map((exception) => (
                                    <ScheduleExceptionRow
                                        key={exception.id}
                                        exception={exception}
                                        today={today}
                                    />
                                ))}
                            </ListGroup>
                            <Notice message={EXPLANATION} />
                        </>
                    ) : (
                        <EmptyState
                            icon={CalendarOff}
                            title="No holidays ahead"
                            message={EXPLANATION}
                            actionLabel="Add a holiday"
                            actionIcon={Plus}
                            actionDisabled={isOffline}
                            onAction={canWrite ? dateSheet.open : undefined}
                        />
                    )}
                    <AddScheduleExceptionSheets siteId={siteId} today={today} dateSheet={dateSheet} />
                </>
            )}
        </ConnectedScreen>
    );
}
