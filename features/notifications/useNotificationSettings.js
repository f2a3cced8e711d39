import { useResource } from '../../hooks/useResource';

export function useNotificationSettings() {
    return useResource('/me/notifications', { isPolled: false });
}
