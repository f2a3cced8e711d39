import { upperFirst } from 'lodash-es';
import { ACTION_WORDINGS } from './actions.js';
import { formatFields, getFieldLabel } from './fields.js';
import { formatKey } from './values.js';

const DELETED_USER = 'deleted user';
const ACTOR_LABELS = { system: 'System', external: 'At the unit' };
const RESULT_LABELS = { ok: 'OK', failed: 'Failed', denied: 'Denied' };
const EMPTY_VALUE = 'None';

/**
 * Returns the API's `AuditText`, which the app, the PDF and the CSV all show.
 * @param {object} options `timezone`, `temperatureUnit`, and the rows that the entry refers to in `usersById`,
 *     `membersById` and `unitsById`.
 */
export function createEntryText(entry, options) {
    const wording = ACTION_WORDINGS[entry.action] ?? { title: formatKey(entry.action) };
    const user = options.usersById[entry.user_id];
    return {
        title: getTitle(entry, wording),
        actor: ACTOR_LABELS[entry.actor_type] ?? user?.name ?? user?.email ?? DELETED_USER,
        subject: getSubject(entry, wording, options),
        changes: listChanges(entry, wording, options),
        result: RESULT_LABELS[entry.result],
        reason: entry.reason && upperFirst(entry.reason),
    };
}

function getCommandKind({ action }) {
    const [noun, verb] = action.split('.');
    return noun === 'command' ? verb : undefined;
}

function isRefusedByPolicy(entry) {
    return Boolean(getCommandKind(entry) && entry.result === 'denied' && entry.policy_name);
}

function getTitle(entry, { title, attempt }) {
    if (isRefusedByPolicy(entry)) {
        return `${getFieldLabel(getCommandKind(entry))} refused by ${entry.policy_name}`;
    }
    return entry.result === 'ok' || !attempt ? title : `Tried to ${attempt}`;
}

function getSubject(entry, { subjectField }, { membersById }) {
    const record = { ...entry.before, ...entry.after };
    if (record.member_id) {
        return membersById[record.member_id]?.email ?? DELETED_USER;
    }
    if (subjectField) {
        return record[subjectField] ?? null;
    }
    return isRefusedByPolicy(entry) ? null : entry.policy_name;
}

/** Lists the fields that differ. A command lists its value even if the unit already had it. */
function listChanges(entry, { subjectField }, options) {
    const isCommand = Boolean(getCommandKind(entry));
    const before = formatFields(entry.before, options);
    const after = formatFields(entry.after, options);

    const changes = [...new Set([...after.keys(), ...before.keys()])]
        .filter((name) => name !== subjectField || (before.has(name) && after.has(name)))
        .filter((name) => (isCommand && name !== subjectField) || before.get(name) !== after.get(name))
        .map((name) => ({
            label: isCommand ? null : getFieldLabel(name),
            before: before.get(name) || null,
            after: after.get(name) || (isCleared(entry, name) ? EMPTY_VALUE : null),
        }));
    return [...changes, ...listRequestedValues(entry, subjectField, options)];
}

/** For a field without text in `after`. A refused request leaves out the fields that it would have kept. */
function isCleared({ after, result }, name) {
    return result === 'ok' ? Boolean(after) : after?.[name] !== undefined;
}

/** The value that was asked for, when the equipment took another. */
function listRequestedValues({ after }, subjectField, options) {
    return [...formatFields(after?.requested, options)]
        .filter(([name]) => name !== subjectField)
        .map(([, text]) => ({ label: 'Asked for', before: null, after: text }));
}
