import isEmpty from 'lodash/isEmpty';
import { FormProvider, useForm } from 'react-hook-form';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { EditConflictSheet } from '../../components/EditConflictSheet';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useEditConflict } from '../../components/useEditConflict';
import { spacing } from '../../constants/theme';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { navigateBack } from '../../utils/navigation';
import { DeletePolicyButton } from './DeletePolicyButton';
import { createFormValues, createPolicyRule, resolvePolicyForm } from './policyFormValues';
import { PolicyPreview } from './PolicyPreview';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { RuleFields } from './RuleFields';
import { TargetFields } from './TargetFields';

function savePolicy(api, site, policy, values) {
    const body = { name: values.name.trim(), ...createPolicyRule(values) };
    return policy
        ? api.PUT('/policies/{policyId}', {
              params: { path: { policyId: policy.id } },
              body: { ...body, version: values.version ?? undefined },
          })
        : api.POST('/policies', { body: { ...body, site_id: site.id } });
}

/** Edits `policy`, or adds one when it is undefined. Without the permission to write, it only shows the policy. */
export function PolicyFormScreen({ site, policy, updatedAt, onReload }) {
    const canWrite = usePermission('policy.write');
    const form = useForm({ defaultValues: createFormValues(policy), resolver: resolvePolicyForm });
    const { isDirty, isSubmitted, errors } = form.formState;
    const discardGuard = useDiscardGuard(isDirty);
    const editConflict = useEditConflict(form, createFormValues(policy), onReload);

    function leaveScreen() {
        discardGuard.allowLeaving();
        navigateBack();
    }

    const save = useMutation((api, values) => savePolicy(api, site, policy, values), {
        form,
        onSuccess: leaveScreen,
        onError: editConflict.handleSaveError,
    });

    const editorTitle = policy ? 'Edit policy' : 'New policy';
    const header = (
        <BackHeader
            title={canWrite ? editorTitle : policy.name}
            subtitle={site.name}
            actions={canWrite && policy && <DeletePolicyButton policy={policy} onDeleted={leaveScreen} />}
        />
    );
    const footer = canWrite && (
        <>
            <FieldError message={isSubmitted && !isEmpty(errors) ? 'Check the fields marked above.' : null} />
            <Button
                label="Save policy"
                loading={save.isPending}
                disabled={save.isDisabled}
                onPress={form.handleSubmit(save.mutate)}
            />
        </>
    );

    return (
        <FormProvider {...form}>
            <Screen
                banner={<ConnectionBanner updatedAt={updatedAt} />}
                header={header}
                footer={footer}
                contentStyle={{ gap: spacing.lg, paddingTop: spacing.sm }}
            >
                {canWrite ? (
                    <FormTextField
                        control={form.control}
                        name="name"
                        label="Name"
                        placeholder="What it is for, such as Guest rooms"
                        maxLength={60}
                    />
                ) : (
                    <ReadOnlyNotice subject="policies" />
                )}
                <RuleFields site={site} disabled={!canWrite} />
                <TargetFields site={site} disabled={!canWrite} />
                {canWrite && <PolicyPreview siteId={site.id} policyId={policy?.id} />}
                <ConfirmationSheet {...discardGuard.sheetProps} />
                <EditConflictSheet subject="policy" editConflict={editConflict} onSave={save.mutate} />
            </Screen>
        </FormProvider>
    );
}
