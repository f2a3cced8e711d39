import sql, { join, raw } from 'sql-template-tag';
import { castArray, prepareStatement } from '../database/statements.js';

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
              elementType: 'float8',
              selection: `round(date_part('epoch', ${name}) * 1000) AS ${name}`,
              assignment: `${name} = to_timestamp(batch.${name} / 1000)`,
          }
        : { name, elementType: type, selection: name, assignment: `${name} = batch.${name}` },
);

function listColumns(property) {
    return raw(COLUMNS.map((column) => column[property]).join(', '));
}

/** Resolves to the states of a gateway's units by address, each with the unit's `definition_hash`. */
export async function loadUnitStates(transaction, gatewayId) {
    const states = await transaction.query(
        prepareStatement(sql`
        SELECT unit_id, address, definition_hash, ${listColumns('selection')}
        FROM units JOIN unit_states ON unit_id = units.id
        WHERE gateway_id = ${gatewayId}`),
    );
    return new Map(states.map((state) => [state.address, state]));
}

export async function updateUnitStates(transaction, states) {
    if (states.length === 0) {
        return;
    }
    const castColumn = ({ name, elementType }) =>
        castArray(
            states.map((state) => state[name]),
            elementType,
        );
    // The prepared plan looks each row up by its key. One made for a large batch would scan the whole table.
    await transaction.query(
        prepareStatement(sql`
        UPDATE unit_states SET ${listColumns('assignment')}
        FROM unnest(${castColumn({ name: 'unit_id', elementType: 'uuid' })}, ${join(COLUMNS.map(castColumn))})
            AS batch (unit_id, ${listColumns('name')})
        WHERE unit_states.unit_id = batch.unit_id`),
    );
}
