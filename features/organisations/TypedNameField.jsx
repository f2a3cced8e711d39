import { FormTextField } from '../../components/FormTextField';

const RULES = { validate: (name) => name.trim() !== '' || 'Type the organisation’s name to confirm.' };

/** The typed confirmation for deleting an organisation. The server compares the names. */
export function TypedNameField({ organisationName, ...fieldProps }) {
    return (
        <FormTextField
            rules={RULES}
            label="Type its name to confirm"
            hint={organisationName}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            maxLength={120}
            returnKeyType="done"
            {...fieldProps}
        />
    );
}
