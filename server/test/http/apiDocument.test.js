import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import request from 'supertest';
import { test } from 'vitest';
import { loadApiDocument } from '../../src/http/apiDocument.js';

test('is a valid OpenAPI document', async () => {
    const app = express();
    app.use(createOpenApiValidator({ apiSpec: await loadApiDocument(), validateApiSpec: true }));
    app.get('/health', (_, response) => response.end());

    await request(app).get('/health').expect(200);
});
