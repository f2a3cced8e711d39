import { readdirSync } from 'node:fs';
import path from 'node:path';

import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import get from 'lodash/get';
import once from 'lodash/once';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const getAjv = once(() => {
    const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
    const partNames = readdirSync(path.join(SERVER_DIRECTORY, 'openapi')).map((name) => `openapi/${name}`);
    for (const fileName of ['openapi.yaml', ...partNames]) {
        ajv.addSchema(require(path.join(SERVER_DIRECTORY, fileName)), `/${fileName}`);
    }
    return ajv;
});

/** Walks `keys` from the root of openapi.yaml, following each `$ref`. Returns the node's URI, or null. */
function findNodeUri(keys) {
    let fileName = '/openapi.yaml';
    let pointer = [];
    const getNode = () => get(getAjv().schemas[fileName].schema, pointer);

    for (const key of keys) {
        const reference = getNode()?.$ref;
        if (reference) {
            const [relativePath, fragment] = reference.split('#/');
            fileName = relativePath ? path.posix.resolve(fileName, '..', relativePath) : fileName;
            pointer = fragment.split('/');
        }
        pointer.push(key);
    }
    return getNode() ? `${fileName}#/${pointer.map((key) => key.replaceAll('/', '~1')).join('/')}` : null;
}

function assertValid(schemaUri, value, description) {
    const ajv = getAjv();
    if (schemaUri && !ajv.validate(schemaUri, value)) {
        throw new Error(`${description} violates openapi.yaml: ${ajv.errorsText()}`);
    }
}

/** Throws unless the request body and the reply are what openapi.yaml declares for the route. */
export function assertMatchesContract({ route, body }, reply) {
    const [method, routePath] = route.split(' ');
    const operationKeys = ['paths', routePath, method.toLowerCase()];
    const isProblem = reply.status >= 400;
    const responseKeys = [...operationKeys, 'responses', isProblem ? 'default' : String(reply.status)];
    const findSchemaUri = (keys, mediaType) => findNodeUri([...keys, 'content', mediaType, 'schema']);

    if (!findNodeUri(responseKeys)) {
        throw new Error(`openapi.yaml declares no ${reply.status} response for ${route}`);
    }
    assertValid(
        findSchemaUri([...operationKeys, 'requestBody'], 'application/json'),
        body,
        `The request ${route}`,
    );
    assertValid(
        findSchemaUri(responseKeys, isProblem ? 'application/problem+json' : 'application/json'),
        reply.body,
        `The reply to ${route}`,
    );
}
