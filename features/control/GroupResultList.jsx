import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useRow } from '../../hooks/useRow';
import { getResultStatus, RESULT_STATES } from './groupResults';

const ResultRow = memo(function ResultRowContent({ unitId, state, reason }) {
    const unit = useRow(unitId);
    const { label, tone, icon } = RESULT_STATES[state];
    return (
        <ListRow
            accessible
            title={unit?.name ?? 'Retired unit'}
            subtitle={upperFirst(reason)}
            trailing={<Badge label={label} tone={tone} icon={icon} />}
        />
    );
});

/** Lists the units that have a problem first. */
export function GroupResultList({ results }) {
    const items = results.map((result) => ({ unitId: result.unit_id, ...getResultStatus(result) }));
    return (
        <FlashList
            data={sortBy(items, (item) => !item.reason)}
            keyExtractor={(item) => item.unitId}
            renderItem={({ item }) => <ResultRow {...item} />}
            ItemSeparatorComponent={Divider}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter },
});
