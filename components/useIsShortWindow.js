import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export function useIsShortWindow() {
    return useWindowDimensions().height < sizes.shortHeight;
}
