import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from './EmptyState';

export function DeniedState({
    message = 'Your role doesn’t include this. Ask an admin for access.',
    compact,
}) {
    return <EmptyState icon={Lock} tone="warning" title="No access" message={message} compact={compact} />;
}
