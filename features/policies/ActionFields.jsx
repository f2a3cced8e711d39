import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../constants/theme';
import { DEFAULT_SETPOINT, FAN_OPTIONS, MODE_OPTIONS } from '../units/unitSettings';
import { SetpointStepper } from './SetpointStepper';

const KEEP_OPTION = { value: null, label: 'Keep' };
const POWER_OPTIONS = [KEEP_OPTION, { value: true, label: 'On' }, { value: false, label: 'Off' }];
const MODE_TILES = [{ ...KEEP_OPTION, icon: Minus }, ...MODE_OPTIONS];
const FAN_TILES = [KEEP_OPTION, ...FAN_OPTIONS];

/** Edits a schedule entry's action. A field that is kept is absent from it, and a switch-off sets nothing else. */
export function ActionFields({ action, error, onChange }) {
    const changeField = (field) => (value) => onChange(omitBy({ ...action, [field]: value }, isNil));
    const hasSetpoint = action.setpoint !== undefined;

    return (
        <>
            <Field label="Power" error={error}>
                <SegmentedControl
                    label="Power"
                    options={POWER_OPTIONS}
                    value={action.power ?? null}
                    onChange={(power) =>
                        power === false ? onChange({ power }) : changeField('power')(power)
                    }
                />
            </Field>
            {action.power !== false && (
                <>
                    <Field label="Mode">
                        <ChoiceTiles
                            label="Mode"
                            options={MODE_TILES}
                            value={action.mode ?? null}
                            onChange={changeField('mode')}
                        />
                    </Field>
                    <Field label="Setpoint">
                        <View style={styles.setpoint}>
                            {hasSetpoint ? (
                                <SetpointStepper
                                    label="setpoint"
                                    value={action.setpoint}
                                    onChange={changeField('setpoint')}
                                />
                            ) : (
                                <Text color={colors.textSecondary}>Keep as it is</Text>
                            )}
                            <Switch
                                label="Change the setpoint"
                                value={hasSetpoint}
                                onValueChange={(isSet) =>
                                    changeField('setpoint')(isSet ? DEFAULT_SETPOINT : null)
                                }
                            />
                        </View>
                    </Field>
                    <Field label="Fan speed">
                        <ChoiceTiles
                            label="Fan speed"
                            options={FAN_TILES}
                            value={action.fan ?? null}
                            onChange={changeField('fan')}
                        />
                    </Field>
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    setpoint: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: sizes.touchTarget,
    },
});
