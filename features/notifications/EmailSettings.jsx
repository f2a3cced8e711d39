import { useState } from 'react';
import { useMutation } from '../../hooks/useMutation';
import { useSession } from '../../hooks/useSession';
import { ConfirmEmailNotice } from './ConfirmEmailNotice';
import { SeveritySwitches } from './SeveritySwitches';

export function EmailSettings({ settings }) {
    const isConfirmed = useSession((session) => session.profile.email_confirmed);
    // A choice shows at once, and gives way to the first settings that load after it is saved.
    const [choice, setChoice] = useState(null);
    const update = useMutation(
        (api, minSeverity) => api.PUT('/me/notifications', { body: { email_min_severity: minSeverity } }),
        { onError: () => setChoice(null) },
    );
    const isChoiceShown = choice !== null && (update.isPending || choice.previousSettings === settings);
    const minSeverity = isChoiceShown ? choice.minSeverity : settings.email_min_severity;

    function saveChoice(newMinSeverity) {
        setChoice({ minSeverity: newMinSeverity, previousSettings: settings });
        update.mutate(newMinSeverity);
    }

    return (
        <>
            {!isConfirmed && <ConfirmEmailNotice />}
            <SeveritySwitches
                channel="e-mail"
                minSeverity={isConfirmed ? minSeverity : null}
                onChange={saveChoice}
                disabled={!isConfirmed || update.isDisabled || update.isPending}
            />
        </>
    );
}
