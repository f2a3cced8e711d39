import Mail from 'lucide-react-native/icons/mail';

import { FormTextField } from '../../components/FormTextField';
import { EMAIL_RULES } from './credentialRules';

export function EmailField(fieldProps) {
    return (
        <FormTextField
            name="email"
            rules={EMAIL_RULES}
            label="E-mail"
            icon={Mail}
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            {...fieldProps}
        />
    );
}
