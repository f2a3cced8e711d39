import { useController, useFormContext } from 'react-hook-form';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceTiles } from '../../components/ChoiceTiles';
import { Field } from '../../components/Field';
import { FilterChip } from '../../components/FilterChip';
import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useIsCompactWidth } from '../../components/useIsCompactWidth';
import { formatDuration } from '../../utils/time';
import { MODE_OPTIONS } from '../units/unitSettings';
import { parseMinutes } from './policyFormValues';
import { POLICY_TYPES } from './policyTypes';
import { ScheduleFields } from './ScheduleFields';
import { SetpointStepper } from './SetpointStepper';

const TYPE_OPTIONS = Object.entries(POLICY_TYPES).map(([value, { label, icon }]) => ({ value, label, icon }));
const PRESET_MINUTES = [30, 60, 120, 240, 480];

const CONFIG_FIELDS = {
    setpoint_limits: LimitFields,
    mode_lock: ModeLockFields,
    schedule: ScheduleFields,
    auto_off: AutoOffFields,
};

/** The policy's type, and the settings of that type. */
export function RuleFields({ site, disabled }) {
    const { clearErrors } = useFormContext();
    const { field: type } = useController({ name: 'type' });
    const ConfigFields = CONFIG_FIELDS[type.value];

    function changeType(value) {
        clearErrors('config');
        type.onChange(value);
    }

    return (
        <>
            <Field label="Type" hint={POLICY_TYPES[type.value].hint}>
                <ChoiceTiles
                    label="Type"
                    options={TYPE_OPTIONS}
                    value={type.value}
                    disabled={disabled}
                    onChange={changeType}
                />
            </Field>
            <ConfigFields site={site} disabled={disabled} />
        </>
    );
}

function LimitFields({ disabled }) {
    const { trigger } = useFormContext();
    const isCompact = useIsCompactWidth();
    const min = useController({ name: 'config.min' });
    const max = useController({ name: 'config.max' });

    function renderRow(title, shortTitle, { field }) {
        function changeValue(value) {
            field.onChange(value);
            trigger('config.min');
        }
        const stepper = (
            <SetpointStepper
                label={title.toLowerCase()}
                value={field.value}
                disabled={disabled}
                onChange={changeValue}
            />
        );
        return <ListRow title={isCompact ? shortTitle : title} trailing={stepper} />;
    }

    return (
        <Field error={min.fieldState.error?.message ?? max.fieldState.error?.message}>
            <ListGroup>
                {renderRow('Minimum', 'Min', min)}
                {renderRow('Maximum', 'Max', max)}
            </ListGroup>
        </Field>
    );
}

function ModeLockFields({ disabled }) {
    const { field, fieldState } = useController({ name: 'config.modes' });
    return (
        <Field label="Allowed modes" error={fieldState.error?.message}>
            <ChoiceTiles
                multiple
                label="Allowed modes"
                options={MODE_OPTIONS}
                value={field.value}
                disabled={disabled}
                onChange={field.onChange}
            />
        </Field>
    );
}

function AutoOffFields({ disabled }) {
    const { field } = useController({ name: 'config.minutes' });
    const minutes = parseMinutes(field.value);

    if (disabled) {
        return (
            <ListGroup>
                <ListRow title="Switch off after" value={formatDuration(minutes)} />
            </ListGroup>
        );
    }
    return (
        <>
            <FormTextField
                name="config.minutes"
                label="Switch off after"
                suffix="minutes"
                inputMode="numeric"
                maxLength={5}
                hint="Counts from each switch-on, or from enabling the policy if that is later."
            />
            <ChipRow>
                {PRESET_MINUTES.map((presetMinutes) => (
                    <FilterChip
                        key={presetMinutes}
                        label={formatDuration(presetMinutes)}
                        selected={presetMinutes === minutes}
                        onPress={() => field.onChange(String(presetMinutes))}
                    />
                ))}
            </ChipRow>
        </>
    );
}
