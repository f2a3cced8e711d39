import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';
import { formatDuration, MINUTES_PER_DAY } from '../../utils/time';
import { layOutWeek } from './scheduleEntries';

const AXIS_LABELS = ['00', '06', '12', '18', '24'];
const DAY_LABEL_WIDTH = 40;
const AXIS_LABEL_WIDTH = 24;
const TRACK_HEIGHT = 12;
const MARKER_SIZE = 6;

const getPercentage = (minutes) => `${(100 * minutes) / MINUTES_PER_DAY}%`;

function describeDay({ label, onPeriods }) {
    const onMinutes = onPeriods.reduce((total, { start, end }) => total + end - start, 0);
    return `${label} ${onMinutes > 0 ? `on for ${formatDuration(onMinutes)}` : 'not switched on'}`;
}

/** A track for each day, filled while the schedule has units on, with a dot at each entry. */
export function WeekOverview({ entries }) {
    const days = layOutWeek(entries);
    return (
        <Card
            accessible
            role="img"
            label={`Week at a glance: ${days.map(describeDay).join(', ')}`}
            style={styles.card}
        >
            <View style={[styles.row, styles.heading]}>
                <Text variant="subheading" style={styles.title}>
                    Week
                </Text>
                <View style={styles.periodKey} />
                <Text variant="caption">On</Text>
                <View style={[styles.marker, styles.markerKey]} />
                <Text variant="caption">Entry</Text>
            </View>
            {days.map(({ label, entryMinutes, onPeriods }) => (
                <View key={label} style={styles.row}>
                    <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.dayLabel}>
                        {label}
                    </Text>
                    <View style={styles.track}>
                        {onPeriods.map(({ start, end }) => (
                            <View
                                key={start}
                                style={[
                                    styles.period,
                                    { left: getPercentage(start), width: getPercentage(end - start) },
                                ]}
                            />
                        ))}
                        {entryMinutes.map((minute) => (
                            <View
                                key={minute}
                                style={[styles.marker, styles.placedMarker, { left: getPercentage(minute) }]}
                            />
                        ))}
                    </View>
                </View>
            ))}
            <View style={styles.axis}>
                {AXIS_LABELS.map((label) => (
                    <Text
                        key={label}
                        variant="caption"
                        align="center"
                        maxFontSizeMultiplier={1.3}
                        style={styles.axisLabel}
                    >
                        {label}
                    </Text>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center' },
    heading: { gap: 6, marginBottom: spacing.xs },
    title: { flex: 1 },
    dayLabel: { width: DAY_LABEL_WIDTH },
    track: {
        flex: 1,
        height: TRACK_HEIGHT,
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.control,
    },
    // A period extends half a track past its ends, so that the dots sit inside its round caps.
    period: {
        position: 'absolute',
        height: TRACK_HEIGHT,
        boxSizing: 'content-box',
        marginLeft: -TRACK_HEIGHT / 2,
        paddingHorizontal: TRACK_HEIGHT / 2,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
    periodKey: { width: 16, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
    marker: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
    placedMarker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
    markerKey: { marginLeft: spacing.sm },
    axis: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginLeft: DAY_LABEL_WIDTH - AXIS_LABEL_WIDTH / 2,
        marginRight: -AXIS_LABEL_WIDTH / 2,
    },
    axisLabel: { width: AXIS_LABEL_WIDTH },
});
