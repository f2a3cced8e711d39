import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatCount } from '../../utils/numbers';
import { formatLocalTime } from '../../utils/time';
import { SiteStatusBadge } from './SiteStatusBadge';
import { describeRunningUnits } from './siteSummaries';
import { UnitDistributionBar } from './UnitDistributionBar';

export function SiteCard({ site }) {
    const localTime = formatLocalTime(useCurrentTime(), site.timezone);
    const isOffline = useIsOffline();
    const hasOfflineUnits = site.online_unit_count < site.unit_count;
    return (
        <Card onPress={() => router.push(`/sites/${site.id}`)} style={styles.card}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <Text variant="subheading" numberOfLines={2} style={styles.name}>
                        {site.name}
                    </Text>
                    <Text variant="caption">
                        {site.gateway_count > 0 && `${formatCount(site.gateway_count, 'gateway')} · `}
                        {localTime}
                    </Text>
                </View>
                <View style={styles.status}>
                    <SiteStatusBadge site={site} />
                    {site.open_alert_count > 0 && (
                        <Text variant="caption">{formatCount(site.open_alert_count, 'open alert')}</Text>
                    )}
                </View>
            </View>
            {site.unit_count > 0 && (
                <>
                    <UnitDistributionBar site={site} />
                    <View style={styles.footer}>
                        <Text variant="caption">
                            <Text
                                variant="subheading"
                                color={hasOfflineUnits && !isOffline ? colors.warning : colors.text}
                            >
                                {site.online_unit_count} of {site.unit_count}
                            </Text>{' '}
                            units online
                        </Text>
                        <Text variant="caption">{describeRunningUnits(site)}</Text>
                    </View>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    titles: { flex: 1, gap: spacing.xxs },
    status: { alignItems: 'flex-end', gap: spacing.xxs },
    // As high as the badge, so that the captions below both share a baseline.
    name: { fontSize: 18, lineHeight: 26 },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
});
