import { selectMembership } from '../stores/sessionStore';
import { useSession } from './useSession';

/** The selected membership. It is defined on every screen under app/(member). */
export function useMembership() {
    return useSession(selectMembership);
}
