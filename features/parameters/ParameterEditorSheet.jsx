import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useRow } from '../../hooks/useRow';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { useUnsavedInput } from '../../hooks/useUnsavedInput';
import { ParameterChange } from './ParameterChange';
import { ParameterInput } from './ParameterInput';
import {
    describeParameterValue,
    formatParameterCode,
    getInitialInput,
    parseParameterInput,
} from './parameterValues';

/**
 * Takes a new value, asks for confirmation, then calls `onWrite` with the body of the command.
 * `lock` is the result of `useControlLock`. The other props are the sheet's.
 */
export function ParameterEditorSheet({ parameterId, unitName, lock, onWrite, onShowHistory, ...sheetProps }) {
    const parameter = useRow(parameterId);
    const temperatureUnit = useTemperatureUnit();
    // Null until the user edits, so that the editor follows the live value and shows no error yet.
    const [editedInput, setEditedInput] = useState(null);
    const [isReviewing, setIsReviewing] = useState(false);
    // Set at the write. The new value can arrive while the sheet is still closing, and must not show as the old one.
    const [replacedValue, setReplacedValue] = useState(null);
    useUnsavedInput(editedInput !== null);

    if (!parameter) {
        return null;
    }
    const input = editedInput ?? getInitialInput(parameter, temperatureUnit);
    const { value, error } = parseParameterInput(parameter, input, temperatureUnit);
    const currentValue = describeParameterValue(parameter, parameter.value, temperatureUnit);
    const canWrite = editedInput !== null && !error && !lock;

    function startReview() {
        if (canWrite) {
            Keyboard.dismiss();
            setIsReviewing(true);
        }
    }

    function writeValue() {
        setReplacedValue(currentValue);
        sheetProps.onClose();
        onWrite({ kind: 'parameter', param_code: parameter.code, value });
    }

    function handleClosed() {
        setEditedInput(null);
        setIsReviewing(false);
        setReplacedValue(null);
        sheetProps.onClosed();
    }

    const stepProps = isReviewing
        ? {
              subtitle: `${formatParameterCode(parameter.code)} · ${unitName}`,
              message: 'This changes the equipment at once, and is recorded in the audit trail.',
              cancelLabel: 'Edit',
              onClose: () => setIsReviewing(false),
              confirmLabel: 'Write to unit',
              onConfirm: writeValue,
          }
        : {
              subtitle: `${formatParameterCode(parameter.code)} · ${unitName}\nNow: ${currentValue}`,
              confirmLabel: 'Review change',
              onConfirm: startReview,
          };

    return (
        <ConfirmationSheet
            {...sheetProps}
            {...stepProps}
            title={parameter.label}
            // A second tap while the sheet closes must not write again.
            confirmDisabled={!canWrite || !sheetProps.visible}
            onClosed={handleClosed}
        >
            {isReviewing ? (
                <ParameterChange
                    oldValue={replacedValue ?? currentValue}
                    newValue={describeParameterValue(parameter, value ?? null, temperatureUnit)}
                />
            ) : (
                <ParameterInput
                    parameter={parameter}
                    value={input}
                    error={editedInput !== null && error}
                    onChange={setEditedInput}
                    onSubmit={startReview}
                />
            )}
            {parameter.value_type === 'number' && editedInput === null && (
                <TextButton label="Show history" align="left" onPress={() => onShowHistory(parameter)} />
            )}
            {lock && <Notice {...lock} />}
        </ConfirmationSheet>
    );
}
