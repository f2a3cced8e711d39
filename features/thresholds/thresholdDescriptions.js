import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { joinNames } from '../../utils/joinNames';
import { formatTemperature } from '../../utils/temperature';
import { formatDuration } from '../../utils/time';

export const DIRECTIONS = [
    { value: 'above', label: 'Above', icon: ThermometerSun, tone: 'heat' },
    { value: 'below', label: 'Below', icon: ThermometerSnowflake, tone: 'cool' },
];

export function getDirection(value) {
    return DIRECTIONS.find((direction) => direction.value === value);
}

/** "Above 28.0 °C for 10 min", for a threshold or for the evidence of its alert. */
export function describeCondition({ direction, temperature, delay_minutes }, temperatureUnit) {
    const limit = formatTemperature(temperature, temperatureUnit);
    return `${getDirection(direction).label} ${limit} for ${formatDuration(delay_minutes)}`;
}

export function describeTargets({ scope, zones, unit_ids }, siteUnits) {
    if (scope === 'site') {
        return 'Whole site';
    }
    const unitNames = siteUnits.filter(({ id }) => unit_ids.includes(id)).map(({ name }) => name);
    return joinNames(scope === 'zones' ? zones : unitNames) || 'No units';
}
