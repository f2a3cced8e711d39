import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { describeCounts, RESULT_STATES } from './groupResults';

/** A segment for each state of `counts`, and their summary in words. */
export function GroupProgressBar({ counts, isFinished, variant }) {
    return (
        <View style={styles.progress}>
            <Text variant={variant} color={colors.text} tabular aria-live={isFinished ? 'polite' : 'off'}>
                {describeCounts(counts)}
            </Text>
            <View aria-hidden style={styles.bar}>
                {counts.map(({ state, count }) => {
                    const backgroundColor =
                        state === 'sending' ? colors.track : tones[RESULT_STATES[state].tone].foreground;
                    return <View key={state} style={[styles.segment, { flex: count, backgroundColor }]} />;
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: spacing.sm },
    bar: { flexDirection: 'row', gap: 3, height: 6 },
    segment: { minWidth: 6, borderRadius: radii.pill },
});
