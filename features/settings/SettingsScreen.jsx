import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { AccountSection } from './AccountSection';
import { AppVersion } from './AppVersion';
import { DisplaySection } from './DisplaySection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
    return (
        <Screen banner={<ConnectionBanner />} header={<OrganisationHeader title="Settings" />}>
            <ProfileSection />
            <DisplaySection />
            <AccountSection />
            <AppVersion />
        </Screen>
    );
}
