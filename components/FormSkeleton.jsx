import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';

export function FormSkeleton({ fieldCount }) {
    return (
        <SkeletonList rowCount={0}>
            {times(fieldCount, (index) => (
                <View key={index} style={styles.field}>
                    <Skeleton width="25%" height={12} />
                    <Skeleton height={sizes.field} radius={radii.pill} />
                </View>
            ))}
        </SkeletonList>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.md, paddingTop: spacing.sm },
});
