import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        testTimeout: 20_000,
        hookTimeout: 30_000,
        projects: [{ extends: true, test: { name: 'bridge', include: ['bridge/test/**/*.test.js'] } }],
    },
});
