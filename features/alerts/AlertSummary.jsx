import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getAlertIcon, getAlertTone, getSeverity } from './alertAppearance';
import { describeDuration } from './alertDescriptions';

export function AlertSummary({ alert }) {
    const duration = describeDuration(alert, useCurrentTime());
    const severity = getSeverity(alert.severity);

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <IconCircle icon={getAlertIcon(alert)} tone={getAlertTone(alert)} size={52} />
                <Text variant="heading" role="heading" style={styles.title}>
                    {alert.title}
                </Text>
            </View>
            <View style={styles.badges}>
                <Badge label={severity.label} tone={severity.value} icon={severity.icon} />
                {alert.state === 'cleared' ? (
                    <Badge label={`Lasted ${duration}`} tone="success" icon={Check} />
                ) : (
                    <Badge label={`Open for ${duration}`} icon={Clock} />
                )}
                {alert.state === 'acknowledged' && (
                    <Badge label="Acknowledged" tone="success" icon={CheckCheck} />
                )}
                {alert.occurrence_count > 1 && (
                    <Badge label={`${alert.occurrence_count} times`} icon={Repeat} />
                )}
            </View>
            {alert.state !== 'cleared' && <Text color={colors.textSecondary}>{alert.description}</Text>}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
