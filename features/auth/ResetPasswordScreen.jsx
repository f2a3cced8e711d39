import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { getNextFieldProps } from '../../components/getNextFieldProps';
import { TextButton } from '../../components/TextButton';
import { useMutation } from '../../hooks/useMutation';
import { useRuntime } from '../../hooks/useRuntime';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { OnboardingScreen } from './OnboardingScreen';

/** The second step of a reset. `reset` is `{ id, email }`, and `codeRequest` the mutation that mails a code. */
export function ResetPasswordScreen({ reset, codeRequest, onBack }) {
    const { startSession } = useRuntime();
    const form = useForm({ defaultValues: { code: '', new_password: '' } });

    // Two mutations, so that a retry after a failed profile load does not send the used code again.
    const signIn = useMutation((_api, tokens) => startSession(tokens));
    const passwordReset = useMutation(
        (api, values) => api.POST('/auth/reset-password', { body: { reset_id: reset.id, ...values } }),
        { form, onSuccess: signIn.mutate },
    );
    const submitForm = form.handleSubmit(passwordReset.mutate);

    return (
        <OnboardingScreen
            title="Check your e-mail"
            subtitle={`If ${reset.email} has an account, a code is on its way. It works for 30 minutes.`}
            header={<BackHeader title="Reset password" onBack={onBack} />}
            links={
                <TextButton
                    prefix="Nothing arrived?"
                    label="Send a new code"
                    disabled={codeRequest.isPending || codeRequest.isDisabled}
                    onPress={() => codeRequest.mutate({ email: reset.email })}
                />
            }
        >
            <CodeField control={form.control} {...getNextFieldProps(form, 'new_password')} />
            <NewPasswordField control={form.control} onSubmitEditing={submitForm} />
            <Button
                label="Set new password"
                loading={passwordReset.isPending || signIn.isPending}
                disabled={passwordReset.isDisabled}
                onPress={submitForm}
            />
        </OnboardingScreen>
    );
}
