import { LargeHeader } from '../../components/LargeHeader';
import { useSheet } from '../../components/useSheet';
import { useMembership } from '../../hooks/useMembership';
import { OrganisationSwitcher } from './OrganisationSwitcher';

/** The header of every tab. */
export function OrganisationHeader({ title, actions }) {
    const membership = useMembership();
    const switcherSheet = useSheet();

    return (
        <>
            <LargeHeader
                title={title}
                organisationName={membership.org_name}
                onOrganisationPress={switcherSheet.open}
                actions={actions}
            />
            <OrganisationSwitcher sheet={switcherSheet} />
        </>
    );
}
