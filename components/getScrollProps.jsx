import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';

/** Props shared by the scroll views that fill a screen. `onRefresh` adds pull to refresh. */
export function getScrollProps({ onRefresh, refreshing = false }) {
    return {
        keyboardShouldPersistTaps: 'handled',
        indicatorStyle: 'white',
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.accentText}
                colors={[colors.accentText]}
                progressBackgroundColor={colors.sheet}
            />
        ),
    };
}
