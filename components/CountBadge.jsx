import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Puts `count` on the corner of the icon that is `children`, unless it is 0 or undefined. */
export function CountBadge({ count, children }) {
    return (
        <View>
            {children}
            {count ? (
                <View style={styles.badge}>
                    <Text variant="tab" color={colors.textOnAccent} maxFontSizeMultiplier={1}>
                        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
                    </Text>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: -6,
        left: 13,
        minWidth: 18,
        height: 18,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.criticalFill,
    },
});
