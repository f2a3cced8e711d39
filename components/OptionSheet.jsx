import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { matchesSearch } from '../utils/search';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Divider } from './Divider';
import { ListRow } from './ListRow';
import { NoResultsState } from './NoResultsState';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function SelectionMark({ isSelected, multiple }) {
    return (
        <View style={[styles.mark, multiple && styles.squareMark, isSelected && styles.selectedMark]}>
            {isSelected && <Check size={14} strokeWidth={3} color={colors.textOnAccent} />}
        </View>
    );
}

/**
 * Chooses among `options` of the form `{ value, label, description, icon, keywords }`. A single choice closes
 * the sheet. With `multiple`, `value` is an array and `onChange` runs when Done is pressed.
 */
export function OptionSheet({
    options,
    value,
    onChange,
    multiple = false,
    searchPlaceholder = 'Search',
    onClosed,
    ...sheetProps
}) {
    const [query, setQuery] = useState('');
    const [draftValues, setDraftValues] = useState(null);
    const selectedValues = multiple ? (draftValues ?? value) : [value];
    const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
    const matchingOptions = options.filter((option) =>
        matchesSearch(query, option.label, option.description, option.keywords),
    );

    function commitValue(newValue) {
        sheetProps.onClose();
        onChange(newValue);
    }

    function selectOption(option) {
        playSelectionHaptic();
        if (multiple) {
            setDraftValues(xor(selectedValues, [option.value]));
        } else {
            commitValue(option.value);
        }
    }

    function handleClosed() {
        setQuery('');
        setDraftValues(null);
        onClosed?.();
    }

    function renderOption({ item: option }) {
        const isSelected = selectedValues.includes(option.value);
        return (
            <ListRow
                role={multiple ? 'checkbox' : 'radio'}
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                trailing={<SelectionMark isSelected={isSelected} multiple={multiple} />}
                onPress={() => selectOption(option)}
            />
        );
    }

    return (
        <BottomSheet
            scrollable={false}
            fullHeight={isSearchable}
            onClosed={handleClosed}
            footer={multiple && <Button label="Done" onPress={() => commitValue(selectedValues)} />}
            {...sheetProps}
        >
            {isSearchable && (
                <SearchField
                    value={query}
                    onChangeText={setQuery}
                    placeholder={searchPlaceholder}
                    style={styles.search}
                />
            )}
            {/* Unlike FlashList, FlatList takes the height of its content, which a short sheet needs. */}
            <FlatList
                data={matchingOptions}
                keyExtractor={(option) => String(option.value)}
                renderItem={renderOption}
                initialNumToRender={14}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={query ? <NoResultsState query={query} /> : null}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.list}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
    list: { paddingHorizontal: spacing.gutter },
    mark: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1.5,
        borderColor: colors.textSecondary,
    },
    squareMark: { borderRadius: radii.small },
    selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});
