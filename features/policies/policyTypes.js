import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';

export const SETPOINT_RANGE = { min: 16, max: 32, step: 0.5 };
export const MAX_ENTRY_COUNT = 20;
export const MAX_AUTO_OFF_MINUTES = 1440;

export const POLICY_TYPES = {
    setpoint_limits: {
        label: 'Limits',
        icon: Thermometer,
        tone: 'cool',
        hint: 'Keeps the setpoint in a range, in the app and at the wall controller.',
    },
    mode_lock: {
        label: 'Mode lock',
        icon: Lock,
        tone: 'info',
        hint: 'Allows only some modes, in the app and at the wall controller.',
    },
    schedule: {
        label: 'Schedule',
        icon: CalendarClock,
        tone: 'accent',
        hint: 'Changes units at set times each week, in the site’s local time.',
    },
    auto_off: {
        label: 'Auto-off',
        icon: Timer,
        tone: 'dry',
        hint: 'Switches a unit off once it has run for a set time.',
    },
};
