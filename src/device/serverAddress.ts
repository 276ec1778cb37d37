import Constants from 'expo-constants';

const BACKEND_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '8080';

/** The build's setting, or else the machine that runs the dev server. */
export const defaultServerUrl = (): string => {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || `http://${host}:${BACKEND_PORT}`;
};
