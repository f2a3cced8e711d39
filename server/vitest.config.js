import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        testTimeout: 20_000,
        hookTimeout: 30_000,
        expect: { poll: { timeout: 10_000, interval: 20 } },
        projects: [
            {
                extends: true,
                test: {
                    name: 'server',
                    include: ['test/**/*.test.js'],
                    globalSetup: 'test/support/globalSetup.js',
                },
            },
            { extends: true, test: { name: 'bridge', include: ['bridge/test/**/*.test.js'] } },
        ],
    },
});
