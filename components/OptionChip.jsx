import { FilterChip } from './FilterChip';
import { OptionSheet } from './OptionSheet';
import { useSheet } from './useSheet';

/**
 * A filter chip that opens an OptionSheet, and takes its props. `allOption` is a first option whose value is null.
 * The chip shows `placeholder` until one of `options` is chosen.
 */
export function OptionChip({ options, allOption, value, placeholder = allOption?.label, ...sheetProps }) {
    const sheet = useSheet();
    const selectedOption = options.find((option) => option.value === value);

    return (
        <>
            <FilterChip
                label={selectedOption?.label ?? placeholder}
                selected={Boolean(value)}
                hasMenu
                onPress={sheet.open}
            />
            <OptionSheet
                {...sheet.props}
                {...sheetProps}
                options={allOption ? [{ ...allOption, value: null }, ...options] : options}
                value={value ?? null}
            />
        </>
    );
}
