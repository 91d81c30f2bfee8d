import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { lockFolder } from '../apps/companion/src/stored/folder-lock';
import { progress, ROOT, secondsSince } from './project';

const STAMPS = join(ROOT, '.cache/stamps');

export interface Product {
  readonly name: string;
  readonly doing: string;
  /** Files and folders, from the project's root. */
  readonly inputs: readonly string[];
  /** A file whose absence means that it must be made again. */
  readonly output: string;
  make(): Promise<void>;
}

function filesIn(path: string): string[] {
  const entry = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!entry?.isDirectory()) return entry ? [path] : [];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesIn(`${path}/${name}`));
}

function fingerprint(inputs: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn))
    hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** Makes a product unless it was last made from the same content. Processes that ask at once take turns. */
export async function makeIfStale({ name, doing, inputs, output, make }: Product): Promise<void> {
  mkdirSync(STAMPS, { recursive: true });
  let release;
  while (!(release = await lockFolder(STAMPS, name))) await delay(50);
  try {
    const stamp = join(STAMPS, name);
    const wanted = fingerprint(inputs);
    if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
    const start = performance.now();
    progress(`${doing}…`);
    rmSync(stamp, { force: true });
    await make();
    writeFileSync(stamp, wanted);
    progress(`  done in ${secondsSince(start)}`);
  } finally {
    release();
  }
}
