import BellRing from 'lucide-react-native/icons/bell-ring';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useSession } from '../../hooks/useSession';
import { ConfirmEmailNotice } from './ConfirmEmailNotice';
import { useNotificationSettings } from './useNotificationSettings';
import { usePushState } from './usePushState';

/** Asks for the push permission where its use is plain, or for a confirmed address if no push can reach the user. */
export function NotificationPrompt() {
    const settings = useNotificationSettings().data;
    const permission = usePushState((push) => push.permission);
    const requestPermission = usePushState((push) => push.requestPermission);
    const isEmailConfirmed = useSession((session) => session.profile.email_confirmed);

    if (!settings || permission === null) {
        return null;
    }
    if (settings.push_available && permission === 'undetermined') {
        return (
            <Notice
                tone="accent"
                icon={BellRing}
                message="Get critical alerts on this phone."
                action={<TextButton label="Turn on" onPress={requestPermission} />}
            />
        );
    }
    const hasPush = settings.push_available && permission === 'granted';
    return hasPush || isEmailConfirmed ? null : <ConfirmEmailNotice />;
}
