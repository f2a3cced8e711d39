import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii, spacing } from '../../constants/theme';

const ROW_COUNT = 7;

export function ParameterListSkeleton() {
    return (
        <SkeletonList rowCount={0}>
            <Skeleton height={48} radius={radii.pill} />
            <Skeleton width="80%" height={36} radius={radii.pill} />
            <ListGroup>
                {times(ROW_COUNT, (index) => (
                    <View key={index} style={styles.row}>
                        <View style={styles.lines}>
                            <Skeleton width="75%" height={14} />
                            <Skeleton width="45%" height={10} />
                        </View>
                        <Skeleton width={56} height={20} />
                    </View>
                ))}
            </ListGroup>
        </SkeletonList>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
    lines: { flex: 1, gap: spacing.sm },
});
