import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { colors, sizes } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRow } from '../../hooks/useRow';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatDegrees } from '../../utils/temperature';
import { isUnnamed } from './unitNames';

/** The live power state identifies a unit: the installer switches it at the wall and watches the list. */
export const CommissioningRow = memo(function CommissioningRowContent({ unitId }) {
    const unit = useRow(unitId);
    const temperatureUnit = useTemperatureUnit();
    const isOffline = useIsOffline();
    if (!unit) {
        return null;
    }
    const stateLabel = `${unit.power ? 'On' : 'Off'} · ${formatDegrees(unit.room_temp, temperatureUnit)}`;

    return (
        <Card
            onPress={() => router.push(`/sites/${unit.site_id}/units/${unitId}?commissioning=1`)}
            style={styles.card}
        >
            <ListRow
                title={unit.name}
                subtitle={`${isUnnamed(unit) ? 'No name' : unit.address} · ${unit.zone ?? 'No zone'}`}
                trailing={
                    <>
                        <Badge
                            label={unit.online ? stateLabel : 'Offline'}
                            tone={unit.online && unit.power && !isOffline ? 'success' : 'neutral'}
                        />
                        <Pencil size={sizes.smallIcon} color={colors.textSecondary} />
                    </>
                }
            />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
});
