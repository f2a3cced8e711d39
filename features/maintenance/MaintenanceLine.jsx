import HardHat from 'lucide-react-native/icons/hard-hat';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';

/** The line of a unit's row while it is in maintenance mode. */
export function MaintenanceLine({ unit }) {
    return (
        <View style={styles.line}>
            <HardHat size={13} strokeWidth={2.4} color={colors.info} />
            <Text variant="captionMedium" color={colors.info} numberOfLines={1} style={styles.text}>
                {['Maintenance', unit.maintenance_by_name].filter(Boolean).join(' · ')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1 },
});
