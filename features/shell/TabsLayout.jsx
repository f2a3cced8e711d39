import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { TabBar } from '../../components/TabBar';
import { useOpenAlertCount } from '../alerts/useAlerts';

function createTabOptions(title, Icon) {
    return { title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}

export function TabsLayout() {
    const openAlertCount = useOpenAlertCount();

    return (
        <Tabs
            initialRouteName="index"
            backBehavior="initialRoute"
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} primaryRouteName="index" />}
        >
            <Tabs.Screen
                name="alerts"
                options={{ ...createTabOptions('Alerts', Bell), tabBarBadge: openAlertCount }}
            />
            <Tabs.Screen name="statistics" options={createTabOptions('Statistics', ChartColumn)} />
            <Tabs.Screen name="index" options={createTabOptions('Sites', Building2)} />
            <Tabs.Screen name="policies" options={createTabOptions('Policies', ShieldCheck)} />
            <Tabs.Screen name="settings" options={createTabOptions('Settings', Settings)} />
        </Tabs>
    );
}
