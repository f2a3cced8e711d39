import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { FormScreen } from '../../components/connected/FormScreen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { useToast } from '../../hooks/useToast';
import { navigateBack } from '../../utils/navigation';
import { EMAIL_RULES } from '../auth/credentialRules';
import { EmailField } from '../auth/EmailField';
import { useSites } from '../sites/useSites';
import { RoleField } from './RoleField';
import { SiteAccessField } from './SiteAccessField';

const TITLE = 'Invite someone';

export function InviteScreen() {
    const membership = useMembership();
    const canInvite = usePermission('member.write');
    const { showToast } = useToast();
    const sites = useSites().data?.items;
    const defaultSiteIds = sites?.length === 1 ? [sites[0].id] : [];
    const form = useForm({ defaultValues: { email: '', role: 'viewer', site_ids: defaultSiteIds } });
    const discardGuard = useDiscardGuard(form.formState.isDirty && canInvite);
    const invite = useMutation(
        (api, values) => api.POST('/users', { body: { ...values, email: values.email.trim() } }),
        {
            form,
            onSuccess: (member) => {
                showToast({ message: `Invite sent to ${member.email}.`, tone: 'success' });
                discardGuard.allowLeaving();
                navigateBack();
            },
        },
    );

    if (!canInvite) {
        return <DeniedScreen title={TITLE} message="Only admins can invite people." />;
    }
    return (
        <FormScreen
            header={<BackHeader title={TITLE} subtitle={membership.org_name} />}
            mutation={invite}
            submitLabel="Send invite"
            onSubmit={form.handleSubmit(invite.mutate)}
            discardGuard={discardGuard}
        >
            <EmailField
                control={form.control}
                rules={{ ...EMAIL_RULES, required: 'Enter their e-mail address.' }}
                placeholder="colleague@example.com"
                autoComplete="off"
                textContentType="none"
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
            />
            <SiteAccessField control={form.control} />
            <RoleField control={form.control} />
        </FormScreen>
    );
}
