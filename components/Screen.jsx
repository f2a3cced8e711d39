import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { colors, gradients, spacing } from '../constants/theme';
import { getScrollProps } from './getScrollProps';
import { Glow } from './Glow';
import { useBottomInset } from './useBottomInset';
import { useTopInset } from './useTopInset';

/**
 * The frame of every screen. `banner`, `header` and `footer` stay in place while `children` scroll.
 * With `scrollable` false, `children` bring their own scroll view and gutter, as `ScreenList` does.
 */
export function Screen({
    banner,
    header,
    footer,
    scrollable = true,
    onRefresh,
    refreshing,
    contentStyle,
    children,
}) {
    const topInset = useTopInset();
    const bottomInset = useBottomInset();

    return (
        <View style={styles.screen}>
            <View style={styles.backdrop}>
                <Glow color={colors.glow} opacity={0.45} style={styles.glow} />
            </View>
            {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
            <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: topInset }]}>
                <View style={[styles.top, header && styles.topWithHeader]}>
                    {banner}
                    {header}
                </View>
                {scrollable ? (
                    <ScrollView
                        {...getScrollProps({ onRefresh, refreshing })}
                        contentContainerStyle={[
                            styles.content,
                            { paddingBottom: footer ? spacing.md : bottomInset + spacing.sm },
                            contentStyle,
                        ]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[styles.fill, contentStyle]}>{children}</View>
                )}
                {footer ? (
                    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
                        <LinearGradient colors={gradients.footerFade} style={styles.footerFade} />
                        {footer}
                    </View>
                ) : null}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    fill: { flex: 1 },
    glow: { top: -230, height: 460, left: '-20%', right: '-20%' },
    top: { paddingHorizontal: spacing.gutter, gap: spacing.md },
    topWithHeader: { paddingBottom: spacing.md },
    content: { flexGrow: 1, paddingHorizontal: spacing.gutter, gap: spacing.md },
    footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, gap: spacing.sm },
    // As high as the content's bottom padding, so it covers nothing at the end of a scroll.
    footerFade: {
        position: 'absolute',
        top: -spacing.md,
        left: 0,
        right: 0,
        height: spacing.md,
        pointerEvents: 'none',
    },
});
