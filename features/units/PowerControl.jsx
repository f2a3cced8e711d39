import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, shadows, spacing } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { playSelectionHaptic } from '../../utils/haptics';
import { formatTemperature } from '../../utils/temperature';
import { describePower } from './unitDescriptions';

/** `pendingValue` and the argument of `onChange` are 'on' or 'off'. */
export function PowerControl({ unit, pendingValue, isStale, disabled, onChange, trailing }) {
    const temperatureUnit = useTemperatureUnit();
    const isHighlighted = unit.power && !isStale;
    const roomText =
        unit.room_temp === null
            ? 'No room reading'
            : `Room ${formatTemperature(unit.room_temp, temperatureUnit)}`;

    function togglePower() {
        const willBeOn = pendingValue ? pendingValue === 'on' : unit.power;
        playSelectionHaptic();
        onChange(willBeOn ? 'off' : 'on');
    }

    return (
        <View style={styles.row}>
            <IconButton
                icon={Power}
                label="Power"
                role="switch"
                aria-checked={Boolean(unit.power)}
                variant={isHighlighted ? 'primary' : 'secondary'}
                size={52}
                disabled={disabled}
                onPress={togglePower}
                style={[isHighlighted && shadows.glow, pendingValue && styles.pending]}
            />
            <View style={styles.texts}>
                <Text variant="subheading" color={isStale ? colors.textSecondary : colors.text}>
                    {describePower(unit)}
                </Text>
                <Text variant="caption" color={pendingValue && colors.accentText}>
                    {pendingValue ? `Switching ${pendingValue}` : roomText}
                </Text>
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    texts: { flex: 1, marginLeft: spacing.xxs },
    pending: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accentText },
});
