import { run, runTool } from './run.js';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

/** The backend beside Expo's dev server. The app looks for the backend on the machine that served its code. */
export const runPhone = async () => {
  const host = process.env.HOST || '0.0.0.0';
  const port = process.env.PORT || '8080';
  const ending = new AbortController();
  const { signal } = ending;
  const backend = run(process.execPath, ['bin/theater-script-rehearsal.js', 'serve'], {
    signal,
    // The keyboard belongs to Expo's menu.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { HOST: host, PORT: port },
  });
  const devServer = runTool('expo', ['start', LOOPBACK_HOSTS.includes(host) ? '--localhost' : '--lan'], {
    signal,
    // Offline, Expo asks for no account and needs no internet.
    env: { EXPO_PUBLIC_SERVER_PORT: port, EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1' },
  });
  await Promise.race([backend, devServer]).finally(() => ending.abort());
};
