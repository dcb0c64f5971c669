import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/**/*.test.ts'],
          exclude: ['test/{app,release}/**'],
        },
      },
      {
        // Inspects the output of `npm run build`, and exports the phone bundles.
        extends: true,
        test: { name: 'release', include: ['test/release/**/*.test.ts'] },
      },
    ],
  },
});
