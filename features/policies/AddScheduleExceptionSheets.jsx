import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { DateRangeSheet } from '../../components/DateRangeSheet';
import { FormTextField } from '../../components/FormTextField';
import { useSheet } from '../../components/useSheet';
import { useSheetMutation } from '../../hooks/useSheetMutation';
import { useUnsavedInput } from '../../hooks/useUnsavedInput';
import { describeExceptionDates } from './policyDescriptions';
import { findNameError } from './policyFormValues';

const MAX_DAY_COUNT = 366;

/** Asks for the dates in `dateSheet`, which the screen opens, and then for the name. */
export function AddScheduleExceptionSheets({ siteId, today, dateSheet }) {
    const nameSheet = useSheet();
    const [range, setRange] = useState(null);
    const form = useForm({ defaultValues: { name: '' } });
    useUnsavedInput(form.formState.isDirty && nameSheet.props.visible);
    const creation = useSheetMutation(
        nameSheet.props.visible,
        (api, { name }) =>
            api.POST('/sites/{siteId}/schedule-exceptions', {
                params: { path: { siteId } },
                body: { name: name.trim(), start_date: range.from, end_date: range.to },
            }),
        { form, onSuccess: () => nameSheet.closeThen(() => form.reset()) },
    );
    const submitForm = form.handleSubmit(creation.mutate);

    function selectRange(selectedRange) {
        setRange(selectedRange);
        dateSheet.closeThen(nameSheet.open);
    }

    return (
        <>
            <DateRangeSheet
                {...dateSheet.props}
                title="Holiday dates"
                value={null}
                today={today}
                presets={[]}
                minDate={today}
                maxDate={null}
                maxDayCount={MAX_DAY_COUNT}
                onChange={selectRange}
            />
            <ConfirmationSheet
                {...nameSheet.props}
                title="Name the holiday"
                subtitle={range && describeExceptionDates(range, today)}
                confirmLabel="Add holiday"
                confirmDisabled={creation.isDisabled}
                loading={creation.isPending}
                error={creation.errorMessage}
                onConfirm={submitForm}
            >
                <FormTextField
                    control={form.control}
                    name="name"
                    rules={{ validate: findNameError }}
                    label="Name"
                    placeholder="Winter closure"
                    maxLength={60}
                    returnKeyType="done"
                    onSubmitEditing={submitForm}
                />
            </ConfirmationSheet>
        </>
    );
}
