import { StyleSheet, View } from 'react-native';
import { ListGroupCell } from '../../components/ListGroupCell';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { colors, spacing } from '../../constants/theme';
import { formatCount } from '../../utils/numbers';
import { formatTime } from '../../utils/time';
import { formatChangeValues } from './changeText';
import { ResultBadge } from './ResultBadge';

const MAX_CHANGE_COUNT = 2;

/** The rows of one day join into a card, whose corners `isFirst` and `isLast` draw. */
export function AuditRow({ entry, timeZone, isFirst, isLast, onPress }) {
    const isCompact = useIsCompactWidth();
    const { title, actor, subject, changes } = entry.text;
    const hiddenCount = changes.length - MAX_CHANGE_COUNT;
    const time = formatTime(entry.at, timeZone);
    const authorship = [isCompact && time, actor, subject].filter(Boolean).join(' · ');
    const location = [entry.unit_name, entry.site_name].filter(Boolean).join(' · ');

    return (
        <ListGroupCell isFirst={isFirst} isLast={isLast}>
            <Touchable onPress={() => onPress(entry)} style={styles.row}>
                {!isCompact && (
                    <Text variant="caption" tabular style={styles.time}>
                        {time}
                    </Text>
                )}
                <View style={styles.body}>
                    <View style={styles.titleLine}>
                        <Text variant="bodyMedium" numberOfLines={2} style={styles.title}>
                            {title}
                        </Text>
                        <ResultBadge entry={entry} />
                    </View>
                    {changes.slice(0, MAX_CHANGE_COUNT).map((change) => (
                        <Text key={change.label} numberOfLines={2}>
                            {change.label && <Text color={colors.textSecondary}>{`${change.label} `}</Text>}
                            {formatChangeValues(change).replaceAll(' °', '\u00a0°')}
                        </Text>
                    ))}
                    {hiddenCount > 0 && (
                        <Text variant="captionMedium" color={colors.accentText}>
                            {formatCount(hiddenCount, 'more detail')}
                        </Text>
                    )}
                    <Text variant="caption" numberOfLines={2}>
                        {authorship}
                    </Text>
                    {location ? (
                        <Text variant="caption" numberOfLines={2}>
                            {location}
                        </Text>
                    ) : null}
                </View>
            </Touchable>
        </ListGroupCell>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    time: { minWidth: 38, paddingTop: spacing.xs },
    body: { flex: 1, gap: spacing.xxs },
    titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    title: { flex: 1, paddingTop: spacing.xxs },
});
