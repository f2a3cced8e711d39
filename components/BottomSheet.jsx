import X from 'lucide-react-native/icons/x';
import {
    KeyboardAvoidingView,
    Pressable,
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFloatingBarOffset } from './useBottomInset';
import { useModalDismissal } from './useModalDismissal';

/**
 * The app's only modal. `onClose` asks the owner to set `visible` to false; `onClosed` runs once it has gone.
 * With `scrollable` false, `children` bring their own scroll view and gutter. `fullHeight` fixes the height,
 * for content that changes while the sheet is open.
 */
export function BottomSheet({
    visible,
    onClose,
    onClosed,
    title,
    subtitle,
    footer,
    scrollable = true,
    fullHeight = false,
    children,
}) {
    const topOffset = useSafeAreaInsets().top + spacing.xl;
    const bottomOffset = useFloatingBarOffset();
    const dismissalProps = useModalDismissal(onClosed);
    const { height: windowHeight } = useWindowDimensions();
    // react-native-modal reads a duration of 0 as unset.
    const duration = useReducedMotion() ? 1 : 240;

    return (
        <Modal
            isVisible={visible}
            customBackdrop={<Pressable accessible={false} onPress={onClose} style={styles.backdrop} />}
            onBackButtonPress={onClose}
            {...dismissalProps}
            animationInTiming={duration}
            animationOutTiming={duration}
            backdropTransitionInTiming={duration}
            backdropTransitionOutTiming={duration}
            backdropOpacity={0.72}
            // On Android the window can exclude the system bars, which the backdrop must cover.
            deviceHeight={windowHeight + topOffset + bottomOffset}
            useNativeDriverForBackdrop
            statusBarTranslucent
            navigationBarTranslucent
            style={styles.modal}
        >
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={spacing.md - bottomOffset}
                style={[styles.container, { paddingTop: topOffset }]}
            >
                <View
                    onAccessibilityEscape={onClose}
                    style={[styles.sheet, fullHeight && styles.fullHeight, { paddingBottom: bottomOffset }]}
                >
                    <View style={styles.header}>
                        <View style={styles.titles}>
                            <Text variant="heading" role="heading" numberOfLines={3}>
                                {title}
                            </Text>
                            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
                        </View>
                        <IconButton icon={X} label="Close" onPress={onClose} />
                    </View>
                    {scrollable ? (
                        <ScrollView
                            alwaysBounceVertical={false}
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            {children}
                        </ScrollView>
                    ) : (
                        children
                    )}
                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.scrim },
    modal: { margin: 0 },
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.sheet,
    },
    fullHeight: { flexGrow: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.gutter,
        paddingBottom: spacing.md,
    },
    titles: { flex: 1 },
    content: { paddingHorizontal: spacing.gutter, gap: spacing.md },
    footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg, gap: spacing.sm },
});
