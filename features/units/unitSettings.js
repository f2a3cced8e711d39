import upperFirst from 'lodash/upperFirst';
import AirVent from 'lucide-react-native/icons/air-vent';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Snowflake from 'lucide-react-native/icons/snowflake';

// Where a stepper starts when there is no setpoint to start from.
export const DEFAULT_SETPOINT = 22;

export const MODE_OPTIONS = [
    { value: 'cool', label: 'Cool', activity: 'Cooling', icon: Snowflake, tone: 'cool' },
    { value: 'heat', label: 'Heat', activity: 'Heating', icon: Flame, tone: 'heat' },
    { value: 'fan', label: 'Fan', activity: 'Fan only', icon: Fan, tone: 'fan' },
    { value: 'dry', label: 'Dry', activity: 'Drying', icon: Droplets, tone: 'dry' },
    { value: 'auto', label: 'Auto', activity: 'Auto', icon: RefreshCw, tone: 'auto' },
];

export const FAN_OPTIONS = [
    { value: 'low', label: 'Low' },
    { value: 'med', label: 'Med' },
    { value: 'high', label: 'High' },
    { value: 'auto', label: 'Auto' },
];

/** A `mode` that only the equipment knows is labelled as reported. */
export function getModeOption(mode) {
    const label = upperFirst(mode ?? 'unknown mode');
    return (
        MODE_OPTIONS.find((option) => option.value === mode) ?? {
            value: mode,
            label,
            activity: label,
            icon: AirVent,
            tone: 'accent',
        }
    );
}

export function formatFanSpeed(fanSpeed) {
    return FAN_OPTIONS.find((option) => option.value === fanSpeed)?.label ?? upperFirst(fanSpeed);
}

/** Rounds `celsius` to the unit's step, within the range that a command may ask for. */
export function snapSetpoint(celsius, unit) {
    const snappedValue = Math.round(celsius / unit.setpoint_step) * unit.setpoint_step;
    return Math.min(Math.max(snappedValue, unit.setpoint_min), unit.setpoint_max);
}
