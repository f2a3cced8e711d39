import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { FormScreen } from '../../components/connected/FormScreen';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useMutation } from '../../hooks/useMutation';
import { useReloadProfile } from '../../hooks/useReloadProfile';
import { useSession } from '../../hooks/useSession';
import { navigateBack } from '../../utils/navigation';

export function ProfileScreen() {
    const profile = useSession((session) => session.profile);
    const reloadProfile = useReloadProfile();
    const form = useForm({ defaultValues: { name: profile.name ?? '' } });
    const discardGuard = useDiscardGuard(form.formState.isDirty);
    const save = useMutation(
        (api, { name }) => api.PATCH('/me', { body: { name: name.trim() } }).then(reloadProfile),
        {
            form,
            onSuccess: () => {
                discardGuard.allowLeaving();
                navigateBack();
            },
        },
    );
    const submitForm = form.handleSubmit(save.mutate);

    return (
        <FormScreen
            header={<BackHeader title="Profile" />}
            mutation={save}
            submitLabel="Save profile"
            onSubmit={submitForm}
            discardGuard={discardGuard}
        >
            <FormTextField
                control={form.control}
                name="name"
                label="Name (optional)"
                icon={UserRound}
                placeholder="Your name"
                hint="Your team sees it in place of your e-mail address."
                autoComplete="name"
                autoCapitalize="words"
                maxLength={60}
                returnKeyType="done"
                onSubmitEditing={submitForm}
            />
            <Field label="E-mail">
                <ListGroup>
                    <ListRow
                        icon={Mail}
                        title={profile.email}
                        subtitle={profile.email_confirmed ? 'Confirmed' : 'Not confirmed yet'}
                        onPress={
                            profile.email_confirmed ? undefined : () => router.push('/account/confirm-email')
                        }
                    />
                </ListGroup>
            </Field>
        </FormScreen>
    );
}
