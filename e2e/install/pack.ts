import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { buildCompanion } from '../../scripts/build-companion';
import { buildWeb } from '../../scripts/build-web';

export const run = promisify(execFile);

/** As in a user's shell: the test runner leaves settings behind. */
export const userEnv = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(NODE_ENV$|VITEST)/.test(name)),
);

/** Returns the tarball's path. The `prepare` hook is left out: it may reinstall libraries under other tests. */
export async function pack(folder: string) {
  await Promise.all([buildCompanion(), buildWeb()]);
  const { stdout } = await run('npm', ['pack', '--silent', '--ignore-scripts', '--pack-destination', folder]);
  return join(folder, stdout.trim());
}
