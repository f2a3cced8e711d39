import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import { UnitRow } from '../units/UnitRow';
import { groupUnitsByZone } from './groupUnitsByZone';

function createItems(units) {
    const groups = groupUnitsByZone(units);
    const unzonedLabel = groups.length > 1 ? 'No zone' : 'Units';
    return groups.flatMap((group) => [
        {
            type: 'zone',
            key: `zone:${group.zone ?? ''}`,
            label: group.zone ?? unzonedLabel,
            units: group.units,
        },
        ...group.units.map((unit) => ({ type: 'unit', key: unit.id })),
    ]);
}

function renderItem({ item }) {
    if (item.type === 'zone') {
        return (
            <SectionLabel style={styles.zoneLabel}>
                {item.label} · {item.units.length}
            </SectionLabel>
        );
    }
    return <UnitRow unitId={item.key} />;
}

function RowGap() {
    return <View style={styles.rowGap} />;
}

/** `units` by zone. Takes the other props of ScreenList. */
export function SiteUnitList({ units, ...listProps }) {
    const items = useMemo(() => createItems(units), [units]);
    return (
        <ScreenList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            ItemSeparatorComponent={RowGap}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    zoneLabel: { paddingBottom: spacing.xxs },
    rowGap: { height: spacing.sm },
});
