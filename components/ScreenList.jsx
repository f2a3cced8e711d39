import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { getScrollProps } from './getScrollProps';
import { useBottomInset } from './useBottomInset';

function ItemGap() {
    return <View style={styles.gap} />;
}

/** The virtualised list of a `Screen` whose `scrollable` is false. Takes FlashList's props. */
export function ScreenList({ onRefresh, refreshing, ...listProps }) {
    const bottomInset = useBottomInset();
    return (
        <FlashList
            {...getScrollProps({ onRefresh, refreshing })}
            keyboardDismissMode="on-drag"
            // FlashList's default anchors the first visible row, which hides rows inserted above it.
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={ItemGap}
            ListHeaderComponentStyle={styles.header}
            contentContainerStyle={{
                paddingHorizontal: spacing.gutter,
                paddingBottom: bottomInset + spacing.sm,
            }}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    gap: { height: spacing.md },
    header: { gap: spacing.md, paddingBottom: spacing.md },
});
