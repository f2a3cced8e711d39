import { fillField, pressButton } from './userActions.js';

/** Opens the editor of the row with `label` on Service Parameters, and types `text` into it. */
export async function typeParameterValue(page, label, text) {
    await openParameterEditor(page, label);
    await fillField(page, 'New value', text);
}

/** Searches first, because the list mounts only the rows near the viewport. */
export async function openParameterEditor(page, label) {
    await fillField(page, 'Search code or label', label);
    await pressButton(page, new RegExp(`^${label}`));
}

export async function confirmParameterChange(page) {
    await pressButton(page, 'Review change');
    await pressButton(page, 'Write to unit');
}
