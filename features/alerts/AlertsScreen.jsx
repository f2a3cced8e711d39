import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../../components/connected/ConnectionBanner';
import { ResourcePlaceholder } from '../../components/connected/ResourcePlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonList } from '../../components/SkeletonList';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePermission } from '../../hooks/usePermission';
import { getRecentRange } from '../../utils/dateRanges';
import { formatNumber } from '../../utils/numbers';
import { getCalendarDate, getDeviceTimeZone } from '../../utils/time';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { OrganisationHeader } from '../organisations/OrganisationHeader';
import { useSites } from '../sites/useSites';
import { AcknowledgeSheet } from './AcknowledgeSheet';
import { AlertCard } from './AlertCard';
import { AlertFilters } from './AlertFilters';
import { AlertTrendCard } from './AlertTrendCard';
import { NoAlertsState } from './NoAlertsState';
import { useAlertList, useAlertTrend, useOpenAlertCount } from './useAlerts';

const DEFAULT_TREND_DAY_COUNT = 14;
const CARD_HEIGHT = 122;

/** Each alert counts on its site's day, so "today" is the latest date at any of the sites. */
function getLatestDate(sites, currentTime) {
    const timeZones = sites.length > 0 ? new Set(sites.map((site) => site.timezone)) : [getDeviceTimeZone()];
    return [...timeZones]
        .map((timeZone) => getCalendarDate(currentTime, timeZone))
        .sort()
        .at(-1);
}

export function AlertsScreen() {
    const { siteId } = useLocalSearchParams();
    const [state, setState] = useState('active');
    const [severity, setSeverity] = useState(null);
    const [range, setRange] = useState(null);
    const [alertToAcknowledge, setAlertToAcknowledge] = useState(null);
    const acknowledgeSheet = useSheet();
    const canAcknowledge = usePermission('alert.acknowledge');
    const currentTime = useCurrentTime();
    const sites = useSites().data?.items ?? [];

    const today = getLatestDate(siteId ? sites.filter(({ id }) => id === siteId) : sites, currentTime);
    const filters = { ...(siteId && { site_id: siteId }), ...(severity && { severity }), ...range };
    const alerts = useAlertList({ state, ...filters });
    const openCount = useOpenAlertCount(filters);
    const trend = useAlertTrend({ ...getRecentRange(today, DEFAULT_TREND_DAY_COUNT), ...filters });
    // On a short phone the chart would push every open alert, or the empty state, off the screen.
    const isTrendLast = useIsShortWindow() && (state === 'active' || alerts.data?.items.length === 0);
    // A site without alerts is good news, not a search without a result.
    const isFiltered = Boolean(severity || range);
    const hasNoMatches = isFiltered && alerts.items.length === 0;
    const stateOptions = [
        { value: 'active', label: openCount ? `Open · ${formatNumber(openCount, 0)}` : 'Open' },
        { value: 'cleared', label: 'History' },
    ];

    function setSiteId(id) {
        router.setParams({ siteId: id ?? undefined });
    }

    function clearFilters() {
        setSiteId(null);
        setSeverity(null);
        setRange(null);
    }

    function startAcknowledgement(alert) {
        setAlertToAcknowledge(alert);
        acknowledgeSheet.open();
    }

    return (
        <Screen
            scrollable={false}
            banner={<ConnectionBanner updatedAt={alerts.updatedAt} />}
            header={<OrganisationHeader title="Alerts" />}
        >
            <ScreenList
                data={alerts.items}
                keyExtractor={(alert) => alert.id}
                renderItem={({ item }) => (
                    <AlertCard
                        alert={item}
                        currentTime={currentTime}
                        onAcknowledge={canAcknowledge ? startAcknowledgement : undefined}
                    />
                )}
                refreshing={alerts.isRefreshing}
                onRefresh={() => Promise.all([alerts.refresh(), trend.refresh()])}
                onEndReached={alerts.loadMore}
                ListHeaderComponent={
                    <>
                        <SegmentedControl
                            label="Alerts to show"
                            options={stateOptions}
                            value={state}
                            onChange={setState}
                        />
                        <AlertFilters
                            {...{ sites, siteId, severity, range, today }}
                            onSiteChange={setSiteId}
                            onSeverityChange={setSeverity}
                            onRangeChange={setRange}
                        />
                        {!isTrendLast && <AlertTrendCard trend={trend} />}
                        {alerts.data && !hasNoMatches && <NotificationPrompt />}
                    </>
                }
                ListEmptyComponent={
                    alerts.data ? (
                        <NoAlertsState state={state} onClearFilters={isFiltered ? clearFilters : undefined} />
                    ) : (
                        <ResourcePlaceholder
                            resource={alerts}
                            subject="site"
                            skeleton={<SkeletonList rowCount={3} rowHeight={CARD_HEIGHT} />}
                            compact
                        />
                    )
                }
                ListFooterComponent={
                    <View style={styles.footer}>
                        {alerts.isLoadingMore && <SkeletonList rowCount={1} rowHeight={CARD_HEIGHT} />}
                        {isTrendLast && <AlertTrendCard trend={trend} />}
                    </View>
                }
            />
            <AcknowledgeSheet sheet={acknowledgeSheet} alert={alertToAcknowledge} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    footer: { gap: spacing.md, paddingTop: spacing.md },
});
