import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SLIDE_IN } from '../../components/animations';
import { FloatingBar } from '../../components/FloatingBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { colors, sizes, spacing } from '../../constants/theme';

const DRAG_THRESHOLD = 12;
const DISMISS_DISTANCE = 32;

function BarAction({ icon: Icon, label, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.action} {...touchableProps}>
            <Icon size={sizes.icon} color={colors.accentText} />
            <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.actionLabel}>
                {label}
            </Text>
        </Touchable>
    );
}

/** `actions` are `{ icon, label, onPress }`. Dragging the bar down calls `onClose`, as its first button does. */
export function SelectionBar({ selectedCount, actions, disabled, onClose }) {
    const isCompact = useIsCompactWidth();
    const offsetY = useSharedValue(0);
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

    const dismissGesture = Gesture.Pan()
        .withTestId('selection bar')
        .runOnJS(true)
        .activeOffsetY(DRAG_THRESHOLD)
        .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
        .onEnd(({ translationY }) => translationY > DISMISS_DISTANCE && onClose())
        .onFinalize(() => offsetY.set(withTiming(0)));

    return (
        <Animated.View entering={SLIDE_IN}>
            <GestureDetector gesture={dismissGesture}>
                <Animated.View style={offsetStyle}>
                    <FloatingBar role="toolbar">
                        <Touchable
                            aria-label={`End selection, ${selectedCount} selected`}
                            onPress={onClose}
                            style={[styles.close, isCompact && styles.compactClose]}
                        >
                            <X size={sizes.icon} color={colors.text} />
                            <View>
                                <Text
                                    variant={isCompact ? 'badge' : 'heading'}
                                    align="center"
                                    tabular
                                    maxFontSizeMultiplier={1}
                                >
                                    {selectedCount}
                                </Text>
                                {!isCompact && (
                                    <Text
                                        variant="tab"
                                        color={colors.textSecondary}
                                        maxFontSizeMultiplier={1}
                                    >
                                        selected
                                    </Text>
                                )}
                            </View>
                        </Touchable>
                        {actions.map((action) => (
                            <BarAction key={action.label} {...action} disabled={disabled} />
                        ))}
                    </FloatingBar>
                </Animated.View>
            </GestureDetector>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    close: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'stretch',
        gap: 6,
        paddingHorizontal: spacing.sm,
    },
    compactClose: {
        flexDirection: 'column',
        justifyContent: 'center',
        gap: spacing.xxs,
        width: sizes.touchTarget,
        paddingHorizontal: 0,
    },
    action: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        alignSelf: 'stretch',
        gap: spacing.xs,
    },
    actionLabel: { fontSize: 11 },
});
