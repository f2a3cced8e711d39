import Fan from 'lucide-react-native/icons/fan';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, tones } from '../../constants/theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { FAN_OPTIONS, formatFanSpeed } from './unitSettings';

const ICON_SIZES = { low: 16, med: 21, high: 26, auto: 21 };

function FanButton({ option, tone, isSelected, isPending, disabled, onPress }) {
    const { foreground, background } = tones[tone];
    return (
        <Touchable
            role="radio"
            aria-label={`Fan ${option.label.toLowerCase()}`}
            aria-checked={isSelected}
            disabled={disabled}
            dimmed={disabled && !isSelected}
            onPress={onPress}
            style={styles.button}
        >
            <View
                style={[
                    styles.circle,
                    isPending && { borderColor: foreground, backgroundColor: background },
                    isSelected && { backgroundColor: foreground },
                ]}
            >
                <Fan size={ICON_SIZES[option.value]} color={isSelected ? colors.textOnFill : colors.text} />
            </View>
            <Text variant="badge" color={isSelected ? colors.text : colors.textSecondary}>
                {option.label}
            </Text>
        </Touchable>
    );
}

/** Offers `fanSpeeds`. A `value` outside them is shown as reported. */
export function FanControl({ fanSpeeds, value, pendingValue, tone = 'accent', disabled, onChange }) {
    const options = FAN_OPTIONS.filter((option) => fanSpeeds.includes(option.value));

    function selectSpeed(fanSpeed) {
        playSelectionHaptic();
        onChange(fanSpeed);
    }

    return (
        <>
            <View role="radiogroup" aria-label="Fan speed" style={styles.row}>
                {options.map((option) => (
                    <FanButton
                        key={option.value}
                        option={option}
                        tone={tone}
                        isSelected={option.value === value}
                        isPending={option.value === pendingValue}
                        disabled={disabled}
                        onPress={() => selectSpeed(option.value)}
                    />
                ))}
            </View>
            {value && !fanSpeeds.includes(value) ? (
                <Text variant="caption" align="center">
                    The unit reports fan speed “{formatFanSpeed(value)}”.
                </Text>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    button: { flex: 1, alignItems: 'center', gap: 6 },
    circle: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.transparent,
        backgroundColor: colors.control,
    },
});
