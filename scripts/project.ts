import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const PHONE = join(ROOT, 'apps/phone');
export const DIST = join(ROOT, 'dist');

/** Keeps Expo's tools from calling out. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  CI: '1',
};

/** Standard error, so that `npm start -- --json` prints nothing but events. */
export const progress = (line: string): void => console.error(line);

export const secondsSince = (start: number): string => `${((performance.now() - start) / 1000).toFixed(1)} s`;

export const packageFolder = (name: string): string =>
  dirname(createRequire(join(PHONE, 'package.json')).resolve(`${name}/package.json`));

/** The script behind a package's command. Node runs it directly, because Windows' shims need a shell. */
export function scriptOf(packageName: string, command = packageName): string {
  const folder = packageFolder(packageName);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  return join(folder, typeof bin === 'string' ? bin : bin[command]!);
}

export interface RunOptions {
  readonly cwd?: string;
  readonly env?: NodeJS.ProcessEnv;
  /** Passes output on as it comes. Otherwise it is shown only if the program fails. */
  readonly live?: boolean;
}

/** Runs a program to its end, and rejects with its output if it fails. */
export async function run(
  program: string,
  args: string[],
  { cwd = ROOT, env, live }: RunOptions = {},
): Promise<void> {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: live ? ['ignore', 2, 2] : ['ignore', 'pipe', 'pipe'],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (bytes: Buffer) => output.push(bytes));
  const [status] = await once(child, 'close');
  if (status !== 0)
    throw new Error(`${Buffer.concat(output).toString()}\nFailed: ${[program, ...args].join(' ')}`);
}

export const runNode = (args: string[], options?: RunOptions): Promise<void> =>
  run(process.execPath, args, options);
