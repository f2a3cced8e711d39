import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { useMutation } from '../../hooks/useMutation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { CodeField } from '../auth/CodeField';
import { OnboardingScreen } from '../auth/OnboardingScreen';
import { useSwitchOrganisation } from './useSwitchOrganisation';

export function AcceptInviteScreen() {
    const { loadProfile } = useRuntime();
    const email = useSession((session) => session.profile?.email);
    const switchOrganisation = useSwitchOrganisation();
    const form = useForm({ defaultValues: { code: '' } });

    // Two mutations, so that a retry after a failed profile load does not send the used code again.
    const openOrganisation = useMutation(loadProfile, {
        onSuccess: (_profile, invite) => switchOrganisation(invite.org_id),
    });
    const acceptInvite = useMutation((api, body) => api.POST('/invites/accept', { body }), {
        form,
        onSuccess: openOrganisation.mutate,
    });
    const submitForm = form.handleSubmit(acceptInvite.mutate);

    return (
        <OnboardingScreen
            title="Join your team"
            subtitle={`Enter the code from the invite that was sent to ${email}.`}
            header={<BackHeader title="Invite" />}
        >
            <CodeField
                control={form.control}
                label="Invite code"
                hint="Invited at another address? Sign in with that one."
                onSubmitEditing={submitForm}
            />
            <Button
                label="Join organisation"
                loading={acceptInvite.isPending || openOrganisation.isPending}
                disabled={acceptInvite.isDisabled}
                onPress={submitForm}
            />
        </OnboardingScreen>
    );
}
