import { sendMessage } from './messages.js';
import { MAX_FRAME_BYTES } from './protocol.js';

const MAX_DEFINITION_BYTES_PER_FRAME = MAX_FRAME_BYTES / 2;

function splitDefinitions(definitions) {
    const chunks = [];
    let chunkBytes = Infinity;
    for (const definition of definitions) {
        const definitionBytes = Buffer.byteLength(JSON.stringify(definition));
        if (chunkBytes + definitionBytes > MAX_DEFINITION_BYTES_PER_FRAME) {
            chunks.push([]);
            chunkBytes = 0;
        }
        chunks.at(-1).push(definition);
        chunkBytes += definitionBytes;
    }
    return chunks;
}

/**
 * Sends the definitions that this session has not carried yet. An unreachable unit is left out until it answers,
 * so that a reconnection does not restore a unit that was decommissioned on the server.
 */
export function sendInventory(bridge, session) {
    const units = [...bridge.units.values()].filter(
        (unit) => unit.definition && unit.reading.reachable && !session.inventoryAddresses.has(unit.address),
    );
    units.forEach((unit) => session.inventoryAddresses.add(unit.address));
    for (const definitions of splitDefinitions(units.map((unit) => unit.definition))) {
        sendMessage(session, { type: 'inventory', units: definitions });
    }
}
