import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';
import { useIsInsideTab } from './useIsInsideTab';

/** The distance from the bottom of the window to a floating bar. */
export function useFloatingBarOffset() {
    return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding that keeps content clear of the home indicator and, inside a tab, of the tab bar. */
export function useBottomInset() {
    const isInsideTab = useIsInsideTab();
    return useFloatingBarOffset() + (isInsideTab ? sizes.primaryTab + spacing.sm : 0);
}
