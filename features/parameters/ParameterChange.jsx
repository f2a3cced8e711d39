import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, sizes, spacing } from '../../constants/theme';

// Longer values, which only text and options have, do not fit half a card in large type.
const MAX_LARGE_VALUE_LENGTH = 9;

function LabelledValue({ label, value, variant, color }) {
    return (
        <View style={styles.side}>
            <Text variant="label">{label}</Text>
            <Text variant={variant} color={color} align="center">
                {value}
            </Text>
        </View>
    );
}

/** `oldValue` → `newValue`, both already formatted. */
export function ParameterChange({ oldValue, newValue }) {
    const isLong = Math.max(oldValue.length, newValue.length) > MAX_LARGE_VALUE_LENGTH;
    const variant = isLong ? 'subheading' : 'metric';
    return (
        <Card accessible label={`From ${oldValue} to ${newValue}`} style={styles.card}>
            <LabelledValue label="Now" value={oldValue} variant={variant} color={colors.textSecondary} />
            <ArrowRight size={sizes.icon} color={colors.textSecondary} />
            <LabelledValue label="New" value={newValue} variant={variant} color={colors.accentText} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    side: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: spacing.xs },
});
