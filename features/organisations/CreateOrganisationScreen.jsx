import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useMembership } from '../../hooks/useMembership';
import { useMutation } from '../../hooks/useMutation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { OnboardingScreen } from '../auth/OnboardingScreen';
import { useSignOut } from '../auth/useSignOut';
import { OrganisationNameField } from './OrganisationNameField';
import { useSwitchOrganisation } from './useSwitchOrganisation';

function SignOutLink() {
    const email = useSession((session) => session.profile?.email);
    const { signOut, isPending } = useSignOut();
    return (
        <>
            <Text variant="caption" align="center" numberOfLines={1}>
                Signed in as {email}
            </Text>
            <TextButton label="Sign out" disabled={isPending} onPress={signOut} />
        </>
    );
}

export function CreateOrganisationScreen() {
    const { loadProfile } = useRuntime();
    const membership = useMembership();
    const [isFirstOrganisation] = useState(!membership);
    const switchOrganisation = useSwitchOrganisation();
    const form = useForm({ defaultValues: { name: '' } });

    // Two mutations, so that a retry after a failed profile load does not create a second organisation.
    const openOrganisation = useMutation(loadProfile, {
        onSuccess: (_profile, organisation) => !isFirstOrganisation && switchOrganisation(organisation.id),
    });
    const createOrganisation = useMutation(
        (api, { name }) => api.POST('/organisations', { body: { name: name.trim() } }),
        { form, onSuccess: openOrganisation.mutate },
    );
    const submitForm = form.handleSubmit(createOrganisation.mutate);

    // The first membership can also come from an invite or from another device.
    if (isFirstOrganisation && membership) {
        return <Redirect href="/" />;
    }
    return (
        <OnboardingScreen
            title="Name your organisation"
            subtitle="It holds your sites, gateways and team. You will be its admin."
            header={!isFirstOrganisation && <BackHeader title="New organisation" />}
            links={isFirstOrganisation && <SignOutLink />}
        >
            <OrganisationNameField control={form.control} onSubmitEditing={submitForm} />
            <Button
                label="Create organisation"
                loading={createOrganisation.isPending || openOrganisation.isPending}
                disabled={createOrganisation.isDisabled}
                onPress={submitForm}
            />
        </OnboardingScreen>
    );
}
