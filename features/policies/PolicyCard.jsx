import { router } from 'expo-router';
import pick from 'lodash/pick';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMutation } from '../../hooks/useMutation';
import { usePermission } from '../../hooks/usePermission';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { describeRule, describeStatus } from './policyDescriptions';
import { POLICY_TYPES } from './policyTypes';

const SWITCH_CLEARANCE = 56;

export function PolicyCard({ policy: listedPolicy, timeZone }) {
    const temperatureUnit = useTemperatureUnit();
    const currentTime = useCurrentTime();
    const canWrite = usePermission('policy.write');

    // The reply shows until the list has reloaded, so that the switch does not jump back in between.
    const [savedPolicy, setSavedPolicy] = useState(null);
    const policy = savedPolicy?.version > listedPolicy.version ? savedPolicy : listedPolicy;
    const toggle = useMutation(
        (api, enabled) =>
            api.PUT('/policies/{policyId}', {
                params: { path: { policyId: policy.id } },
                body: { ...pick(policy, ['name', 'type', 'config', 'version']), enabled },
            }),
        { onSuccess: setSavedPolicy },
    );
    const { icon, tone } = POLICY_TYPES[policy.type];

    return (
        <Card style={styles.card}>
            <Touchable onPress={() => router.push(`/policies/${policy.id}`)} style={styles.content}>
                <View style={styles.heading}>
                    <IconCircle icon={icon} tone={policy.enabled ? tone : 'neutral'} />
                    <View style={styles.titles}>
                        <Text variant="subheading" numberOfLines={2}>
                            {policy.name}
                        </Text>
                        <Text variant="caption">{describeRule(policy, temperatureUnit)}</Text>
                    </View>
                </View>
                <Divider />
                <Text variant="caption">
                    {describeStatus(policy, { timeZone, temperatureUnit, currentTime })}
                </Text>
            </Touchable>
            <View style={styles.switch}>
                <Switch
                    label={`${policy.name} enabled`}
                    value={toggle.isPending ? !policy.enabled : policy.enabled}
                    disabled={!canWrite || toggle.isDisabled || toggle.isPending}
                    onValueChange={toggle.mutate}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    content: { padding: spacing.lg, gap: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: SWITCH_CLEARANCE },
    titles: { flex: 1 },
    // The switch lies over the button, not inside it, where VoiceOver would not reach it.
    switch: {
        position: 'absolute',
        top: spacing.lg,
        right: spacing.lg,
        height: sizes.touchTarget,
        justifyContent: 'center',
    },
});
