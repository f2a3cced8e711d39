import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { radii } from '../../constants/theme';

export function UsageSkeleton() {
    return (
        <SkeletonList rowCount={0}>
            <Skeleton height={270} radius={radii.card} />
            <Skeleton height={210} radius={radii.card} />
        </SkeletonList>
    );
}
