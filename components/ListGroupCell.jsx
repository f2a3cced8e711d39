import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { Divider } from './Divider';

/** For virtualised lists, which cannot nest rows in a ListGroup: the cells from `isFirst` to `isLast` look like one. */
export function ListGroupCell({ isFirst, isLast, style, children }) {
    return (
        <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, style]}>
            {!isFirst && <Divider />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: {
        paddingHorizontal: spacing.lg,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastCell: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
});
