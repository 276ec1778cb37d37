/** The backend serves the web build. */
export const defaultServerUrl = (): string => location.origin;
