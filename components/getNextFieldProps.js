/** The props of a text field whose return key moves to the field `nextName` of `form` and keeps the keyboard open. */
export function getNextFieldProps(form, nextName) {
    return {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
    };
}
