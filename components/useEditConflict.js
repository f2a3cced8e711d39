import { useEffect } from 'react';

import { useSheet } from './useSheet';

/**
 * Handles a save over someone's newer edit, for a `form` whose values include the `version` that they started from.
 * Pass `handleSaveError` to `useMutation` as `onError`, and the result to `EditConflictSheet`.
 *
 * @param {object} storedValues The form's values for the row as last loaded.
 * @param {() => void} onReload Loads the row again.
 */
export function useEditConflict(form, storedValues, onReload) {
    const sheet = useSheet();
    const { isDirty } = form.formState;

    // An untouched form follows the stored row, which at first can be an older copy from the cache.
    useEffect(() => {
        if (!isDirty && storedValues.version !== form.getValues('version')) {
            form.reset(storedValues);
        }
    }, [form, storedValues, isDirty]);

    function handleSaveError({ code }) {
        if (code === 'edit_conflict') {
            sheet.open();
        }
        return code === 'edit_conflict';
    }

    function loadNewerVersion() {
        sheet.close();
        form.reset(storedValues);
        onReload();
    }

    function overwriteNewerVersion(saveValues) {
        sheet.closeThen(() => saveValues({ ...form.getValues(), version: null }));
    }

    return { sheetProps: sheet.props, handleSaveError, loadNewerVersion, overwriteNewerVersion };
}
