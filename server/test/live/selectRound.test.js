import { range } from 'lodash-es';
import { expect, test } from 'vitest';
import { MAX_ROUND_ROW_COUNT, selectRound } from '../../src/live/selectRound.js';

function createChange(topic, siteId, rowCount = 1) {
    return { topic, org_id: 'org', site_id: siteId, ids: new Set(range(rowCount)) };
}

const fullChange = createChange('units', 'busy site', MAX_ROUND_ROW_COUNT);

test('leaves newer changes for the next round once the row limit is reached', () => {
    expect(selectRound([fullChange, createChange('units', 'other site')])).toEqual([fullChange]);
});

test("takes a command and its site's unit rows ahead of older changes", () => {
    const commandChanges = [createChange('units', 'site'), createChange('commands', 'site')];

    const round = selectRound([fullChange, createChange('units', 'other site'), ...commandChanges]);

    expect(round).toEqual([...commandChanges, fullChange]);
});

test('never defers a change of membership', () => {
    const memberChange = createChange('members', null, 0);

    expect(selectRound([fullChange, memberChange])).toContain(memberChange);
});
