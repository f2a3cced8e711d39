import { ConfirmationSheet } from './ConfirmationSheet';
import { TextButton } from './TextButton';

/** `editConflict` is the result of `useEditConflict`. `onSave` gets the form's values, with a null `version`. */
export function EditConflictSheet({ subject, editConflict, onSave }) {
    return (
        <ConfirmationSheet
            {...editConflict.sheetProps}
            title={`Someone else changed this ${subject}`}
            message="They saved while you were editing. Loading their version discards your changes."
            cancelLabel="Keep editing"
            confirmLabel="Load theirs"
            onConfirm={editConflict.loadNewerVersion}
        >
            <TextButton
                label="Save mine instead"
                align="left"
                onPress={() => editConflict.overwriteNewerVersion(onSave)}
            />
        </ConfirmationSheet>
    );
}
