import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, gradients, radii, shadows } from '../constants/theme';
import { GradientFill } from './GradientFill';

// The same outline as assets/source/icon.svg: a P drawn as a duct, with air leaving it.
const MARK_PATH = 'M6 21V7a4 4 0 0 1 4-4h4a4.75 4.75 0 0 1 0 9.5h-3.5M10.5 16.75h8M10.5 21h4.5';

export function BrandMark({ size = 74 }) {
    return (
        <View aria-hidden style={[styles.mark, { width: size, height: size }]}>
            <GradientFill colors={gradients.brand}>
                <Svg width={size / 2} height={size / 2} viewBox="0 0 24 24">
                    <Path
                        d={MARK_PATH}
                        fill="none"
                        stroke={colors.textOnAccent}
                        strokeWidth={2.2}
                        strokeLinecap="round"
                    />
                </Svg>
            </GradientFill>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { borderRadius: radii.pill, ...shadows.glow },
});
