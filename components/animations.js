import { FadeIn, FadeInDown } from 'react-native-reanimated';
import { durations } from '../constants/theme';

// Values for the `entering` prop of an Animated.View.
export const FADE_IN = FadeIn.duration(durations.transition);
export const SLIDE_IN = FadeInDown.duration(durations.transition);
