import { TextButton } from '../../components/TextButton';

/** Selects all of `unitIds`, or deselects them once all are selected. `scope` completes the accessible name. */
export function SelectAllButton({ selection, unitIds, scope }) {
    const areAllSelected = unitIds.length > 0 && unitIds.every(selection.isSelected);
    const label = areAllSelected ? 'Deselect all' : 'Select all';
    return (
        <TextButton
            label={label}
            aria-label={`${label} ${scope}`}
            disabled={unitIds.length === 0}
            onPress={() => selection.setSelected(unitIds, !areAllSelected)}
        />
    );
}
