/** Missing on plain http and in some private windows; the dev server has no worker to offer. */
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

// Where the browser refuses a worker, the app still works while online.
const ignoreRefusal = (): undefined => undefined;

/** Fetches the rest of the app, or a newer release of it, in the background. */
export const keepOfflineCopy = async (): Promise<void> => {
  await workers?.register('/sw.js').catch(ignoreRefusal);
};

/**
 * A newer release waits, since the open app may yet load parts of its own. Launch is the safe moment to switch:
 * this tab has shown nothing, and any other is about to lose the database to it.
 */
export const switchToWaitingRelease = async (): Promise<void> => {
  const registration = await workers?.getRegistration().catch(ignoreRefusal);
  if (registration?.waiting) {
    workers?.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  }
};
