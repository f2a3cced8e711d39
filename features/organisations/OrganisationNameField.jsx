import Building2 from 'lucide-react-native/icons/building-2';

import { FormTextField } from '../../components/FormTextField';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

function validateName(name) {
    const { length } = name.trim();
    return (
        (length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH) ||
        `Enter a name of ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters.`
    );
}

export function OrganisationNameField(fieldProps) {
    return (
        <FormTextField
            name="name"
            rules={{ validate: validateName }}
            label="Organisation name"
            icon={Building2}
            placeholder="Your company or customer"
            autoCapitalize="words"
            textContentType="organizationName"
            returnKeyType="done"
            {...fieldProps}
        />
    );
}
