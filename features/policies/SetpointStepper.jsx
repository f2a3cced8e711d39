import { Stepper } from '../../components/Stepper';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatTemperatureValue, getTemperatureSymbol } from '../../utils/temperature';
import { SETPOINT_RANGE } from './policyTypes';

/** Steps through the Celsius setpoints, and shows them in the user's unit. */
export function SetpointStepper(stepperProps) {
    const temperatureUnit = useTemperatureUnit();
    return (
        <Stepper
            {...SETPOINT_RANGE}
            formatValue={(celsius) => formatTemperatureValue(celsius, temperatureUnit)}
            suffix={getTemperatureSymbol(temperatureUnit)}
            {...stepperProps}
        />
    );
}
