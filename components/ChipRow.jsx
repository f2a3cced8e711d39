import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

/** A row of FilterChips that scrolls sideways through the screen's gutter. */
export function ChipRow({ children }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
    content: { paddingHorizontal: spacing.gutter, gap: spacing.sm },
});
