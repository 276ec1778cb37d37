/** The server gave no answer: there is no network, it timed out, or something else answered in its place. */
export class OfflineError extends Error {
  constructor() {
    super('offline');
  }
}
