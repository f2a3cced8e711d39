import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FilterChip } from '../../components/FilterChip';
import { NoResultsState } from '../../components/NoResultsState';
import { Notice } from '../../components/Notice';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../constants/theme';
import { matchesSearch } from '../../utils/search';
import { useControlLock } from '../units/useControlLock';
import { useUnitCommands } from '../units/useUnitCommands';
import { ParameterEditorSheet } from './ParameterEditorSheet';
import { ParameterRow } from './ParameterRow';
import { formatParameterCode } from './parameterValues';

const FILTERS = [
    { label: 'All', isMatch: () => true },
    { label: 'Writable', isMatch: (parameter) => parameter.writable },
    { label: 'Read-only', isMatch: (parameter) => !parameter.writable },
];

function openHistory({ unit_id: unitId, code }) {
    router.push({ pathname: `/units/${unitId}/parameter-history`, params: { code } });
}

function NoMatchesState({ query, filter, onShowAll }) {
    if (filter === FILTERS[0]) {
        return <NoResultsState query={query} />;
    }
    return (
        <EmptyState
            compact
            icon={ListFilter}
            tone="neutral"
            title={`No ${filter.label.toLowerCase()} parameters`}
            actionLabel="Show all"
            onAction={onShowAll}
        />
    );
}

/** The searchable `parameters` of `unit`, with their editor. The other props are ScreenList's. */
export function ParameterList({ unit, parameters, ...listProps }) {
    const [query, setQuery] = useState('');
    const [filter, setFilter] = useState(FILTERS[0]);
    const [editedParameterId, setEditedParameterId] = useState(null);
    const { open: openEditor, closeThen: closeEditorThen, props: editorProps } = useSheet();
    const lock = useControlLock(unit);
    const commands = useUnitCommands(unit.id);

    const searchResults = parameters.filter(({ code, label }) =>
        matchesSearch(query, code, formatParameterCode(code), label),
    );
    // Readings come before settings, each in the gateway's order.
    const listedParameters = sortBy(searchResults.filter(filter.isMatch), 'writable');

    const editParameter = useCallback(
        (parameter) => {
            setEditedParameterId(parameter.id);
            openEditor();
        },
        [openEditor],
    );

    function renderRow({ item: parameter, index }) {
        const writeStatus = commands.statuses.find(({ input }) => input.param_code === parameter.code);
        const readOnlyAction = parameter.value_type === 'number' ? openHistory : undefined;
        return (
            <ParameterRow
                parameterId={parameter.id}
                isFirst={index === 0}
                isLast={index === listedParameters.length - 1}
                isStale={Boolean(lock)}
                writeStatus={writeStatus}
                disabled={parameter.writable && (Boolean(lock) || writeStatus?.state === 'sending')}
                onPress={parameter.writable ? editParameter : readOnlyAction}
            />
        );
    }

    return (
        <>
            <View style={styles.filters}>
                <SearchField value={query} onChangeText={setQuery} placeholder="Search code or label" />
                <ChipRow>
                    {FILTERS.map((option) => (
                        <FilterChip
                            key={option.label}
                            label={`${option.label} ${searchResults.filter(option.isMatch).length}`}
                            selected={option === filter}
                            onPress={() => setFilter(option)}
                        />
                    ))}
                </ChipRow>
            </View>
            <ScreenList
                data={listedParameters}
                renderItem={renderRow}
                keyExtractor={(parameter) => parameter.id}
                ItemSeparatorComponent={null}
                ListHeaderComponent={lock && <Notice {...lock} />}
                ListEmptyComponent={
                    <NoMatchesState query={query} filter={filter} onShowAll={() => setFilter(FILTERS[0])} />
                }
                {...listProps}
            />
            <ParameterEditorSheet
                key={editedParameterId}
                {...editorProps}
                parameterId={editedParameterId}
                unitName={unit.name}
                lock={lock}
                onWrite={commands.sendCommand}
                onShowHistory={(parameter) => closeEditorThen(() => openHistory(parameter))}
            />
        </>
    );
}

const styles = StyleSheet.create({
    filters: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
