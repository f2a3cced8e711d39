import { uniqBy } from 'lodash-es';
import { MAX_UNITS_PER_GATEWAY, ProtocolError } from 'plenum-bridge/protocol';
import sql from 'sql-template-tag';
import { lockGatewaySession } from '../gateways/gatewaySession.js';
import { storeParameterDefinitions } from '../parameters/storeParameters.js';
import { getCommandableSetpoints } from '../units/setpoints.js';
import { loadUnitStates } from './unitStateTable.js';

/** Adds a gateway's new units and updates the capabilities of its known ones. Names and zones stay the users'. */
export async function storeInventory({ database, clock }, session, unitDefinitions) {
    const { id: gatewayId, org_id, site_id } = session.gateway;
    const definitions = uniqBy(unitDefinitions, 'address');
    const newUnitCount = definitions.filter(({ address }) => !session.unitStates.has(address)).length;
    if (session.unitStates.size + newUnitCount > MAX_UNITS_PER_GATEWAY) {
        throw new ProtocolError(`a gateway can have at most ${MAX_UNITS_PER_GATEWAY} units`);
    }
    const rows = definitions.map((definition) => ({
        address: definition.address,
        name: definition.name ?? definition.address,
        brand: definition.brand,
        modes: definition.modes,
        fan_speeds: definition.fan_speeds,
        ...getCommandableSetpoints(definition),
    }));

    session.unitStates = await database.runTransaction(async (transaction) => {
        await lockGatewaySession(transaction, session);
        const changedUnits = await transaction.query(sql`
            INSERT INTO units (
                org_id, site_id, gateway_id, created_at,
                address, name, brand, modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step
            )
            SELECT ${org_id}, ${site_id}, ${gatewayId}, ${clock.getCurrentTime()},
                address, name, brand, modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step
            FROM json_populate_recordset(NULL::units, ${JSON.stringify(rows)})
            ON CONFLICT (gateway_id, address) DO UPDATE
            SET (brand, modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step) = (
                excluded.brand, excluded.modes, excluded.fan_speeds,
                excluded.setpoint_min, excluded.setpoint_max, excluded.setpoint_step
            )
            WHERE (
                units.brand, units.modes, units.fan_speeds, units.setpoint_min, units.setpoint_max, units.setpoint_step
            ) IS DISTINCT FROM (
                excluded.brand, excluded.modes, excluded.fan_speeds,
                excluded.setpoint_min, excluded.setpoint_max, excluded.setpoint_step
            )
            RETURNING id`);
        const changedUnitIds = changedUnits.map((unit) => unit.id);
        if (changedUnitIds.length > 0) {
            transaction.publish({ topic: 'units', org_id, site_id, ids: changedUnitIds });
        }
        await storeParameterDefinitions(transaction, session.gateway, definitions);
        if (newUnitCount === 0) {
            return session.unitStates;
        }
        await transaction.query(sql`
            INSERT INTO unit_states (unit_id, org_id) SELECT unnest(${changedUnitIds}::uuid[]), ${org_id}
            ON CONFLICT DO NOTHING`);
        transaction.publish({ topic: 'sites', org_id, site_id });
        return loadUnitStates(transaction, gatewayId);
    });
}
