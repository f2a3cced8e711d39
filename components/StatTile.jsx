import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { Card } from './Card';
import { Text } from './Text';
import { useIsCompactWidth } from './useIsCompactWidth';

/** One figure above its label. Tiles in a row share the width, and a long figure takes what it needs. */
export function StatTile({ value, label, color }) {
    const isCompact = useIsCompactWidth();
    return (
        <Card accessible label={`${label}: ${value}`} style={[styles.tile, isCompact && styles.compactTile]}>
            <Text
                variant={isCompact ? 'heading' : 'metric'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {value}
            </Text>
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                {label}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.md },
    compactTile: { alignItems: 'center', paddingHorizontal: spacing.xs },
});
