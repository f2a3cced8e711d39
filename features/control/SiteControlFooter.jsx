import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRows } from '../../hooks/useRow';
import { ZoneSheet } from '../commissioning/ZoneSheet';
import { sortUnitsByZone } from '../sites/groupUnitsByZone';
import { GroupCommandSheet } from './GroupCommandSheet';
import { GroupProgress } from './GroupProgress';
import { describeUnits, GROUP_SETTINGS } from './groupSettings';
import { SelectionBar } from './SelectionBar';

const ACTIONS = { ...GROUP_SETTINGS, zone: { label: 'Zone', icon: LayoutGrid } };

function ActionSheet({ kind, unitIds, site, control }) {
    const { actionSheet, groupCommand, selection } = control;
    const units = useRows(unitIds);

    return kind === 'zone' ? (
        <ZoneSheet
            {...actionSheet.props}
            site={site}
            units={units}
            subtitle={describeUnits(units)}
            onSaved={() => actionSheet.closeThen(selection.end)}
        />
    ) : (
        <GroupCommandSheet
            {...actionSheet.props}
            kind={kind}
            units={units}
            sending={groupCommand.sending}
            onSubmit={groupCommand.send}
        />
    );
}

/** The selection bar with its sheets, under the progress of the latest group command. */
export function SiteControlFooter({ site, control }) {
    const { selection, groupCommand, actionSheet, progressSheet } = control;
    const isOffline = useIsOffline();
    // `key` gives each opening of the sheet fresh state.
    const [action, setAction] = useState(null);

    function openAction(kind) {
        const unitIds = sortUnitsByZone(site.units)
            .map((unit) => unit.id)
            .filter(selection.isSelected);
        setAction({ kind, unitIds, key: (action?.key ?? 0) + 1 });
        actionSheet.open();
    }

    return (
        <>
            {groupCommand.group && <GroupProgress groupCommand={groupCommand} sheet={progressSheet} />}
            {selection.isActive && (
                <SelectionBar
                    selectedCount={selection.unitIds.length}
                    actions={Object.entries(ACTIONS).map(([kind, { icon, label }]) => ({
                        icon,
                        label,
                        onPress: () => openAction(kind),
                    }))}
                    disabled={isOffline || selection.unitIds.length === 0}
                    onClose={selection.end}
                />
            )}
            {action && (
                <ActionSheet
                    key={action.key}
                    kind={action.kind}
                    unitIds={action.unitIds}
                    site={site}
                    control={control}
                />
            )}
        </>
    );
}
