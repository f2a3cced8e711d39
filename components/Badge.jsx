import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon: Icon, style }) {
    const { foreground, background } = tones[tone];
    return (
        <View style={[styles.badge, { backgroundColor: background }, style]}>
            {Icon && <Icon size={13} strokeWidth={2.4} color={foreground} />}
            <Text variant="badge" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: radii.pill,
    },
});
