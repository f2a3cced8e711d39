import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The header of a tab. `onOrganisationPress` turns the organisation line into a button. */
export function LargeHeader({ title, organisationName, onOrganisationPress, actions }) {
    const organisationText = (
        <Text variant="caption" numberOfLines={1} style={styles.organisationName}>
            {organisationName}
        </Text>
    );
    return (
        <View style={styles.header}>
            <View style={styles.titles}>
                {onOrganisationPress ? (
                    <Touchable
                        aria-label={`${organisationName}, switch organisation`}
                        onPress={onOrganisationPress}
                        style={styles.organisationButton}
                    >
                        {organisationText}
                        <ChevronDown size={sizes.smallIcon} color={colors.textSecondary} />
                    </Touchable>
                ) : (
                    organisationText
                )}
                <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
                    {title}
                </Text>
            </View>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titles: { flex: 1 },
    // The padding extends the touch target over the title without moving it.
    organisationButton: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: spacing.xs,
        paddingBottom: 26,
        marginBottom: -26,
    },
    organisationName: { flexShrink: 1 },
    title: { pointerEvents: 'none' },
});
