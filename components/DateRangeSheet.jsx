import { useState } from 'react';
import { countDays, formatDateRange, formatShortDate } from '../utils/calendarDate';
import { findRangePreset, getRangePresets, selectRangeDate } from '../utils/dateRanges';
import { formatCount } from '../utils/numbers';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ChipRow } from './ChipRow';
import { FieldError } from './FieldError';
import { FilterChip } from './FilterChip';
import { RangeCalendar } from './RangeCalendar';

function describeSelection(range) {
    if (!range) {
        return 'Tap the first day';
    }
    if (!range.to) {
        return `From ${formatShortDate(range.from)} · tap the last day`;
    }
    return `${formatDateRange(range)} · ${formatCount(countDays(range.from, range.to), 'day')}`;
}

/**
 * Chooses a `{ from, to }` range of calendar dates. A preset applies at once, and dates on Apply.
 * `clearLabel` adds a preset whose value is null. `maxDate` is `today` unless given; null allows any future date.
 */
export function DateRangeSheet({
    title = 'Dates',
    value,
    onChange,
    today,
    presets = getRangePresets(today),
    clearLabel,
    minDate,
    maxDate = today,
    maxDayCount = Infinity,
    onClosed,
    ...sheetProps
}) {
    const [draftRange, setDraftRange] = useState(null);
    const selection = draftRange ?? value;
    const range = selection && { from: selection.from, to: selection.to ?? selection.from };
    const isTooLong = Boolean(range) && countDays(range.from, range.to) > maxDayCount;
    const allowedPresets = presets.filter(
        (preset) => countDays(preset.range.from, preset.range.to) <= maxDayCount,
    );
    const selectedPreset = findRangePreset(allowedPresets, selection);

    function commitRange(newRange) {
        sheetProps.onClose();
        onChange(newRange);
    }

    function handleClosed() {
        setDraftRange(null);
        onClosed?.();
    }

    const footer = (
        <>
            <FieldError message={isTooLong ? `Choose ${formatCount(maxDayCount, 'day')} or fewer.` : null} />
            <Button label="Apply" disabled={!range || isTooLong} onPress={() => commitRange(range)} />
        </>
    );

    return (
        <BottomSheet
            title={title}
            subtitle={describeSelection(selection)}
            footer={footer}
            onClosed={handleClosed}
            {...sheetProps}
        >
            {(clearLabel || allowedPresets.length > 0) && (
                <ChipRow>
                    {clearLabel ? (
                        <FilterChip
                            label={clearLabel}
                            selected={!selection}
                            onPress={() => commitRange(null)}
                        />
                    ) : null}
                    {allowedPresets.map((preset) => (
                        <FilterChip
                            key={preset.label}
                            label={preset.label}
                            selected={preset === selectedPreset}
                            onPress={() => commitRange(preset.range)}
                        />
                    ))}
                </ChipRow>
            )}
            <RangeCalendar
                range={range}
                initialDate={value?.to ?? today}
                minDate={minDate}
                maxDate={maxDate ?? undefined}
                onDatePress={(date) => setDraftRange((previousRange) => selectRangeDate(previousRange, date))}
            />
        </BottomSheet>
    );
}
