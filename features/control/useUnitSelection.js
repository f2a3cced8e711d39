import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useMemo, useState } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { playSelectionHaptic } from '../../utils/haptics';

// From the back buttons, and from iOS's back swipe.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Multi-select among `units`. `unitIds` are the selected ones that still exist, whether or not a filter hides them.
 * While the selection is active, going back ends it and stays on the screen.
 */
export function useUnitSelection(units) {
    const navigation = useNavigation();
    const isAllowed = usePermission('unit.control');
    // Null while inactive. An active selection can be empty.
    const [selectedIds, setSelectedIds] = useState(null);
    const isActive = isAllowed && selectedIds !== null && units?.length > 0;

    const start = useCallback(() => setSelectedIds(new Set()), []);
    const end = useCallback(() => setSelectedIds(null), []);
    const setSelected = useCallback((unitIds, isSelected) => {
        playSelectionHaptic();
        setSelectedIds((currentIds) => {
            const nextIds = new Set(currentIds);
            unitIds.forEach((unitId) => (isSelected ? nextIds.add(unitId) : nextIds.delete(unitId)));
            return nextIds;
        });
    }, []);

    usePreventRemove(isActive, ({ data: { action } }) => {
        if (BACK_ACTION_TYPES.includes(action.type)) {
            end();
        } else {
            navigation.dispatch(action);
        }
    });

    return useMemo(() => {
        const isSelected = (unitId) => isActive && selectedIds.has(unitId);
        const unitIds = (units ?? []).map((unit) => unit.id).filter(isSelected);
        return { isAllowed, isActive, unitIds, isSelected, start, end, setSelected };
    }, [isAllowed, isActive, selectedIds, units, start, end, setSelected]);
}
