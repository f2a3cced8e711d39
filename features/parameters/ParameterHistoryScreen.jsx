import { useState } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { ChartCardSkeleton } from '../../components/charts/ChartCardSkeleton';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { ResourcePlaceholder } from '../../components/connected/ResourcePlaceholder';
import { NotFoundState } from '../../components/NotFoundState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonList } from '../../components/SkeletonList';
import { useResource } from '../../hooks/useResource';
import { useUnitDetail } from '../units/useUnitDetail';
import { ParameterHistory } from './ParameterHistory';
import { formatParameterCode } from './parameterValues';
import { useParameters } from './useParameters';

const PERIOD_OPTIONS = [
    { value: 'day', label: '24 hours' },
    { value: 'week', label: '7 days' },
];

export function ParameterHistoryScreen({ unitId, code }) {
    const [period, setPeriod] = useState('day');
    const { resource: unitResource, unit } = useUnitDetail(unitId);
    const parameters = useParameters(unitId, unit);
    const history = useResource('/units/{unitId}/parameter-history', {
        params: { path: { unitId }, query: { code, period } },
    });
    const parameter = parameters.data?.items.find((item) => item.code === code);
    const skeleton = (
        <SkeletonList rowCount={0}>
            <ChartCardSkeleton height={344} />
        </SkeletonList>
    );

    function renderContent() {
        if (!parameter) {
            return <NotFoundState title="Parameter not found" message="The unit no longer reports it." />;
        }
        return (
            <>
                <SegmentedControl
                    label="Period"
                    options={PERIOD_OPTIONS}
                    value={period}
                    onChange={setPeriod}
                />
                {history.data ? (
                    <ParameterHistory
                        key={period}
                        parameterId={parameter.id}
                        history={history.data}
                        period={period}
                        timeZone={unitResource.data.site.timezone}
                        isUnitOnline={unit?.online}
                    />
                ) : (
                    <ResourcePlaceholder resource={history} skeleton={skeleton} compact />
                )}
            </>
        );
    }

    return (
        <ConnectedScreen
            resource={unitResource.data ? parameters : unitResource}
            subject="unit"
            header={
                <BackHeader
                    title={parameter?.label ?? 'History'}
                    subtitle={parameter && unit ? `${unit.name} · ${formatParameterCode(code)}` : unit?.name}
                />
            }
            skeleton={skeleton}
            onRefresh={history.refresh}
            refreshing={history.isRefreshing}
        >
            {renderContent}
        </ConnectedScreen>
    );
}
