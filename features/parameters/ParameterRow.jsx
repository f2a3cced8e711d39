import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupCell } from '../../components/ListGroupCell';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import { useRow } from '../../hooks/useRow';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { CommandFailureNotice } from '../units/CommandFailureNotice';
import { CommandStateBadge } from '../units/CommandStateBadge';
import {
    describeParameterValue,
    formatParameterCode,
    formatParameterValue,
    getParameterSymbol,
} from './parameterValues';

function ParameterValue({ parameter, isStale }) {
    const temperatureUnit = useTemperatureUnit();
    const symbol = parameter.value !== null && getParameterSymbol(parameter, temperatureUnit);
    return (
        <Text
            variant={parameter.value_type === 'number' ? 'heading' : 'subheading'}
            color={isStale ? colors.textSecondary : colors.text}
            align="right"
            tabular
            numberOfLines={2}
            style={styles.value}
        >
            {formatParameterValue(parameter, parameter.value, temperatureUnit)}
            {symbol ? <Text variant="caption"> {symbol}</Text> : null}
        </Text>
    );
}

function ParameterCaption({ parameter }) {
    return (
        <Text variant="caption">
            <Text variant="code">{formatParameterCode(parameter.code)}</Text> ·{' '}
            {parameter.writable ? 'Writable' : 'Read-only'}
        </Text>
    );
}

function WriteStatus({ parameter, status: { input, state, reason } }) {
    const requestedValue = describeParameterValue(parameter, input.value, useTemperatureUnit());
    return (
        <View style={styles.status}>
            {state === 'failed' ? (
                <CommandFailureNotice reason={reason} description={requestedValue} />
            ) : (
                <View style={styles.progress}>
                    <CommandStateBadge state={state} />
                    {state === 'sending' && (
                        <Text variant="caption" style={styles.texts}>
                            Changing to {requestedValue}
                        </Text>
                    )}
                </View>
            )}
        </View>
    );
}

/**
 * Subscribes to its own parameter, so a live update renders one row. Consecutive rows form one card, from `isFirst`
 * to `isLast`. `onPress` receives the parameter, and `writeStatus` is one of the `statuses` of `useUnitCommands`.
 */
export const ParameterRow = memo(function ParameterRowContent({
    parameterId,
    isFirst,
    isLast,
    isStale,
    writeStatus,
    disabled,
    onPress,
}) {
    const parameter = useRow(parameterId);
    if (!parameter) {
        return null;
    }
    const readOnlyIcon = onPress ? ChartLine : Lock;
    const Icon = parameter.writable ? Pencil : readOnlyIcon;
    const Container = onPress ? Touchable : View;

    return (
        <ListGroupCell isFirst={isFirst} isLast={isLast}>
            <Container
                accessible
                {...(onPress && { onPress: () => onPress(parameter), disabled, dimmed: false })}
                style={styles.container}
            >
                <View style={styles.row}>
                    <Text variant="bodyMedium" style={styles.texts}>
                        {parameter.label}
                    </Text>
                    <ParameterValue parameter={parameter} isStale={isStale} />
                    <Icon
                        size={sizes.smallIcon}
                        color={onPress && !disabled ? colors.accentText : colors.inactive}
                    />
                </View>
                <ParameterCaption parameter={parameter} />
            </Container>
            {writeStatus && <WriteStatus parameter={parameter} status={writeStatus} />}
        </ListGroupCell>
    );
});

const styles = StyleSheet.create({
    container: { paddingVertical: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
    value: { maxWidth: '45%' },
    status: { paddingBottom: spacing.md },
    progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
