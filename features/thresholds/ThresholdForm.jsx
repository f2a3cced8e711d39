import { FormProvider, useForm } from 'react-hook-form';
import { BackHeader } from '../../components/BackHeader';
import { DeleteButton } from '../../components/connected/DeleteButton';
import { FormScreen } from '../../components/connected/FormScreen';
import { EditConflictSheet } from '../../components/EditConflictSheet';
import { FormTextField } from '../../components/FormTextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useEditConflict } from '../../components/useEditConflict';
import { useMutation } from '../../hooks/useMutation';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { navigateBack } from '../../utils/navigation';
import { TargetFields } from '../policies/TargetFields';
import { ConditionFields } from './ConditionFields';
import { createFormValues, createThresholdBody } from './thresholdFormValues';

/** Saves `threshold`, which has no `id` while it is new. */
export function ThresholdForm({ title, site, threshold, onReload }) {
    const temperatureUnit = useTemperatureUnit();
    const storedValues = createFormValues(threshold, temperatureUnit);
    const form = useForm({ defaultValues: storedValues });
    const discardGuard = useDiscardGuard(form.formState.isDirty);
    const editConflict = useEditConflict(form, storedValues, onReload);
    const params = { path: { thresholdId: threshold.id } };

    function leaveScreen() {
        discardGuard.allowLeaving();
        navigateBack();
    }

    function saveThreshold(api, values) {
        const body = createThresholdBody(values, temperatureUnit);
        return threshold.id
            ? api.PUT('/thresholds/{thresholdId}', { params, body })
            : api.POST('/sites/{siteId}/thresholds', { params: { path: { siteId: site.id } }, body });
    }

    const save = useMutation(saveThreshold, {
        form,
        onSuccess: leaveScreen,
        onError: editConflict.handleSaveError,
    });
    const deleteButton = threshold.id && (
        <DeleteButton
            label="Delete threshold"
            name={threshold.name}
            message="Its open alerts clear within a minute. To pause the threshold instead, switch it off."
            sendRequest={(api) => api.DELETE('/thresholds/{thresholdId}', { params })}
            onDeleted={leaveScreen}
        />
    );

    return (
        <FormProvider {...form}>
            <FormScreen
                header={<BackHeader title={title} subtitle={site.name} actions={deleteButton} />}
                mutation={save}
                submitLabel="Save threshold"
                onSubmit={form.handleSubmit(save.mutate)}
                discardGuard={discardGuard}
            >
                <FormTextField
                    control={form.control}
                    name="name"
                    label="Name"
                    placeholder="What it protects, such as Server room"
                    maxLength={60}
                    rules={{ validate: (name) => name.trim() !== '' || 'Enter a name.' }}
                />
                <ConditionFields />
                <TargetFields site={site} />
                <EditConflictSheet subject="threshold" editConflict={editConflict} onSave={save.mutate} />
            </FormScreen>
        </FormProvider>
    );
}
