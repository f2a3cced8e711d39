import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChartCardSkeleton } from '../../components/charts/ChartCardSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii, spacing } from '../../constants/theme';
import { FAN_OPTIONS, MODE_OPTIONS } from './unitSettings';

function ButtonSkeleton() {
    return <Skeleton width={52} height={52} radius={radii.pill} />;
}

export function UnitDetailSkeleton() {
    return (
        <SkeletonList rowCount={0}>
            <Card style={styles.card}>
                <View style={styles.row}>
                    <ButtonSkeleton />
                    <Skeleton width="40%" />
                </View>
                <View style={[styles.row, styles.spread]}>
                    <ButtonSkeleton />
                    <Skeleton width="40%" height={64} radius={radii.tile} />
                    <ButtonSkeleton />
                </View>
                <Skeleton height={6} />
                <View style={styles.row}>
                    {times(MODE_OPTIONS.length, (index) => (
                        <Skeleton key={index} height={58} radius={radii.tile} style={styles.tile} />
                    ))}
                </View>
                <View style={[styles.row, styles.spread]}>
                    {times(FAN_OPTIONS.length, (index) => (
                        <ButtonSkeleton key={index} />
                    ))}
                </View>
            </Card>
            <ChartCardSkeleton height={200} />
        </SkeletonList>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xxl },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    spread: { justifyContent: 'space-between' },
    tile: { flex: 1 },
});
