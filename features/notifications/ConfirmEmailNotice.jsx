import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';

export function ConfirmEmailNotice() {
    return (
        <Notice
            tone="warning"
            icon={Mail}
            message="Confirm your address to get alerts by e-mail."
            action={<TextButton label="Confirm" onPress={() => router.push('/account/confirm-email')} />}
        />
    );
}
