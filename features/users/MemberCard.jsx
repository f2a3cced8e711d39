import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../utils/calendarDate';
import { getCalendarDate, getDeviceTimeZone } from '../../utils/time';
import { getMemberName } from './memberDescriptions';

export function MemberCard({ member }) {
    const name = getMemberName(member);
    const creationDate = formatDate(getCalendarDate(member.created_at, getDeviceTimeZone()));

    return (
        <ListGroup>
            <ListRow
                leading={<Avatar name={name} />}
                title={name}
                subtitle={[member.name && member.email, `Added ${creationDate}`].filter(Boolean).join(' · ')}
            />
        </ListGroup>
    );
}
