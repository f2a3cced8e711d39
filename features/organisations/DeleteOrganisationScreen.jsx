import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import History from 'lucide-react-native/icons/history';
import Router from 'lucide-react-native/icons/router';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { FormScreen } from '../../components/connected/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useMembership } from '../../hooks/useMembership';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { useToast } from '../../hooks/useToast';
import { formatCount } from '../../utils/numbers';
import { countOtherAdmins } from '../users/memberDescriptions';
import { useMembers } from '../users/useMembers';
import { TypedNameField } from './TypedNameField';
import { useExitOrganisation } from './useExitOrganisation';

const TITLE = 'Delete organisation';

function Consequences() {
    return (
        <ListGroup>
            <ListRow
                icon={Building2}
                title="Sites, units and policies"
                subtitle="Deleted. Schedules stop running."
            />
            <ListRow
                icon={History}
                title="Statistics, alerts and audit trail"
                subtitle="Deleted. Export what you need first."
            />
            <ListRow icon={Router} title="Gateways" subtitle="Released, ready to be claimed again." />
            <ListRow icon={Users} title="Your team" subtitle="Loses access, and keeps its accounts." />
        </ListGroup>
    );
}

export function DeleteOrganisationScreen() {
    const membership = useMembership();
    const canDelete = usePermission('organisation.delete');
    const otherAdminCount = countOtherAdmins(useMembers().data?.items ?? [], membership);
    const exitOrganisation = useExitOrganisation();
    const { showToast } = useToast();
    const form = useForm({ defaultValues: { name: '' } });
    const deletion = useMutation(
        async (api, body) => {
            await api.DELETE('/organisation', { body });
            showToast({ message: `${membership.org_name} was deleted.`, tone: 'success' });
            await exitOrganisation();
        },
        { form },
    );

    if (!canDelete) {
        return <DeniedScreen title={TITLE} message="Only an admin can delete the organisation." />;
    }
    return (
        <FormScreen
            header={<BackHeader title={TITLE} subtitle={membership.org_name} />}
            mutation={deletion}
            submitLabel="Delete for everyone"
            submitVariant="danger"
            isSubmitDisabled={otherAdminCount > 0}
            onSubmit={form.handleSubmit(deletion.mutate)}
        >
            {otherAdminCount > 0 ? (
                <>
                    <Notice
                        tone="warning"
                        title={`This organisation has ${formatCount(otherAdminCount, 'other admin')}`}
                        message="Only the last admin can delete it. Remove the others, or change their roles, first."
                    />
                    <Button label="Manage users" variant="secondary" onPress={() => router.push('/users')} />
                </>
            ) : (
                <>
                    <Notice
                        tone="warning"
                        title="This can’t be undone"
                        message="Your units keep running as they are set now."
                    />
                    <Consequences />
                    <TypedNameField
                        control={form.control}
                        name="name"
                        organisationName={membership.org_name}
                    />
                </>
            )}
        </FormScreen>
    );
}
