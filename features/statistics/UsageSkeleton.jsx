import { ChartCardSkeleton } from '../../components/charts/ChartCardSkeleton';
import { SkeletonList } from '../../components/SkeletonList';

export function UsageSkeleton() {
    return (
        <SkeletonList rowCount={0}>
            <ChartCardSkeleton height={270} />
            <ChartCardSkeleton height={210} />
        </SkeletonList>
    );
}
