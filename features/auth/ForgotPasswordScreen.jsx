import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { EmailField } from './EmailField';
import { OnboardingScreen } from './OnboardingScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

export function ForgotPasswordScreen() {
    const { email: initialEmail = '' } = useLocalSearchParams();
    const { showToast } = useToast();
    const [reset, setReset] = useState(null);
    const form = useForm({ defaultValues: { email: initialEmail } });

    const codeRequest = useMutation(
        (api, { email }) => api.POST('/auth/forgot-password', { body: { email: email.trim() } }),
        {
            form,
            onSuccess: ({ reset_id: id }, { email }) => {
                if (reset) {
                    showToast({ message: 'New code sent. Use the newest e-mail.', tone: 'success' });
                }
                setReset({ id, email: email.trim() });
            },
        },
    );
    const submitForm = form.handleSubmit(codeRequest.mutate);

    if (reset) {
        return <ResetPasswordScreen reset={reset} codeRequest={codeRequest} onBack={() => setReset(null)} />;
    }
    return (
        <OnboardingScreen
            title="Forgot your password?"
            subtitle="We’ll e-mail you a code, so that you can choose a new one."
            header={<BackHeader title="Reset password" />}
        >
            <EmailField control={form.control} returnKeyType="send" onSubmitEditing={submitForm} />
            <Button
                label="Send code"
                loading={codeRequest.isPending}
                disabled={codeRequest.isDisabled}
                onPress={submitForm}
            />
        </OnboardingScreen>
    );
}
