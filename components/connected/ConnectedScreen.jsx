import { Screen } from '../Screen';
import { ConnectionBanner } from './ConnectionBanner';
import { ResourcePlaceholder } from './ResourcePlaceholder';

/**
 * A `Screen` for one resource, with the offline banner, pull to refresh and every state that has no data.
 * `children` is a function of the data. It and the other `screenProps` apply only once there is data.
 */
export function ConnectedScreen({ resource, header, skeleton, subject, children, ...screenProps }) {
    const banner = <ConnectionBanner updatedAt={resource.updatedAt} />;

    if (resource.data === undefined) {
        return (
            <Screen banner={banner} header={header}>
                <ResourcePlaceholder resource={resource} skeleton={skeleton} subject={subject} />
            </Screen>
        );
    }
    return (
        <Screen
            banner={banner}
            header={header}
            onRefresh={resource.refresh}
            refreshing={resource.isRefreshing}
            {...screenProps}
        >
            {children(resource.data)}
        </Screen>
    );
}
