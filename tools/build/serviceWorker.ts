import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { fingerprint } from '../launch/webBuild.js';

const MAX_FILE_BYTES = 20_000_000;

/**
 * The worker keeps every file of the build and nothing else, so no reply of the backend ever comes from a cache.
 * Each release has a cache of its own, which outlives it until the app drops it: see src/device/offlineCopy.web.ts.
 */
export const writeServiceWorker = async (folder: string): Promise<void> => {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where Metro puts SQLite's WebAssembly.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    cacheId: fingerprint(folder, ['index.html']),
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(join\/[^/]*)?(\?|$)/],
    // A tab that was opened before an upgrade goes on loading the files of its own release.
    runtimeCaching: [
      {
        urlPattern: ({ url, sameOrigin }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
        handler: async ({ request }) => (await caches.match(request.url)) ?? fetch(request),
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) {
    throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
  }
};
