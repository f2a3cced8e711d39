import { router } from 'expo-router';
import countBy from 'lodash/countBy';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { IconButton } from '../../components/IconButton';
import { SkeletonList } from '../../components/SkeletonList';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/usePermission';
import { formatCount } from '../../utils/numbers';
import { MemberList } from './MemberList';
import { useMembers } from './useMembers';

/** "4 members · 1 invited" */
function describeCounts(members) {
    const { active = 0, invited } = countBy(members, 'status');
    return [formatCount(active, 'member'), invited && `${invited} invited`].filter(Boolean).join(' · ');
}

function openInvite() {
    router.push('/users/invite');
}

export function UsersScreen() {
    const canRead = usePermission('member.read');
    const isOffline = useIsOffline();
    const members = useMembers();

    if (!canRead) {
        return <DeniedScreen title="Users" message="Only admins can manage users." />;
    }
    return (
        <ConnectedScreen
            resource={members}
            scrollable={false}
            skeleton={<SkeletonList rowCount={5} rowHeight={64} />}
            header={
                <BackHeader
                    title="Users"
                    subtitle={members.data && describeCounts(members.data.items)}
                    actions={
                        <IconButton
                            icon={UserPlus}
                            label="Invite someone"
                            variant="primary"
                            disabled={isOffline}
                            onPress={openInvite}
                        />
                    }
                />
            }
        >
            {({ items }) => (
                <MemberList
                    members={items}
                    onInvite={openInvite}
                    onRefresh={members.refresh}
                    refreshing={members.isRefreshing}
                />
            )}
        </ConnectedScreen>
    );
}
