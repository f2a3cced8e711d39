import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { markLockedMode, ModeLockNote } from '../policies/UnitPolicyNotes';
import { CommandFailureNotice } from './CommandFailureNotice';
import { CommandStateBadge } from './CommandStateBadge';
import { FanControl } from './FanControl';
import { PowerControl } from './PowerControl';
import { SetpointControl } from './SetpointControl';
import { describeCommand } from './unitDescriptions';
import { getModeOption, MODE_OPTIONS } from './unitSettings';
import { useControlLock } from './useControlLock';
import { useSetpointDraft } from './useSetpointDraft';
import { useUnitCommands } from './useUnitCommands';

/** Every control shows the unit record. A requested value shows beside it until its command resolves. */
export function UnitControls({ unit, policies }) {
    const temperatureUnit = useTemperatureUnit();
    const lock = useControlLock(unit);
    const isStale = useIsOffline() || !unit.online;
    const commands = useUnitCommands(unit.id);
    const draft = useSetpointDraft((celsius) =>
        commands.sendCommand({ kind: 'setpoint', value: String(celsius) }),
    );

    const pendingSetpoint = commands.getPendingValue('setpoint');
    const failures = commands.statuses.filter((status) => status.state === 'failed');
    const tone = unit.power && !isStale ? getModeOption(unit.mode).tone : 'neutral';
    const modeOptions = MODE_OPTIONS.filter((option) => unit.modes.includes(option.value))
        .map((option) => markLockedMode(option, policies.mode_lock))
        .map((option) => (tone === 'neutral' ? { ...option, tone } : option));

    function getCommandProps(kind) {
        return {
            disabled: Boolean(lock),
            pendingValue: commands.getPendingValue(kind),
            onChange: (value) => {
                draft.commitNow();
                commands.sendCommand({ kind, value });
            },
        };
    }

    return (
        <>
            {lock && <Notice {...lock} />}
            <Card style={styles.card}>
                <PowerControl
                    {...getCommandProps('power')}
                    unit={unit}
                    isStale={isStale}
                    trailing={draft.value === null && <CommandStateBadge state={commands.overallState} />}
                />
                <SetpointControl
                    unit={unit}
                    limits={policies.setpoint_limits}
                    requestedValue={draft.value ?? (pendingSetpoint ? Number(pendingSetpoint) : null)}
                    tone={tone}
                    isStale={isStale}
                    disabled={Boolean(lock)}
                    onPreview={draft.previewValue}
                    onChange={draft.scheduleValue}
                />
                {failures.map(({ input, reason }) => (
                    <CommandFailureNotice
                        key={input.kind}
                        reason={reason}
                        description={describeCommand(input, temperatureUnit)}
                    />
                ))}
                <ChoiceTiles
                    {...getCommandProps('mode')}
                    label="Mode"
                    options={modeOptions}
                    value={unit.mode}
                />
                {policies.mode_lock && <ModeLockNote lock={policies.mode_lock} />}
                {unit.fan_speeds.length > 0 && (
                    <>
                        <Divider style={styles.divider} />
                        <FanControl
                            {...getCommandProps('fan')}
                            fanSpeeds={unit.fan_speeds}
                            value={unit.fan}
                            tone={tone}
                        />
                    </>
                )}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    divider: { marginVertical: spacing.xxs },
});
