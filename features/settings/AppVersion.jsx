import Constants from 'expo-constants';

import { Text } from '../../components/Text';

export function AppVersion() {
    return (
        <Text variant="caption" align="center">
            Plenum {Constants.expoConfig?.version}
        </Text>
    );
}
