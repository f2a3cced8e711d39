import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Router from 'lucide-react-native/icons/router';
import Tag from 'lucide-react-native/icons/tag';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMembership } from '../../hooks/useMembership';
import { formatLocalTime } from '../../utils/time';
import { getTimeZoneOption } from './timeZones';

function getActions(siteId) {
    return [
        { permission: 'unit.update', icon: Tag, title: 'Names and zones', href: `/sites/${siteId}/units` },
        {
            permission: 'gateway.claim',
            icon: Router,
            title: 'Claim a gateway',
            href: `/gateways/claim?siteId=${siteId}`,
        },
        { permission: 'site.update', icon: Pencil, title: 'Edit site', href: `/sites/${siteId}/edit` },
    ];
}

/** The header button of a site, and its sheet: local time, notes, and the actions that the member may take. */
export function SiteMenu({ site }) {
    const sheet = useSheet();
    const isOffline = useIsOffline();
    const membership = useMembership();
    const localTime = formatLocalTime(
        useCurrentTime(),
        site.timezone,
        `${getTimeZoneOption(site.timezone).label} time`,
    );
    const actions = getActions(site.id).filter(({ permission }) =>
        membership?.permissions.includes(permission),
    );

    if (actions.length === 0 && !site.notes) {
        return null;
    }
    return (
        <>
            <IconButton icon={Ellipsis} label="Site options" onPress={sheet.open} />
            <BottomSheet {...sheet.props} title={site.name} subtitle={localTime}>
                {actions.length > 0 && (
                    <ListGroup>
                        {actions.map(({ icon, title, href }) => (
                            <ListRow
                                key={title}
                                icon={icon}
                                title={title}
                                disabled={isOffline}
                                onPress={() => sheet.closeThen(() => router.push(href))}
                            />
                        ))}
                    </ListGroup>
                )}
                {site.notes ? (
                    <>
                        <SectionLabel>Notes</SectionLabel>
                        <Card>
                            <Text selectable>{site.notes}</Text>
                        </Card>
                    </>
                ) : null}
            </BottomSheet>
        </>
    );
}
