import { onTestFinished } from 'vitest';
import { startTestServer, type TestOptions, type TestServer } from './testServer';

/** A server for the running test alone. */
export const serverForTest = async (options?: TestOptions): Promise<TestServer> => {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
};
