import { readdirSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { makeIfStale } from './if-stale';
import { DIST, EXPO_ENV, PHONE, runNode, scriptOf } from './project';

const WEB = join(DIST, 'web');
/** Expo exports only to a folder inside the app. */
const EXPORT = join(PHONE, '.cache/web');

async function make(): Promise<void> {
  await runNode([scriptOf('expo'), 'export', '--platform', 'web', '--output-dir', EXPORT], {
    cwd: PHONE,
    // A test runner's NODE_ENV must not reach Babel.
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
  });
  for (const name of await readdir(EXPORT, { recursive: true })) {
    const file = join(EXPORT, name);
    if (/\.(js|wasm|ttf)$/.test(name)) await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
  }
  await mkdir(DIST, { recursive: true });
  await rm(WEB, { recursive: true, force: true });
  await rename(EXPORT, WEB);
}

/** What the phone app's bundles are made from. */
function appInputs(): string[] {
  const configs = readdirSync(PHONE).filter(
    (name) => /\.(js|json|ts)$/.test(name) && !name.endsWith('.d.ts'),
  );
  const inApp = [...configs.sort(), 'src', 'public', 'assets'].map((name) => `apps/phone/${name}`);
  return [...inApp, 'packages/core/src', 'package-lock.json'];
}

/** The phone app's web build, which the companion serves. */
export const buildWeb = (): Promise<void> =>
  makeIfStale({
    name: 'web',
    doing: 'Building the app for browsers, which takes about a minute',
    inputs: [...appInputs(), 'scripts/build-web.ts'],
    output: join(WEB, 'index.html'),
    make,
  });
