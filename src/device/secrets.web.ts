import type { Secrets } from '../store/engine/parts';

/** A browser has no keychain; its local storage is at least closed to other origins. */
export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
