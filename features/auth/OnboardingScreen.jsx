import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useIsOffline } from '../../hooks/useIsOffline';

const SHORT_WINDOW_HEIGHT = 700;

function OfflineNotice() {
    const hasNetwork = useConnectivity((connectivity) => connectivity.hasNetwork);
    return (
        <Notice
            role="alert"
            tone="warning"
            title={hasNetwork ? 'Can’t reach the server' : 'No internet'}
            message="You can continue as soon as the connection is back."
        />
    );
}

/** The frame of the forms that come before the tabs. `links` sit at the bottom and scroll with the form. */
export function OnboardingScreen({ title, subtitle, header, links, children }) {
    const isOffline = useIsOffline();
    const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

    return (
        <Screen banner={isOffline && <OfflineNotice />} header={header}>
            <View style={styles.topSpace} />
            <BrandMark size={isShort ? 52 : 80} />
            <View style={[styles.titles, !isShort && styles.spaciousTitles]}>
                <Text variant="title" role="heading">
                    {title}
                </Text>
                <Text color={colors.textSecondary}>{subtitle}</Text>
            </View>
            <View style={styles.form}>{children}</View>
            <View style={styles.links}>{links}</View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    topSpace: { flexGrow: 1 },
    titles: { gap: spacing.xxs, paddingBottom: spacing.xs },
    spaciousTitles: { paddingTop: spacing.md, paddingBottom: spacing.lg },
    form: { gap: spacing.lg },
    links: { flexGrow: 1.4, justifyContent: 'flex-end' },
});
