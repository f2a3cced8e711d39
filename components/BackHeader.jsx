import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { navigateBack } from '../utils/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsCompactWidth } from './useIsCompactWidth';

export function BackHeader({ title, subtitle, actions, onBack = navigateBack }) {
    const isCompact = useIsCompactWidth();
    return (
        <View style={styles.header}>
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
            <View style={styles.titles}>
                <Text
                    variant="heading"
                    role="heading"
                    numberOfLines={2}
                    style={isCompact && styles.compactTitle}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" numberOfLines={1}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titles: { flex: 1, marginLeft: spacing.xxs },
    compactTitle: { fontSize: 17, lineHeight: 22 },
});
