import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { useSheet } from '../../components/useSheet';
import { colors, spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatDayHeading } from '../../utils/calendarDate';
import { getCalendarDate } from '../../utils/time';
import { AuditEntrySheet } from './AuditEntrySheet';
import { AuditRow } from './AuditRow';

/** One flat list of day headings and entries, so that a day with many entries is still virtualised. */
function createListItems(entries, timeZone) {
    const entriesByDate = groupBy(entries, (entry) => getCalendarDate(entry.at, timeZone));
    return Object.entries(entriesByDate).flatMap(([date, dayEntries]) => [
        { key: date, date },
        ...dayEntries.map((entry, index) => ({
            key: entry.id,
            entry,
            isFirst: index === 0,
            isLast: index === dayEntries.length - 1,
        })),
    ]);
}

/** The button is for retrying a page that failed to load, since the list's end is then already reached. */
function ListFooter({ audit }) {
    const isOffline = useIsOffline();
    return (
        <View style={styles.footer}>
            {audit.isLoadingMore ? (
                <ActivityIndicator aria-label="Loading older entries" color={colors.accentText} />
            ) : (
                <TextButton label="Show older entries" disabled={isOffline} onPress={audit.loadMore} />
            )}
        </View>
    );
}

/** `audit` is the paged resource, and `filters` the result of `useAuditFilters`. */
export function AuditList({ audit, filters }) {
    const { items, timezone } = audit.data;
    const listItems = useMemo(() => createListItems(items, timezone), [items, timezone]);
    const [selectedEntry, setSelectedEntry] = useState(null);
    const sheet = useSheet();

    function openEntry(entry) {
        setSelectedEntry(entry);
        sheet.open();
    }

    function filterBySelectedUnit() {
        const unit = { id: selectedEntry.unit_id, name: selectedEntry.unit_name };
        sheet.closeThen(() => filters.update({ unit }));
    }

    function renderItem({ item: { date, entry, isFirst, isLast }, index }) {
        return entry ? (
            <AuditRow
                entry={entry}
                timeZone={timezone}
                isFirst={isFirst}
                isLast={isLast}
                onPress={openEntry}
            />
        ) : (
            <SectionLabel style={[styles.heading, index > 0 && styles.laterHeading]}>
                {formatDayHeading(date, filters.today)}
            </SectionLabel>
        );
    }

    return (
        <>
            <ScreenList
                data={listItems}
                keyExtractor={(item) => item.key}
                getItemType={(item) => (item.entry ? 'entry' : 'heading')}
                renderItem={renderItem}
                ItemSeparatorComponent={null}
                ListFooterComponent={audit.hasMore ? <ListFooter audit={audit} /> : null}
                onEndReached={audit.loadMore}
                onEndReachedThreshold={1}
                onRefresh={audit.refresh}
                refreshing={audit.isRefreshing}
            />
            {selectedEntry && (
                <AuditEntrySheet
                    {...sheet.props}
                    entry={selectedEntry}
                    timeZone={timezone}
                    siteTimeZone={filters.sites.find(({ id }) => id === selectedEntry.site_id)?.timezone}
                    onFilterByUnit={
                        selectedEntry.unit_name && !filters.values.unit ? filterBySelectedUnit : null
                    }
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
    laterHeading: { paddingTop: spacing.gutter },
    footer: { alignItems: 'center', justifyContent: 'center', minHeight: 64 },
});
