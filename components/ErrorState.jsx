import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { EmptyState } from './EmptyState';

export function ErrorState({
    title = 'Couldn’t load this',
    message = 'Check your connection and try again.',
    onRetry,
    compact,
}) {
    return (
        <EmptyState
            icon={CloudAlert}
            tone="critical"
            title={title}
            message={message}
            actionLabel="Try again"
            actionIcon={RefreshCw}
            onAction={onRetry}
            compact={compact}
        />
    );
}
