import { defineConfig } from 'vitest/config';

const PROJECT_OPTIONS = {
    // No test mocks a module and no module holds a server's state, so a worker imports the server only once.
    isolate: false,
    testTimeout: 20_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
};

export default defineConfig({
    test: {
        // Tests often wait for a socket or a timer, so two cores can run four files. Each needs its own connections.
        maxWorkers: 4,
        projects: [
            {
                test: {
                    ...PROJECT_OPTIONS,
                    name: 'server',
                    include: ['test/**/*.test.js'],
                    globalSetup: 'test/support/globalSetup.js',
                },
            },
            { test: { ...PROJECT_OPTIONS, name: 'bridge', include: ['bridge/test/**/*.test.js'] } },
        ],
    },
});
