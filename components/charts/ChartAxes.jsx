import clamp from 'lodash/clamp';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { colors, fontFamilies } from '../../constants/theme';
import { AXIS_FONT_SIZE, estimateLabelWidth, selectLabelIndexes } from './chartLayout';

const LABEL_PROPS = {
    fill: colors.textSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: AXIS_FONT_SIZE,
};

export function ChartAxes({ layout, points, formatTick }) {
    return (
        <G>
            {layout.ticks.map((tick) => {
                const y = layout.getY(tick);
                return (
                    <G key={tick}>
                        <Line x1={layout.left} x2={layout.right} y1={y} y2={y} stroke={colors.divider} />
                        <SvgText {...LABEL_PROPS} x={0} y={y + 4}>
                            {formatTick(tick)}
                        </SvgText>
                    </G>
                );
            })}
            {selectLabelIndexes(points, layout.columnWidth).map((index) => {
                const halfWidth = estimateLabelWidth(points[index].label) / 2;
                const x = clamp(layout.getX(index), halfWidth, layout.right - halfWidth);
                return (
                    <SvgText key={index} {...LABEL_PROPS} x={x} y={layout.bottom + 19} textAnchor="middle">
                        {points[index].label}
                    </SvgText>
                );
            })}
        </G>
    );
}
