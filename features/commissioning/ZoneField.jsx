import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { FilterChip } from '../../components/FilterChip';
import { FormTextField } from '../../components/FormTextField';
import { spacing } from '../../constants/theme';
import { matchesSearch } from '../../utils/search';
import { listZones } from '../sites/groupUnitsByZone';
import { MAX_LABEL_LENGTH } from './unitNames';
import { ZoneChangeNotice } from './ZoneChangeNotice';

function normaliseZone(text) {
    return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The `zone` field for `units`, with a chip for each zone of `site` that matches what has been typed. */
export function ZoneField({ control, site, units }) {
    const { field } = useController({ control, name: 'zone' });
    const zones = listZones(site.units);
    const chosenZone = zones.find((zone) => normaliseZone(zone) === normaliseZone(field.value));
    const offeredZones = chosenZone ? zones : zones.filter((zone) => matchesSearch(field.value, zone));

    return (
        <View style={{ gap: spacing.md }}>
            <FormTextField
                control={control}
                name="zone"
                label="Zone"
                placeholder="Floor, wing or tenant"
                hint="A zone’s policies apply to all its units."
                icon={LayoutGrid}
                autoCapitalize="sentences"
                autoCorrect={false}
                maxLength={MAX_LABEL_LENGTH}
            />
            {offeredZones.length > 0 && (
                <ChipRow>
                    {offeredZones.map((zone) => (
                        <FilterChip
                            key={zone}
                            label={zone}
                            selected={zone === chosenZone}
                            onPress={() => field.onChange(zone === chosenZone ? '' : zone)}
                        />
                    ))}
                </ChipRow>
            )}
            <ZoneChangeNotice site={site} units={units} text={field.value} />
        </View>
    );
}
