import { defineConfig } from 'vitest/config';

// Tests that render screens end in .tsx, and run under Jest's iOS and Android presets instead.
export default defineConfig({
  test: {
    include: ['{domain,server,app,dev}/src/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
