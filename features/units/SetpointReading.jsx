import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { colors, spacing } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperature, formatTemperatureValue, getTemperatureSymbol } from '../../utils/temperature';

/** The large number between a stepper's buttons, in the user's temperature unit. */
export function SetpointReading({ celsius, color, ...viewProps }) {
    const temperatureUnit = useTemperatureUnit();
    const isCompact = useIsCompactWidth();

    return (
        <View
            accessible
            aria-label={`Setpoint ${formatTemperature(celsius, temperatureUnit)}`}
            style={styles.reading}
            {...viewProps}
        >
            <Text
                variant="setpoint"
                color={color}
                tabular
                maxFontSizeMultiplier={1}
                style={isCompact && styles.compactNumber}
            >
                {formatTemperatureValue(celsius, temperatureUnit)}
            </Text>
            <Text
                variant="heading"
                color={colors.textSecondary}
                maxFontSizeMultiplier={1}
                style={styles.symbol}
            >
                {getTemperatureSymbol(temperatureUnit)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    reading: { flexDirection: 'row', gap: spacing.xxs },
    compactNumber: { fontSize: 52, lineHeight: 62 },
    symbol: { marginTop: spacing.sm },
});
