import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `leading` and `trailing` are elements, such as an Avatar and a Switch. `value` is text. */
export function ListRow({
    title,
    subtitle,
    icon: Icon,
    leading,
    value,
    trailing,
    label,
    danger = false,
    onPress,
    disabled,
    showChevron = Boolean(onPress) && !trailing && !danger,
    ...containerProps
}) {
    // One long word, such as an e-mail address, reads better truncated than broken.
    const titleLineCount = /\s/.test(title) ? 2 : 1;
    const Container = onPress ? Touchable : View;
    return (
        <Container
            {...(onPress && { onPress, disabled })}
            aria-label={label}
            style={styles.row}
            {...containerProps}
        >
            {Icon ? <Icon size={sizes.icon} color={danger ? colors.critical : colors.accentText} /> : leading}
            <View style={styles.titles}>
                <Text
                    variant="bodyMedium"
                    color={danger ? colors.critical : colors.text}
                    numberOfLines={titleLineCount}
                >
                    {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </View>
            {value ? (
                <Text color={colors.textSecondary} align="right" numberOfLines={2} style={styles.value}>
                    {value}
                </Text>
            ) : null}
            {trailing}
            {showChevron && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: 10 },
    titles: { flex: 1 },
    value: { maxWidth: '60%' },
});
