import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium.js';
import { PREVIEW_URL } from './support/preview.js';
import { PHONE_VIEWPORT } from './support/screenshots.js';

export default defineConfig({
    testDir: 'acceptance',
    outputDir: '../test-results',
    globalSetup: './support/globalSetup.js',
    // The server runs exactly as written, without Playwright's Babel transform.
    build: { external: ['**/server/**'] },
    fullyParallel: true,
    // The default is half of the cores, which is one worker on a two-core machine.
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: PREVIEW_URL,
        viewport: PHONE_VIEWPORT,
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        // Chromium treats an intercepted page as public, and would otherwise block its requests to loopback.
        permissions: ['local-network-access'],
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    },
});
