import { uniqBy } from 'lodash-es';
import sql, { raw } from 'sql-template-tag';
import { publishRows } from '../database/publishRows.js';

const DEFINITION_COLUMNS = [
    'sort_index',
    'label',
    'value_type',
    'unit',
    'quantity',
    'min',
    'max',
    'step',
    'options',
    'writable',
    'controls',
];

function listDefinitionColumns(prefix = '') {
    return raw(DEFINITION_COLUMNS.map((name) => prefix + name).join(', '));
}

/** Makes the parameters of the inventory's units match their definitions. Those that remain keep their values. */
export async function storeParameterDefinitions(transaction, gateway, unitDefinitions) {
    const rows = unitDefinitions.flatMap(({ address, parameters = [] }) =>
        uniqBy(parameters, 'code').map((parameter, index) => ({ ...parameter, address, sort_index: index })),
    );
    const { is_changed } = await transaction.queryOne(sql`
        WITH listed_units AS (
            SELECT id AS unit_id, address FROM units
            WHERE gateway_id = ${gateway.id} AND address = ANY(${unitDefinitions.map(({ address }) => address)})
        ), definitions AS (
            SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS definition (
                address text, code text, sort_index integer, label text, value_type text, unit text, quantity text,
                min float8, max float8, step float8, options text[], writable boolean, controls text
            )
            JOIN listed_units USING (address)
        ), deleted AS (
            DELETE FROM parameters
            WHERE unit_id = ANY(ARRAY(SELECT unit_id FROM listed_units))
                AND (unit_id, code) NOT IN (SELECT unit_id, code FROM definitions)
            RETURNING id
        ), changed AS (
            INSERT INTO parameters (org_id, unit_id, code, ${listDefinitionColumns()})
            SELECT ${gateway.org_id}, unit_id, code, ${listDefinitionColumns()} FROM definitions
            ON CONFLICT (unit_id, code) DO UPDATE
            SET (${listDefinitionColumns()}) = (${listDefinitionColumns('excluded.')})
            WHERE (${listDefinitionColumns('parameters.')}) IS DISTINCT FROM (${listDefinitionColumns('excluded.')})
            RETURNING id
        )
        SELECT EXISTS (SELECT FROM deleted) OR EXISTS (SELECT FROM changed) AS is_changed`);
    if (is_changed) {
        transaction.publish({ topic: 'sites', org_id: gateway.org_id, site_id: gateway.site_id });
    }
}

/** Stores the parameter values of an ingest batch. Unknown codes are ignored. */
export async function storeParameterValues(transaction, updates, currentTime) {
    const rows = updates.flatMap(({ session, parameterValuesByUnitId }) =>
        [...parameterValuesByUnitId].map(([unit_id, values]) => ({
            unit_id,
            site_id: session.gateway.site_id,
            values,
        })),
    );
    if (rows.length === 0) {
        return;
    }
    const unitIds = rows.map((row) => row.unit_id);
    // The planner assumes 100 rows of JSON, so without the list of ids it can choose to scan the table.
    const changedParameters = await transaction.query(sql`
        UPDATE parameters SET value = batch.values ->> code, updated_at = ${currentTime}
        FROM json_to_recordset(${JSON.stringify(rows)}) AS batch (unit_id uuid, site_id uuid, values jsonb)
        WHERE parameters.unit_id = batch.unit_id AND parameters.unit_id = ANY(${unitIds})
            AND batch.values ? code AND value IS DISTINCT FROM batch.values ->> code
        RETURNING id, org_id, site_id`);

    publishRows(transaction, 'parameters', changedParameters);
}
