import upperFirst from 'lodash/upperFirst';
import { Platform, StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { OptionRow } from '../../components/OptionRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { typography } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { playSelectionHaptic } from '../../utils/haptics';
import { BOOLEAN_OPTIONS, describeRange, getDisplayRange, getParameterSymbol } from './parameterValues';

const LABEL = 'New value';
// The limit of a command's value.
const MAX_TEXT_LENGTH = 200;
const MAX_NUMBER_LENGTH = 12;
// The decimal pad of iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

function TextEditor({ value, error, onChange, onSubmit, parameter, ...fieldProps }) {
    return (
        <TextField
            label={LABEL}
            value={value}
            error={error}
            autoFocus
            selectTextOnFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            {...fieldProps}
        />
    );
}

function NumberEditor({ parameter, ...editorProps }) {
    const temperatureUnit = useTemperatureUnit();
    const isSigned = getDisplayRange(parameter, temperatureUnit).min < 0;
    return (
        <TextEditor
            {...editorProps}
            suffix={getParameterSymbol(parameter, temperatureUnit)}
            hint={upperFirst(describeRange(parameter, temperatureUnit))}
            keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            maxLength={MAX_NUMBER_LENGTH}
            inputStyle={styles.numberInput}
        />
    );
}

function EnumEditor({ parameter, value, onChange }) {
    function selectOption(option) {
        playSelectionHaptic();
        onChange(option);
    }

    return (
        <View role="radiogroup" aria-label={LABEL}>
            <ListGroup>
                {parameter.options?.map((option) => (
                    <OptionRow
                        key={option}
                        title={option}
                        isSelected={option === value}
                        onPress={() => selectOption(option)}
                    />
                ))}
            </ListGroup>
        </View>
    );
}

function BooleanEditor({ value, onChange }) {
    return <SegmentedControl label={LABEL} options={BOOLEAN_OPTIONS} value={value} onChange={onChange} />;
}

const EDITORS = { number: NumberEditor, enum: EnumEditor, bool: BooleanEditor, text: TextEditor };

/** The editor for the type of `parameter`. `value` is text, in the measurement unit on screen. */
export function ParameterInput(props) {
    const Editor = EDITORS[props.parameter.value_type];
    return <Editor {...props} />;
}

const styles = StyleSheet.create({
    numberInput: { fontFamily: typography.metric.fontFamily, fontSize: typography.metric.fontSize },
});
