import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Text } from './Text';

/** `action` is an element at the end of the line, usually a TextButton. */
export function SectionLabel({ action, style, children }) {
    return (
        <View style={[styles.row, style]}>
            <Text variant="label" role="heading" numberOfLines={1} style={styles.text}>
                {children}
            </Text>
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
    text: { flex: 1 },
    // A full-size touch target must not make the label's line taller.
    action: { marginVertical: -14 },
});
