import { Screen } from '../../../components/Screen';
import { OrganisationHeader } from '../../../features/organisations/OrganisationHeader';

export default function SitesRoute() {
    return <Screen header={<OrganisationHeader title="Sites" />} />;
}
