import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** Cards in the shape of list rows, led by an icon or ended by a badge. `children` are skeletons that stand above them. */
export function SkeletonList({ rowCount = 4, rowHeight = 72, hasIcons = true, children }) {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
            {children}
            {times(rowCount, (index) => (
                <Card key={index} style={[styles.row, { height: rowHeight }]}>
                    {hasIcons && (
                        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
                    )}
                    <View style={styles.lines}>
                        <Skeleton width="55%" height={14} />
                        <Skeleton width="80%" height={10} />
                    </View>
                    {!hasIcons && <Skeleton width={64} height={26} radius={radii.pill} />}
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 0 },
    lines: { flex: 1, gap: spacing.sm },
});
