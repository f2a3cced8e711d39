import { BackHeader } from '../../components/BackHeader';
import { LargeHeader } from '../../components/LargeHeader';
import { useIsInsideTab } from '../../components/useIsInsideTab';
import { useSheet } from '../../components/useSheet';
import { useMembership } from '../../hooks/useMembership';
import { OrganisationSwitcher } from './OrganisationSwitcher';

/** The header of every tab's screen. Opened from a site or a unit, the same screen gets a Back button instead. */
export function OrganisationHeader({ title, actions }) {
    const membership = useMembership();
    const switcherSheet = useSheet();
    const isInsideTab = useIsInsideTab();

    if (!isInsideTab) {
        return <BackHeader title={title} subtitle={membership.org_name} actions={actions} />;
    }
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
