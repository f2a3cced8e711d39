import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Text } from '../Text';

/** A pill that sits at the top of the chart, centred on `x` as far as `chartWidth` allows. */
export function ChartTooltip({ text, x, chartWidth }) {
    const [width, setWidth] = useState(0);
    const left = clamp(x - width / 2, 0, Math.max(chartWidth - width, 0));
    return (
        <View style={styles.track}>
            <View
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                style={[styles.tooltip, { transform: [{ translateX: left }] }]}
            >
                <Text variant="badge" align="center" maxFontSizeMultiplier={1.3}>
                    {text}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { position: 'absolute', left: 0, right: 0, top: -spacing.lg, pointerEvents: 'none' },
    tooltip: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.track,
        backgroundColor: colors.sheet,
    },
});
