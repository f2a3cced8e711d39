import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';
import { formatDateTime } from '../../utils/time';

function describeEvent(event, alert) {
    switch (event.type) {
        case 'raised':
            return { title: 'Raised', icon: Bell, tone: alert.severity };
        case 'reopened':
            return { title: 'Came back', icon: Repeat, tone: alert.severity };
        case 'acknowledged':
            return {
                title: `Acknowledged by ${alert.ack_by_name ?? 'a deleted user'}`,
                icon: CheckCheck,
                tone: 'accent',
                note: alert.ack_note,
            };
        case 'source_removed':
            return {
                title: 'Closed: the equipment was moved or taken out of service',
                icon: X,
                tone: 'neutral',
            };
        default:
            return { title: 'Cleared', icon: Check, tone: 'success' };
    }
}

function TimelineEvent({ event, alert, isLast }) {
    const { title, icon, tone, note } = describeEvent(event, alert);
    return (
        <View accessible style={styles.event}>
            <View style={styles.rail}>
                <IconCircle icon={icon} tone={tone} size={32} />
                {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spacedTexts]}>
                <Text variant="bodyMedium">{title}</Text>
                <Text variant="caption">{formatDateTime(event.at, alert.timezone)}</Text>
                {note ? (
                    <View style={styles.note}>
                        <Text selectable>{note}</Text>
                    </View>
                ) : null}
            </View>
        </View>
    );
}

export function AlertTimeline({ alert }) {
    return (
        <>
            <SectionLabel>Timeline · site time</SectionLabel>
            <Card>
                {alert.timeline.map((event, index) => (
                    <TimelineEvent
                        key={index}
                        event={event}
                        alert={alert}
                        isLast={index === alert.timeline.length - 1}
                    />
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    event: { flexDirection: 'row', gap: spacing.md },
    rail: { alignItems: 'center' },
    line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
    texts: { flex: 1 },
    spacedTexts: { paddingBottom: spacing.lg },
    note: {
        marginTop: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: 10,
        borderRadius: radii.tile,
        backgroundColor: colors.control,
    },
});
