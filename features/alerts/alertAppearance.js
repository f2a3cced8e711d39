import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import Wind from 'lucide-react-native/icons/wind';

/** Worst first. Each `value` is also the name of its tone and its colour. */
export const SEVERITIES = [
    { value: 'critical', label: 'Critical', icon: CircleAlert },
    { value: 'warning', label: 'Warning', icon: TriangleAlert },
    { value: 'info', label: 'Info', icon: Info },
];

const KIND_ICONS = {
    unit_fault: OctagonAlert,
    gateway_offline: CloudOff,
    unit_unreachable: Unplug,
    filter_dirty: Wind,
    setpoint_not_reached: ThermometerSun,
    temperature_threshold: Thermometer,
    policy_unenforced: ShieldAlert,
};

export function getSeverity(value) {
    return SEVERITIES.find((severity) => severity.value === value);
}

/** A newer server can send a kind that this version does not know. */
export function getAlertIcon(alert) {
    return KIND_ICONS[alert.kind] ?? getSeverity(alert.severity).icon;
}

export function getAlertTone(alert) {
    return alert.state === 'cleared' ? 'neutral' : alert.severity;
}
