import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';
import { once } from 'lodash-es';

/** Loads openapi.yaml with every reference resolved. All callers in a process share the result. */
export const loadApiDocument = once(() =>
    dereference(fileURLToPath(new URL('../../openapi.yaml', import.meta.url))),
);
