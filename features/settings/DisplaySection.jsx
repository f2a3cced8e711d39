import Thermometer from 'lucide-react-native/icons/thermometer';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSettings } from '../../hooks/useSettings';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { getTemperatureSymbol } from '../../utils/temperature';

const TEMPERATURE_UNIT_OPTIONS = ['C', 'F'].map((unit) => ({
    value: unit,
    label: getTemperatureSymbol(unit),
}));

export function DisplaySection() {
    const temperatureUnit = useTemperatureUnit();
    const setTemperatureUnit = useSettings((settings) => settings.setTemperatureUnit);

    return (
        <>
            <SectionLabel>Display</SectionLabel>
            <ListGroup>
                <ListRow
                    icon={Thermometer}
                    title="Temperature"
                    trailing={
                        <SegmentedControl
                            label="Temperature unit"
                            options={TEMPERATURE_UNIT_OPTIONS}
                            value={temperatureUnit}
                            onChange={setTemperatureUnit}
                            style={styles.unitControl}
                        />
                    }
                />
            </ListGroup>
        </>
    );
}

const styles = StyleSheet.create({
    unitControl: { width: 114 },
});
