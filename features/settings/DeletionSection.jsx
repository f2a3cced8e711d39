import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { usePermission } from '../../hooks/usePermission';

export function DeletionSection() {
    const canDeleteOrganisation = usePermission('organisation.delete');

    return (
        <>
            <SectionLabel>Your data</SectionLabel>
            <ListGroup>
                {canDeleteOrganisation && (
                    <ListRow
                        danger
                        icon={Trash2}
                        title="Delete organisation"
                        onPress={() => router.push('/organisation/delete')}
                    />
                )}
                <ListRow
                    danger
                    icon={UserX}
                    title="Delete account"
                    onPress={() => router.push('/delete-account')}
                />
            </ListGroup>
        </>
    );
}
