// Adds the service worker to the web export in the directory that the first argument names.
import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

const exportDirectory = process.argv[2];

const { warnings } = await generateSW({
  swDest: path.join(exportDirectory, 'service-worker.js'),
  globDirectory: exportDirectory,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
  // Expo puts a content hash in these file names.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: 'index.html',
  navigateFallbackAllowlist: [/^\/app(\/|\?|$)/],
  // The only other route repeats the server's redirect. API responses are never cached.
  runtimeCaching: [
    {
      urlPattern: ({ url, sameOrigin }) => sameOrigin && url.pathname === '/',
      handler: async () => Response.redirect('/app/'),
    },
  ],
  clientsClaim: true,
  // A new version waits, so that an open page can still load its own version's scripts.
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});

// Workbox only warns about a file that it omits, without which the app cannot start offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
