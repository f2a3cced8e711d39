import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../constants/theme';

const SECONDARY_VARIANTS = ['caption', 'code', 'label'];
const DISPLAY_VARIANTS = ['setpoint', 'title', 'metric', 'tab'];

/** `variant` is a key of `typography`. `tabular` keeps a changing number from shifting its neighbours. */
export function Text({ variant = 'body', color, align, tabular = false, style, ...textProps }) {
    const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
    return (
        <NativeText
            maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.2 : 2}
            style={[
                typography[variant],
                { color: color ?? defaultColor, textAlign: align },
                tabular && styles.tabular,
                style,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    tabular: { fontVariant: ['tabular-nums'] },
});
