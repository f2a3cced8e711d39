import xor from 'lodash/xor';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { matchesSearch } from '../utils/search';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Divider } from './Divider';
import { NoResultsState } from './NoResultsState';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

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
        return (
            <OptionRow
                multiple={multiple}
                isSelected={selectedValues.includes(option.value)}
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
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
});
