import Mail from 'lucide-react-native/icons/mail';

import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { describeInviteExpiry, isInviteExpired } from './memberDescriptions';

export function InviteNotice({ invite }) {
    const currentTime = useCurrentTime();
    const { showToast } = useToast();
    const resend = useMutation(
        (api) => api.POST('/users/{memberId}/resend', { params: { path: { memberId: invite.id } } }),
        { onSuccess: () => showToast({ message: `New code sent to ${invite.email}.`, tone: 'success' }) },
    );

    return (
        <Notice
            tone={isInviteExpired(invite, currentTime) ? 'warning' : 'info'}
            icon={Mail}
            title="Not joined yet"
            message={describeInviteExpiry(invite, currentTime)}
            action={
                <TextButton
                    label="Resend"
                    disabled={resend.isPending || resend.isDisabled}
                    onPress={() => resend.mutate()}
                />
            }
        />
    );
}
