import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { SEVERITIES } from '../alerts/alertAppearance';

/**
 * One switch per severity, stored as the lowest that is on, or null. Switching one on includes the worse ones, and
 * switching one off excludes the milder ones. `channel` completes each switch's spoken name.
 */
export function SeveritySwitches({ channel, minSeverity, onChange, disabled }) {
    const lastEnabledIndex = SEVERITIES.findIndex(({ value }) => value === minSeverity);

    return (
        <ListGroup>
            {SEVERITIES.map(({ value, label, icon }, index) => (
                <ListRow
                    key={value}
                    leading={<IconCircle icon={icon} tone={value} size={30} />}
                    title={label}
                    trailing={
                        <Switch
                            label={`${label} alerts by ${channel}`}
                            value={index <= lastEnabledIndex}
                            disabled={disabled}
                            onValueChange={(isOn) =>
                                onChange(isOn ? value : (SEVERITIES[index - 1]?.value ?? null))
                            }
                        />
                    }
                />
            ))}
        </ListGroup>
    );
}
