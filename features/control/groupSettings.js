import uniq from 'lodash/uniq';
import Fan from 'lucide-react-native/icons/fan';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { joinNames } from '../../utils/joinNames';
import { FAN_OPTIONS, MODE_OPTIONS } from '../units/unitSettings';

const POWER_OPTIONS = [
    { value: 'on', label: 'On', icon: Power },
    { value: 'off', label: 'Off', icon: PowerOff },
];

function filterSupportedOptions(options, supportedValues) {
    return options.filter((option) => supportedValues.includes(option.value));
}

/** By command kind. `listOptions` returns what at least one of the units supports. */
export const GROUP_SETTINGS = {
    power: { label: 'Power', icon: Power, listOptions: () => POWER_OPTIONS },
    mode: {
        label: 'Mode',
        icon: Snowflake,
        listOptions: (units) =>
            filterSupportedOptions(
                MODE_OPTIONS,
                units.flatMap((unit) => unit.modes),
            ),
    },
    setpoint: { label: 'Setpoint', icon: Thermometer },
    fan: {
        label: 'Fan',
        icon: Fan,
        listOptions: (units) =>
            filterSupportedOptions(
                FAN_OPTIONS,
                units.flatMap((unit) => unit.fan_speeds),
            ),
    },
};

/** The widest range and the finest step among `units`, in the fields of a unit. */
export function combineSetpointRanges(units) {
    return {
        setpoint_min: Math.min(...units.map((unit) => unit.setpoint_min)),
        setpoint_max: Math.max(...units.map((unit) => unit.setpoint_max)),
        setpoint_step: Math.min(...units.map((unit) => unit.setpoint_step)),
    };
}

/** The value of `field` that all `units` share, or null. */
export function getCommonValue(units, field) {
    const values = uniq(units.map((unit) => unit[field]));
    return values.length === 1 ? values[0] : null;
}

/** "Lobby", "Lobby and Spa" or "Lobby, Spa and 3 more" */
export function describeUnits(units) {
    const names = units.map((unit) => unit.name);
    return joinNames(names, 'and', 2);
}
