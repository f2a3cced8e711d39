import LogOut from 'lucide-react-native/icons/log-out';
import { ActivityIndicator } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { colors } from '../../constants/theme';
import { useSignOut } from '../auth/useSignOut';

export function SignOutRow() {
    const sheet = useSheet();
    const { signOut, isPending } = useSignOut();

    return (
        <>
            <ListRow
                icon={LogOut}
                title="Sign out"
                showChevron={false}
                trailing={isPending && <ActivityIndicator color={colors.accentText} />}
                disabled={isPending}
                onPress={sheet.open}
            />
            <ConfirmationSheet
                {...sheet.props}
                title="Sign out?"
                message="The data saved on this phone for offline use is removed. Your units keep running."
                confirmLabel="Sign out"
                onConfirm={() => sheet.closeThen(signOut)}
            />
        </>
    );
}
