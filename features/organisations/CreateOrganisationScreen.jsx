import { Redirect, router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../constants/theme';
import { useMembership } from '../../hooks/useMembership';
import { useMutation } from '../../hooks/useMutation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { OnboardingScreen } from '../auth/OnboardingScreen';
import { useSignOut } from '../auth/useSignOut';
import { OrganisationNameField } from './OrganisationNameField';
import { useSwitchOrganisation } from './useSwitchOrganisation';

function AccountLinks() {
    const email = useSession((session) => session.profile?.email);
    const { signOut, isPending } = useSignOut();
    return (
        <>
            <Text variant="caption" align="center" numberOfLines={1}>
                Signed in as {email}
            </Text>
            <View style={styles.links}>
                <TextButton label="Sign out" disabled={isPending} onPress={signOut} />
                <TextButton label="Delete account" onPress={() => router.push('/delete-account')} />
            </View>
        </>
    );
}

export function CreateOrganisationScreen() {
    const { loadProfile } = useRuntime();
    const membership = useMembership();
    const [isFirstOrganisation] = useState(!membership);
    const formerOrganisationName = useSession((session) => session.formerOrganisationName);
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
            subtitle={`It holds your sites, gateways and team. ${isFirstOrganisation ? 'Invited to one? Enter your code instead.' : 'You will be its admin.'}`}
            header={!isFirstOrganisation && <BackHeader title="New organisation" />}
            links={isFirstOrganisation && <AccountLinks />}
        >
            {formerOrganisationName && (
                <Notice message={`You are no longer a member of ${formerOrganisationName}.`} />
            )}
            <OrganisationNameField control={form.control} onSubmitEditing={submitForm} />
            <Button
                label="Create organisation"
                loading={createOrganisation.isPending || openOrganisation.isPending}
                disabled={createOrganisation.isDisabled}
                onPress={submitForm}
            />
            {isFirstOrganisation && (
                <Button
                    label="Enter invite code"
                    variant="secondary"
                    icon={Ticket}
                    onPress={() => router.push('/accept-invite')}
                />
            )}
        </OnboardingScreen>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
