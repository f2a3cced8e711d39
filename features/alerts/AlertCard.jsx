import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { colors, sizes, spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatAge, formatShortDateTime } from '../../utils/time';
import { getAlertIcon, getAlertTone, getSeverity } from './alertAppearance';
import { describeDuration, describeLocation } from './alertDescriptions';

function describeRaisedTime({ state, raised_at: raisedAt, timezone }, currentTime) {
    return state === 'cleared' ? formatShortDateTime(raisedAt, timezone) : formatAge(raisedAt, currentTime);
}

function Outcome({ icon: Icon, label }) {
    return (
        <View style={styles.outcome}>
            <Icon size={sizes.smallIcon} color={colors.success} />
            <Text variant="caption">{label}</Text>
        </View>
    );
}

/** Without `onAcknowledge`, an open alert has no button. */
export function AlertCard({ alert, currentTime, onAcknowledge }) {
    const isOffline = useIsOffline();
    const isCompact = useIsCompactWidth();

    // The card is not one button, because a screen reader could not reach a second one inside it.
    return (
        <Card style={styles.card}>
            <Touchable onPress={() => router.push(`/alerts/${alert.id}`)} style={styles.header}>
                <IconCircle icon={getAlertIcon(alert)} tone={getAlertTone(alert)} />
                <View style={styles.titles}>
                    <Text variant="subheading" numberOfLines={2}>
                        {alert.title}
                    </Text>
                    <Text variant="caption" numberOfLines={2}>
                        {describeLocation(alert)}
                    </Text>
                </View>
            </Touchable>
            <View style={[styles.footer, isCompact && styles.compactFooter]}>
                <Badge label={getSeverity(alert.severity).label} tone={alert.severity} />
                <Text variant="caption" style={styles.time}>
                    {describeRaisedTime(alert, currentTime)}
                    {alert.occurrence_count > 1 && ` · ${alert.occurrence_count} times`}
                </Text>
                {alert.state === 'open' && onAcknowledge && (
                    <Button
                        label="Acknowledge"
                        size="small"
                        style={isCompact && styles.compactButton}
                        disabled={isOffline}
                        onPress={() => onAcknowledge(alert)}
                    />
                )}
                {alert.state === 'acknowledged' && <Outcome icon={CheckCheck} label="Acknowledged" />}
                {alert.state === 'cleared' && (
                    <Outcome icon={Check} label={`Lasted ${describeDuration(alert)}`} />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
        paddingBottom: 10,
    },
    titles: { flex: 1 },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: 14,
    },
    compactFooter: { gap: 6, paddingHorizontal: spacing.md },
    compactButton: { paddingHorizontal: spacing.md },
    time: { flexGrow: 1 },
    outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
});
