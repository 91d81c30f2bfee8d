import { randomBytes } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SaveType } from '@overmark/core/protocol/messages';
import { codeOf } from '../system-error';

export const ENDINGS: Record<SaveType, string> = { drawing: '.png', project: '.overmark.json' };
const UNFINISHED = '.unfinished';
/** At four bytes each, this many characters leave a file name well inside every system's limit. */
const STEM_CHARACTERS = 40;

export const typeOf = (fileName: string): SaveType =>
  fileName.endsWith(ENDINGS.drawing) ? 'drawing' : 'project';

/** Letters and digits of the name, then a random tail: never a path, a device's name or a file that exists. */
export function fileNameFor(name: string, type: SaveType): string {
  const words = (name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [type]).join('-');
  return `${[...words].slice(0, STEM_CHARACTERS).join('')}-${randomBytes(6).toString('hex')}${ENDINGS[type]}`;
}

/** The library's folder, in which a file is either whole or absent. */
export class Shelf {
  private swept: Promise<unknown> | null = null;

  constructor(readonly folder: string) {}

  async fileNames(): Promise<string[]> {
    const endings = Object.values(ENDINGS);
    return (await this.everything()).filter(
      (name) => !name.startsWith('.') && endings.some((ending) => name.endsWith(ending)),
    );
  }

  /** Resolves once the file would survive a power cut. */
  async add(fileName: string, data: Buffer): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await (this.swept ??= this.sweep().catch(() => undefined));
    const unfinished = join(this.folder, fileName + UNFINISHED);
    try {
      await writeFile(unfinished, data, { flag: 'wx', mode: 0o600, flush: true });
      await rename(unfinished, join(this.folder, fileName));
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
    // Windows cannot open a folder, and journals the rename itself.
    if (process.platform === 'win32') return;
    const folder = await open(this.folder);
    await folder.sync().finally(() => folder.close());
  }

  /** Removes what a run that was killed in mid-save left behind. */
  private async sweep(): Promise<void> {
    for (const name of await this.everything())
      if (name.endsWith(UNFINISHED)) await rm(join(this.folder, name));
  }

  private async everything(): Promise<string[]> {
    try {
      return await readdir(this.folder);
    } catch (error) {
      if (codeOf(error) === 'ENOENT') return [];
      throw error;
    }
  }
}
