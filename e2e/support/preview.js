import { existsSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runExpoExport } from '../../scripts/expoCli.js';

const PROJECT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const INDEX_FILE = path.join(OUTPUT_DIRECTORY, 'index.html');
const { METRO_URL, REUSE_EXPORT } = process.env;

/** Nothing listens at the default address: `servePreview` answers every request to it. */
export const PREVIEW_URL = METRO_URL ?? 'http://plenum.localhost';

export async function exportPreview() {
    if (!METRO_URL && !(REUSE_EXPORT && existsSync(INDEX_FILE))) {
        console.log('Exporting the browser preview…');
        await runExpoExport(['--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
            cwd: PROJECT_DIRECTORY,
        });
    }
}

function serveExportedFile(route) {
    const { pathname } = new URL(route.request().url());
    const file = path.join(OUTPUT_DIRECTORY, decodeURIComponent(pathname));
    return route.fulfill({ path: path.extname(file) && existsSync(file) ? file : INDEX_FILE });
}

async function proxyToMetro(route) {
    await route.fulfill({ response: await route.fetch({ timeout: 0 }) });
}

/** Serves the app by interception, so that it also opens while the browser is offline, as an installed app does. */
export function servePreview(context) {
    return context.route(`${PREVIEW_URL}/**`, METRO_URL ? proxyToMetro : serveExportedFile);
}
