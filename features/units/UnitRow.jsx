import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Power from 'lucide-react-native/icons/power';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { colors, sizes, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRow } from '../../hooks/useRow';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatDegrees } from '../../utils/temperature';
import { UnitAlertBadge } from '../alerts/UnitAlertBadge';
import { SelectionMark } from '../control/SelectionMark';
import { MaintenanceLine } from '../maintenance/MaintenanceLine';
import { describeLastSeen, describeSettings } from './unitDescriptions';
import { getModeOption } from './unitSettings';

function UnitIcon({ unit, isStale, isSelected }) {
    const size = useIsCompactWidth() ? 34 : sizes.touchTarget;
    if (isSelected) {
        return <SelectionMark size={size} />;
    }
    if (!unit.online) {
        return <IconCircle icon={CloudOff} tone="neutral" size={size} />;
    }
    if (!unit.power) {
        return <IconCircle icon={Power} tone="neutral" size={size} />;
    }
    const { icon, tone } = getModeOption(unit.mode);
    return <IconCircle icon={icon} tone={isStale ? 'neutral' : tone} size={size} />;
}

// A component of its own, so that only the rows of unreachable units run a timer.
function LastSeenText({ lastSeen }) {
    return <Text variant="caption">{describeLastSeen(lastSeen, useCurrentTime())}</Text>;
}

/**
 * Subscribes to its own unit, so a live update renders one row. `location` is a line for lists across sites.
 * With `setSelected` a long press selects the unit. While `isSelected` is defined the row is a checkbox.
 */
export const UnitRow = memo(function UnitRowContent({ unitId, location, isSelected, setSelected }) {
    const unit = useRow(unitId);
    const temperatureUnit = useTemperatureUnit();
    const isOffline = useIsOffline();

    if (!unit) {
        return null;
    }

    const isStale = isOffline || !unit.online;
    const textColor = isStale ? colors.textSecondary : colors.text;
    const toggle = setSelected && (() => setSelected([unitId], !isSelected));
    const pressProps =
        isSelected === undefined
            ? { onPress: () => router.push(`/units/${unitId}`) }
            : { onPress: toggle, role: 'checkbox', 'aria-checked': isSelected };
    return (
        <Card {...pressProps} onLongPress={toggle} selected={isSelected} style={styles.row}>
            <UnitIcon unit={unit} isStale={isStale} isSelected={isSelected} />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text variant="subheading" color={textColor} numberOfLines={2} style={styles.name}>
                        {unit.name}
                    </Text>
                    <UnitAlertBadge unit={unit} style={styles.badge} />
                </View>
                {location ? (
                    <Text variant="caption" numberOfLines={1}>
                        {location}
                    </Text>
                ) : null}
                {unit.online ? (
                    <Text variant="caption">{describeSettings(unit, temperatureUnit)}</Text>
                ) : (
                    <LastSeenText lastSeen={unit.last_seen} />
                )}
                {unit.maintenance_until ? <MaintenanceLine unit={unit} /> : null}
            </View>
            <Text variant="heading" color={textColor} tabular maxFontSizeMultiplier={1.3}>
                {formatDegrees(unit.room_temp, temperatureUnit)}
            </Text>
        </Card>
    );
});

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: spacing.md,
        paddingHorizontal: 14,
    },
    texts: { flex: 1 },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xxs,
    },
    name: { flexShrink: 1 },
    badge: { paddingVertical: spacing.xxs, paddingHorizontal: spacing.sm },
});
