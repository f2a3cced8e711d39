import { OptionChip } from '../../components/OptionChip';
import { createSiteOptions } from './createSiteOptions';

/** Chooses the id of one of `sites`. `allLabel` adds a choice whose value is null. */
export function SiteFilterChip({ sites, value, onChange, allLabel }) {
    return (
        <OptionChip
            title="Site"
            searchPlaceholder="Search sites"
            allOption={allLabel && { label: allLabel }}
            options={createSiteOptions(sites)}
            value={sites.find(({ id }) => id === value)?.id}
            onChange={onChange}
        />
    );
}
