import { usePermission } from '../../hooks/usePermission';
import { useResource } from '../../hooks/useResource';

/** The organisation's members and invites, as `data.items`. It loads nothing for a role that may not read them. */
export function useMembers() {
    return useResource('/users', { topics: ['members'], enabled: usePermission('member.read') });
}
