import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { SeveritySwitches } from './SeveritySwitches';
import { usePushState } from './usePushState';

function PermissionNotice({ permission }) {
    const { pushService } = useRuntime();
    const requestPermission = usePushState((push) => push.requestPermission);

    if (permission === 'undetermined') {
        return (
            <Notice
                tone="accent"
                icon={BellRing}
                message="Allow notifications to get alerts on this phone."
                action={<TextButton label="Allow" onPress={requestPermission} />}
            />
        );
    }
    return (
        <Notice
            tone="warning"
            icon={BellOff}
            message="Notifications for Plenum are switched off in your phone’s settings."
            action={
                <TextButton
                    label="Open"
                    aria-label="Open phone settings"
                    onPress={pushService.openSettings}
                />
            }
        />
    );
}

/** `isAvailable` is false when the server has no push relay. */
export function PushSettings({ isAvailable }) {
    const { permission, hasFailed, syncRegistration } = usePushState((push) => push);
    const minSeverity = useSettings((settings) => settings.pushMinSeverity);
    const setMinSeverity = useSettings((settings) => settings.setPushMinSeverity);
    const isOffline = useIsOffline();
    const isGranted = permission === 'granted';

    if (!isAvailable || permission === 'unsupported') {
        const message = isAvailable
            ? 'This build of the app can’t receive pushes.'
            : 'Your Plenum server isn’t set up to send pushes. Alerts can still reach you by e-mail.';
        return <Notice tone="neutral" icon={BellOff} message={message} />;
    }
    return (
        <>
            {permission !== null && !isGranted && <PermissionNotice permission={permission} />}
            {hasFailed && !isOffline && (
                <Notice
                    tone="warning"
                    message="This phone couldn’t be set up for pushes. Alerts still show in the Alerts tab."
                    action={<TextButton label="Retry" onPress={() => syncRegistration()} />}
                />
            )}
            <SeveritySwitches
                channel="push"
                minSeverity={isGranted ? minSeverity : null}
                onChange={setMinSeverity}
                disabled={!isGranted || isOffline}
            />
        </>
    );
}
