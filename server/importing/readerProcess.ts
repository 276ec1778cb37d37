import { fork, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { Problem } from '../../core/contract/problems';
import type { ReaderTasks, TaskName, TaskReply, TaskRequest } from './readerTask';

const ENTRY_FILE = fileURLToPath(new URL('readerEntry.js', import.meta.url));
/** The collector must start work well before the watchdog would step in. */
const HEAP_SHARE = 0.7;
/** Node's own maximum, to which it would otherwise have to grow again after every idle spell. */
const YOUNG_HEAP_MB = 16;

type TaskResult<Name extends TaskName> = Awaited<ReturnType<ReaderTasks[Name]>>;

/** A child process that reads files, so that no file can stall or exhaust the server. It answers tasks in turn. */
export class ReaderProcess {
  readonly ended: Promise<void>;
  private readonly child: ChildProcess;
  private turn: Promise<unknown> = Promise.resolve();
  private isAlive = true;
  /** It holds so much after a large file that the next might be blamed for it. */
  private isBloated = false;
  private unanswered = 0;
  private settle?: (reply: TaskReply) => void;

  constructor(maxMemoryBytes: number) {
    const heapMegabytes = Math.round((HEAP_SHARE * maxMemoryBytes) / 2 ** 20);
    this.child = fork(ENTRY_FILE, [String(maxMemoryBytes), String(process.pid)], {
      execArgv: [`--max-old-space-size=${heapMegabytes}`, `--min-semi-space-size=${YOUNG_HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.child.on('message', (reply: TaskReply & { heldBytes: number }) => {
      this.isBloated = reply.heldBytes > maxMemoryBytes / 2;
      this.settle?.(reply);
    });
    this.ended = new Promise((resolve) => {
      const end = (wasKilled: boolean): void => {
        this.isAlive = false;
        this.settle?.({ problem: wasKilled ? 'file_too_complex' : 'server_error' });
        resolve();
      };
      this.child.on('exit', (code) => end(code !== 1));
      this.child.on('error', () => end(false));
    });
  }

  get isReusable(): boolean {
    return this.isAlive && !this.isBloated && this.unanswered === 0;
  }

  run<Name extends TaskName>(name: Name, ...args: Parameters<ReaderTasks[Name]>): Promise<TaskResult<Name>> {
    const reply = this.turn.then(() => this.ask({ name, args }));
    this.turn = reply;
    this.unanswered += 1;
    return reply.then((answer) => {
      this.unanswered -= 1;
      if ('problem' in answer) {
        throw new Problem(answer.problem);
      }
      return answer.result as TaskResult<Name>;
    });
  }

  kill(): void {
    this.isAlive = false;
    this.child.kill('SIGKILL');
  }

  private ask(request: TaskRequest): Promise<TaskReply> {
    return new Promise((resolve) => {
      if (this.isAlive) {
        this.settle = resolve;
        this.child.send(request);
      } else {
        resolve({ problem: 'file_too_complex' });
      }
    });
  }
}
