import Building2 from 'lucide-react-native/icons/building-2';
import { useController } from 'react-hook-form';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { useSheet } from '../../components/useSheet';
import { createSiteOptions } from './createSiteOptions';
import { useSites } from './useSites';

/** A required form field whose value is a site's id. */
export function SiteField({ control, name }) {
    const { field, fieldState } = useController({ control, name, rules: { required: 'Choose a site.' } });
    const sites = useSites().data?.items ?? [];
    const sheet = useSheet();

    return (
        <>
            <SelectField
                label="Site"
                icon={Building2}
                value={sites.find((site) => site.id === field.value)?.name}
                placeholder="Choose a site"
                error={fieldState.error?.message}
                onPress={sheet.open}
            />
            <OptionSheet
                {...sheet.props}
                title="Site"
                searchPlaceholder="Search sites"
                options={createSiteOptions(sites)}
                value={field.value}
                onChange={field.onChange}
            />
        </>
    );
}
