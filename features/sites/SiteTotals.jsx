import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '../../components/StatTile';
import { colors } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SEVERITIES } from '../alerts/alertAppearance';
import { countRunningUnits } from './siteSummaries';

export function SiteTotals({ sites }) {
    const isOffline = useIsOffline();
    const unitCount = sumBy(sites, 'unit_count');
    const onlineCount = sumBy(sites, 'online_unit_count');
    const worstSeverity = SEVERITIES.find(({ value }) =>
        sites.some((site) => site.worst_alert_severity === value),
    );
    const getColor = (liveColor) => (isOffline ? colors.textSecondary : liveColor);

    return (
        <View style={styles.row}>
            <StatTile
                label="Online"
                value={`${onlineCount}/${unitCount}`}
                color={getColor(onlineCount < unitCount ? colors.warning : colors.text)}
            />
            <StatTile label="Running" value={sumBy(sites, countRunningUnits)} color={getColor(colors.cool)} />
            <StatTile
                label="Open alerts"
                value={sumBy(sites, 'open_alert_count')}
                color={getColor(worstSeverity ? colors[worstSeverity.value] : colors.text)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 10 },
});
