import { PasswordField } from './PasswordField';

/** The `new_password` of a form that replaces a password. */
export function NewPasswordField(fieldProps) {
    return <PasswordField name="new_password" label="New password" isNew {...fieldProps} />;
}
