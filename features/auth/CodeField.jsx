import KeyRound from 'lucide-react-native/icons/key-round';

import { FormTextField } from '../../components/FormTextField';

const CODE_LENGTH = 10;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

// A typing slip caught here costs none of the code's five attempts.
function validateCode(code) {
    return (
        code.replace(SEPARATOR_PATTERN, '').length === CODE_LENGTH ||
        `Enter the ${CODE_LENGTH} letters and digits from the e-mail.`
    );
}

/** A code that the server has mailed. */
export function CodeField(fieldProps) {
    return (
        <FormTextField
            name="code"
            rules={{ validate: validateCode }}
            label="Code"
            icon={KeyRound}
            placeholder="XXXXX-XXXXX"
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={40}
            returnKeyType="done"
            {...fieldProps}
        />
    );
}
