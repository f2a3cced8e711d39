import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
    useAnnouncement(message);
    if (!message) {
        return null;
    }
    return (
        <View accessible role="alert" aria-live="polite" style={styles.row}>
            <CircleAlert size={sizes.smallIcon} color={colors.critical} style={styles.icon} />
            <Text variant="caption" color={colors.critical} style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 6 },
    icon: { marginTop: 1 },
    message: { flex: 1 },
});
