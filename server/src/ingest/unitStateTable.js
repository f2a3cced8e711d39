import sql, { join, raw } from 'sql-template-tag';

// The columns of unit_states that ingest owns. A `time` is a timestamptz there, and epoch milliseconds in memory.
const COLUMN_TYPES = {
    reachable: 'boolean',
    power: 'boolean',
    mode: 'text',
    setpoint: 'float8',
    room_temp: 'float8',
    fan: 'text',
    error_code: 'text',
    filter_dirty: 'boolean',
    observed_at: 'time',
    updated_at: 'time',
    powered_on_at: 'time',
    control_changed_at: 'time',
    observed_ms: 'int4',
    on_ms: 'int4',
    setpoint_ms: 'int4',
    setpoint_sum: 'float8',
    room_temp_ms: 'int4',
    room_temp_sum: 'float8',
};

const COLUMNS = Object.entries(COLUMN_TYPES).map(([name, type]) =>
    type === 'time'
        ? {
              name,
              arrayType: 'float8[]',
              selection: `round(date_part('epoch', ${name}) * 1000) AS ${name}`,
              assignment: `${name} = to_timestamp(batch.${name} / 1000)`,
          }
        : { name, arrayType: `${type}[]`, selection: name, assignment: `${name} = batch.${name}` },
);

function listColumns(property) {
    return raw(COLUMNS.map((column) => column[property]).join(', '));
}

/** Resolves to the states of a gateway's units by address. */
export async function loadUnitStates(transaction, gatewayId) {
    const states = await transaction.query(sql`
        SELECT unit_id, address, ${listColumns('selection')}
        FROM units JOIN unit_states ON unit_id = units.id
        WHERE gateway_id = ${gatewayId}`);
    return new Map(states.map((state) => [state.address, state]));
}

export async function updateUnitStates(transaction, states) {
    if (states.length === 0) {
        return;
    }
    const arrays = COLUMNS.map(
        ({ name, arrayType }) => sql`${states.map((state) => state[name])}::${raw(arrayType)}`,
    );
    await transaction.query(sql`
        UPDATE unit_states SET ${listColumns('assignment')}
        FROM unnest(${states.map((state) => state.unit_id)}::uuid[], ${join(arrays)})
            AS batch (unit_id, ${listColumns('name')})
        WHERE unit_states.unit_id = batch.unit_id`);
}
