import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../scripts/expoCli.js';
import { getCredentials, seedMembers, seedOrganisation } from '../../server/dev/demo/accounts.js';
import { addClaimedGateway, addSite } from '../../server/dev/demo/sites.js';
import { advanceBackendTime, withBackend, withDatabaseCopy } from './backend.js';
import { servePreview } from './preview.js';
import { captureScreenshots } from './screenshots.js';
import { getControl, submitSignIn } from './userActions.js';

const EQUIPMENT = {
    units: [
        { address: 'L1.100', name: 'Reading room', zone: 'Ground floor', setpoint: 24, roomTemperature: 25 },
        { address: 'L1.101', name: 'Archive', zone: 'Basement', setpoint: 22 },
        { address: 'L1.102', name: 'Lecture hall', zone: 'Ground floor', power: false },
    ],
};

export { expect };

export const test = baseTest.extend({
    /** A server with a database of its own, and the result of `startDemo` for it. */
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async backend({}, provide) {
        await withDatabaseCopy(process.env.TEMPLATE_DATABASE_NAME, (databaseUrl) =>
            withBackend(databaseUrl, provide),
        );
    },

    /** Points the app at `backend`. An uncaught exception in the page fails the test. */
    async context({ context, backend }, provide) {
        const pageErrors = [];
        context.on('weberror', (webError) => pageErrors.push(webError.error()));
        await servePreview(context);
        await context.addInitScript((url) => (globalThis.PLENUM_API_URL = url), backend.server.url);
        await provide(context);
        await context.unrouteAll({ behavior: 'ignoreErrors' });
        expect(pageErrors).toEqual([]);
    },

    /** The site Library of North Campus, with a member of each role and no gateway. */
    async site({ backend }, provide) {
        await seedOrganisation(backend);
        const site = await addSite(backend, { name: 'Library' });
        await seedMembers(backend);
        await provide(site);
    },

    /** The options of `gateway`'s emulator. A file overrides them with `test.use`. */
    equipment: [EQUIPMENT, { option: true }],

    /** An online gateway at `site`. */
    async gateway({ backend, site, equipment }, provide) {
        await provide(await addClaimedGateway(backend, site, { name: 'Main building', ...equipment }));
    },

    /** The first unit of `gateway`: by default Reading room, on and cooling to 24 °C. */
    async unit({ backend, gateway }, provide) {
        await provide(await backend.getUnit(gateway.emulator.listUnits()[0].name));
    },

    /** `signIn(role, route)` opens `route` and passes through the Sign in screen. */
    async signIn({ page }, provide) {
        await provide(async (role, route = '/') => {
            await page.goto(route);
            await submitSignIn(page, getCredentials(role));
            await expect(page).not.toHaveURL(/\/sign-in/);
            await expect(getControl(page, 'Sign in')).toBeHidden();
        });
    },

    /** `advanceTime(milliseconds)` moves the clock of server, bridges and page, then runs what has become due. */
    async advanceTime({ backend, context }, provide) {
        await provide(async (milliseconds) => {
            await advanceBackendTime(backend, milliseconds);
            await context.clock.setSystemTime(backend.server.clock.getCurrentTime());
        });
    },

    /** `capture(name)` writes screenshots/<scenario file>/<name>-<width>.png for each phone size. */
    async capture({ page }, provide, testInfo) {
        const feature = path.basename(testInfo.file, '.spec.js');
        const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'screenshots', feature);
        await provide((name, options) => captureScreenshots(page, path.join(outputDirectory, name), options));
    },
});
