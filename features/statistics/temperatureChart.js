import { colors } from '../../constants/theme';
import { formatBareTime, formatTime } from '../../utils/time';
import { convertChartTemperature } from './usageFormatting';

export const ROOM_SERIES = { label: 'Room', color: colors.cool };
export const SETPOINT_SERIES = { label: 'Setpoint', color: colors.accentText, dashed: true, stepped: true };

/** A chart point within a day or so. Only full hours are labelled on the axis. */
export function createTimePoint(instant, timeZone, values) {
    const time = formatBareTime(instant, timeZone);
    return { label: time.endsWith(':00') ? time : undefined, title: formatTime(instant, timeZone), values };
}

export function createTemperaturePoint(instant, celsiusValues, { timeZone, temperatureUnit }) {
    const values = celsiusValues.map((celsius) => convertChartTemperature(celsius, temperatureUnit));
    return createTimePoint(instant, timeZone, values);
}
