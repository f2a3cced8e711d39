import { range } from 'lodash-es';
import sql from 'sql-template-tag';
import { writeAuditEntries } from '../../src/audit/writeAuditEntries.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/time.js';

const HISTORY_DAY_COUNT = 21;

const FILTER_INTERVAL = { label: 'Filter sign interval', value_type: 'number', unit: 'h' };
const PUBLIC_AREAS = {
    name: 'Public areas',
    type: 'setpoint_limits',
    scope: 'zones',
    zones: ['Ground floor'],
};

// `actor` is a role, `system` or `external`. `age` is in minutes.
const RECENT_EVENTS = [
    { age: 9, actor: 'manager', unit: 'Lobby', ...describeCommand('setpoint', 23, 22) },
    {
        age: 14,
        actor: 'technician',
        unit: 'Bar',
        ...describeCommand('setpoint', 22, 28),
        result: 'denied',
        policy_name: 'Public areas',
        reason: 'not allowed by the policy “Public areas”',
    },
    {
        age: 41,
        actor: 'system',
        unit: 'Restaurant',
        policy_name: 'Public areas',
        ...describeCommand('setpoint', 17, 20),
    },
    { age: 42, actor: 'external', unit: 'Restaurant', ...describeExternalChange(22, 17) },
    {
        age: 190,
        actor: 'technician',
        unit: 'Room 312',
        ...describeCommand('mode', 'cool', 'fan'),
        result: 'failed',
        reason: 'no reply from the gateway',
    },
    {
        age: 1300,
        actor: 'admin',
        site: 'Harbour Hotel',
        action: 'policy.update',
        policy_name: 'Public areas',
        before: { ...PUBLIC_AREAS, config: { min: 19, max: 27 }, enabled: false },
        after: { ...PUBLIC_AREAS, config: { min: 20, max: 26 }, enabled: true },
    },
    {
        age: 1610,
        actor: 'technician',
        unit: 'Gym',
        action: 'command.parameter',
        before: { ...FILTER_INTERVAL, value: '2500' },
        after: { ...FILTER_INTERVAL, value: '1250' },
    },
    {
        age: 3050,
        actor: 'viewer',
        unit: 'Boardroom',
        ...describeCommand('power', false, true),
        result: 'denied',
        reason: 'not allowed for this role',
    },
];

function describeCommand(kind, before, after) {
    return { action: `command.${kind}`, before: { [kind]: before }, after: { [kind]: after } };
}

function describeExternalChange(before, after) {
    return { action: 'unit.external_change', before: { setpoint: before }, after: { setpoint: after } };
}

/** The everyday changes of one past day, which vary with `dayIndex`. */
function listRoutineEvents(dayIndex) {
    const getAge = (minutes) => dayIndex * 1440 + minutes + ((dayIndex * 37 + minutes) % 53);
    const lectureHall = { actor: 'manager', unit: 'Lecture hall' };
    return [
        { age: getAge(20), ...lectureHall, ...describeCommand('power', true, false) },
        {
            age: getAge(90),
            actor: 'external',
            unit: `Room ${101 + (dayIndex % 14)}`,
            ...describeExternalChange(22, 20 + (dayIndex % 4) / 2),
        },
        { age: getAge(160), ...lectureHall, ...describeCommand('power', false, true) },
        {
            age: getAge(240),
            actor: dayIndex % 3 === 0 ? 'admin' : 'technician',
            unit: `Office ${201 + (dayIndex % 14)}`,
            ...(dayIndex % 2 === 0
                ? describeCommand('fan', 'auto', 'low')
                : describeCommand('setpoint', 24, 23)),
        },
    ];
}

/** The earlier seed steps set up the organisation just now, which must read as older than the history. */
async function backdateSetUpEntries(transaction) {
    await transaction.query(sql`ALTER TABLE audit_entries DISABLE TRIGGER protect_rows`);
    await transaction.query(sql`
        UPDATE audit_entries SET at = at - ${(HISTORY_DAY_COUNT + 1) * DAY_MS}::bigint * interval '1 ms'
        WHERE action <> 'alert.acknowledge'`);
    await transaction.query(sql`ALTER TABLE audit_entries ENABLE TRIGGER protect_rows`);
}

async function createEntry(demo, userIdsByRole, { age, actor, unit: unitName, site: siteName, ...fields }) {
    const unit = unitName && (await demo.getUnit(unitName));
    const site = siteName && (await demo.getSite(siteName));
    return {
        org_id: (unit ?? site).org_id,
        site_id: unit?.site_id ?? site.id,
        unit_id: unit?.id,
        actor_type: userIdsByRole[actor] ? 'user' : actor,
        user_id: userIdsByRole[actor],
        at: addMilliseconds(demo.server.clock.getCurrentTime(), -age * MINUTE_MS),
        ...fields,
    };
}

export async function seedAuditTrail(demo) {
    const { database } = demo.server;
    const members = await database.query(sql`
        SELECT role, user_id FROM members WHERE email = role || '@example.com'`);
    const userIdsByRole = Object.fromEntries(members.map(({ role, user_id }) => [role, user_id]));
    const events = [...RECENT_EVENTS, ...range(1, HISTORY_DAY_COUNT).flatMap(listRoutineEvents)];
    const entries = await Promise.all(events.map((event) => createEntry(demo, userIdsByRole, event)));

    await database.runTransaction(async (transaction) => {
        await backdateSetUpEntries(transaction);
        await writeAuditEntries(transaction, entries);
    });
}
