import { round } from 'lodash-es';
import { convertTemperature } from '../temperature.js';

/** Returns the `headers` and `rows` of a usage export, with one row for each period. */
export function createUsageTable({ site, unitName }, periods, temperatureUnit) {
    const createTemperatureCell = (celsius) =>
        celsius === null ? null : round(convertTemperature(celsius, temperatureUnit), 1);
    return {
        headers: [
            'Site',
            'Unit',
            'From',
            'To',
            'Operating hours',
            `Average setpoint (°${temperatureUnit})`,
            `Average room temperature (°${temperatureUnit})`,
            'Data coverage (%)',
        ],
        rows: periods.map((period) => [
            site.name,
            unitName ?? 'All units',
            period.from,
            period.to,
            period.operating_hours,
            createTemperatureCell(period.avg_setpoint),
            createTemperatureCell(period.avg_room_temp),
            period.coverage === null ? null : round(period.coverage * 100, 1),
        ]),
    };
}
