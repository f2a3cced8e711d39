import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import { useForm } from 'react-hook-form';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { useSheet } from '../../components/useSheet';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { useUnsavedInput } from '../../hooks/useUnsavedInput';

const NAME_RULES = { validate: (name) => name.trim().length >= 2 || 'Use at least 2 characters.' };

export function RenameGatewayButton({ gateway }) {
    const sheet = useSheet();
    const form = useForm({ defaultValues: { name: gateway.name } });
    useUnsavedInput(form.formState.isDirty && sheet.props.visible);
    const renaming = useSheetMutation(
        sheet.props.visible,
        (api, body) =>
            api.PATCH('/gateways/{gatewayId}', { params: { path: { gatewayId: gateway.id } }, body }),
        { form, onSuccess: sheet.close },
    );
    const submitForm = form.handleSubmit(renaming.mutate);

    function openSheet() {
        form.reset({ name: gateway.name });
        sheet.open();
    }

    return (
        <>
            <IconButton
                icon={Pencil}
                label="Rename gateway"
                disabled={renaming.isDisabled}
                onPress={openSheet}
            />
            <ConfirmationSheet
                {...sheet.props}
                title="Rename gateway"
                subtitle={`Serial ${gateway.serial}`}
                confirmLabel="Save"
                confirmDisabled={renaming.isDisabled}
                loading={renaming.isPending}
                error={renaming.errorMessage}
                onConfirm={submitForm}
            >
                <FormTextField
                    control={form.control}
                    name="name"
                    rules={NAME_RULES}
                    label="Name"
                    icon={Tag}
                    maxLength={60}
                    autoFocus
                    enterKeyHint="done"
                    onSubmitEditing={submitForm}
                />
            </ConfirmationSheet>
        </>
    );
}
