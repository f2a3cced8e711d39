import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { SkeletonList } from '../../components/SkeletonList';
import { useMembership } from '../../hooks/useMembership';
import { useResource } from '../../hooks/useResource';
import { useSession } from '../../hooks/useSession';
import { DeleteAccountForm } from './DeleteAccountForm';

export function DeleteAccountScreen() {
    const email = useSession((session) => session.profile?.email);
    const hasMembership = Boolean(useMembership());
    const soleAdminOrganisations = useResource('/me/sole-admin-organisations', { topics: ['members'] });
    const organisations = hasMembership ? soleAdminOrganisations.data?.items : [];
    const header = <BackHeader title="Delete account" subtitle={email} />;

    if (!organisations) {
        return (
            <ConnectedScreen
                resource={soleAdminOrganisations}
                header={header}
                skeleton={<SkeletonList rowCount={2} rowHeight={140} />}
            />
        );
    }
    // The form has one field per organisation, so another list needs another form.
    const formKey = organisations.map(({ id }) => id).join();
    return <DeleteAccountForm key={formKey} header={header} organisations={organisations} />;
}
