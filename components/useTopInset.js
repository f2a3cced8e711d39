import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';

/** The distance from the top of the window to a screen's banner or header. */
export function useTopInset() {
    return Math.max(useSafeAreaInsets().top, spacing.gutter) + spacing.sm;
}
