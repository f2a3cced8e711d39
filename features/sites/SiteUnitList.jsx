import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { RowGap } from '../../components/RowGap';
import { ScreenList } from '../../components/ScreenList';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../constants/theme';
import { SelectAllButton } from '../control/SelectAllButton';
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
            unitIds: group.units.map((unit) => unit.id),
        },
        ...group.units.map((unit) => ({ type: 'unit', key: unit.id })),
    ]);
}

function renderItem({ item, extraData: selection }) {
    if (item.type === 'zone') {
        const action = selection.isAllowed && (
            <SelectAllButton selection={selection} unitIds={item.unitIds} scope={`in ${item.label}`} />
        );
        return (
            <SectionLabel action={action} style={styles.zoneLabel}>
                {item.label} · {item.unitIds.length}
            </SectionLabel>
        );
    }
    return (
        <UnitRow
            unitId={item.key}
            isSelected={selection.isActive ? selection.isSelected(item.key) : undefined}
            setSelected={selection.isAllowed ? selection.setSelected : undefined}
        />
    );
}

/** `units` by zone. Takes the other props of ScreenList. */
export function SiteUnitList({ units, selection, ...listProps }) {
    const items = useMemo(() => createItems(units), [units]);
    return (
        <ScreenList
            data={items}
            extraData={selection}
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
});
