import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SignOutRow } from './SignOutRow';

export function AccountSection() {
    return (
        <>
            <SectionLabel>Account</SectionLabel>
            <ListGroup>
                <ListRow
                    icon={Lock}
                    title="Change password"
                    onPress={() => router.push('/account/password')}
                />
                <SignOutRow />
            </ListGroup>
        </>
    );
}
