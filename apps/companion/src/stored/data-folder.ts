import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { idSchema } from '@overmark/core/board/items';
import type { KeyPair } from '@overmark/core/protocol/crypto';
import { bytes32Schema } from '@overmark/core/protocol/identity';
import { portSchema } from '@overmark/core/protocol/pairing-link';
import * as z from 'zod/mini';
import { DeviceStore } from '../devices/device-store';
import { keyPairOf } from '../node-crypto';
import { causeOf, codeOf } from '../system-error';
import { UserError } from '../user-error';
import { lockFolder } from './folder-lock';
import { StoredFile } from './stored-file';

const identitySchema = z.object({ secretKey: bytes32Schema });
const lastRunSchema = z.object({ port: z.nullable(portSchema), boardId: z.nullable(idSchema) });
type LastRun = z.infer<typeof lastRunSchema>;

export interface DataFolder {
  readonly identity: KeyPair;
  readonly devices: DeviceStore;
  readonly lastRun: StoredFile<LastRun>;
  /** Lets another companion use the folder. */
  release(): void;
}

async function claim(folder: string): Promise<() => void> {
  let release;
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    release = await lockFolder(folder, 'companion');
  } catch (error) {
    const cause = codeOf(error) === 'EEXIST' ? 'it is a file' : causeOf(error);
    throw new UserError(
      `Overmark cannot use ${folder} as its data folder (${cause}): put that right, or choose another with --data-dir.`,
    );
  }
  if (!release)
    throw new UserError('Overmark is already running on this computer: use that one, or quit it first.');
  return release;
}

/** Claims the folder for this process, and reads what earlier runs left in it. */
export async function openDataFolder(folder: string, say: (sentence: string) => void): Promise<DataFolder> {
  const release = await claim(folder);
  try {
    const { secretKey } = new StoredFile(join(folder, 'identity.json'), identitySchema, () => ({
      secretKey: randomBytes(32).toString('base64url'),
    })).content;
    return {
      identity: keyPairOf(Buffer.from(secretKey, 'base64url')),
      devices: new DeviceStore(join(folder, 'devices.json'), say),
      lastRun: new StoredFile(join(folder, 'last-run.json'), lastRunSchema, () => ({
        port: null,
        boardId: null,
      })),
      release,
    };
  } catch (error) {
    release();
    throw error;
  }
}
