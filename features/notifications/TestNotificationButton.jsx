import Send from 'lucide-react-native/icons/send';
import { Button } from '../../components/Button';
import { useMutation } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';

function describeChannels({ push, email }) {
    const destinations = [push && 'this phone', email && 'your e-mail address'].filter(Boolean);
    return `A test is on its way to ${destinations.join(' and ')}.`;
}

export function TestNotificationButton() {
    const { showToast } = useToast();
    const testRequest = useMutation((api) => api.POST('/me/notifications/test'), {
        onSuccess: (channels) => showToast({ message: describeChannels(channels), tone: 'success' }),
    });

    return (
        <Button
            label="Send a test notification"
            icon={Send}
            variant="secondary"
            loading={testRequest.isPending}
            disabled={testRequest.isDisabled}
            onPress={() => testRequest.mutate()}
        />
    );
}
