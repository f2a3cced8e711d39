import Lock from 'lucide-react-native/icons/lock';

import { FormTextField } from '../../components/FormTextField';
import { MIN_PASSWORD_LENGTH, NEW_PASSWORD_RULES, PASSWORD_RULES } from './credentialRules';

const CURRENT_PASSWORD_PROPS = { rules: PASSWORD_RULES, autoComplete: 'current-password' };
const NEW_PASSWORD_PROPS = {
    rules: NEW_PASSWORD_RULES,
    autoComplete: 'new-password',
    passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};

/** `isNew` is for choosing a password: it checks the length, and lets a password manager suggest one. */
export function PasswordField({ isNew = false, ...fieldProps }) {
    return (
        <FormTextField
            name="password"
            label="Password"
            icon={Lock}
            secureTextEntry
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            {...(isNew ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS)}
            {...fieldProps}
        />
    );
}
