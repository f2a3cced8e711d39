import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';

export function NotFoundScreen() {
    return (
        <Screen contentStyle={styles.content}>
            <NotFoundState
                title="This page doesn’t exist"
                message="The link may be incomplete or out of date."
                actionLabel="Go to Sites"
                onAction={() => router.dismissTo('/')}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
});
