import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import { parse as parseYaml } from 'yaml';

export const PROTOCOL_VERSION = 1;
export const MAX_FRAME_BYTES = 1024 * 1024;
export const MAX_UNITS_PER_GATEWAY = 512;

/** WebSocket close codes. The bridge reconnects at once after `sessionEnded`, and with backoff otherwise. */
export const CLOSE_CODES = {
    invalidMessage: 4400,
    replaced: 4409,
    sessionEnded: 4410,
    clockChanged: 4412,
    unsupportedVersion: 4426,
    rateLimited: 4429,
};

export class ProtocolError extends Error {}

let sharedAjv;

function createAjv() {
    const schema = parseYaml(readFileSync(new URL('../protocol.schema.yaml', import.meta.url), 'utf8'));
    return new Ajv({ discriminator: true, allowUnionTypes: true }).addSchema(schema, 'protocol');
}

/**
 * Returns a function that parses and validates one frame, and throws ProtocolError for an invalid one.
 * @param {'BridgeMessage' | 'ServerMessage'} schemaName
 */
export function createMessageParser(schemaName) {
    // Ajv caches what it compiles, so only the first parser of a process pays for the schema.
    const ajv = (sharedAjv ??= createAjv());
    const validateMessage = ajv.getSchema(`protocol#/$defs/${schemaName}`);

    return function parseMessage(frame) {
        let message;
        try {
            message = JSON.parse(frame);
        } catch (error) {
            throw new ProtocolError('frame is not valid JSON', { cause: error });
        }
        if (!validateMessage(message)) {
            throw new ProtocolError(ajv.errorsText(validateMessage.errors, { dataVar: 'message' }));
        }
        return message;
    };
}
