import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { FormSkeleton } from '../../components/FormSkeleton';
import { NotFoundState } from '../../components/NotFoundState';
import { usePermission } from '../../hooks/usePermission';
import { navigateBack } from '../../utils/navigation';
import { countOtherAdmins } from './memberDescriptions';
import { MemberEditor } from './MemberEditor';
import { useMembers } from './useMembers';

const TITLE = 'Member';

export function MemberScreen({ memberId }) {
    const canWrite = usePermission('member.write');
    const members = useMembers();
    const member = members.data?.items.find(({ id }) => id === memberId);

    if (!canWrite) {
        return <DeniedScreen title={TITLE} message="Only admins can manage users." />;
    }
    if (member) {
        return (
            <MemberEditor member={member} isLastAdmin={countOtherAdmins(members.data.items, member) === 0} />
        );
    }
    return (
        <ConnectedScreen
            resource={members}
            header={<BackHeader title={TITLE} />}
            skeleton={<FormSkeleton fieldCount={4} />}
        >
            {() => (
                <NotFoundState
                    title="Member not found"
                    message="This person is no longer in the organisation."
                    actionLabel="Go back"
                    onAction={navigateBack}
                />
            )}
        </ConnectedScreen>
    );
}
