import { LargeHeader } from '../../components/LargeHeader';
import { useMembership } from '../../hooks/useMembership';

/** The header of every tab. */
export function OrganisationHeader({ title, actions }) {
    const membership = useMembership();
    return <LargeHeader title={title} organisationName={membership.org_name} actions={actions} />;
}
