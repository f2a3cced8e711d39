import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { colors, radii, spacing } from '../../constants/theme';
import { describeUnit, formatHours } from './usageFormatting';

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 20;

function UsageMeter({ hours, maxHours }) {
    return (
        <View style={styles.meter}>
            <Text variant="subheading" tabular>
                {formatHours(hours)}
            </Text>
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${(hours / maxHours) * 100}%` }]} />
            </View>
        </View>
    );
}

/** `units` are in descending order of use. */
export function MostUsedUnits({ units, onUnitPress }) {
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const usedUnits = units.filter((unit) => unit.operating_hours > 0);

    if (usedUnits.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel>Most used units</SectionLabel>
            <ListGroup>
                {usedUnits.slice(0, rowCount).map((unit) => (
                    <ListRow
                        key={unit.unit_id}
                        title={unit.name}
                        subtitle={describeUnit(unit)}
                        label={`${unit.name}, ${formatHours(unit.operating_hours)}`}
                        trailing={
                            <UsageMeter
                                hours={unit.operating_hours}
                                maxHours={usedUnits[0].operating_hours}
                            />
                        }
                        onPress={() => onUnitPress(unit.unit_id)}
                    />
                ))}
            </ListGroup>
            {usedUnits.length > rowCount && (
                <TextButton
                    label="Show more units"
                    onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    meter: { alignItems: 'flex-end', gap: spacing.xs },
    track: { width: 72, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentText },
});
