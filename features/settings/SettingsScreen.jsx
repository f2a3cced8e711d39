import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { NotificationSection } from '../notifications/NotificationSection';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { AccountSection } from './AccountSection';
import { AppVersion } from './AppVersion';
import { DeletionSection } from './DeletionSection';
import { DisplaySection } from './DisplaySection';
import { OrganisationSection } from './OrganisationSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
    const profileUpdatedAt = useSession((session) => session.profileUpdatedAt);

    return (
        <Screen
            banner={<ConnectionBanner updatedAt={profileUpdatedAt} />}
            header={<OrganisationHeader title="Settings" />}
        >
            <ProfileSection />
            <OrganisationSection />
            <NotificationSection />
            <DisplaySection />
            <AccountSection />
            <DeletionSection />
            <AppVersion />
        </Screen>
    );
}
