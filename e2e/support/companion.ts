// The built companion, run as its users run it.
import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parsePairingLink, type PairingLink } from '@overmark/core/protocol/pairing-link';
import { buildCompanion, COMPANION } from '../../scripts/build-companion';
import { until } from './until';

export interface CompanionOptions {
  /** A virtual desktop, or anything else with the environment of one. */
  readonly desktop: { readonly env: NodeJS.ProcessEnv };
  readonly env?: NodeJS.ProcessEnv;
  /** 127.0.0.1 unless given. With null there is no `--host`: only for a network namespace of the test's own. */
  readonly host?: string | null;
  /** A new folder, removed by `stop`, unless given. */
  readonly dataDir?: string;
  readonly args?: readonly string[];
  /** Goes before the command, as in `['ip', 'netns', 'exec', name]`. */
  readonly prefix?: readonly string[];
  /** Stands in for `node dist/overmark.js`. */
  readonly command?: readonly string[];
}

export type CompanionEvent = { readonly event: string } & Readonly<Record<string, string>>;

export class Companion {
  /** Every line of `--json`, across restarts. */
  readonly events: CompanionEvent[] = [];
  stderr = '';
  child!: ChildProcessWithoutNullStreams;
  /** The exit status, or null after a signal. */
  exited!: Promise<number | null>;
  appUrl!: string;
  controlUrl!: string;
  pairingLink!: string;
  pairing!: PairingLink;
  private readonly taken = new Set<CompanionEvent>();

  constructor(
    private readonly options: CompanionOptions,
    readonly dataDir: string,
  ) {}

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** After `kill` or `quit`, starts it again on the same data folder and so the same port. */
  async start(): Promise<void> {
    const { desktop, env, host = '127.0.0.1', args = [], prefix = [] } = this.options;
    const { command = [process.execPath, COMPANION] } = this.options;
    const flags = ['--json', '--no-open', '--port', '0', '--data-dir', this.dataDir];
    const [program, ...rest] = [...prefix, ...command, ...flags, ...(host ? ['--host', host] : []), ...args];
    const child = spawn(program!, rest, { env: { ...process.env, ...desktop.env, ...env } });
    const killChild = (): boolean => child.kill();
    process.once('exit', killChild);
    this.child = child;
    this.exited = new Promise((resolve) => child.once('close', resolve));
    void this.exited.then(() => process.off('exit', killChild));
    child.stdin.on('error', () => undefined);
    child.stderr.setEncoding('utf8').on('data', (text: string) => (this.stderr += text));
    createInterface({ input: child.stdout }).on('line', (line) => this.events.push(JSON.parse(line)));
    const ready = await this.next('ready');
    this.appUrl = ready.appUrl!;
    this.controlUrl = ready.controlUrl!;
    this.pairingLink = ready.pairingLink!;
    this.pairing = parsePairingLink(this.pairingLink)!;
  }

  /** The oldest event of this kind, and with these fields, that `next` has not yet returned. */
  async next(kind: string, fields: Record<string, string> = {}): Promise<CompanionEvent> {
    const wanted = Object.entries({ ...fields, event: kind });
    const event = await until(`the companion's "${kind}" event`, () => {
      const found = this.events.find(
        (it) => !this.taken.has(it) && wanted.every(([key, text]) => it[key] === text),
      );
      if (!found && this.child.stderr.closed) throw new Error(`The companion has ended:\n${this.stderr}`);
      return found;
    });
    this.taken.add(event);
    return event;
  }

  /** A line on standard input. */
  type(line: string): void {
    this.child.stdin.write(`${line}\n`);
  }

  /** Waits for the next request, or the one with these digits, answers it and returns its digits. */
  async answer(letter: 'y' | 'r' | 'n', code?: string): Promise<string> {
    const request = await this.next('approval', code ? { code } : {});
    this.type(`${letter} ${request.code}`);
    return request.code!;
  }

  /** A call that the control page makes, as in `control('POST', 'clear')`. */
  control(method: string, path: string): Promise<Response> {
    return fetch(this.controlUrl + path, { method });
  }

  quit(): Promise<number | null> {
    this.type('q');
    return this.exited;
  }

  kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    this.child.kill(signal);
    return this.exited;
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  async stop(): Promise<void> {
    await this.kill('SIGTERM');
    if (!this.options.dataDir) await rm(this.dataDir, { recursive: true, force: true });
  }
}

/** Builds the companion if it is stale, starts it and waits until it is ready. */
export async function startCompanion(options: CompanionOptions): Promise<Companion> {
  if (!options.command) await buildCompanion();
  const companion = new Companion(
    options,
    options.dataDir ?? (await mkdtemp(join(tmpdir(), 'overmark-data-'))),
  );
  await companion.start();
  return companion;
}
