import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PROGRAM = fileURLToPath(new URL('../../bin/theater-script-rehearsal.js', import.meta.url));

type Env = Record<string, string>;

export interface ServerProcess {
  url: string;
  pid: number;
  errorOutput: () => string;
  /** Resolves with the exit status, which is null after a kill. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** None of the developer's own settings may lead a test to their data. */
const isolated = (env: Env): NodeJS.ProcessEnv => ({ PATH: process.env.PATH, ...env }) as unknown as NodeJS.ProcessEnv;

export const runProgram = (args: string[], env: Env): Promise<{ status: number; stdout: string; stderr: string }> =>
  new Promise((resolve) => {
    execFile(process.execPath, [PROGRAM, ...args], { env: isolated(env) }, (error, stdout, stderr) =>
      resolve({ status: Number(error?.code ?? 0), stdout, stderr }),
    );
  });

/** `serve` as an operator runs it. A `wrapper` is a command that runs the rest of its arguments. */
export const spawnServer = async (env: Env, wrapper: string[] = []): Promise<ServerProcess> => {
  const [command, ...args] = [...wrapper, process.execPath, PROGRAM, 'serve'];
  const child = spawn(command, args, { env: isolated(env) });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  let errorOutput = '';
  child.stderr.on('data', (data: Buffer) => (errorOutput += data.toString()));
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url || !child.pid) {
    throw new Error(`The server did not start: ${errorOutput}`);
  }
  return {
    url,
    pid: child.pid,
    errorOutput: () => errorOutput,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
};
