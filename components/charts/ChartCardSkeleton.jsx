import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

const BAR_HEIGHTS = ['55%', '70%', '60%', '90%', '75%', '40%', '50%', '80%', '65%', '85%'];

export function ChartCardSkeleton({ height }) {
    return (
        <Card style={[styles.card, { height }]}>
            <Skeleton width="45%" height={12} />
            <Skeleton width="30%" height={26} />
            <View style={styles.bars}>
                {BAR_HEIGHTS.map((barHeight) => (
                    <Skeleton key={barHeight} height={barHeight} style={styles.bar} />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    bar: { flex: 1 },
});
