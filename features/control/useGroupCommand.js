import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { useRef, useState } from 'react';
import { useSheetMutation } from '../../hooks/useSheetMutation';

/** Sends group commands to a site and keeps the latest `group`. `sending` is the result of `useSheetMutation`. */
export function useGroupCommand(siteId, { isSheetVisible, onSent }) {
    const [group, setGroup] = useState(null);
    const unconfirmedRequestRef = useRef(null);

    function postGroup(api, { input }, attempt) {
        // A request that timed out may have arrived, so sending the same input again repeats its key.
        if (!isEqual(input, unconfirmedRequestRef.current?.input)) {
            unconfirmedRequestRef.current = { input, idempotencyKey: attempt.idempotencyKey };
        }
        const header = { 'Idempotency-Key': unconfirmedRequestRef.current.idempotencyKey };
        return api.POST('/sites/{siteId}/command-groups', {
            params: { path: { siteId }, header },
            body: input,
        });
    }

    const sending = useSheetMutation(isSheetVisible, postGroup, {
        onSuccess: (newGroup, { earlierResults }) => {
            unconfirmedRequestRef.current = null;
            const results = Object.values(keyBy([...earlierResults, ...newGroup.results], 'unit_id'));
            setGroup({ ...newGroup, results });
            onSent();
        },
    });

    return {
        group,
        sending,
        /** A retry passes the `earlierResults` that the new group's results are merged into. */
        send: (input, earlierResults = []) => sending.mutate({ input, earlierResults }),
        clear: () => setGroup(null),
    };
}
