import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['tests/logic/**/*.test.ts'],
    setupFiles: ['tests/logic/support/setup.ts'],
    // Only a guard against hangs: no test measures time.
    testTimeout: 120_000,
  },
});
