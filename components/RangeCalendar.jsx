import times from 'lodash/times';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import { addDays, countDays, formatDate } from '../utils/calendarDate';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompactWidth } from './useIsCompactWidth';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };
const DAY_CIRCLE_SIZE = 38;
// Seven touch targets need this much of each gutter in a 320 pt window.
const COMPACT_OVERHANG = 14;

function MonthHeader({ month, addMonth }) {
    const isCompact = useIsCompactWidth();
    return (
        <View>
            <View style={[styles.monthRow, isCompact && styles.compactMonthRow]}>
                <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
                <Text variant="subheading" aria-live="polite">
                    {month.toString('MMMM yyyy')}
                </Text>
                <IconButton icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
            </View>
            <View aria-hidden style={styles.weekdayRow}>
                {WEEKDAY_NAMES.map((name) => (
                    <Text
                        key={name}
                        variant="tab"
                        color={colors.textSecondary}
                        align="center"
                        style={styles.weekday}
                    >
                        {name}
                    </Text>
                ))}
            </View>
        </View>
    );
}

function Day({ date, marking = {}, state, onPress }) {
    const { isInRange = false, startingDay, endingDay } = marking;
    const isEndpoint = startingDay || endingDay;
    return (
        <Touchable
            aria-label={formatDate(date.dateString)}
            aria-selected={isInRange}
            disabled={state === 'disabled'}
            onPress={() => onPress(date)}
            style={styles.day}
        >
            {isInRange && (
                <View style={[styles.band, startingDay && styles.bandStart, endingDay && styles.bandEnd]} />
            )}
            <View style={[styles.circle, isEndpoint && styles.endpoint]}>
                <Text
                    variant="bodyMedium"
                    color={isEndpoint ? colors.textOnAccent : colors.text}
                    maxFontSizeMultiplier={1.3}
                >
                    {date.day}
                </Text>
            </View>
        </Touchable>
    );
}

function getMarkedDates({ from, to }) {
    const dates = times(countDays(from, to), (index) => addDays(from, index));
    return Object.fromEntries(
        dates.map((date) => [date, { isInRange: true, startingDay: date === from, endingDay: date === to }]),
    );
}

/** One month at a time, with `range` highlighted. Changing `initialDate` moves to its month. */
export function RangeCalendar({ range, initialDate, minDate, maxDate, onDatePress }) {
    const isCompact = useIsCompactWidth();
    return (
        <Calendar
            initialDate={initialDate}
            minDate={minDate}
            maxDate={maxDate}
            firstDay={1}
            hideExtraDays
            markedDates={range ? getMarkedDates(range) : {}}
            onDayPress={(day) => onDatePress(day.dateString)}
            customHeader={MonthHeader}
            dayComponent={Day}
            theme={CALENDAR_THEME}
            style={[styles.calendar, isCompact && styles.compactCalendar]}
        />
    );
}

const styles = StyleSheet.create({
    // The height of a month of six weeks, so that the sheet does not jump between months.
    calendar: { minHeight: 7 * sizes.touchTarget + 30, paddingLeft: 0, paddingRight: 0 },
    compactCalendar: { marginHorizontal: -COMPACT_OVERHANG },
    compactMonthRow: { paddingHorizontal: COMPACT_OVERHANG },
    monthRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    weekdayRow: { flexDirection: 'row', paddingVertical: spacing.sm },
    weekday: { flex: 1 },
    day: { alignSelf: 'stretch', height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    band: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: DAY_CIRCLE_SIZE,
        backgroundColor: tones.accent.background,
    },
    bandStart: { left: '50%' },
    bandEnd: { right: '50%' },
    circle: {
        width: DAY_CIRCLE_SIZE,
        height: DAY_CIRCLE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    endpoint: { backgroundColor: colors.accent },
});
