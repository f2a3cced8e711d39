import { router } from 'expo-router';

import { TextButton } from '../../components/TextButton';

/** Opens the password reset with the address that `form` holds. */
export function ForgotPasswordLink({ form, ...buttonProps }) {
    function openReset() {
        router.push({ pathname: '/forgot-password', params: { email: form.getValues('email').trim() } });
    }
    return <TextButton label="Forgot password?" onPress={openReset} {...buttonProps} />;
}
