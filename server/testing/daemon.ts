import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

interface DaemonOptions extends Pick<SpawnOptions, 'cwd' | 'env' | 'uid' | 'gid'> {
  /** What the program prints once it takes connections. */
  ready: RegExp;
  stopSignal?: NodeJS.Signals;
}

const running = new Set<ChildProcess>();
process.on('exit', () => running.forEach((child) => child.kill('SIGQUIT')));

/** A long-running program that a test can start, read, stop and start again. */
export class Daemon {
  /** Everything printed to stdout and stderr, over all its runs. */
  output = '';
  private child?: ChildProcess;
  private readonly changes = new EventEmitter().setMaxListeners(0);

  constructor(
    private readonly command: string,
    private readonly args: string[],
    private readonly options: DaemonOptions,
  ) {}

  get pid() {
    return this.child?.pid;
  }

  async start() {
    if (this.child) return;
    const from = this.output.length;
    const child = spawn(this.command, this.args, { ...this.options, stdio: 'pipe' });
    const record = (text: string) => {
      this.output += text;
      this.changes.emit('change');
    };
    child.stdout.setEncoding('utf8').on('data', record);
    child.stderr.setEncoding('utf8').on('data', record);
    child.on('error', (error) => record(error.message));
    child.on('close', () => {
      running.delete(child);
      this.child = undefined;
      this.changes.emit('change');
    });
    running.add(child);
    this.child = child;
    await this.waitFor((text) => this.options.ready.exec(text), from);
  }

  /** Resolves with the exit code, which is null if a signal killed the program. */
  async stop(signal = this.options.stopSignal): Promise<number | null> {
    if (!this.child) return null;
    const closed = once(this.child, 'close');
    this.child.kill(signal);
    const [code] = await closed;
    return code;
  }

  signal(signal: NodeJS.Signals) {
    this.child?.kill(signal);
  }

  /** From here on the program's writes to stdout and stderr fail. */
  closeOutput() {
    this.child?.stdout?.destroy();
    this.child?.stderr?.destroy();
  }

  async restart(signal?: NodeJS.Signals) {
    await this.stop(signal);
    await this.start();
  }

  /** Waits until `find` finds something in the output after the offset `from`. */
  async waitFor<T>(find: (text: string) => T | null | undefined, from = 0): Promise<T> {
    for (;;) {
      const text = this.output.slice(from);
      const found = find(text);
      if (found) return found;
      if (!this.child) throw new Error(`${this.command} ended:\n${text}`);
      await once(this.changes, 'change');
    }
  }
}
