import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useMembership } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { formatCount } from '../../utils/numbers';
import { ROLE_LABELS } from '../organisations/roleLabels';

export function ProfileSection() {
    const { name, email } = useSession((session) => session.profile);
    const { role, site_ids: siteIds } = useMembership();
    const siteAccess = role === 'admin' ? 'All sites' : formatCount(siteIds.length, 'site');

    return (
        <ListGroup>
            <ListRow
                leading={<Avatar name={name || email} />}
                title={name || email}
                subtitle={[name && email, ROLE_LABELS[role], siteAccess].filter(Boolean).join(' · ')}
            />
        </ListGroup>
    );
}
