import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { EmailField } from './EmailField';
import { ForgotPasswordLink } from './ForgotPasswordLink';
import { OnboardingScreen } from './OnboardingScreen';
import { PasswordField } from './PasswordField';
import { useAuthentication } from './useAuthentication';

export function SignUpScreen() {
    const form = useForm({ defaultValues: { email: '', password: '' } });
    const signUp = useAuthentication('/auth/signup', form);
    const submitForm = form.handleSubmit(signUp.mutate);

    return (
        <OnboardingScreen
            title="Create your account"
            subtitle="Invited by your team? Use the address that the invite came to."
            links={
                <TextButton
                    prefix="Already have an account?"
                    label="Sign in"
                    onPress={() => router.dismissTo('/sign-in')}
                />
            }
        >
            <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField control={form.control} isNew onSubmitEditing={submitForm} />
            <Button
                label="Create account"
                loading={signUp.isPending}
                disabled={signUp.isDisabled}
                onPress={submitForm}
            />
            {signUp.error?.code === 'email_taken' && (
                <ForgotPasswordLink form={form} prefix="Is it your address?" label="Reset the password" />
            )}
        </OnboardingScreen>
    );
}
