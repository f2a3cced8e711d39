import { useState } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperature } from '../../utils/temperature';
import { describeParameterValue } from '../parameters/parameterValues';
import { formatFanSpeed, getModeOption } from '../units/unitSettings';

const COLLAPSED_PARAMETER_COUNT = 6;

/** Leaves out what the unit did not report. */
function listStateRows(state, temperatureUnit) {
    const formatCelsius = (celsius) => formatTemperature(celsius, temperatureUnit);
    return [
        { title: 'Power', value: state.power, format: (isOn) => (isOn ? 'On' : 'Off') },
        { title: 'Mode', value: state.mode, format: (mode) => getModeOption(mode).label },
        { title: 'Setpoint', value: state.setpoint, format: formatCelsius },
        { title: 'Room', value: state.room_temp, format: formatCelsius },
        { title: 'Fan speed', value: state.fan, format: formatFanSpeed },
        { title: 'Fault code', value: state.error_code, format: String },
    ].filter(({ value }) => value !== null);
}

function SnapshotParameters({ parameters }) {
    const temperatureUnit = useTemperatureUnit();
    const [isExpanded, setIsExpanded] = useState(false);
    const listedParameters = isExpanded ? parameters : parameters.slice(0, COLLAPSED_PARAMETER_COUNT);

    return (
        <>
            <SectionLabel>Service parameters then</SectionLabel>
            <Text variant="caption">Up to 5 min older than the values above.</Text>
            <ListGroup>
                {listedParameters.map((parameter) => (
                    <ListRow
                        key={parameter.code}
                        title={parameter.label}
                        value={describeParameterValue(parameter, parameter.value, temperatureUnit)}
                    />
                ))}
            </ListGroup>
            {parameters.length > COLLAPSED_PARAMETER_COUNT && (
                <TextButton
                    label={isExpanded ? 'Show fewer' : `Show all ${parameters.length}`}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            )}
        </>
    );
}

/** The unit as it was when the alert was raised. The server sends `parameters` only to roles that may read them. */
export function AlertSnapshot({ snapshot: { state, parameters } }) {
    const temperatureUnit = useTemperatureUnit();
    return (
        <>
            <SectionLabel>
                {state.reachable ? 'The unit when raised' : 'The unit when last heard'}
            </SectionLabel>
            <ListGroup>
                {listStateRows(state, temperatureUnit).map(({ title, value, format }) => (
                    <ListRow key={title} title={title} value={format(value)} />
                ))}
            </ListGroup>
            {parameters?.length > 0 && <SnapshotParameters parameters={parameters} />}
        </>
    );
}
