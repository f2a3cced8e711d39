import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../utils/numbers';
import { FanControl } from '../units/FanControl';
import { DEFAULT_SETPOINT, snapSetpoint } from '../units/unitSettings';
import { GroupSetpointPicker } from './GroupSetpointPicker';
import { combineSetpointRanges, describeUnits, getCommonValue, GROUP_SETTINGS } from './groupSettings';

function getInitialValue(kind, units) {
    return kind === 'setpoint'
        ? snapSetpoint(getCommonValue(units, 'setpoint') ?? DEFAULT_SETPOINT, combineSetpointRanges(units))
        : null;
}

function ValuePicker({ kind, units, options, ...valueProps }) {
    switch (kind) {
        case 'setpoint':
            return <GroupSetpointPicker range={combineSetpointRanges(units)} {...valueProps} />;
        case 'fan':
            return <FanControl fanSpeeds={options.map(({ value }) => value)} {...valueProps} />;
        default:
            return <ChoiceTiles label={GROUP_SETTINGS[kind].label} options={options} {...valueProps} />;
    }
}

/** Chooses the value of a `kind` command for `units`. `sending` is the mutation that `onSubmit(input)` starts. */
export function GroupCommandSheet({ kind, units, sending, onSubmit, ...sheetProps }) {
    const { label, listOptions } = GROUP_SETTINGS[kind];
    const [value, setValue] = useState(() => getInitialValue(kind, units));
    const offlineCount = units.filter((unit) => !unit.online).length;
    const options = listOptions?.(units);

    function submitCommand() {
        onSubmit({ kind, value: String(value), unit_ids: units.map((unit) => unit.id) });
    }

    return (
        <BottomSheet
            {...sheetProps}
            title={label}
            subtitle={describeUnits(units)}
            footer={
                <Button
                    label={`Apply to ${formatCount(units.length, 'unit')}`}
                    loading={sending.isPending}
                    disabled={value === null || sending.isDisabled}
                    onPress={submitCommand}
                />
            }
        >
            <ValuePicker kind={kind} units={units} options={options} value={value} onChange={setValue} />
            {options?.length === 0 && (
                <Notice tone="neutral" message="These units don’t have this setting." />
            )}
            {offlineCount > 0 && (
                <Notice
                    tone="warning"
                    icon={CloudOff}
                    message={`${formatCount(offlineCount, 'offline unit')} won’t get the command.`}
                />
            )}
            {sending.errorMessage && <Notice tone="critical" message={sending.errorMessage} />}
        </BottomSheet>
    );
}
