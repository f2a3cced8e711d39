import { once } from 'node:events';
import http from 'node:http';
import { times } from 'lodash-es';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { writeAuditEntries } from '../../src/audit/writeAuditEntries.js';
import {
    createExportDatabase,
    MAX_CONCURRENT_EXPORT_QUERIES,
    MAX_EXPORTS_PER_USER,
} from '../../src/http/exportLimits.js';
import { createAdmin, createMember } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

/** Gives the tests a server whose audit export, at 30 MB, is larger than the socket buffers. */
function setUpLargeExport(config) {
    // Validating a response would buffer it.
    const server = setUpTestServer({ config: { ...config, validateResponses: false } });
    let orgId;

    beforeAll(async () => {
        ({ orgId } = await createAdmin(server));
        const entry = { org_id: orgId, actor_type: 'system', action: 'command.setpoint', at: new Date(0) };
        await writeAuditEntries(
            server.database,
            times(300, () => ({ ...entry, reason: 'x'.repeat(100_000) })),
        );
    });

    const waitUntilIdle = () => expect.poll(() => server.activeExports.size, { timeout: 20_000 }).toBe(0);

    /** Resolves to the response, whose body nobody reads. */
    async function startStalledExport({ accessToken }) {
        const request = http.get(`${server.url}/audit.csv`, {
            headers: { Authorization: `Bearer ${accessToken}` },
        });
        onTestFinished(() => request.destroy());
        const [response] = await once(request, 'response');
        return response;
    }

    return { addAdmin: () => createMember(server, orgId, 'admin', []), startStalledExport, waitUntilIdle };
}

describe('concurrent exports', () => {
    const { addAdmin, startStalledExport, waitUntilIdle } = setUpLargeExport();
    const SMALL_EXPORT = { action_type: 'policy' };
    beforeEach(waitUntilIdle);

    test("are refused beyond a user's limit", async () => {
        const admin = await addAdmin();
        await Promise.all(times(MAX_EXPORTS_PER_USER, () => startStalledExport(admin)));

        const { body } = await admin.get('/audit.csv', SMALL_EXPORT).expect(429).expect('Retry-After', '10');

        expect(body.code).toBe('too_many_exports');
    });

    test("that have stalled don't block another user's", async () => {
        const [admin, ...otherAdmins] = await Promise.all(times(MAX_CONCURRENT_EXPORT_QUERIES + 1, addAdmin));
        await Promise.all(otherAdmins.map(startStalledExport));

        await admin.get('/audit.csv', SMALL_EXPORT).expect(200);
    });

    test('do not include those that have finished', async () => {
        const admin = await addAdmin();

        for (let index = 0; index <= MAX_EXPORTS_PER_USER; index += 1) {
            await admin.get('/audit.csv', SMALL_EXPORT).expect(200);
        }
    });
});

test("runs a limited number of the exports' queries at once", async () => {
    const query = vi.fn(() => new Promise(() => {}));
    const exportDatabase = createExportDatabase({ query });

    times(MAX_CONCURRENT_EXPORT_QUERIES + 1, () => exportDatabase.query({}));

    await expect.poll(() => query).toHaveBeenCalledTimes(MAX_CONCURRENT_EXPORT_QUERIES);
});

describe('a client that stops reading', () => {
    const { addAdmin, startStalledExport, waitUntilIdle } = setUpLargeExport({ exportIdleTimeoutMs: 200 });

    test('is disconnected, and can tell that its file is incomplete', async () => {
        const response = await startStalledExport(await addAdmin());

        await waitUntilIdle();

        await expect(response.toArray()).rejects.toThrow('aborted');
    });
});
