import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useSheet } from '../../components/useSheet';
import { usePermission } from '../../hooks/usePermission';
import { LeaveOrganisationRow } from '../organisations/LeaveOrganisationRow';
import { OrganisationSwitcher } from '../organisations/OrganisationSwitcher';

export function OrganisationSection() {
    const canReadMembers = usePermission('member.read');
    const canReadAudit = usePermission('audit.read');
    const canRename = usePermission('organisation.update');
    const switcherSheet = useSheet();

    return (
        <>
            <SectionLabel>Organisation</SectionLabel>
            <ListGroup>
                {canReadMembers && (
                    <ListRow icon={Users} title="Users" onPress={() => router.push('/users')} />
                )}
                {canReadAudit && (
                    <ListRow icon={ScrollText} title="Audit trail" onPress={() => router.push('/audit')} />
                )}
                {canRename && (
                    <ListRow
                        icon={Pencil}
                        title="Rename organisation"
                        onPress={() => router.push('/organisation/rename')}
                    />
                )}
                <ListRow icon={ArrowLeftRight} title="Switch organisation" onPress={switcherSheet.open} />
                <LeaveOrganisationRow />
            </ListGroup>
            <OrganisationSwitcher sheet={switcherSheet} />
        </>
    );
}
