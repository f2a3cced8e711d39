import { useLocalSearchParams } from 'expo-router';

import { Button } from '../../components/Button';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { Text } from '../../components/Text';
import { useMutation } from '../../hooks/useMutation';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useResource } from '../../hooks/useResource';
import { useRow } from '../../hooks/useRow';
import { renderApp } from './renderApp';

// Minimal screens over the shared hooks, so that the data layer's tests depend on no feature's layout.

export const SITE_ROUTE = 'GET /sites/{siteId}';
export const COMMAND_ROUTE = 'POST /units/{unitId}/commands';
export const onUnitRender = jest.fn();

function UnitProbe({ unitId }) {
    const unit = useRow(unitId);
    onUnitRender(unit.name);
    return <Text>{`${unit.name} ${unit.setpoint}`}</Text>;
}

function CommandProbe({ unitId }) {
    const command = useMutation((api, body, { idempotencyKey }) =>
        api.POST('/units/{unitId}/commands', {
            params: { path: { unitId }, header: { 'Idempotency-Key': idempotencyKey } },
            body,
        }),
    );
    const sendCommand = () => command.mutate({ kind: 'setpoint', value: '23.5' });
    return <Button label="Send" disabled={command.isDisabled} onPress={sendCommand} />;
}

function SiteProbe() {
    const { siteId } = useLocalSearchParams();
    const site = useResource('/sites/{siteId}', { params: { path: { siteId } }, topics: ['sites'], siteId });

    return (
        <ConnectedScreen resource={site} subject="site" skeleton={<Text>Skeleton</Text>}>
            {({ name, units }) => (
                <>
                    <Text>{`Site ${name}`}</Text>
                    {units.map(({ id }) => (
                        <UnitProbe key={id} unitId={id} />
                    ))}
                    <CommandProbe unitId={units[0].id} />
                </>
            )}
        </ConnectedScreen>
    );
}

function PagedProbe() {
    const params = { query: { search: 'L1', limit: 2 } };
    const { items, hasMore, loadMore } = usePagedResource('/units', { params, topics: ['sites'] });

    return (
        <>
            <Text>{items.map((unit) => unit.name).join(', ')}</Text>
            <Button label="More" disabled={!hasMore} onPress={loadMore} />
        </>
    );
}

/** Renders the site probe for the seeded site, unless `options.route` names another route. */
export function renderProbe(options) {
    return renderApp({
        route: ({ site }) => `/probe/${site.id}`,
        extraRoutes: { '(member)/probe/[siteId]': SiteProbe, '(member)/paged-probe': PagedProbe },
        ...options,
    });
}
