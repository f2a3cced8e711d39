import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Text } from '../../components/Text';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useMembership } from '../../hooks/useMembership';
import { useOpenAlertCount } from '../alerts/useAlerts';

const SHORTCUTS = [
    { title: 'Policies', icon: ShieldCheck, pathname: '/site/policies' },
    { title: 'Statistics', icon: ChartColumn, pathname: '/site/statistics' },
    { title: 'Alerts', icon: Bell, pathname: '/site/alerts' },
    { title: 'Audit', icon: ScrollText, pathname: '/audit', permission: 'audit.read' },
];

/** The screens that open filtered to the site. A shortcut with a `permission` is shown only to those who have it. */
export function SiteShortcuts({ siteId }) {
    const { permissions } = useMembership();
    const countsByTitle = { Alerts: useOpenAlertCount({ site_id: siteId }) };
    const shortcuts = SHORTCUTS.filter(({ permission }) => !permission || permissions.includes(permission));

    return (
        <View style={styles.row}>
            {shortcuts.map(({ title, icon: Icon, pathname }) => (
                <Card
                    key={title}
                    label={title}
                    onPress={() => router.push({ pathname, params: { siteId } })}
                    style={styles.tile}
                >
                    <CountBadge count={countsByTitle[title]}>
                        <Icon size={sizes.icon} color={colors.accentText} />
                    </CountBadge>
                    <Text variant="captionMedium" color={colors.text} numberOfLines={1} adjustsFontSizeToFit>
                        {title}
                    </Text>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.xxs,
        paddingVertical: 10,
        borderRadius: radii.tile,
    },
});
