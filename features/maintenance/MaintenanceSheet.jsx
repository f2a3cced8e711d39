import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { formatDuration, MINUTE_MS } from '../../utils/time';
import { formatEndTime, ISOLATION_WARNING } from './maintenanceTexts';

const DEFAULT_MINUTES = 120;
const DURATION_OPTIONS = [60, 120, 240, 480, 1440].map((value) => ({ value, label: formatDuration(value) }));

/** Starts maintenance mode on `unit`, or changes its end time. */
export function MaintenanceSheet({ unit, timeZone, ...sheetProps }) {
    const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
    const currentTime = useCurrentTime();
    const update = useSheetMutation(
        sheetProps.visible,
        (api) =>
            api.PUT('/units/{unitId}/maintenance', {
                params: { path: { unitId: unit.id } },
                body: { minutes },
            }),
        { onSuccess: sheetProps.onClose },
    );
    const endTime = formatEndTime(currentTime + minutes * MINUTE_MS, currentTime, timeZone);

    return (
        <BottomSheet
            {...sheetProps}
            title="Maintenance mode"
            subtitle={unit.name}
            footer={
                <Button
                    label={unit.maintenance_until ? 'Change end time' : 'Start maintenance'}
                    loading={update.isPending}
                    disabled={update.isDisabled}
                    onPress={() => update.mutate()}
                />
            }
        >
            <Notice
                tone="warning"
                icon={Zap}
                title={ISOLATION_WARNING}
                message="Isolate it before you work on it."
            />
            <Text color={colors.textSecondary}>
                Schedules, auto-off, corrections and notifications pause. People can still control the unit.
            </Text>
            <Field label="Duration" hint={`Until ${endTime}, site time.`}>
                <ChoiceTiles
                    label="Duration"
                    options={DURATION_OPTIONS}
                    value={minutes}
                    onChange={setMinutes}
                />
            </Field>
            {update.errorMessage && <Notice tone="critical" message={update.errorMessage} />}
        </BottomSheet>
    );
}
