import { defineConfig } from 'vitest/config';

// Only a guard against hangs: no test measures time.
const PATIENCE_MS = 180_000;

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['tests/firebase/*.test.ts'],
    // The files share one database.
    fileParallelism: false,
    testTimeout: PATIENCE_MS,
    hookTimeout: PATIENCE_MS,
    expect: { poll: { timeout: PATIENCE_MS / 2 } },
  },
});
