import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { colors, radii, spacing } from '../../constants/theme';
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

/** One row of a virtualised list. The rows from `isFirst` to `isLast` look like one card. */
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
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {!isFirst && <Divider />}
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
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        paddingHorizontal: spacing.lg,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    firstRow: {
        paddingTop: spacing.xs,
        borderTopWidth: 1,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    lastRow: {
        marginBottom: spacing.md,
        paddingBottom: spacing.xs,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
});
