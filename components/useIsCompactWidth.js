import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

/** True on a narrow phone, or where enlarged text makes a wider one as crowded. */
export function useIsCompactWidth() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < sizes.compactWidth;
}
