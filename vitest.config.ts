import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screens are `.test.tsx`, and run under jest-expo.
    include: ['{apps,packages}/*/src/**/*.test.ts', 'test/{server,stand-ins}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    setupFiles: 'test/support/seed-properties.ts',
    // Each test has its own database and server, so files can share what they have loaded.
    isolate: false,
    // The default leaves a core free, and a worker often waits for PostgreSQL.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
