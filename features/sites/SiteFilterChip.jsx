import { FilterChip } from '../../components/FilterChip';
import { OptionSheet } from '../../components/OptionSheet';
import { useSheet } from '../../components/useSheet';

/** Chooses the id of one of `sites`. `allLabel` adds a choice whose value is null. */
export function SiteFilterChip({ sites, value, onChange, allLabel }) {
    const sheet = useSheet();
    const site = sites.find(({ id }) => id === value);
    const options = sites.map(({ id, name }) => ({ value: id, label: name }));

    return (
        <>
            <FilterChip
                label={site?.name ?? allLabel}
                selected={Boolean(site)}
                hasMenu
                onPress={sheet.open}
            />
            <OptionSheet
                {...sheet.props}
                title="Site"
                searchPlaceholder="Search sites"
                options={allLabel ? [{ value: null, label: allLabel }, ...options] : options}
                value={site?.id ?? null}
                onChange={onChange}
            />
        </>
    );
}
