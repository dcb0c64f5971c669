import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) },
  },
  test: {
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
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
        // The tests of the media directory again, with an object store in its place.
        extends: true,
        test: {
          name: 's3',
          include: process.env.TEST_S3_URL
            ? [
                'test/server/{mediaStore,mediaUpload,mediaParts,mediaDownload,mediaCleanup,severalServers,backup}.test.ts',
              ]
            : [],
          env: {
            TEST_MEDIA_STORE: 's3',
            AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true',
          },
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
