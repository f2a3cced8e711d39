import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { formatDateTime } from '../../utils/time';
import { formatChangeValues } from './changeText';
import { ResultBadge } from './ResultBadge';

function renderDetail([label, value]) {
    return (
        <View key={label} accessible style={styles.detail}>
            <Text variant="caption">{label}</Text>
            <Text selectable>{value}</Text>
        </View>
    );
}

/** Shows the whole of `entry`. `timeZone` is the list's, and `siteTimeZone` that of the entry's site, if known. */
export function AuditEntrySheet({ entry, timeZone, siteTimeZone = timeZone, onFilterByUnit, ...sheetProps }) {
    const { title, actor, subject, changes, reason } = entry.text;
    const time = formatDateTime(entry.at, timeZone);
    const siteTime = formatDateTime(entry.at, siteTimeZone);
    const details = [
        ['User', actor],
        ['E-mail', entry.user_email !== actor && entry.user_email],
        ['Concerns', subject],
        ['Unit', entry.unit_name],
        ['Site', entry.site_name],
        ['Time at the site', siteTime !== time && siteTime],
    ];

    return (
        <BottomSheet
            {...sheetProps}
            title={title}
            subtitle={time}
            footer={
                onFilterByUnit && (
                    <Button label="Show only this unit" variant="secondary" onPress={onFilterByUnit} />
                )
            }
        >
            <View style={styles.result}>
                <ResultBadge entry={entry} />
                {reason ? <Text style={styles.reason}>{reason}</Text> : null}
            </View>
            {changes.length > 0 && (
                <ListGroup>
                    {changes.map((change) =>
                        renderDetail([change.label ?? 'Change', formatChangeValues(change)]),
                    )}
                </ListGroup>
            )}
            <ListGroup>{details.filter(([, value]) => value).map(renderDetail)}</ListGroup>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    result: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    reason: { flex: 1, paddingTop: spacing.xxs },
    detail: { paddingVertical: spacing.sm },
});
