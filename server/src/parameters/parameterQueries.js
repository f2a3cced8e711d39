import sql from 'sql-template-tag';

function selectParameters({ database }, clauses) {
    return database.query(sql`
        SELECT parameters.id, site_id, unit_id, code, label, value, value_type, unit, quantity, min, max, step,
            options, writable, controls, updated_at, date_part('epoch', statement_timestamp()) AS revision
        FROM parameters JOIN units ON units.id = unit_id
        ${clauses}`);
}

export function listUnitParameters(runtime, unitId) {
    return selectParameters(runtime, sql`WHERE unit_id = ${unitId} ORDER BY sort_index`);
}

export function listParametersById(runtime, parameterIds) {
    return selectParameters(runtime, sql`WHERE parameters.id = ANY(${parameterIds})`);
}

export async function findParameter(runtime, unitId, code) {
    const [parameter] = await selectParameters(runtime, sql`WHERE unit_id = ${unitId} AND code = ${code}`);
    return parameter;
}
