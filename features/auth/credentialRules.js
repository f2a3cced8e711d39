const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@.]+(\.[^\s@.]+)+\s*$/;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const EMAIL_RULES = {
    required: 'Enter your e-mail address.',
    pattern: { value: EMAIL_PATTERN, message: 'Enter an address such as name@example.com.' },
};

export const PASSWORD_RULES = { required: 'Enter your password.' };

export const NEW_PASSWORD_RULES = {
    required: 'Choose a password.',
    minLength: { value: MIN_PASSWORD_LENGTH, message: `Use at least ${MIN_PASSWORD_LENGTH} characters.` },
    maxLength: { value: MAX_PASSWORD_LENGTH, message: `Use at most ${MAX_PASSWORD_LENGTH} characters.` },
};
