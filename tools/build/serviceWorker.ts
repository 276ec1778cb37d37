import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 20_000_000;

/** Keeps every file of the build and nothing else, so no reply of the backend is ever served from a cache. */
export const writeServiceWorker = async (folder: string): Promise<void> => {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where Metro puts SQLite's WebAssembly.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(join\/[^/]*)?(\?|$)/],
    // The first visit is served from the copy as soon as it is whole. A later release waits: see offlineCopy.web.ts.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) {
    throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
  }
};
