import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

/** The separator of a dense list of cards. */
export function RowGap() {
    return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
    gap: { height: spacing.sm },
});
