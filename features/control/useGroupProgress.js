import keyBy from 'lodash/keyBy';
import { useEffect } from 'react';
import { useResource } from '../../hooks/useResource';
import { useRows } from '../../hooks/useRow';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';
import { countResults } from './groupResults';

/** The results of `group` with the latest copy of each command, from /live or else from polling. */
export function useGroupProgress(group) {
    const commandsById = keyBy(useRows(group.results.map((result) => result.command?.id)), 'id');
    const results = group.results.map((result) => ({
        ...result,
        command: commandsById[result.command?.id] ?? result.command,
    }));
    const counts = countResults(results);
    const isFinished = counts.every(({ state }) => state !== 'sending');
    const isSuccessful = counts.every(({ state }) => state === 'applied');

    useResource('/command-groups/{groupId}', {
        params: { path: { groupId: group.id } },
        enabled: !isFinished,
    });

    useEffect(() => {
        if (isSuccessful) {
            playSuccessHaptic();
        } else if (isFinished) {
            playErrorHaptic();
        }
    }, [group.id, isFinished, isSuccessful]);

    return { results, counts, isFinished };
}
