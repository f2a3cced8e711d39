import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../constants/theme';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { joinNames } from '../../utils/joinNames';
import { formatTemperatureRange } from '../../utils/temperature';
import { describeModes } from './policyDescriptions';

/** "“Public areas” allows 20–26 °C" */
export function SetpointLimitsNote({ limits }) {
    const temperatureUnit = useTemperatureUnit();
    const allowedText =
        limits.min <= limits.max
            ? formatTemperatureRange(limits.min, limits.max, temperatureUnit)
            : 'no setpoint';
    return <PolicyNote icon={ShieldCheck} policyNames={limits.policy_names} allowedText={allowedText} />;
}

/** "“Summer” allows only Cool or Fan" */
export function ModeLockNote({ lock }) {
    const allowedText = lock.modes.length > 0 ? `only ${describeModes(lock.modes)}` : 'no mode';
    return <PolicyNote icon={Lock} policyNames={lock.policy_names} allowedText={allowedText} />;
}

/** Gives a mode option that `lock` forbids a padlock. It stays selectable, and the server's refusal names the policy. */
export function markLockedMode(option, lock) {
    return lock && !lock.modes.includes(option.value) ? { ...option, icon: Lock } : option;
}

function PolicyNote({ icon: Icon, policyNames, allowedText }) {
    const quotedNames = policyNames.map((name) => `“${name}”`);
    return (
        <View style={styles.note}>
            <Icon size={sizes.smallIcon} color={colors.accentText} />
            <Text variant="caption" style={styles.text}>
                {`${joinNames(quotedNames)} ${policyNames.length === 1 ? 'allows' : 'allow'} ${allowedText}`}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    text: { flexShrink: 1 },
});
