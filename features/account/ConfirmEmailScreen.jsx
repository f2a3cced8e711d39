import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { FormScreen } from '../../components/connected/FormScreen';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { colors } from '../../constants/theme';
import { useMutation } from '../../hooks/useMutation';
import { useReloadProfile } from '../../hooks/useReloadProfile';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { navigateBack } from '../../utils/navigation';
import { CodeField } from '../auth/CodeField';

const HEADER = <BackHeader title="Confirm e-mail" />;

function CodeStep({ email, codeRequest }) {
    const reloadProfile = useReloadProfile();
    const form = useForm({ defaultValues: { code: '' } });
    const confirmation = useMutation(
        (api, body) => api.POST('/me/email/confirm', { body }).then(reloadProfile),
        {
            form,
        },
    );
    const submitForm = form.handleSubmit(confirmation.mutate);

    return (
        <FormScreen
            header={HEADER}
            mutation={confirmation}
            submitLabel="Confirm address"
            onSubmit={submitForm}
        >
            <Text color={colors.textSecondary}>
                Enter the code that we sent to {email}. It works for 30 minutes.
            </Text>
            <CodeField control={form.control} onSubmitEditing={submitForm} />
            <TextButton
                prefix="Nothing arrived?"
                label="Send a new code"
                disabled={codeRequest.isPending || codeRequest.isDisabled}
                onPress={() => codeRequest.mutate()}
            />
        </FormScreen>
    );
}

export function ConfirmEmailScreen() {
    const { email, email_confirmed: isConfirmed } = useSession((session) => session.profile);
    const { showToast } = useToast();
    const [isCodeSent, setIsCodeSent] = useState(false);
    const codeRequest = useMutation((api) => api.POST('/me/email/send-code'), {
        onSuccess: () => {
            if (isCodeSent) {
                showToast({ message: 'New code sent. Use the newest e-mail.', tone: 'success' });
            }
            setIsCodeSent(true);
        },
    });

    if (isConfirmed) {
        return (
            <Screen header={HEADER}>
                <EmptyState
                    icon={MailCheck}
                    tone="success"
                    title="Address confirmed"
                    message={`Plenum can now send alerts to ${email}.`}
                    actionLabel="Done"
                    onAction={navigateBack}
                />
            </Screen>
        );
    }
    if (isCodeSent) {
        return <CodeStep email={email} codeRequest={codeRequest} />;
    }
    return (
        <FormScreen
            header={HEADER}
            mutation={codeRequest}
            submitLabel="Send code"
            onSubmit={() => codeRequest.mutate()}
        >
            <EmptyState
                icon={MailCheck}
                title="Is this your address?"
                message={`Alert e-mail goes only to a confirmed address. We’ll send a code to ${email}.`}
            />
        </FormScreen>
    );
}
