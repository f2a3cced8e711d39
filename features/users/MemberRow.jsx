import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconCircle } from '../../components/IconCircle';
import { ListGroupCell } from '../../components/ListGroupCell';
import { ListRow } from '../../components/ListRow';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { ROLE_LABELS } from '../organisations/roleLabels';
import {
    describeInviteExpiry,
    describeSiteAccess,
    getMemberName,
    isInviteExpired,
} from './memberDescriptions';
import { RoleBadge } from './RoleBadge';

export function MemberRow({ member, sites, isFirst, isLast }) {
    const currentTime = useCurrentTime();
    const isCompact = useIsCompactWidth();
    const isSelf = useMembership().id === member.id;
    const isInvite = member.status === 'invited';
    const name = getMemberName(member);
    const details = [
        isSelf && 'You',
        // A narrow phone needs the badge's width for the address.
        isCompact && ROLE_LABELS[member.role],
        isInvite ? describeInviteExpiry(member, currentTime) : describeSiteAccess(member, sites),
    ];

    return (
        <ListGroupCell
            isFirst={isFirst}
            isLast={isLast}
            style={[isFirst && styles.firstRow, isLast && styles.lastRow]}
        >
            <ListRow
                leading={
                    isInvite ? (
                        <IconCircle
                            icon={Mail}
                            tone={isInviteExpired(member, currentTime) ? 'warning' : 'accent'}
                        />
                    ) : (
                        <Avatar name={name} />
                    )
                }
                title={name}
                subtitle={details.filter(Boolean).join(' · ')}
                trailing={!isCompact && <RoleBadge role={member.role} />}
                showChevron={false}
                onPress={() => router.push(`/users/${member.id}`)}
            />
        </ListGroupCell>
    );
}

const styles = StyleSheet.create({
    firstRow: { paddingTop: spacing.xs },
    lastRow: { marginBottom: spacing.md, paddingBottom: spacing.xs },
});
