import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, sizes, spacing } from '../../constants/theme';

/** What a change to equipment will do. Each of `items` is `{ icon, text }`. */
export function ConsequenceList({ items }) {
    return (
        <Card style={styles.list}>
            {items.map(({ icon: Icon, text }) => (
                <View key={text} style={styles.item}>
                    <Icon size={sizes.icon} color={colors.accentText} />
                    <Text style={styles.text}>{text}</Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
    item: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1 },
});
