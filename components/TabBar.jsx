import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors, gradients, radii, shadows, sizes, spacing } from '../constants/theme';
import { playSelectionHaptic } from '../utils/haptics';
import { FADE_IN } from './animations';
import { CountBadge } from './CountBadge';
import { FloatingBar } from './FloatingBar';
import { GradientFill } from './GradientFill';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFloatingBarOffset } from './useBottomInset';
import { useIsCompactWidth } from './useIsCompactWidth';

const MAX_TAB_WIDTH = 84;

function PrimaryTab({ options, isFocused, onPress }) {
    const size = useIsCompactWidth() ? sizes.compactPrimaryTab : sizes.primaryTab;
    return (
        <Touchable
            role="tab"
            aria-label={options.title}
            aria-selected={isFocused}
            onPress={onPress}
            style={[styles.primaryTab, { width: size, height: size }, isFocused && shadows.glow]}
        >
            <GradientFill colors={gradients.brand}>
                {options.tabBarIcon({ focused: isFocused, color: colors.textOnAccent, size: 30 })}
            </GradientFill>
        </Touchable>
    );
}

function Tab({ options, isFocused, onPress }) {
    const color = isFocused ? colors.accentText : colors.textSecondary;
    const badgeCount = options.tabBarBadge;
    return (
        <Touchable
            role="tab"
            aria-label={badgeCount ? `${options.title}, ${badgeCount}` : options.title}
            aria-selected={isFocused}
            onPress={onPress}
            style={styles.tab}
        >
            <CountBadge count={badgeCount}>
                {options.tabBarIcon({ focused: isFocused, color, size: 22 })}
            </CountBadge>
            <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {options.title}
            </Text>
            {isFocused && <Animated.View entering={FADE_IN} style={styles.focusIndicator} />}
        </Touchable>
    );
}

/** The `tabBar` of expo-router's Tabs. The route named `primaryRouteName` is the raised circle. */
export function TabBar({ state, descriptors, navigation, primaryRouteName = 'index' }) {
    const bottomOffset = useFloatingBarOffset();
    const paddingHorizontal = useIsCompactWidth() ? spacing.sm : spacing.lg;
    const maxWidth = state.routes.length * MAX_TAB_WIDTH;

    function openRoute(route, isFocused) {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isFocused && !event.defaultPrevented) {
            playSelectionHaptic();
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <View style={[styles.container, { paddingBottom: bottomOffset, paddingHorizontal }]}>
            <LinearGradient colors={gradients.bottomFade} style={styles.fade} />
            <FloatingBar role="tablist" style={[styles.bar, { maxWidth }]}>
                {state.routes.map((route, index) => {
                    const TabComponent = route.name === primaryRouteName ? PrimaryTab : Tab;
                    const isFocused = index === state.index;
                    return (
                        <TabComponent
                            key={route.key}
                            options={descriptors[route.key].options}
                            isFocused={isFocused}
                            onPress={() => openRoute(route, isFocused)}
                        />
                    );
                })}
            </FloatingBar>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        alignItems: 'center',
        paddingTop: spacing.lg,
        pointerEvents: 'box-none',
    },
    fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    bar: { width: '100%' },
    tab: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 3 },
    primaryTab: { marginHorizontal: spacing.xs, borderRadius: radii.pill },
    focusIndicator: {
        position: 'absolute',
        bottom: 5,
        width: 4,
        height: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.accentText,
    },
});
