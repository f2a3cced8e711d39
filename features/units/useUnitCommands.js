import { useEffect, useRef, useState } from 'react';
import { useMutation } from '../../hooks/useMutation';
import { useResource } from '../../hooks/useResource';
import { useRows } from '../../hooks/useRow';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';
import { getCommandStatus } from './commandStatus';

const APPLIED_DISPLAY_MS = 8_000;

function hasSameTarget(firstInput, secondInput) {
    return firstInput.kind === secondInput.kind && firstInput.param_code === secondInput.param_code;
}

/** One state for all `statuses`: sending until the last resolves, then failed if any did. */
function getOverallState(statuses) {
    return ['sending', 'failed', 'applied'].find((state) =>
        statuses.some((status) => status.state === state),
    );
}

/**
 * Sends commands to a unit and follows them until they resolve. `statuses` holds `{ input, state, reason }` for the
 * latest command of each kind or parameter, and `overallState` sums them up. `input` is the request body.
 */
export function useUnitCommands(unitId) {
    const [requests, setRequests] = useState([]);
    const lastRequestRef = useRef(Promise.resolve());
    const commandRows = useRows(requests.map((request) => request.command?.id));

    const statuses = requests.map(({ input, command, error }) => ({
        input,
        commandId: command?.id,
        ...getCommandStatus({ command: commandRows.find((row) => row.id === command?.id) ?? command, error }),
    }));
    const overallState = getOverallState(statuses);

    // Commands to one unit resolve in order, so polling the oldest unresolved one is enough.
    const commandId = statuses.find((status) => status.state === 'sending')?.commandId;
    useResource('/commands/{commandId}', { params: { path: { commandId } }, enabled: Boolean(commandId) });

    function updateRequest(input, result) {
        setRequests((current) =>
            current.map((request) => (request.input === input ? { input, ...result } : request)),
        );
    }

    function postCommand(api, input, { idempotencyKey }) {
        setRequests((current) => [
            ...current.filter((request) => !hasSameTarget(request.input, input)),
            { input },
        ]);
        // Parallel requests could reach the server out of order.
        const response = lastRequestRef.current.then(() =>
            api.POST('/units/{unitId}/commands', {
                params: { path: { unitId }, header: { 'Idempotency-Key': idempotencyKey } },
                body: input,
            }),
        );
        lastRequestRef.current = Promise.allSettled([response]);
        return response;
    }

    const mutation = useMutation(postCommand, {
        onSuccess: (command, input) => updateRequest(input, { command }),
        onError: (error, input) => {
            updateRequest(input, { error });
            // The toast's retry repeats the idempotency key, in case the server did receive the command.
            return !error.isRetryable;
        },
    });

    function clearResolved() {
        const resolvedInputs = statuses.filter(({ state }) => state !== 'sending').map(({ input }) => input);
        setRequests((current) => current.filter(({ input }) => !resolvedInputs.includes(input)));
    }

    function sendCommand(input) {
        clearResolved();
        mutation.mutate({ ...input });
    }

    useEffect(() => {
        if (overallState === 'failed') {
            playErrorHaptic();
        }
        if (overallState !== 'applied') {
            return undefined;
        }
        playSuccessHaptic();
        const timer = setTimeout(() => setRequests([]), APPLIED_DISPLAY_MS);
        return () => clearTimeout(timer);
    }, [overallState]);

    function getPendingValue(kind) {
        return statuses.find(({ input, state }) => input.kind === kind && state === 'sending')?.input.value;
    }

    return { statuses, overallState, sendCommand, getPendingValue };
}
