import { useMutation } from '../../hooks/useMutation';
import { useRuntime } from '../../hooks/useRuntime';

/**
 * Posts the values of `form` and starts the session. The layouts' guards then leave the screen.
 *
 * @param {'/auth/signin' | '/auth/signup'} path
 */
export function useAuthentication(path, form) {
    const { startSession } = useRuntime();

    return useMutation(
        async (api, values) => {
            const tokens = await api.POST(path, { body: { ...values, email: values.email.trim() } });
            await startSession(tokens);
        },
        { form, errorFields: { invalid_credentials: 'password' } },
    );
}
