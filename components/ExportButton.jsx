import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { IconButton } from './IconButton';

/** A header's export action, which gives way to a spinner while the file is prepared. */
export function ExportButton({ isPending, disabled, onPress }) {
    return isPending ? (
        <ActivityIndicator aria-label="Preparing the file" color={colors.accentText} style={styles.spinner} />
    ) : (
        <IconButton icon={Share} label="Export" disabled={disabled} onPress={onPress} />
    );
}

const styles = StyleSheet.create({
    spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
