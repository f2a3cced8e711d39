import { uniqBy } from 'lodash-es';
import { MAX_UNITS_PER_GATEWAY, ProtocolError } from 'plenum-bridge/protocol';
import sql from 'sql-template-tag';
import { lockGatewaySession } from '../gateways/gatewaySession.js';
import { storeParameterDefinitions } from '../parameters/storeParameters.js';
import { hashToken } from '../secrets.js';
import { getCommandableSetpoints } from '../units/setpoints.js';
import { loadUnitStates } from './unitStateTable.js';

/**
 * Adds a gateway's new units and updates the capabilities of its known ones. Names and zones stay the users'.
 * A bridge repeats its inventory on every connection, so unchanged units cost no query.
 */
export async function storeInventory({ database, clock }, session, unitDefinitions) {
    const { id: gatewayId, org_id, site_id } = session.gateway;
    const definitions = uniqBy(unitDefinitions, 'address')
        .map(normaliseDefinition)
        .filter(
            ({ address, definition_hash }) =>
                session.unitStates.get(address)?.definition_hash !== definition_hash,
        );
    if (definitions.length === 0) {
        return;
    }
    const newUnitCount = definitions.filter(({ address }) => !session.unitStates.has(address)).length;
    if (session.unitStates.size + newUnitCount > MAX_UNITS_PER_GATEWAY) {
        throw new ProtocolError(`a gateway can have at most ${MAX_UNITS_PER_GATEWAY} units`);
    }
    const rows = definitions.map(({ parameters, ...row }) => row);

    session.unitStates = await database.runTransaction(async (transaction) => {
        await lockGatewaySession(transaction, session);
        const units = await transaction.query(sql`
            INSERT INTO units (
                org_id, site_id, gateway_id, created_at, address, name,
                brand, modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step, definition_hash
            )
            SELECT ${org_id}, ${site_id}, ${gatewayId}, ${clock.getCurrentTime()}, address, name,
                brand, modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step, definition_hash
            FROM json_populate_recordset(NULL::units, ${JSON.stringify(rows)})
            ON CONFLICT (gateway_id, address) DO UPDATE
            SET (brand, modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step, definition_hash) = (
                excluded.brand, excluded.modes, excluded.fan_speeds,
                excluded.setpoint_min, excluded.setpoint_max, excluded.setpoint_step, excluded.definition_hash
            )
            RETURNING id`);
        const unitIds = units.map((unit) => unit.id);
        transaction.publish({ topic: 'units', org_id, site_id, ids: unitIds });
        await storeParameterDefinitions(transaction, session.gateway, definitions);
        if (newUnitCount > 0) {
            await transaction.query(sql`
                INSERT INTO unit_states (unit_id, org_id) SELECT unnest(${unitIds}::uuid[]), ${org_id}
                ON CONFLICT DO NOTHING`);
            transaction.publish({ topic: 'sites', org_id, site_id });
        }
        return loadUnitStates(transaction, gatewayId);
    });
}

function normaliseDefinition(definition) {
    const { address, name, brand, modes, fan_speeds, parameters } = definition;
    const capabilities = { brand, modes, fan_speeds, parameters, ...getCommandableSetpoints(definition) };
    return {
        address,
        name: name ?? address,
        definition_hash: hashToken(JSON.stringify(capabilities)),
        ...capabilities,
    };
}
