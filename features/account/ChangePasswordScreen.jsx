import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { FormScreen } from '../../components/connected/FormScreen';
import { getNextFieldProps } from '../../components/getNextFieldProps';
import { Notice } from '../../components/Notice';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { navigateBack } from '../../utils/navigation';
import { NewPasswordField } from '../auth/NewPasswordField';
import { PasswordField } from '../auth/PasswordField';

export function ChangePasswordScreen() {
    const { showToast } = useToast();
    const form = useForm({ defaultValues: { current_password: '', new_password: '' } });
    const change = useMutation((api, body) => api.PUT('/me/password', { body }), {
        form,
        onSuccess: () => {
            showToast({ message: 'Password changed.', tone: 'success' });
            navigateBack();
        },
    });
    const submitForm = form.handleSubmit(change.mutate);

    return (
        <FormScreen
            header={<BackHeader title="Change password" />}
            mutation={change}
            submitLabel="Save password"
            onSubmit={submitForm}
        >
            <PasswordField
                control={form.control}
                name="current_password"
                label="Current password"
                {...getNextFieldProps(form, 'new_password')}
            />
            <NewPasswordField control={form.control} onSubmitEditing={submitForm} />
            <Notice message="You stay signed in here. Your other devices are signed out." />
        </FormScreen>
    );
}
