import { useState } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { TextField } from '../../components/TextField';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { useUnsavedInput } from '../../hooks/useUnsavedInput';
import { playSuccessHaptic } from '../../utils/haptics';
import { describeLocation } from './alertDescriptions';

const MAX_NOTE_LENGTH = 500;

/** `sheet` is the result of `useSheet`. Each alert's unsent note outlives a dismissal of the sheet. */
export function AcknowledgeSheet({ sheet, alert }) {
    const [notesByAlertId, setNotesByAlertId] = useState({});
    const note = notesByAlertId[alert?.id] ?? '';
    useUnsavedInput(sheet.props.visible && note !== '');
    const acknowledgement = useSheetMutation(
        sheet.props.visible,
        (api) =>
            api.POST('/alerts/{alertId}/ack', { params: { path: { alertId: alert.id } }, body: { note } }),
        {
            onSuccess() {
                playSuccessHaptic();
                sheet.close();
            },
        },
    );

    return (
        <ConfirmationSheet
            {...sheet.props}
            title={alert?.title}
            subtitle={alert && describeLocation(alert)}
            message="Acknowledging tells your team that someone is on it. The alert stays open until its cause is gone."
            confirmLabel="Acknowledge"
            onConfirm={() => acknowledgement.mutate()}
            loading={acknowledgement.isPending}
            confirmDisabled={acknowledgement.isDisabled}
            error={acknowledgement.errorMessage}
        >
            <TextField
                label="Note (optional)"
                placeholder="Engineer booked for 14:00"
                multiline
                maxLength={MAX_NOTE_LENGTH}
                value={note}
                onChangeText={(text) => setNotesByAlertId({ ...notesByAlertId, [alert.id]: text })}
            />
        </ConfirmationSheet>
    );
}
