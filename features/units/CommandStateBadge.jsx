import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useAnnouncement } from '../../components/useAnnouncement';

/** Shows nothing for a failure, whose reason needs the room of a CommandFailureNotice. */
export function CommandStateBadge({ state }) {
    useAnnouncement(state === 'applied' && 'Applied');
    return (
        <View aria-live="polite">
            {state === 'sending' && <Badge label="Sending…" tone="accent" />}
            {state === 'applied' && <Badge label="Applied" tone="success" icon={Check} />}
        </View>
    );
}
