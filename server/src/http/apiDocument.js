import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';

/** Loads openapi.yaml with every reference resolved. */
export function loadApiDocument() {
    return dereference(fileURLToPath(new URL('../../openapi.yaml', import.meta.url)));
}
