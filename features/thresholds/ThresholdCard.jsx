import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { getSeverity } from '../alerts/alertAppearance';
import { describeCondition, describeTargets, getDirection } from './thresholdDescriptions';

export function ThresholdCard({ threshold, siteUnits, onPress }) {
    const temperatureUnit = useTemperatureUnit();
    const { icon, tone } = getDirection(threshold.direction);
    const { enabled, severity } = threshold;

    return (
        <Card onPress={onPress} style={styles.card}>
            <View style={styles.row}>
                <IconCircle icon={icon} tone={enabled ? tone : 'neutral'} />
                <View style={styles.texts}>
                    <Text variant="subheading">{threshold.name}</Text>
                    <Text variant="caption">{describeCondition(threshold, temperatureUnit)}</Text>
                </View>
            </View>
            <Divider />
            <View style={styles.row}>
                <Text variant="caption" style={styles.texts}>
                    {describeTargets(threshold, siteUnits)}
                </Text>
                <Badge
                    label={enabled ? getSeverity(severity).label : 'Off'}
                    tone={enabled ? severity : 'neutral'}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
