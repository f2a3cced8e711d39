import { router } from 'expo-router';
import MailWarning from 'lucide-react-native/icons/mail-warning';

import { Avatar } from '../../components/Avatar';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useMembership } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { formatCount } from '../../utils/numbers';
import { ROLE_LABELS } from '../organisations/roleLabels';

export function ProfileSection() {
    const { name, email, email_confirmed: isEmailConfirmed } = useSession((session) => session.profile);
    const { role, site_ids: siteIds } = useMembership();
    const siteAccess = role === 'admin' ? 'All sites' : formatCount(siteIds.length, 'site');

    return (
        <ListGroup>
            <ListRow
                leading={<Avatar name={name || email} />}
                title={name || email}
                subtitle={[name && email, ROLE_LABELS[role], siteAccess].filter(Boolean).join(' · ')}
                onPress={() => router.push('/account/profile')}
            />
            {!isEmailConfirmed && (
                <ListRow
                    leading={<IconCircle icon={MailWarning} tone="warning" />}
                    title="Confirm your e-mail"
                    subtitle="Needed for e-mail alerts"
                    onPress={() => router.push('/account/confirm-email')}
                />
            )}
        </ListGroup>
    );
}
