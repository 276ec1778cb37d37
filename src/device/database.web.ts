import type { OpenDatabase } from '../store/engine/parts';
import { openSqlite } from './sqlite';

/** Stolen by each new tab, which is how the tab before it learns that it must let go. */
const TURN_LOCK = 'database-turn';
/** Held for as long as a page lives, as its SQLite worker keeps the files open for that long. */
const FILES_LOCK = 'database-files';
const TAKEN_OVER_FLAG = 'database-taken-over';
const PATIENCE_MS = 4_000;

const hold = (name: string, options: LockOptions, onStolen?: () => void): Promise<void> =>
  new Promise((resolve) => {
    navigator.locks
      .request(name, options, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(onStolen);
  });

/** Only one tab can hold the database. expo-sqlite never ends its worker, so letting go takes a reload. */
export const openDatabase: OpenDatabase = async ({ onLost, onKeptWaiting }) => {
  if (!window.isSecureContext) {
    return 'insecure';
  }
  if (sessionStorage.getItem(TAKEN_OVER_FLAG)) {
    sessionStorage.removeItem(TAKEN_OVER_FLAG);
    return 'takenOver';
  }
  await hold(TURN_LOCK, { steal: true }, async () => {
    await onLost();
    sessionStorage.setItem(TAKEN_OVER_FLAG, 'yes');
    location.reload();
  });
  // A phone's browser may have frozen the other tab, which then lets go only when it is shown or closed.
  const patience = setTimeout(onKeptWaiting, PATIENCE_MS);
  await hold(FILES_LOCK, {});
  clearTimeout(patience);
  void navigator.storage.persist();
  return openSqlite();
};
