import { isEqual, keyBy, pick } from 'lodash-es';
import sql from 'sql-template-tag';
import { requireSiteAccess } from '../access/authorisation.js';
import { writeUserAuditEntries } from '../audit/writeAuditEntries.js';
import { Problem, requireFound } from '../http/problems.js';
import { addMilliseconds } from '../time.js';
import { COMMAND_COLUMNS } from './commandQueries.js';
import { describeCommandAttempt } from './createCommand.js';
import { enqueueCommands } from './enqueueCommands.js';
import { COMMAND_RETENTION_MS } from './expireCommands.js';
import { parseGroupValue, planGroupCommands } from './planGroupCommands.js';

/** Queues `input` for those `units` that can take it, or returns the group of an earlier request with the same key. */
export async function createCommandGroup(context, units, input, idempotencyKey) {
    const { database, clock, user } = context;
    const [{ org_id, site_id }] = units;
    const request = { kind: input.kind, value: parseGroupValue(input), unit_ids: units.map(({ id }) => id) };
    const plans = await planGroupCommands(database, units, input);
    const refusals = Object.fromEntries(plans.map(({ unit, refusal }) => [unit.id, refusal]));

    const group = await database.runTransaction(async (transaction) => {
        const newGroup = await transaction.queryOne(sql`
            INSERT INTO command_groups (
                org_id, site_id, user_id, idempotency_key, kind, value, unit_ids, refusals, created_at
            )
            VALUES (
                ${org_id}, ${site_id}, ${user.id}, ${idempotencyKey}, ${request.kind}, ${request.value},
                ${request.unit_ids}, ${JSON.stringify(refusals)}, ${clock.getCurrentTime()}
            )
            ON CONFLICT (user_id, idempotency_key) DO NOTHING
            RETURNING *`);
        if (newGroup) {
            await executePlans(transaction, context, newGroup, plans);
        }
        return newGroup;
    });
    return describeGroup(database, group ?? (await getRepeatedGroup(context, request, idempotencyKey)));
}

async function executePlans(transaction, context, group, plans) {
    const denials = plans
        .filter(({ refusal }) => refusal?.outcome === 'denied')
        .map(({ unit, command, refusal }) => ({
            ...describeCommandAttempt(unit, command),
            ...pick(refusal, ['policy_name', 'reason']),
            result: 'denied',
        }));
    await writeUserAuditEntries(transaction, context, denials);

    const requests = plans
        .filter(({ refusal }) => !refusal)
        .map(({ unit, command }) => ({
            ...command,
            unit,
            user_id: group.user_id,
            group_id: group.id,
            is_bulk: true,
        }));
    await enqueueCommands(transaction, context, requests);
}

async function getRepeatedGroup({ database, user }, request, idempotencyKey) {
    const group = await database.queryOne(sql`
        SELECT * FROM command_groups WHERE user_id = ${user.id} AND idempotency_key = ${idempotencyKey}`);
    if (!isEqual(pick(group, Object.keys(request)), request)) {
        throw new Problem('idempotency_conflict');
    }
    return group;
}

export async function getAccessibleCommandGroup(context, groupId) {
    const group = requireFound(
        await context.database.queryOne(sql`
            SELECT * FROM command_groups WHERE id = ${groupId} AND org_id = ${context.member.org_id}`),
    );
    requireSiteAccess(context, group.site_id);
    return describeGroup(context.database, group);
}

async function describeGroup(database, group) {
    const commands = await database.query(
        sql`SELECT ${COMMAND_COLUMNS} FROM commands WHERE group_id = ${group.id}`,
    );
    const commandsByUnitId = keyBy(commands, 'unit_id');
    return {
        ...pick(group, ['id', 'site_id', 'kind', 'value', 'created_at']),
        results: group.unit_ids.map((unit_id) => ({
            unit_id,
            outcome: 'queued',
            reason: null,
            policy_name: null,
            command: commandsByUnitId[unit_id] ?? null,
            ...group.refusals[unit_id],
        })),
    };
}

/** A group is older than its commands' results, so it is deleted no later than they are. */
export async function deleteOldCommandGroups({ database, clock }) {
    const cutoffTime = addMilliseconds(clock.getCurrentTime(), -COMMAND_RETENTION_MS);
    await database.query(sql`DELETE FROM command_groups WHERE created_at < ${cutoffTime}`);
}
