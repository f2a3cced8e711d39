import mapValues from 'lodash/mapValues';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import { useDerivedRows } from '../../hooks/useRow';
import { UNIT_FILTERS } from './useUnitFilter';

/** The search field and status chips of `filter`, and the button that starts `selection`. */
export function UnitFilterBar({ filter, selection }) {
    const counts = useDerivedRows(filter.foundUnitIds, (units) =>
        mapValues(UNIT_FILTERS, ({ isMatch }) => units.filter(isMatch).length),
    );
    return (
        <>
            <View style={styles.searchLine}>
                <SearchField
                    value={filter.query}
                    onChangeText={filter.setQuery}
                    placeholder="Search units"
                    style={styles.search}
                />
                {selection.isAllowed && !selection.isActive && (
                    <IconButton icon={ListChecks} label="Select units" size={48} onPress={selection.start} />
                )}
            </View>
            <ChipRow>
                {Object.entries(UNIT_FILTERS).map(([status, { label }]) => (
                    <FilterChip
                        key={status}
                        label={`${label} ${counts[status]}`}
                        selected={status === filter.status}
                        onPress={() => filter.setStatus(status)}
                    />
                ))}
            </ChipRow>
        </>
    );
}

const styles = StyleSheet.create({
    searchLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    search: { flex: 1 },
});
