import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,tools}/**/*.test.ts'],
    exclude: ['**/*.native.test.ts'],
    // Many tests start a real server or child process, which is slow on a small machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
