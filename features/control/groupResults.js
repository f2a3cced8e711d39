import countBy from 'lodash/countBy';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import { getCommandStatus } from '../units/commandStatus';

/** In the order of the summary. Repeating a denied or unsupported command would give the same result. */
export const RESULT_STATES = {
    applied: { label: 'Applied', tone: 'success', icon: Check },
    failed: { label: 'Failed', tone: 'critical', icon: CircleAlert, isRetryable: true },
    denied: { label: 'Denied', tone: 'warning', icon: ShieldBan },
    unsupported: { label: 'Unsupported', tone: 'info', icon: CircleSlash },
    offline: { label: 'Offline', tone: 'neutral', icon: CloudOff, isRetryable: true },
    sending: { label: 'Sending…', tone: 'accent', icon: Clock },
};

/** Returns `{ state, reason }`, where `state` is a key of RESULT_STATES. */
export function getResultStatus({ outcome, reason, command }) {
    return outcome === 'queued' ? getCommandStatus({ command }) : { state: outcome, reason };
}

/** Returns `[{ state, count }]` for the states that occur among `results`. */
export function countResults(results) {
    const counts = countBy(results, (result) => getResultStatus(result).state);
    return Object.keys(RESULT_STATES)
        .filter((state) => counts[state])
        .map((state) => ({ state, count: counts[state] }));
}

/** "112 applied, 5 denied, 3 offline", with no line break after a count. */
export function describeCounts(counts) {
    return counts.map(({ state, count }) => `${count}\u00a0${state}`).join(', ');
}
