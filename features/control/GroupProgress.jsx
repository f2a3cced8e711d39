import upperFirst from 'lodash/upperFirst';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { colors, sizes, spacing } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatCount } from '../../utils/numbers';
import { describeCommand } from '../units/unitDescriptions';
import { GroupProgressBar } from './GroupProgressBar';
import { GroupResultList } from './GroupResultList';
import { describeCounts, getResultStatus, RESULT_STATES } from './groupResults';
import { useGroupProgress } from './useGroupProgress';

const OFFLINE_MESSAGE = 'The commands carry on. Their results show when you’re back online.';

/** The latest group of `groupCommand`: a summary card, and the `sheet` with a result for each unit. */
export function GroupProgress({ groupCommand, sheet }) {
    const { group, sending, send, clear } = groupCommand;
    const { results, counts, isFinished } = useGroupProgress(group);
    const title = upperFirst(describeCommand(group, useTemperatureUnit()));
    const retryableUnitIds = results
        .filter((result) => RESULT_STATES[getResultStatus(result).state].isRetryable)
        .map((result) => result.unit_id);
    const canRetry = isFinished && retryableUnitIds.length > 0;
    const closeSheet = isFinished ? () => sheet.closeThen(clear) : sheet.close;

    const buttons = (
        <View style={styles.buttons}>
            <Button
                label={isFinished ? 'Done' : 'Hide'}
                variant={isFinished && !canRetry ? 'primary' : 'secondary'}
                onPress={closeSheet}
                style={styles.button}
            />
            {canRetry && (
                <Button
                    label={`Retry ${formatCount(retryableUnitIds.length, 'unit')}`}
                    icon={RotateCw}
                    loading={sending.isPending}
                    disabled={sending.isDisabled}
                    onPress={() =>
                        send({ kind: group.kind, value: group.value, unit_ids: retryableUnitIds }, results)
                    }
                    style={styles.button}
                />
            )}
        </View>
    );

    return (
        <>
            <Card label={`${title}: ${describeCounts(counts)}`} onPress={sheet.open} style={styles.card}>
                <View style={styles.cardProgress}>
                    <Text variant="bodyMedium">{title}</Text>
                    <GroupProgressBar counts={counts} isFinished={isFinished} variant="caption" />
                </View>
                <ChevronUp size={sizes.icon} color={colors.textSecondary} />
            </Card>
            <BottomSheet
                {...sheet.props}
                onClose={closeSheet}
                title={title}
                subtitle={formatCount(results.length, 'unit')}
                scrollable={false}
                fullHeight
                footer={buttons}
            >
                <View style={styles.summary}>
                    <GroupProgressBar counts={counts} isFinished={isFinished} variant="subheading" />
                    {sending.isDisabled && !isFinished && (
                        <Notice tone="neutral" icon={WifiOff} message={OFFLINE_MESSAGE} />
                    )}
                    {sending.errorMessage && <Notice tone="critical" message={sending.errorMessage} />}
                </View>
                <GroupResultList results={results} />
            </BottomSheet>
        </>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
    cardProgress: { flex: 1 },
    summary: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
    buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
    button: { flexGrow: 1 },
});
