import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { EmptyState } from './EmptyState';

export function NotFoundState({
    title = 'Not found',
    message = 'It may have been deleted, or you no longer have access to it.',
    ...emptyStateProps
}) {
    return (
        <EmptyState icon={MapPinOff} tone="neutral" title={title} message={message} {...emptyStateProps} />
    );
}
