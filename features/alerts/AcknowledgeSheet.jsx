import { useState } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { TextField } from '../../components/TextField';
import { useMutation } from '../../hooks/useMutation';
import { playSuccessHaptic } from '../../utils/haptics';
import { describeLocation } from './alertDescriptions';

const MAX_NOTE_LENGTH = 500;

/** `sheet` is the result of `useSheet`. Each alert's unsent note outlives a dismissal of the sheet. */
export function AcknowledgeSheet({ sheet, alert }) {
    const [notesByAlertId, setNotesByAlertId] = useState({});
    const [errorMessage, setErrorMessage] = useState(null);
    const note = notesByAlertId[alert?.id] ?? '';
    const acknowledgement = useMutation(
        (api) =>
            api.POST('/alerts/{alertId}/ack', { params: { path: { alertId: alert.id } }, body: { note } }),
        {
            onSuccess() {
                playSuccessHaptic();
                sheet.close();
            },
            onError(error) {
                setErrorMessage(error.message);
                return true;
            },
        },
    );

    function submitNote() {
        setErrorMessage(null);
        acknowledgement.mutate();
    }

    return (
        <ConfirmationSheet
            {...sheet.props}
            onClosed={() => {
                setErrorMessage(null);
                sheet.props.onClosed();
            }}
            title={alert?.title}
            subtitle={alert && describeLocation(alert)}
            message="Acknowledging tells your team that someone is on it. The alert stays open until its cause is gone."
            confirmLabel="Acknowledge"
            onConfirm={submitNote}
            loading={acknowledgement.isPending}
            confirmDisabled={acknowledgement.isDisabled}
            error={errorMessage}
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
