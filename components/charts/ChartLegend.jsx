import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Text } from '../Text';

export function ChartLegend({ series }) {
    return (
        <View aria-hidden style={styles.legend}>
            {series.map(({ label, color = colors.cool, dashed }) => (
                <View key={label} style={styles.entry}>
                    <View style={[dashed ? styles.dash : styles.dot, { backgroundColor: color }]} />
                    {dashed && <View style={[styles.dash, { backgroundColor: color }]} />}
                    <Text variant="caption" style={styles.label}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, flexShrink: 1 },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    dot: { width: 7, height: 7, borderRadius: radii.pill },
    dash: { width: 4, height: 2 },
    label: { marginLeft: spacing.xxs, fontSize: 12 },
});
