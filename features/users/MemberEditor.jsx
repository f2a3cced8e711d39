import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { FormScreen } from '../../components/connected/FormScreen';
import { Notice } from '../../components/Notice';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import { useMutation } from '../../hooks/useMutation';
import { navigateBack } from '../../utils/navigation';
import { InviteNotice } from './InviteNotice';
import { MemberCard } from './MemberCard';
import { RemoveMemberButton } from './RemoveMemberButton';
import { RoleField } from './RoleField';
import { SiteAccessField } from './SiteAccessField';

export function MemberEditor({ member, isLastAdmin }) {
    const membership = useMembership();
    const form = useForm({
        values: { role: member.role, site_ids: member.site_ids },
        // Another admin's change shows at once in the fields that this one has not edited.
        resetOptions: { keepDirtyValues: true, keepDirty: true },
    });
    const { isDirty } = form.formState;
    const role = useWatch({ control: form.control, name: 'role' });
    const isInvite = member.status === 'invited';
    const isSelf = member.id === membership.id;
    const isSelfDemotion = isSelf && role !== 'admin';
    const discardGuard = useDiscardGuard(isDirty);
    const save = useMutation(
        (api, body) => api.PUT('/users/{memberId}', { params: { path: { memberId: member.id } }, body }),
        {
            form,
            onSuccess: () => {
                discardGuard.allowLeaving();
                if (isSelfDemotion) {
                    router.dismissTo('/settings');
                } else {
                    navigateBack();
                }
            },
        },
    );

    return (
        <FormScreen
            header={
                <BackHeader
                    title={isInvite ? 'Invite' : 'Member'}
                    subtitle={membership.org_name}
                    actions={
                        <RemoveMemberButton
                            member={member}
                            isSelf={isSelf}
                            isLastAdmin={isLastAdmin}
                            onBeforeLeave={discardGuard.allowLeaving}
                        />
                    }
                />
            }
            mutation={save}
            submitLabel="Save changes"
            isSubmitDisabled={!isDirty}
            onSubmit={form.handleSubmit(save.mutate)}
            discardGuard={discardGuard}
        >
            <MemberCard member={member} />
            {isInvite && <InviteNotice invite={member} />}
            {isLastAdmin && (
                <Notice
                    title="You are the only admin"
                    message="Make someone else an admin before you change your role or leave."
                />
            )}
            <SiteAccessField control={form.control} />
            <RoleField control={form.control} isLocked={isLastAdmin} />
            {isSelfDemotion && (
                <Notice
                    tone="warning"
                    message="After saving, only another admin can make you an admin again."
                />
            )}
        </FormScreen>
    );
}
