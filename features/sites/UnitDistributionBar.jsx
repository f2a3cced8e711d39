import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, tones } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { countRunningUnits, getRunningModes } from './siteSummaries';

/** A site's units in proportion: running by mode, then switched off, then unreachable. */
export function UnitDistributionBar({ site }) {
    const isOffline = useIsOffline();
    const segments = [
        ...getRunningModes(site).map(({ tone, unitCount }) => ({ color: tones[tone].foreground, unitCount })),
        { color: colors.inactive, unitCount: site.online_unit_count - countRunningUnits(site) },
        { color: colors.track, unitCount: site.unit_count - site.online_unit_count },
    ].filter((segment) => segment.unitCount > 0);

    return (
        <View aria-hidden style={[styles.bar, isOffline && styles.stale]}>
            {segments.map(({ color, unitCount }, index) => (
                <View key={index} style={[styles.segment, { flex: unitCount, backgroundColor: color }]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 3 },
    stale: { opacity: opacities.disabled },
    segment: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
