import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useSession } from '../../hooks/useSession';
import { EmailField } from './EmailField';
import { ForgotPasswordLink } from './ForgotPasswordLink';
import { OnboardingScreen } from './OnboardingScreen';
import { PasswordField } from './PasswordField';
import { useAuthentication } from './useAuthentication';

export function SignInScreen() {
    const hasSessionExpired = useSession((session) => session.endReason === 'expired');
    const form = useForm({ defaultValues: { email: '', password: '' } });
    const signIn = useAuthentication('/auth/signin', form);
    const submitForm = form.handleSubmit(signIn.mutate);

    return (
        <OnboardingScreen
            title="Plenum"
            subtitle="Every site, every unit, in your pocket."
            links={
                <TextButton
                    prefix="New here?"
                    label="Create an account"
                    onPress={() => router.push('/sign-up')}
                />
            }
        >
            {hasSessionExpired && (
                <Notice message="Your session has ended. Sign in to carry on where you were." />
            )}
            <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField control={form.control} onSubmitEditing={submitForm} />
            <Button
                label="Sign in"
                loading={signIn.isPending}
                disabled={signIn.isDisabled}
                onPress={submitForm}
            />
            <ForgotPasswordLink form={form} />
        </OnboardingScreen>
    );
}
