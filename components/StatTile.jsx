import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

/** One figure above its label. Tiles in a row share the width, and a long figure takes what it needs. */
export function StatTile({ value, label, color }) {
    return (
        <Card accessible label={`${label}: ${value}`} style={styles.tile}>
            <Text variant="metric" color={color} numberOfLines={1}>
                {value}
            </Text>
            <Text variant="caption" numberOfLines={1}>
                {label}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.md },
});
