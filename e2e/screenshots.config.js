import { defineConfig } from '@playwright/test';
import acceptanceConfig from './playwright.config.js';

export default defineConfig(acceptanceConfig, {
    testDir: 'screenshots',
    metadata: { hasDemoData: true },
    use: { deviceScaleFactor: 2 },
});
