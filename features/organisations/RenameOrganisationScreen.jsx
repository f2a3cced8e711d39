import { useForm } from 'react-hook-form';

import { BackHeader } from '../../components/BackHeader';
import { DeniedScreen } from '../../components/connected/DeniedScreen';
import { FormScreen } from '../../components/connected/FormScreen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useMembership } from '../../hooks/useMembership';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { useReloadProfile } from '../../hooks/useReloadProfile';
import { navigateBack } from '../../utils/navigation';
import { OrganisationNameField } from './OrganisationNameField';

const TITLE = 'Rename organisation';

export function RenameOrganisationScreen() {
    const canUpdate = usePermission('organisation.update');
    const reloadProfile = useReloadProfile();
    const form = useForm({ defaultValues: { name: useMembership().org_name } });
    const discardGuard = useDiscardGuard(form.formState.isDirty && canUpdate);
    const rename = useMutation(
        (api, { name }) => api.PUT('/organisation', { body: { name: name.trim() } }).then(reloadProfile),
        {
            form,
            onSuccess: () => {
                discardGuard.allowLeaving();
                navigateBack();
            },
        },
    );
    const submitForm = form.handleSubmit(rename.mutate);

    if (!canUpdate) {
        return <DeniedScreen title={TITLE} message="Only admins can rename the organisation." />;
    }
    return (
        <FormScreen
            header={<BackHeader title={TITLE} />}
            mutation={rename}
            submitLabel="Save name"
            onSubmit={submitForm}
            discardGuard={discardGuard}
        >
            <OrganisationNameField
                control={form.control}
                hint="Your team sees this name in the app and in invites."
                onSubmitEditing={submitForm}
            />
        </FormScreen>
    );
}
