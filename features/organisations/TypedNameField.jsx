import Building2 from 'lucide-react-native/icons/building-2';

import { FormTextField } from '../../components/FormTextField';

const RULES = { validate: (name) => name.trim() !== '' || 'Type the organisation’s name to confirm.' };

/** The typed confirmation for deleting an organisation. The server compares the names. */
export function TypedNameField({ organisationName, ...fieldProps }) {
    return (
        <FormTextField
            rules={RULES}
            label="Type its name to confirm"
            icon={Building2}
            placeholder="Organisation name"
            hint={`Type “${organisationName}”.`}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            maxLength={120}
            returnKeyType="done"
            {...fieldProps}
        />
    );
}
