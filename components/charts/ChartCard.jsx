import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { Card } from '../Card';
import { Text } from '../Text';

/** A card around a chart. With `value`, the figure leads and `title` captions it. `trailing` is a legend or a badge. */
export function ChartCard({ title, value, suffix, trailing, children }) {
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Text variant={value ? 'caption' : 'subheading'} role="heading">
                        {title}
                    </Text>
                    {value ? (
                        <Text variant="metric" style={styles.value}>
                            {value}
                            {suffix ? <Text color={colors.textSecondary}> {suffix}</Text> : null}
                        </Text>
                    ) : null}
                </View>
                {trailing}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    titles: { flexShrink: 1 },
    value: { fontSize: 28, lineHeight: 36 },
});
