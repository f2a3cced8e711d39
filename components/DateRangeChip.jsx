import { formatRangeLabel } from '../utils/dateRanges';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterChip } from './FilterChip';
import { useSheet } from './useSheet';

const CLEAR_LABEL = 'Any date';

/** A filter chip that opens a DateRangeSheet, and takes its props. It shows `placeholder` while `value` is null. */
export function DateRangeChip({ value, today, placeholder = CLEAR_LABEL, ...sheetProps }) {
    const sheet = useSheet();

    return (
        <>
            <FilterChip
                label={value ? formatRangeLabel(value, today) : placeholder}
                selected={Boolean(value)}
                hasMenu
                onPress={sheet.open}
            />
            <DateRangeSheet
                {...sheet.props}
                {...sheetProps}
                value={value}
                today={today}
                clearLabel={CLEAR_LABEL}
            />
        </>
    );
}
