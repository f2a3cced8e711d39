import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';

/** How each role is presented, from the least access to the most. The server decides what a role may do. */
export const ROLE_OPTIONS = {
    viewer: {
        icon: Eye,
        tone: 'neutral',
        description: 'Sees status, statistics, alerts and policies, but can’t change anything.',
    },
    technician: {
        icon: Wrench,
        tone: 'warning',
        description: 'Controls units, and reads and writes service parameters.',
    },
    manager: {
        icon: ClipboardList,
        tone: 'cool',
        description: 'Controls units, sets policies, acknowledges alerts and reads the audit trail.',
    },
    admin: {
        icon: ShieldCheck,
        tone: 'accent',
        description: 'Does everything at every site, and manages sites, gateways and users.',
    },
};
